import sharp from 'sharp';
import { expect, test } from 'vitest';

import { MINUTE } from '../../src/collector/durations';
import { setHidden } from '../../src/collector/operating/takedowns';
import { images } from '../../src/db/schema/images';
import { updateAnnouncement } from '../support/records';
import { waitUntil } from '../support/waitUntil';
import { post, setUp } from './support/harness';

const png = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
const sendPng = (width: number, height: number) => async (response) =>
  response.type('png').send(await png(width, height));
const withImages = (...sources: string[]) => ({
  body: `<p>포스터 참고</p>${sources.map((src) => `<img src="${src}">`).join('')}`,
});

test('relative, Korean-named, pasted and Referer-guarded images become posters that load, and icons do not', async () => {
  const pasted = `data:image/png;base64,${(await png(602, 800)).toString('base64')}`;
  const t = await setUp({
    1: [post(1, 0, withImages('../img/봄 축제.png', '/icon.png', '/guarded.png', pasted, '/lost.png'))],
  });
  t.site.misbehave(new RegExp(encodeURI('/img/봄 축제.png')), sendPng(600, 800));
  t.site.misbehave(/icon/, sendPng(16, 16));
  t.site.misbehave(/guarded/, (response, { headers }) =>
    headers.referer?.endsWith('/artclView.do') ? sendPng(601, 800)(response) : response.sendStatus(403),
  );
  await t.check();

  const { api } = await t.addStudent();
  const { posterUrls } = await api('GET /announcements/{id}', { params: { id: String((await t.row(1)).id) } });
  const widths = [];
  for (const url of posterUrls) {
    const response = await fetch(url.replace('https://kkachi.example', t.url).replace('www.campus.test', '127.0.0.1'));
    widths.push((await sharp(await response.arrayBuffer()).metadata()).width);
  }
  expect(widths).toEqual([600, 601, 602]);
});

test('a picture attached as a file is a poster too', async () => {
  const t = await setUp({ 1: [post(1, 0, { files: ['축제 포스터.PNG'] })] });
  t.site.misbehave(/download/, async (response) => response.type('application/x-msdownload').send(await png(600, 800)));
  await t.check();
  expect(await t.row(1)).toMatchObject({ posters: [{ width: 600 }], attachments: [{ needsOriginal: false }] });
});

test('an image that fails keeps its post, and is added later as no edit', async () => {
  const t = await setUp({ 1: [post(1, 0, withImages('/first.png', '/second.png'))] });
  t.site.misbehave(/first/, sendPng(600, 800));
  t.site.misbehave(/second/, (response) => response.sendStatus(500));
  await t.workDue();
  expect(await t.row(1)).toMatchObject({ body: '포스터 참고', posters: [{ width: 600 }] });

  t.site.misbehave(/second/, sendPng(700, 800));
  t.advance(MINUTE);
  await t.workDue();
  expect(await t.row(1)).toMatchObject({ edited: false, posters: [{ width: 600 }, { width: 700 }] });
  expect(t.site.count(/first/)).toBe(1);
});

test("a new post's text does not wait for an image that hangs", async () => {
  const t = await setUp({ 1: [post(1, 0, withImages('/slow.png'))] });
  const asked = new Promise((resolve) => t.site.misbehave(/slow/, resolve));
  const checking = t.check();

  await waitUntil(async () => expect(await t.row(1)).toMatchObject({ body: '포스터 참고', posters: [] }));
  await asked.then(sendPng(600, 800));
  await checking;
  expect(await t.row(1)).toMatchObject({ edited: false, posters: [{ width: 600 }] });
});

test('a host that lets one image hang is not asked for the rest', async () => {
  const t = await setUp({ 1: [post(1, 0, withImages('/1.png', '/2.png', '/3.png'))] }, { imageTimeoutMs: 1500 });
  t.site.misbehave(/png/, () => {});
  await t.check();
  expect([t.site.count(/[23]\.png/), (await t.row(1)).body]).toEqual([0, '포스터 참고']);
});

test('an edit keeps what was read from an unchanged poster', async () => {
  const t = await setUp({ 1: [post(1, 0, withImages('/poster.png'))] });
  t.site.misbehave(/poster/, sendPng(600, 800));
  await t.check();
  const { id, posters } = await t.row(1);
  await updateAnnouncement(t.context, String(id), { posters: [{ ...posters[0], text: '봄 축제' }] });

  t.site.boards[1][0].title = '고친 제목';
  await t.check();
  expect(await t.row(1)).toMatchObject({ edited: true, posters: [{ text: '봄 축제' }] });
});

test("a takedown deletes our copies of the post's images, unless another post shows them", async () => {
  const t = await setUp({
    1: [post(1, 0, withImages('/own.png', '/shared.png')), post(2, 0, withImages('/shared.png'))],
  });
  t.site.misbehave(/own\.png/, sendPng(600, 800));
  t.site.misbehave(/shared/, sendPng(700, 800));
  await t.check();
  const id = String((await t.row(1)).id);

  await setHidden(t.context, id, true);
  expect(await t.db.select({ width: images.width }).from(images)).toEqual([{ width: 700 }]);

  await setHidden(t.context, id, false);
  await t.workDue();
  expect(await t.row(1)).toMatchObject({ hidden: false, edited: false, posters: [{ width: 600 }, { width: 700 }] });
});

test('an image that an edit removes from its post is deleted', async () => {
  const sitePost = post(1, 0, withImages('/removed.png', '/kept.png'));
  const harness = await setUp({ 1: [sitePost] });
  harness.site.misbehave(/removed/, sendPng(600, 800));
  harness.site.misbehave(/kept/, sendPng(700, 800));
  await harness.check();
  expect(await harness.db.$count(images)).toBe(2);

  Object.assign(sitePost, withImages('/kept.png'));
  harness.advance(60 * MINUTE);
  await harness.workDue();
  expect(await harness.db.select({ width: images.width }).from(images)).toEqual([{ width: 700 }]);
});
