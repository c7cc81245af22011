import { escape, range } from 'es-toolkit';

import type { CampusBoard, CampusPost } from './campus';

export const IMAGE_FOLDER = '/CrossEditor/binary/images';
/** A file's id is its post's id, then this many places for its position. */
export const FILES_PER_POST = 100;

export const listPath = (boardId: string): string => `/bbs/${boardId}/1/artclList.do`;
export const postPath = ({ boardId, id }: CampusPost): string => `/bbs/${boardId}/1/${id}/artclView.do`;

export const paragraphs = (text: string): string =>
  text
    .split(/\r?\n/)
    .map((line) => `<p>${escape(line) || '&nbsp;'}</p>`)
    .join('');

const STYLE = `
body{margin:0;font:15px/1.65 Pretendard,sans-serif;color:#222;word-break:keep-all;overflow-wrap:anywhere;background:#fff}
@font-face{font-family:Pretendard;src:url(/bbs/font.woff2)}
header{background:#27364b;color:#fff;padding:14px 16px}header a{color:inherit}header small{display:block}
main{max-width:860px;margin:auto;padding:8px 16px 40px}a{color:#1c4f9c}img{max-width:100%}p{margin:0}
table{width:100%;border-collapse:collapse}td,th{padding:8px;border-bottom:1px solid #ddd;text-align:left}
.notice,th{background:#f4f6f9}.td-date,.td-num{white-space:nowrap}.new{color:#b3261e;font-size:12px}
.view-util{display:flex;gap:16px;color:#595959;font-size:13px;border-bottom:1px solid #ddd}
dl{display:flex;gap:6px;margin-top:0}dd{margin:0}.view-con{padding:16px 0}.paging a{padding:8px}`;

const dotted = (day: string): string => day.replaceAll('-', '.');

const page = (title: string, main: string, board?: CampusBoard): string => `<!doctype html>
<html lang="ko"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(title)}</title><link rel="icon" href="data:,"><style>${STYLE}</style></head>
<body><header><small>샘플 캠퍼스</small>${board ? `<a href="${listPath(board.id)}">${escape(board.name)}</a>` : ''}</header>
<main>${main}</main></body></html>`;

type ListView = { board: CampusBoard; posts: CampusPost[]; number: number; size: number; today: string };

export const listPage = ({ board, posts, number, size, today }: ListView): string => {
  const row = (post: CampusPost, place: number | null): string => `<tr${place === null ? ' class="notice"' : ''}>
<td class="td-num">${place ?? '공지'}</td>
<td class="td-subject"><a href="${postPath(post)}"><strong>${escape(post.title)}</strong>
${post.postedOn === today ? '<span class="new">새글</span>' : ''}</a></td>
<td class="td-date">${dotted(post.postedOn)}</td></tr>`;

  const skipped = (number - 1) * size;
  // As on the real boards, a pinned post also stands in its own place.
  const rows = [
    ...posts.filter(({ pinned }) => pinned && number === 1).map((post) => row(post, null)),
    ...posts.slice(skipped, skipped + size).map((post, index) => row(post, posts.length - skipped - index)),
  ];
  const pager = range(1, Math.ceil(posts.length / size) + 1).map(
    (n) => `<a href="?page=${n}&amp;row=${size}">${n}</a>`,
  );
  return page(
    board.name,
    `<p class="util-search">총 <strong>${posts.length}</strong>건</p>
<table class="board-table"><thead><tr><th>번호</th><th>제목</th><th>작성일</th></tr></thead>
<tbody>${rows.join('') || '<tr><td colspan="3" class="no-data">게시물이(가) 없습니다.</td></tr>'}</tbody></table>
<p class="paging">${pager.join('')}</p>`,
    board,
  );
};

export const postPage = (board: CampusBoard, post: CampusPost): string => {
  const images = post.images.map((name) => `<p><img src="${IMAGE_FOLDER}/${encodeURIComponent(name)}" alt=""></p>`);
  const files = post.files.map(
    ({ name }, index) =>
      `<li><a href="/bbs/${board.id}/1/${post.id * FILES_PER_POST + index}/download.do">${escape(name)}</a></li>`,
  );
  return page(
    post.title,
    `<h2 class="view-title">${escape(post.title)}</h2>
<div class="view-util"><dl class="write"><dt>작성일</dt><dd>${dotted(post.postedOn)}</dd></dl>
<dl class="writer"><dt>작성자</dt><dd>${escape(board.name)}</dd></dl></div>
<div class="view-con">${images.join('')}${post.html}</div>
<div class="view-file"><ul>${files.join('')}</ul></div>`,
    board,
  );
};

export const removedPage = page('알림메세지', '<h2>알립니다.</h2><p>게시물이(가) 존재 하지 않습니다.</p>');
