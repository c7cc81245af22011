import { basename } from 'node:path/posix';

import { attempt, escapeRegExp, uniqBy } from 'es-toolkit';

import type { PostContent } from './engine';

const SESSION_IN_PATH = /;jsessionid=[^/]*/gi;
const SESSION_PARAMETER = /^(jsessionid|phpsessid)=/i;
const PAGING_PARAMETER = /^(c?page(d|id|no|num|index|unit)?|intNowPage|(article\.)?offset|articleLimit|row)=/i;
// Browsers leave these as they are. iOS answers by encoding the whole address a second time.
const LEFT_UNENCODED = /[[\]|^{}]|%(?![\da-f]{2})/gi;
// Only names that never stand for the board itself, as `id` and `no` can.
const POST_PARAMETERS = ['articleNo', 'boardSeq', 'document_srl', 'nttId', 'nttNo', 'nttSn', 'slug', 'uid', 'wr_id'];

// URLSearchParams would rewrite the other values as UTF-8, and old boards encode theirs in EUC-KR.
const queryWithout = (url: URL, unwanted: RegExp): string =>
  url.search
    .slice(1)
    .split('&')
    .filter((parameter) => !unwanted.test(parameter))
    .join('&');

/** The absolute address that a browser would open for this link, less any session id. Null unless it is on the web. */
export const webAddress = (link: string | null | undefined, base: string): string | null => {
  if (!link || /^\s*(#|$)/.test(link)) return null;
  const url = URL.parse(link, base);
  if (!url || !/^https?:$/.test(url.protocol)) return null;
  url.pathname = url.pathname.replace(SESSION_IN_PATH, '').replace(LEFT_UNENCODED, encodeURIComponent);
  url.search = queryWithout(url, SESSION_PARAMETER).replace(LEFT_UNENCODED, encodeURIComponent);
  return url.href;
};

/** A post's address, the same whichever list page linked to it. */
export const postAddress = (link: string | undefined, base: string): string | null => {
  const address = webAddress(link, base);
  if (!address) return null;
  const url = new URL(address);
  url.search = queryWithout(url, PAGING_PARAMETER);
  return url.href;
};

/** The post's id, where the address names it as a well-known board engine does. */
export const postIdIn = (address: string): string | undefined => {
  const { searchParams } = new URL(address);
  return POST_PARAMETERS.map((name) => searchParams.get(name) ?? undefined).find(Boolean);
};

export const withParameters = (address: string, parameters: Record<string, string>): string => {
  const url = new URL(address);
  const kept = queryWithout(url, new RegExp(`^(${Object.keys(parameters).map(escapeRegExp).join('|')})(=|$)`));
  url.search = [kept, new URLSearchParams(parameters)].filter(Boolean).join('&');
  return url.href;
};

/** Text that is not percent-encoded UTF-8 stays as it is. */
export const percentDecoded = (text: string): string => attempt(() => decodeURIComponent(text))[1] ?? text;

type FileLink = { link?: string | null; name?: string | null };

/** Each file that can be downloaded, once. One with no name is named by its address. */
export const attachmentsAt = (links: FileLink[], base: string): PostContent['attachments'] => {
  const files = links.flatMap(({ link, name }) => {
    const url = webAddress(link, base);
    return url ? { name: name?.trim() || percentDecoded(basename(new URL(url).pathname)), url } : [];
  });
  return uniqBy(files, (file) => file.url);
};
