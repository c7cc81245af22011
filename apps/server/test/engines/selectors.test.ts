import { describe, expect, it } from 'vitest';

import type { Selectors } from '../../src/collector/catalogue/selectorsSchema';
import { createEngine } from '../../src/collector/engines/createEngine';
import { DORM_LIST, DORM_POST, DORM_SELECTORS, DORM_URL, htmlPage, served } from './pages';

const dorm = (changes: Partial<Selectors> = {}) =>
  createEngine({ engine: 'selectors', sourceUrl: DORM_URL, selectors: { ...DORM_SELECTORS, ...changes } });
const page = (html: string) => served(html, DORM_URL);
const listOf = (rows: string, head?: string) => page(htmlPage(`<ul id="posts">${rows}</ul>`, head));
const CELLS = '<span class="subject">식단</span><span class="day">01-27</span>';

describe('a board read by selectors', () => {
  it('lists its posts without labels, sessions or page numbers', () => {
    expect(dorm().readList(page(DORM_LIST))).toMatchObject([
      { sourceId: '3', title: '입사 안내', postedOn: '2025-12-30', pinned: true, url: `${DORM_URL}&wr_id=3` },
      { sourceId: '41', title: '세탁실 점검', postedAt: new Date('2026-02-10T05:05:00Z'), pinned: false },
    ]);
  });

  it.each([`<li><a href="#" onclick="show('88')">${CELLS}</a></li>`, `<li onclick="show('88')">${CELLS}</li>`])(
    'finds an id that stands only in a script: %s',
    (row) => {
      const engine = dorm({ idPattern: "show\\('(\\d+)", postUrl: 'view.asp?idx={id}' });
      expect(engine.readList(listOf(row))).toMatchObject([
        { sourceId: '88', postedOn: '2026-01-27', url: 'https://dorm.campus.test/bbs/view.asp?idx=88' },
      ]);
    },
  );

  it("takes the link that the entry names, relative to the page's base", () => {
    const list = listOf(
      `<li><a href="/tags/1">태그</a>${CELLS}<a class="more" href="?slug=%EB%B4%84">보기</a></li>`,
      '<base href="/news/">',
    );
    expect(dorm({ link: '.more' }).readList(list)).toMatchObject([
      { sourceId: '봄', url: 'https://dorm.campus.test/news/?slug=%EB%B4%84' },
    ]);
  });

  it('is paged by number, by offset or not at all', () => {
    expect(dorm({ pageParameter: 'page' }).listUrl(3)).toBe(`${DORM_URL}&page=3`);
    expect(dorm({ pageParameter: 'article.offset', offsetStep: 10 }).listUrl(3)).toBe(`${DORM_URL}&article.offset=20`);
    expect([dorm().listUrl(1), dorm().listUrl(2)]).toEqual([DORM_URL, null]);
  });

  it('is empty only when the page says so', () => {
    expect(dorm().readList(listOf('<li>등록된 글이 없습니다.</li>'))).toEqual([]);
    expect(dorm({ empty: '.none' }).readList(page(htmlPage('<p class="none">텅</p>')))).toEqual([]);
    expect(() => dorm().readList(listOf(''))).toThrow('no row matching "#posts > li"');
  });

  it('refuses a pattern that gives every post the same id', () => {
    const rows = [1, 2, 3].map((id) => `<li><a href="?board=5&n=${id}">${CELLS}</a></li>`).join('');
    expect(() => dorm({ idPattern: '=(\\d+)' }).readList(listOf(rows))).toThrow('the same post id, "5"');
  });

  it('reads a post', () => {
    expect(dorm().readDetail(page(DORM_POST))).toEqual({
      title: '입사 안내',
      postedOn: '2025-12-30',
      body: '짐은 로비에 맡겨 주세요.\n서약서.hwp',
      posterUrls: ['https://dorm.campus.test/data/map.png'],
      attachments: [{ name: '서약서.hwp', url: 'https://dorm.campus.test/bbs/download.php?no=0' }],
    });
  });

  it('tells a removed post from a redesign', () => {
    const gone = page(htmlPage('<p class="gone">없는 글</p>'));
    expect(dorm({ detail: { ...DORM_SELECTORS.detail, removed: '.gone' } }).readDetail(gone)).toEqual({
      removed: true,
    });
    expect(() => dorm().readDetail(gone)).toThrow('no body matching "article"');
  });

  it('fetches no post that it has no selectors for', () => {
    const post = { sourceId: '3', url: `${DORM_URL}&wr_id=3` };
    expect([dorm().detailUrl(post), dorm({ detail: undefined }).detailUrl(post)]).toEqual([post.url, null]);
  });
});
