import { percentDecoded, webAddress, withParameters } from '../addresses';
import type { SourcePage } from '../engine';
import { loadPage } from '../html/loadPage';
import type { PostLink } from '../listRows';

const ROWS_PER_PAGE = '20';
const POST_PATH = /\/(?:bbs\/[^/]+\/[^/]+\/(\d+)\/artclView|combBbs\/[^/]+\/\d+\/\d+\/(\d+)\/view)\.do$/;
const POST_SCRIPT = /jf_(viewArtcl|combBbs_view)\(([^)]{1,200})\)/;

const isMenuPage = (url: URL): boolean => url.pathname.endsWith('/subview.do');

/** A menu page's `enc` is base64 of `fnct1|@@|` and the percent-encoded address of the board page that it frames. */
const unframed = (address: string): URL => {
  const url = new URL(address);
  const framed = Buffer.from(url.searchParams.get('enc') ?? '', 'base64')
    .toString()
    .split('|@@|')[1];
  return new URL(webAddress(framed && percentDecoded(framed), address) ?? address);
};

/** The post that a link leads to, at an address with no paging, session or menu. */
export const k2webPostAt = (link: string | undefined, base: string): PostLink | null => {
  const address = webAddress(link, base);
  if (!address) return null;
  const { origin, pathname } = unframed(address);
  const sourceId = POST_PATH.exec(pathname)?.slice(1).find(Boolean);
  return sourceId ? { sourceId, url: origin + pathname } : null;
};

/** The post that one of K2Web's script calls opens. Its arguments are the parts of the path. */
export const k2webPostOpenedBy = (script: string, base: string): PostLink | null => {
  const [, opener, written] = POST_SCRIPT.exec(script) ?? [];
  const parts = written?.match(/[\w-]+/g)?.join('/');
  if (!parts) return null;
  return k2webPostAt(opener === 'viewArtcl' ? `/bbs/${parts}/artclView.do` : `/combBbs/${parts}/view.do`, base);
};

/** Where the page's own pager leads, with the category that the menu filters by. */
const pagerAddress = (page: SourcePage): string | null => {
  const { $, base } = loadPage(page);
  const pager = $('form[action*="/artclList.do"], form[action*="/combBbs/"]').last();
  const address = webAddress(pager.attr('action'), base);
  const filters = pager.serializeArray().filter(({ name, value }) => name.endsWith('Seq') && value);
  return address && withParameters(address, Object.fromEntries(filters.map(({ name, value }) => [name, value])));
};

export const k2webListUrl = (sourceUrl: string, page: number, previous?: SourcePage): string | null => {
  const list = unframed(sourceUrl);
  if (!isMenuPage(list)) return withParameters(list.href, { page: String(page), row: ROWS_PER_PAGE });
  if (page === 1) return sourceUrl;
  // A menu page shows the board's own number of rows. Asking for more on page two would skip some.
  const pager = previous && pagerAddress(previous);
  return pager ? withParameters(pager, { page: String(page) }) : null;
};
