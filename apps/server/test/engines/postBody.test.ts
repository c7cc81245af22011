import { describe, expect, it } from 'vitest';

import { postWith, SITE } from './pages';

const table = (...rows: string[][]) =>
  `<table>${rows.map((cells) => `<tr>\n${cells.map((cell) => `<td>${cell}</td>`).join('\n')}</tr>`).join('')}</table>`;

describe("a post's text", () => {
  it.each([
    ['keeps words whole', '<p><span>신</span><span>청</span> <b>기</b><font>간</font><o:p></o:p></p>', '신청 기간'],
    ['keeps lines', '<p>하나<br>둘<br></p>\n<div>셋</div><h3>Four</h3>다섯', '하나\n둘\n셋\nFour\n다섯'],
    ['keeps one blank line', '<p>가</p><p><br></p><p>나</p><p>&nbsp;</p><p>&nbsp;</p><p>다</p>', '가\n\n나\n\n다'],
    ['keeps preformatted lines', '<pre>가\r\n나</pre>', '가\n나'],
    ['marks list items', '<ul><li>가</li></ul><ol start="3"><li><p>나</p></li><li>다</li></ol>', '• 가\n3. 나\n4. 다'],
    [
      'puts a table row on one line',
      table(['<p>접수</p>', '<p>2. 3.</p><p>~ 2. 9.</p>'], ['발표', '2. 20.<br>예정']),
      '접수 | 2. 3. ~ 2. 9.\n발표 | 2. 20. 예정',
    ],
    ['keeps a cell in its column', table(['1학년', '&nbsp;', 'O', '']), '1학년 | | O'],
    ['keeps the lines of a framed text', table(['&nbsp;', '<p>가</p><p>나</p>']), '가\n나'],
    ['reads a table inside a frame', table(['일정', table(['가', '1'], ['나', '2'])]), '일정\n가 | 1\n나 | 2'],
    ['spells out where a link leads', '<a href="/apply?a=1&amp;page=2">신청</a>', `신청 (${SITE}/apply?a=1&page=2)`],
    [
      'joins a link that was split',
      '<a href="/x">신</a><a href="/x">청</a> <a href="/y">취소</a>',
      `신청 (${SITE}/x) 취소 (${SITE}/y)`,
    ],
    ['writes an address once', '<a href="https://form.test">https://form.test</a>', 'https://form.test/'],
    [
      'sets an address apart from the words beside it',
      '링크<a href="https://form.test/a">form.test/a</a>에서',
      '링크 https://form.test/a 에서',
    ],
    ['keeps the link around an image', '<a href="https://form.test/a"><img src="/a.png"></a>', 'https://form.test/a'],
    ['ignores a link to the image itself', '<a href="/a.png"><img src="/a.png"></a>', ''],
    ['keeps a mail link', '<a href="mailto:ta@campus.test?subject=x">조교</a>', '조교 (ta@campus.test)'],
    ['keeps only the words of a script link', '<a href="javascript:go()">가</a><a href="#top">나</a>', '가나'],
    ['names an embedded video', '<iframe src="//video.test/v/1"></iframe>', 'https://video.test/v/1'],
    [
      'leaves out what is not shown',
      '가<style>p{}</style><!-- x --><script>x()</script><p style="DISPLAY: none">x</p>',
      '가',
    ],
    [
      'leaves out what was struck through',
      '마감 <s>2. 3.</s><span style="text-decoration:line-through">2. 5.</span> 2. 9.',
      '마감 2. 9.',
    ],
    ['keeps escaped markup as text', '&lt;b&gt;R&amp;D&lt;/b&gt; &amp;amp;', '<b>R&D</b> &amp;'],
    ['holds nothing that cannot be stored or seen', '가\0\u0007&#x202e;나\ufeff 👩‍💻 \uf06c', '가나 👩‍💻 •'],
  ])('%s', (_, body, text) => {
    expect(postWith({ body }).body).toBe(text);
  });
});

describe("a post's images", () => {
  it.each([
    ['../a.png', `${SITE}/bbs/art/12/a.png`],
    [' http://img.test/a.png ', 'http://img.test/a.png'],
    ['//img.test/a.png;jsessionid=A1', 'https://img.test/a.png'],
    ['/봄 [1].png', `${SITE}/%EB%B4%84%20%5B1%5D.png`],
    ['/%EB%B4%84%20%5B1%5D.png', `${SITE}/%EB%B4%84%20%5B1%5D.png`],
    ['/100%.png?name=%BA%BD', `${SITE}/100%25.png?name=%BA%BD`],
    ['data:image/png;base64,AAAA\nBBBB', 'data:image/png;base64,AAAABBBB'],
  ])('resolves and encodes %s once', (source, address) => {
    expect(postWith({ body: `<p><img src="${source}" alt="image"></p>`.repeat(2) })).toMatchObject({
      body: '',
      posterUrls: [address],
    });
  });

  it('takes the real image behind a lazy one, however wide its column', () => {
    expect(
      postWith({ body: '<img src="/wait.gif" data-src="/a.png" width="20" style="border-width:0px;width:30%">' })
        .posterUrls,
    ).toEqual([`${SITE}/a.png`]);
  });

  it("leaves out icons, spacers and files on the writer's computer", () => {
    const body =
      '<img src="/dot.gif" width="600" height="1"><img src="/smile.png" style="width: 16px"><img src="file:///C:/a.png"><img src=""><img>';
    expect(postWith({ body }).posterUrls).toEqual([]);
  });
});
