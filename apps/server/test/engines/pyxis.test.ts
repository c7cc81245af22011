import { describe, expect, it } from 'vitest';

import { createEngine } from '../../src/collector/engines/createEngine';
import { htmlPage, served, SITE } from './pages';

const apiUrl = `${SITE}/pyxis-api/1/bulletin-boards/4/bulletins`;
const engine = createEngine({ engine: 'pyxis', sourceUrl: `${SITE}/guide/news/`, apiUrl });
const answer = (fields: object) => served(JSON.stringify({ success: true, ...fields }), apiUrl);
const bulletin = { id: 31, title: '&lt;열람실&gt; 휴관\0\ud800', dateCreated: '2026-02-10 08:30:00' };

describe('a Pyxis board', () => {
  it('is fetched from its API and opened at its own page', () => {
    const posts = engine.readList(answer({ data: { list: [bulletin, { ...bulletin, id: 32, isPrivate: true }] } }));
    expect(posts).toMatchObject([
      {
        sourceId: '31',
        title: '<열람실> 휴관',
        postedAt: new Date('2026-02-09T23:30:00Z'),
        url: `${SITE}/guide/news/31`,
      },
    ]);
    expect(engine.listUrl(3)).toBe(`${apiUrl}?offset=40&max=20`);
    expect(engine.detailUrl(posts[0]!)).toBe(`${SITE}/pyxis-api/1/bulletins/4/31`);
  });

  it.each(['/library-guide/bulletins/notice', '/pyxis-api/1/bulletin-boards/1/bulletins?offset=0&max=5'])(
    'is the notice board when only %s is given',
    (path) => {
      const notices = createEngine({ engine: 'pyxis', sourceUrl: SITE + path });
      expect(notices.listUrl(1)).toBe(`${SITE}/pyxis-api/1/bulletin-boards/1/bulletins?offset=0&max=20`);
      expect(notices.readList(answer({ data: { list: [bulletin] } }))[0]?.url).toBe(
        `${SITE}/library-guide/bulletins/notice/31`,
      );
    },
  );

  it('gives a post its text, images and files', () => {
    const data = {
      ...bulletin,
      content: '<p>쉽니다</p><img src="/a.png">',
      attachments: [{ logicalName: '일정.pdf', originalImageUrl: '/attachments/BULLETIN/a1' }],
    };
    expect(engine.readDetail(answer({ data }))).toEqual({
      title: '<열람실> 휴관',
      postedOn: '2026-02-10',
      body: '쉽니다',
      posterUrls: [`${SITE}/a.png`],
      attachments: [{ name: '일정.pdf', url: `${SITE}/pyxis-api/attachments/BULLETIN/a1` }],
    });
  });

  it('takes "no record" for an empty list or a removed post', () => {
    expect(engine.readList(answer({ code: 'success.noRecord' }))).toEqual([]);
    expect(engine.readDetail(answer({ code: 'success.noRecord' }))).toEqual({ removed: true });
  });

  it.each([
    [answer({ success: false, message: '로그인이 필요합니다' }), /refused: "로그인/],
    [answer({ data: { list: [{ id: 1, subject: '안내' }] } }), /data\.list\.0\.title/],
    [served(htmlPage('차단')), /not a Pyxis answer/],
  ])('refuses any other answer (%#)', (page, reason) => {
    expect(() => engine.readList(page)).toThrow(reason);
  });
});
