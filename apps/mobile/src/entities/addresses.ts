// React Native's `URL` accepts junk and encodes nothing, so addresses are read with patterns.

export const isWebAddress = (url: string): boolean => /^https?:\/\//i.test(url);

/** Any other scheme would let collected text start another app. */
export const mayLeaveApp = (url: string): boolean => isWebAddress(url) || /^(mailto|tel):/i.test(url);

/** The site that an address really leads to, whatever stands before an `@`. */
export const hostOf = (url: string): string =>
  /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#]+)/i.exec(url)?.[1]?.toLowerCase() ?? '';

/** Escapes what an address may not hold, such as Hangul and spaces, and leaves its escapes as they are. */
export const encodedOnce = (url: string): string => encodeURI(url).replace(/%25([\da-f]{2})/gi, '%$1');

export const meansGone = (status: number): boolean => status === 404 || status === 410;
