const SESSION_IN_PATH = /;jsessionid=[^/?#]*/gi;
const SESSION_PARAMETER = /^(jsessionid|phpsessid)=/i;

/** The absolute address that a browser would open for this link, less any session id. Null unless it is on the web. */
export const webAddress = (link: string | undefined, base: string): string | null => {
  if (!link?.trim() || link.trim().startsWith('#') || !URL.canParse(link, base)) return null;
  const url = new URL(link, base);
  if (!/^https?:$/.test(url.protocol)) return null;
  url.pathname = url.pathname.replace(SESSION_IN_PATH, '');
  // URLSearchParams would rewrite the other values as UTF-8, and old boards encode theirs in EUC-KR.
  url.search = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => !SESSION_PARAMETER.test(parameter))
    .join('&');
  return url.href;
};
