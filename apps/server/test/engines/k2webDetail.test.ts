import { describe, expect, it } from 'vitest';

import { UnreadablePage } from '../../src/collector/engines/engine';
import { htmlPage, k2web, k2webList, POST_URL, postWith, served, SITE } from './pages';

const read = (html: string) => k2web.readDetail(served(html, POST_URL));

describe('a K2Web post', () => {
  it('has its title, first date, text, images and files', () => {
    const files = `<a href="/bbs/art/12/55/download.do;jsessionid=A1"> ${'신청서'.normalize('NFD')}.hwp </a>
      <a href="/bbs/art/12/55/download.do">받기</a><a href="/bbs/art/12/55/synapView.do">미리보기</a><a href="javascript:all()">모두</a>`;
    expect(postWith({ body: '<p>오세요</p><img src="/a.png">', files })).toEqual({
      title: '졸업 전시 안내',
      postedOn: '2026-02-09',
      body: '오세요',
      posterUrls: [`${SITE}/a.png`],
      attachments: [{ name: '신청서.hwp', url: `${SITE}/bbs/art/12/55/download.do` }],
    });
  });

  it('reads the skin that puts a category before the heading', () => {
    const html = htmlPage(`<input type="hidden" id="artclViewTitle" value="[미술관] &amp;quot;봄&amp;quot; &lt;Art&gt;">
      <div class="view viewCont"><div class="title"><strong>[행사] [미술관] "봄" &lt;Art&gt;</strong>
      <ul class="detail"><li><span>조회수</span> 5</li><li><span>작성일</span> 2026.02.03</li></ul></div>
      <div class="txt">앞말<div class="view-con">옮겨 온 글</div></div><div class="attachment"><a href="/f/download.do">약도.pdf</a></div></div>`);
    expect(read(html)).toMatchObject({
      title: '[미술관] "봄" <Art>',
      postedOn: '2026-02-03',
      body: '앞말\n옮겨 온 글',
      attachments: [{ name: '약도.pdf' }],
    });
  });

  it('is the same whatever its view count', () => {
    expect(postWith({ views: 4 })).toEqual(postWith({ views: 4000 }));
  });

  it('keeps the file list out of a body that leaves an element open', () => {
    const files = '<a href="/f/download.do">약도.pdf</a>';
    expect(postWith({ body: '<div>본문', files })).toEqual(postWith({ files }));
  });

  it('masks student numbers in the title, the text and the names of files', () => {
    const post = postWith({
      title: '202312345 학생증 습득',
      body: '<b>2023</b><span>123\u200b45</span> 합격',
      files: '<a href="/f/202312345/download.do">명단_202312345.pdf</a>',
    });
    expect(post).toMatchObject({
      title: '2023***** 학생증 습득',
      body: '2023***** 합격',
      attachments: [{ name: '명단_2023*****.pdf', url: `${SITE}/f/202312345/download.do` }],
    });
  });

  it.each([
    '<h1>알립니다.</h1><p>게시물이(가) 존재 하지 않습니다.</p>',
    '<form id="messageForm">게시물이(가) 없습니다.</form>',
    '삭제된 게시물입니다.',
  ])('is removed when the page says %s', (message) => {
    expect(read(htmlPage(message))).toEqual({ removed: true });
  });

  it('is not removed for quoting that message', () => {
    expect(postWith({ body: '게시물이(가) 존재 하지 않습니다.' }).body).toBe('게시물이(가) 존재 하지 않습니다.');
  });

  it.each([
    ['a login wall', htmlPage('<form id="messageForm"><p class="txt">접근 권한이 없습니다.</p></form>')],
    ['an outage', htmlPage('점검 중입니다<script>alert("게시물이 존재하지 않습니다")</script>')],
    ['a redesign', htmlPage('<h1>안내</h1><main>본문</main><nav>다음 게시물이 존재하지 않습니다.</nav>')],
    ['an empty list', k2webList(['<tr><td>게시물이(가) 없습니다.</td></tr>'])],
    ['a body with no title', htmlPage('<div class="view-con">본문</div>')],
  ])('is unreadable, not removed, behind %s', (_, html) => {
    expect(() => read(html)).toThrow(UnreadablePage);
  });
});
