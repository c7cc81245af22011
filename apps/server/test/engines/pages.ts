import { createEngine } from '../../src/collector/engines/createEngine';
import type { PostContent } from '../../src/collector/engines/engine';

/** 15:00 on 10 February in Korea. */
export const NOW = new Date('2026-02-10T06:00:00Z');
export const SITE = 'https://art.campus.test';
export const LIST_URL = `${SITE}/bbs/art/12/artclList.do`;
export const POST_URL = `${SITE}/bbs/art/12/7/artclView.do`;

export const served = (text: string | Buffer, url = LIST_URL) => ({ url, bytes: Buffer.from(text), fetchedAt: NOW });

export const htmlPage = (content: string, head = '') =>
  `<!doctype html><html><head>${head}<script>var hint = "<td>";</script></head><body><div id="wrap">${content}</div></body></html>`;

export const k2webRow = ({
  id = 7,
  title = '졸업 전시 안내',
  date = '2026.02.09',
  kind = '',
  link = `href="/bbs/art/12/${id}/artclView.do"`,
  label = `<strong> ${title} </strong><span class="new">새글</span>`,
}: { id?: number; title?: string; date?: string; kind?: string; link?: string; label?: string } = {}) =>
  `<tr class="${kind}"><td class="td-num">1</td><td class="td-subject"><a ${link}>${label}</a></td><td class="td-date">${date}</td></tr>`;

export const k2webList = (rows: string[], around = '') =>
  htmlPage(
    `${around}<table class="board-table"><thead><tr><th>제목</th></tr></thead><tbody>${rows.join('')}</tbody></table>`,
  );

export const k2webPost = ({ title = '졸업 전시 안내', body = '<p>본문</p>', files = '', views = 3 } = {}) =>
  htmlPage(`<h2 class="view-title"> ${title} </h2>
    <dl class="writer"><dd>조교</dd></dl><dl class="count"><dd>${views}</dd></dl>
    <dl class="write"><dd>2026.02.09</dd></dl><dl class="modify"><dd>2026.02.10</dd></dl>
    <div class="view-con">${body}</div><div class="view-file">첨부파일 ${files}</div>`);

export const rssFeed = (items: string[], encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?><rss version="2.0"><channel><title>Board</title>${items.map((item) => `<item>${item}</item>`).join('')}</channel></rss>`;

export const k2web = createEngine({ engine: 'k2web', sourceUrl: LIST_URL });

export const postWith = (parts: Parameters<typeof k2webPost>[0]) =>
  k2web.readDetail(served(k2webPost(parts), POST_URL)) as PostContent;

/** The text with each `장학 똠` in EUC-KR. The last syllable exists only in Windows' extension of it. */
export const inEucKr = (text: string) =>
  Buffer.from(text.replaceAll('장학 똠', '\xc0\xe5\xc7\xd0 \x8c\x63').replace(/[가-힣]/g, ''), 'latin1');

export const DORM_URL = 'https://dorm.campus.test/bbs/board.php?bo_table=notice';
export const DORM_SELECTORS = {
  row: '#posts > li',
  title: '.subject',
  date: '.day',
  pinned: 'b:contains(공지)',
  ignore: '.tag',
  detail: { title: 'h1', date: '.meta', body: 'article', attachments: '.files a' },
};
export const DORM_LIST = htmlPage(`<ul id="posts">
  <li><b>공지</b><a href="board.php?bo_table=notice&amp;wr_id=3&amp;page=2&amp;PHPSESSID=f00"><span class="subject"><i class="tag">생활</i>입사 안내</span></a><span class="day">25-12-30</span></li>
  <li><span class="subject"><a href="/notice/41">세탁실 점검</a><i class="tag">N</i></span><span class="day">14:05</span></li></ul>`);
export const DORM_POST =
  htmlPage(`<h1><i class="tag">생활</i> 입사 안내</h1><p class="meta">작성일 2025년 12월 30일 조회 12</p>
  <article><p>짐은 로비에 맡겨 주세요.</p><img src="../data/map.png"><p class="files"><a href="download.php?no=0">서약서.hwp</a></p></article>`);
