import { expect, test } from 'vitest';

import { DORM_LIST, DORM_POST, DORM_SELECTORS } from '../engines/pages';
import { post, setUp, TODAY } from './support/harness';
import { detailPage, listPage } from './support/k2webPages';

test('a combined K2Web board is collected through its script links', async () => {
  const t = await setUp({ 1: [post(7)] });
  const combinedList = listPage(1, t.site.boards[1], 1).replace(
    /href="[^"]+"/,
    `href="javascript:jf_combBbs_view('campus','2','1','7');"`,
  );
  t.site.misbehave(/list\.do/, (response) => response.send(combinedList));
  t.site.misbehave(/1\/7\/view\.do/, (response) => response.send(detailPage(1, post(7))));
  await t.useCatalogue([{ ...t.site.entry(1), sourceUrl: `${t.site.origin()}/combBbs/campus/2/list.do` }]);

  expect(await t.check()).toEqual({ added: 1, error: null });
  expect(await t.rows()).toMatchObject([
    { sourceUrl: `${t.site.origin()}/combBbs/campus/2/1/7/view.do`, body: '7번 글의 본문입니다.' },
  ]);
});

test('a Pyxis board is collected from its JSON API, and its posts link to the web page', async () => {
  const t = await setUp({});
  const bulletin = { id: 7, title: '휴관 안내', dateCreated: `${TODAY} 08:30:00` };
  t.site.misbehave(/bulletins\?/, (response) => response.json({ success: true, data: { list: [bulletin] } }));
  t.site.misbehave(/pyxis-api\/1\/bulletins\/1\/7$/, (response) =>
    response.json({ success: true, data: { ...bulletin, content: '<p>내일은 쉽니다.</p>' } }),
  );
  const sourceUrl = `${t.site.origin()}/library-guide/bulletins/notice`;
  await t.useCatalogue([{ ...t.site.entry(1), engine: 'pyxis', sourceUrl }]);

  expect(await t.check()).toEqual({ added: 1, error: null });
  expect(await t.rows()).toMatchObject([{ sourceUrl: `${sourceUrl}/7`, body: '내일은 쉽니다.' }]);
});

test('a board in unknown markup is collected by the selectors in its catalogue entry', async () => {
  const t = await setUp({});
  t.site.misbehave(/bo_table=notice$/, (response) => response.send(DORM_LIST));
  t.site.misbehave(/wr_id=3$/, (response) => response.send(DORM_POST));
  const sourceUrl = `${t.site.origin()}/bbs/board.php?bo_table=notice`;
  await t.useCatalogue([{ ...t.site.entry(1), engine: 'selectors', sourceUrl, selectors: DORM_SELECTORS }]);

  expect(await t.check()).toEqual({ added: 2, error: null });
  expect(await t.row(3)).toMatchObject({
    title: '입사 안내',
    body: expect.stringContaining('짐은 로비에 맡겨 주세요.'),
  });
});
