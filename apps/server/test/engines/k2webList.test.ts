import { describe, expect, it } from 'vitest';

import { createEngine } from '../../src/collector/engines/createEngine';
import { htmlPage, inEucKr, k2web, k2webList, k2webRow, LIST_URL, POST_URL, served, SITE } from './pages';

const read = (rows: string[], around?: string) => k2web.readList(served(k2webList(rows, around)));
const framed = (path: string) =>
  `/art/90/subview.do?enc=${encodeURIComponent(btoa(`fnct1|@@|${encodeURIComponent(path)}`))}`;
const BLIND_ROW =
  '<tr class="blind"><td class="td-subject"><strong>블라인드</strong></td><td class="td-date">2026.02.01</td></tr>';

describe('a K2Web list', () => {
  it('gives each post once, in the order of the page, with no clock time', () => {
    const posts = read([
      k2webRow({ kind: 'notice' }),
      k2webRow({ id: 2, kind: 'notice' }),
      k2webRow({ id: 900 }),
      k2webRow(),
    ]);
    expect(posts[0]).toEqual({
      sourceId: '7',
      title: '졸업 전시 안내',
      postedOn: '2026-02-09',
      pinned: true,
      ordinaryPlace: 1,
      url: POST_URL,
    });
    expect(posts.map(({ sourceId, pinned, ordinaryPlace }) => [sourceId, pinned, ordinaryPlace])).toEqual([
      ['7', true, 1],
      ['2', true, undefined],
      ['900', false, 0],
    ]);
  });

  it.each([
    '[ 일반공지 ] <strong>[장학] 새글 쓰기 &lt;특강&gt;</strong>',
    '<strong>[장학]\n 새글&nbsp;쓰기 &lt;특강&gt;<span class="new">새글</span></strong>',
    '[ 전체공지 ] [장학] 새글 쓰기 <특강> <span class="new">새글</span>',
  ])('drops badges and labels, and keeps what the writer typed: %s', (label) => {
    expect(read([k2webRow({ label })])[0]?.title).toBe('[장학] 새글 쓰기 <특강>');
  });

  it('reads the skin that names its title cell differently', () => {
    expect(read([k2webRow().replace('td-subject', 'td-title')])).toEqual(read([k2webRow()]));
  });

  it.each([
    'href="/bbs/art/12/7/artclView.do;jsessionid=A1.node2?page=3&amp;srchWrd=x#top"',
    'href="https://ART.campus.test:443/bbs/art/12/7/artclView.do?layout=unknown"',
    `href="#none" onclick="jf_viewArtcl('art', '12', '7')"`,
    `href="javascript:jf_viewArtcl('art',12,7);"`,
    `href="${framed('/bbs/art/12/7/artclView.do?page=2&')}"`,
  ])('gives one address for the link %s', (link) => {
    expect(read([k2webRow({ link })])).toMatchObject([{ sourceId: '7', url: POST_URL }]);
  });

  it("follows a combined board's script links", () => {
    expect(read([k2webRow({ link: `href="javascript:jf_combBbs_view('main','2','12','7');"` })])).toMatchObject([
      { sourceId: '7', url: `${SITE}/combBbs/main/2/12/7/view.do` },
    ]);
  });

  it('passes over hidden and secret posts', () => {
    expect(read([BLIND_ROW, k2webRow({ link: 'onclick="askPassword()"' }), k2webRow()])).toHaveLength(1);
  });

  it.each([
    '',
    BLIND_ROW,
    '<tr><td colspan="6">게시물이(가) 없습니다.</td></tr>',
    '<tr><td>There is no a posting.</td></tr>',
  ])('is healthy and empty with only "%s"', (row) => {
    expect(read([row])).toEqual([]);
  });

  it.each([
    [
      'a block page',
      htmlPage('<table><tr><td>보안 정책에 의해 차단되었습니다</td></tr></table>'),
      /no K2Web board.*차단/,
    ],
    ['a login wall', htmlPage('<form id="messageForm">접근 권한이 없습니다.</form>'), /asks for a login/],
    ['a blank answer', '', /no text/],
    ['rows that a script has yet to load', k2webList(['<tr><td>불러오는 중</td></tr>']), /no title/],
    ['a count with no rows', k2webList([], '<p class="util-search"><strong>1,204</strong></p>'), /1204 posts/],
    ['a new way of writing dates', k2webList([k2webRow({ date: '입춘' })]), /the date "입춘"/],
    [
      'new links under old pins',
      k2webList([k2webRow({ kind: 'notice' }), k2webRow({ link: 'href="/p/8"' })]),
      /no link/,
    ],
    ['half a page', k2webList([k2webRow(), '|']).split('|')[0]!, /cut short/],
  ])('refuses %s', (_, html, reason) => {
    expect(() => k2web.readList(served(html))).toThrow(reason);
  });

  it.each(['', '<!-- 0.02 s -->', '<div>팝업</div>'])(
    'reads a whole page with an unclosed element and "%s" after its end',
    (tail) => {
      expect(k2web.readList(served(k2webList([k2webRow()], '<div>') + tail))).toHaveLength(1);
    },
  );

  it.each([
    ['the header', 'text/html; Charset="EUC-KR"', ''],
    ['a meta tag', 'text/html', '<meta charset="euc-kr">'],
    [
      'a late meta tag',
      undefined,
      `<!--${' '.repeat(3000)}--><meta http-equiv="Content-Type" content="text/html; charset=ks_c_5601-1987">`,
    ],
  ])('decodes EUC-KR declared in %s', (_, contentType, meta) => {
    const page = served(inEucKr(k2webList([k2webRow({ title: '장학 똠' })]).replace('<head>', `<head>${meta}`)));
    expect(k2web.readList({ ...page, contentType })[0]?.title).toBe('장학 똠');
  });
});

describe('paging a K2Web board', () => {
  const engineAt = (path: string) => createEngine({ engine: 'k2web', sourceUrl: SITE + path });

  it.each(['/bbs/art/12/artclList.do?page=9&bbsClSeq=4&row=100', framed('/bbs/art/12/artclList.do?bbsClSeq=4')])(
    'asks %s for 20 rows of its category',
    (path) => {
      expect(engineAt(path).listUrl(2)).toBe(`${LIST_URL}?bbsClSeq=4&page=2&row=20`);
    },
  );

  it("follows a menu page's own pager, at the size of its first page", () => {
    const menu = engineAt('/art/90/subview.do');
    const pager =
      '<form action="/bbs/art/12/artclList.do;jsessionid=A1"><input name="bbsClSeq" value="4"><input name="csrfToken" value="x"></form>';
    expect(menu.listUrl(1)).toBe(`${SITE}/art/90/subview.do`);
    expect(menu.listUrl(2, served(k2webList([k2webRow()], pager)))).toBe(`${LIST_URL}?bbsClSeq=4&page=2`);
    expect(menu.listUrl(2, served(k2webList([k2webRow()])))).toBeNull();
  });
});
