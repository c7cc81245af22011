import { uniq, uniqBy } from 'es-toolkit';
import { convert } from 'html-to-text';

import { webAddress } from '../addresses';
import { readBoardDate } from '../boardDate';
import { type Engine, UnreadablePage } from '../engine';
import { loadPage } from '../loadPage';

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const k2webEngine = (sourceUrl: string): Engine => ({
  listUrl: (page) => {
    const url = new URL(sourceUrl);
    url.searchParams.set('page', String(page));
    url.searchParams.set('row', '20');
    return url.href;
  },
  readList: (page) => {
    const $ = loadPage(page);
    if ($('.board-table').length === 0) throw new UnreadablePage('The page holds no K2Web board.');
    const posts = $('.board-table tbody tr')
      .toArray()
      .flatMap((element) => {
        const row = $(element);
        const [path, sourceId] =
          /\/bbs\/[\w-]+\/\d+\/(\d+)\/artclView\.do/.exec(row.find('a').attr('href') ?? '') ?? [];
        const date = readBoardDate(row.find('.td-date').text());
        if (!path || !sourceId || !date) return [];
        const title = oneLine(row.find('.td-subject strong').text());
        return [{ sourceId, title, ...date, pinned: row.hasClass('notice'), url: new URL(path, page.url).href }];
      });
    return uniqBy(posts, (post) => post.sourceId);
  },
  detailUrl: (post) => post.url,
  readDetail: (page) => {
    const $ = loadPage(page);
    const body = $('.view-con');
    if (body.length === 0) {
      if (/존재\s*하지 않습니다/.test($.text())) return { removed: true };
      throw new UnreadablePage('The page holds no K2Web post.');
    }
    return {
      title: oneLine($('.view-title').text()),
      postedOn: readBoardDate($('dl.write dd').text())?.postedOn ?? null,
      body: convert(body.html() ?? '', { wordwrap: false, selectors: [{ selector: 'img', format: 'skip' }] }),
      posterUrls: uniq(
        body
          .find('img')
          .toArray()
          .flatMap((image) => webAddress(image.attribs.src, page.url) ?? []),
      ),
      attachments: $('.view-file a')
        .toArray()
        .flatMap((link) => {
          const url = webAddress(link.attribs.href, page.url);
          return url ? [{ name: oneLine($(link).text()), url }] : [];
        }),
    };
  },
});
