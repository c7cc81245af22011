export type SitePost = { id: number; title: string; day: string; body?: string; pinned?: boolean; files?: string[] };

const ROWS = 20;
let views = 0;

const page = (content: string) => `<!doctype html><html><head></head><body>${content}</body></html>`;
const dotted = (day: string) => day.replaceAll('-', '.');

/** Pinned posts stand both on top and among the ordinary rows. View counts change with every request. */
export const listPage = (board: number, posts: SitePost[], number: number, pinsOnEveryPage = false) => {
  const row = (post: SitePost, pin: boolean) => `<tr class="${pin ? 'notice' : ''}">
    <td class="td-num">${pin ? '일반공지' : post.id}</td>
    <td class="td-subject"><a href="/bbs/campus/${board}/${post.id}/artclView.do"><strong>${post.title}</strong></a></td>
    <td class="td-date">${dotted(post.day)}</td><td class="td-access">${++views}</td></tr>`;
  const pins = number === 1 || pinsOnEveryPage ? posts.filter((post) => post.pinned) : [];
  const rows = [
    ...pins.map((post) => row(post, true)),
    ...posts.slice((number - 1) * ROWS, number * ROWS).map((post) => row(post, false)),
  ];
  return page(`<table class="board-table"><tbody>${rows.join('')}</tbody></table>`);
};

export const detailPage = (board: number, post: SitePost | undefined) => {
  if (!post) return page('<h1>알립니다.</h1><p>게시물이(가) 존재 하지 않습니다.</p>');
  const files = (post.files ?? []).map(
    (name, index) => `<li><a href="/bbs/campus/${board}/${post.id}0${index}/download.do">${name}</a></li>`,
  );
  return page(`<h2 class="view-title">${post.title}</h2>
    <dl class="write"><dt>작성일</dt><dd>${dotted(post.day)}</dd></dl>
    <dl class="count"><dt>조회수</dt><dd>${++views}</dd></dl>
    <div class="view-con">${post.body ?? `<p>${post.id}번 글의 본문입니다.</p>`}</div>
    <div class="view-file"><ul>${files.join('')}</ul></div>`);
};
