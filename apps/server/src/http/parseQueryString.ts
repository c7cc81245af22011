import { parse } from 'node:querystring';

import { mapValues, pickBy } from 'es-toolkit';

/** Trims each value and drops the blank ones, so that `?scope=&limit=` means the defaults. */
export const parseQueryString = (queryString: string | null): object => {
  // Throws on a bad escape, which `parse` would silently turn into U+FFFD.
  decodeURIComponent(queryString ?? '');
  return pickBy(
    mapValues(parse(queryString ?? ''), (value) => (typeof value === 'string' ? value.trim() : value)),
    Boolean,
  );
};
