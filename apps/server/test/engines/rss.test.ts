import { describe, expect, it } from 'vitest';

import { createEngine } from '../../src/collector/engines/createEngine';
import { htmlPage, inEucKr, k2webPost, POST_URL, rssFeed, served, SITE } from './pages';

const FEED_URL = `${SITE}/feed`;
const engine = createEngine({ engine: 'rss', sourceUrl: FEED_URL });
const read = (xml: string | Buffer) => engine.readList(served(xml, FEED_URL));
const item = (rest: string, title = '안내') => `<title>${title}</title><pubDate>2026-02-10 08:30:00.0</pubDate>${rest}`;

describe('a feed', () => {
  it('carries whole posts, so nothing else is fetched', () => {
    const [post] = read(
      rssFeed([
        item(
          `<link>/news/spring/</link><guid isPermaLink="false">n-1</guid><enclosure url="/약도.pdf"/>
      <description><![CDATA[<meta charset="euc-kr"><p>202112345 당첨</p><img src="a.png">]]></description>`,
          '<![CDATA[R&amp;D <Day>]]>',
        ),
      ]),
    );
    expect(post).toMatchObject({
      sourceId: 'n-1',
      title: 'R&D <Day>',
      url: `${SITE}/news/spring/`,
      content: {
        body: '2021***** 당첨',
        posterUrls: [`${SITE}/news/spring/a.png`],
        attachments: [{ name: '약도.pdf' }],
      },
    });
    expect([engine.listUrl(1), engine.listUrl(2), engine.detailUrl(post!)]).toEqual([FEED_URL, null, null]);
  });

  it("from K2Web has Korean times, and leads to each post's own page", () => {
    const [post] = read(
      rssFeed([item('<link>/bbs/art/12/7/artclView.do?layout=unknown</link><description>요약…</description>')]),
    );
    expect(post).toMatchObject({ sourceId: '7', postedOn: '2026-02-10', postedAt: new Date('2026-02-09T23:30:00Z') });
    expect(post?.content).toBeUndefined();
    expect(engine.detailUrl(post!)).toBe(POST_URL);
    expect(engine.readDetail(served(k2webPost(), POST_URL))).toMatchObject({ body: '본문' });
  });

  it('can be Atom', () => {
    const entry = (
      id: number,
      content: string,
    ) => `<entry><id>tag:${id}</id><title>Talk</title><link rel="edit" href="/edit"/><link href="/talks/${id}"/>
      <published>2026-02-01T16:00:00Z</published><updated>2026-02-05T00:00:00Z</updated>${content}</entry>`;
    const posts = read(
      `<feed xmlns="http://www.w3.org/2005/Atom"><title>Board</title>${entry(1, '<content type="html">&lt;p&gt;Hall&lt;/p&gt;B</content>')}${entry(2, '<summary>Type &lt;p&gt;\nthen stop</summary>')}</feed>`,
    );
    expect(posts).toMatchObject([
      { sourceId: 'tag:1', postedOn: '2026-02-02', url: `${SITE}/talks/1`, content: { body: 'Hall\nB' } },
      { sourceId: 'tag:2', content: { body: 'Type <p>\nthen stop' } },
    ]);
  });

  it('keeps the lines of a plain description', () => {
    expect(
      read(rssFeed([item('<link>/a</link><description>&lt;Notice&gt;\n둘째 줄</description>')]))[0]?.content?.body,
    ).toBe('<Notice>\n둘째 줄');
  });

  it('with no ids tells posts apart by their links', () => {
    const links = ['/view?boardId=5&amp;boardSeq=81', '/view?id=notice&amp;n=1&amp;page=4', `/${'가'.repeat(999)}`];
    const ids = read(rssFeed(links.map((link) => item(`<link>${link}</link>`)))).map((post) => post.sourceId);
    expect(ids).toEqual(['81', `${SITE}/view?id=notice&n=1`, expect.stringMatching(/^\w{64}$/)]);
  });

  it('can be EUC-KR', () => {
    expect(read(inEucKr(rssFeed([item('<link>/a</link>', '장학 똠')], 'EUC-KR')))[0]?.title).toBe('장학 똠');
  });

  it("is empty with no items, or with K2Web's placeholder", () => {
    expect(read(rssFeed([]))).toEqual([]);
    expect(read(rssFeed(['<title>No Exist Data.</title>']))).toEqual([]);
  });

  it.each([
    [htmlPage('잠시만 기다려 주세요'), /not an RSS or Atom feed/],
    [rssFeed([item('<link>/a</link>')]).slice(0, -16), /cut short/],
    [rssFeed(['<title>안내</title><link>/a</link>']), /no date/],
  ])('refuses an answer that is no whole feed (%#)', (xml, reason) => {
    expect(() => read(xml)).toThrow(reason);
  });
});
