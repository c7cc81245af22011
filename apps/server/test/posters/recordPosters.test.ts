import sharp from 'sharp';
import { expect, test } from 'vitest';

import { HttpError, Refused } from '../../src/collector/fetcher/fetchErrors';
import { fetchBytes, recordSite } from './recorder';
import { createBandedPng, createNoiseImage, createSolidImage, getDominantColor } from './testImages';

test.each(['jpeg', 'png', 'gif', 'webp'] as const)('a %s is a poster, regardless of its URL', async (format) => {
  const { apiPosters } = await recordSite({
    'https://campus.example/view.do': await createSolidImage(600, 800).toFormat(format).toBuffer(),
  });
  expect(apiPosters).toMatchObject([{ url: 'https://campus.example/view.do', width: 600, height: 800, slices: [] }]);
});

test('anything but a valid raster image is skipped, and the rest keep their order', async () => {
  const { apiPosters, incomplete } = await recordSite({
    'https://campus.example/first.png': await createSolidImage(400, 500).png().toBuffer(),
    'https://campus.example/vector.png': Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"/>',
    ),
    'https://campus.example/page.jpg': Buffer.from('<html>로그인</html>'),
    'https://campus.example/empty.jpg': Buffer.alloc(0),
    'https://campus.example/cut.jpg': (await createNoiseImage(500, 500).jpeg().toBuffer()).subarray(0, 20_000),
    'https://campus.example/vast.png': await createSolidImage(9000, 9000).png({ compressionLevel: 1 }).toBuffer(),
    'https://campus.example/missing.png': new HttpError(404, 'missing.png'),
    'https://campus.example/refused.png': new Refused('too large'),
    'https://campus.example/last.png': await createSolidImage(500, 400).png().toBuffer(),
    'https://campus.example/first-again.png': await createSolidImage(400, 500).png().toBuffer(),
  });
  expect(apiPosters.map(({ url }) => url)).toEqual([
    'https://campus.example/first.png',
    'https://campus.example/last.png',
  ]);
  expect(incomplete).toBe(false);
});

test('icons and spacers are dropped', async () => {
  const { apiPosters } = await recordSite({
    'https://campus.example/spacer.gif': await createSolidImage(1, 1).gif().toBuffer(),
    'https://campus.example/icon.png': await createSolidImage(128, 128).png().toBuffer(),
    'https://campus.example/rule.png': await createSolidImage(900, 12).png().toBuffer(),
    'https://campus.example/banner.png': await createSolidImage(900, 150).png().toBuffer(),
  });
  expect(apiPosters).toMatchObject([{ width: 900, height: 150 }]);
});

test('neither a poster nor a dropped icon is fetched twice', async () => {
  const site = {
    'https://campus.example/bullet.png': await createSolidImage(12, 12).png().toBuffer(),
    'https://campus.example/poster.png': await createSolidImage(600, 900).png().toBuffer(),
  };
  const first = await recordSite(site);
  const second = await recordSite(site, first.posters);

  expect(second.posters).toEqual(first.posters);
  expect(second.download).not.toHaveBeenCalled();
});

test('a 503 marks the result incomplete, and a retry fetches only the missing image', async () => {
  const [failingUrl, healthyUrl] = ['https://campus.example/early.png', 'https://campus.example/late.png'];
  const site = {
    [failingUrl]: await createSolidImage(301, 400).png().toBuffer(),
    [healthyUrl]: await createSolidImage(302, 400).png().toBuffer(),
  };
  const first = await recordSite({ ...site, [failingUrl]: new HttpError(503, failingUrl) });
  const second = await recordSite(site, first.posters);

  expect(first).toMatchObject({ incomplete: true, apiPosters: [{ url: healthyUrl }] });
  expect(second).toMatchObject({ incomplete: false, apiPosters: [{ url: failingUrl }, { url: healthyUrl }] });
  expect(second.download.mock.calls).toEqual([[failingUrl]]);
});

test.each([
  ['plain http', 'http://campus.example/a.png', {}],
  ['a redirect to http', 'https://campus.example/moved.png', { finalUrl: 'http://files.example/a.png' }],
  ['any other redirect', 'https://campus.example/view.do?id=7', { finalUrl: 'https://campus.example/files/7.png' }],
  ['a Referer', 'https://campus.example/guarded.png', { needsReferer: true }],
  ['a pasted image', 'data:image/png;base64,AAAA', {}],
])('a copy is served where a phone would fail on %s', async (_cause, url, download) => {
  const bytes = await createSolidImage(300, 300 + url.length)
    .png()
    .toBuffer();
  await recordSite({ 'https://campus.example/seen-before.png': bytes });
  const { apiPosters, posters } = await recordSite({ [url]: { bytes, ...download } });

  expect(posters).toMatchObject([{ copied: true, sourceUrl: expect.not.stringContaining('data:') }]);
  expect(await fetchBytes(apiPosters[0]!.url)).toEqual(bytes);
});

test('percent-encoding by the fetcher does not count as a redirect', async () => {
  const url = 'https://campus.example/포스터 1.png';
  const { posters } = await recordSite({
    [url]: { bytes: await createSolidImage(310, 410).png().toBuffer(), finalUrl: encodeURI(url) },
  });
  expect(posters).toMatchObject([{ copied: false }]);
});

test.each([
  [360, 480],
  [415, 415],
  [2100, 80],
  [200, 1900],
])('the thumbnail of %i × %i pixels of noise is at most 30 KB', async (width, height) => {
  const { apiPosters } = await recordSite({
    'https://campus.example/noise.png': await createNoiseImage(width, height).png().toBuffer(),
  });
  const thumbnail = await fetchBytes(apiPosters[0]!.thumbnailUrl);
  expect((await sharp(thumbnail).metadata()).format).toBe('webp');
  expect(thumbnail.length).toBeLessThanOrEqual(30_000);
});

test('EXIF orientation is applied to the size, the thumbnail and the slices', async () => {
  const photo = await sharp(await createBandedPng(2400, 400, ['red', 'blue']))
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const [poster] = (await recordSite({ 'https://campus.example/photo.jpg': photo })).apiPosters;

  expect(poster).toMatchObject({ width: 800, height: 2400, slices: [{ height: 1200 }, { height: 1200 }] });
  for (const url of [poster!.thumbnailUrl, poster!.slices[1]!.url]) {
    const leftEdge = sharp(await fetchBytes(url)).extract({ left: 0, top: 0, width: 50, height: 50 });
    expect(await getDominantColor(await leftEdge.toBuffer())).toBe('blue');
  }
});

test('a transparent image is flattened on white', async () => {
  const { apiPosters } = await recordSite({
    'https://campus.example/clear.png': await createSolidImage(300, 300, '#0000').png().toBuffer(),
  });
  expect(await getDominantColor(await fetchBytes(apiPosters[0]!.thumbnailUrl))).toBe('white');
});

test('a tall poster is cut into full-width slices in order, and its thumbnail shows its top', async () => {
  const colors = ['red', 'lime', 'blue', 'yellow', 'cyan', 'magenta'];
  const [poster] = (await recordSite({ 'https://campus.example/tall.png': await createBandedPng(1000, 2000, colors) }))
    .apiPosters;
  const slices = await Promise.all(poster!.slices.map(({ url }) => fetchBytes(url)));

  expect(await Promise.all(slices.map(getDominantColor))).toEqual(colors);
  for (const slice of slices) expect(await sharp(slice).metadata()).toMatchObject({ width: 1000, height: 2000 });
  expect(await getDominantColor(await fetchBytes(poster!.thumbnailUrl))).toBe('red');
});

test.each([
  [700, 2048, []],
  [700, 2049, [1025, 1024]],
  [4096, 5000, [1250, 1250]],
])('%i × %i has slices of heights %j', async (width, height, heights) => {
  const { apiPosters } = await recordSite({
    'https://campus.example/edge.jpg': await createSolidImage(width, height).jpeg().toBuffer(),
  });
  expect(apiPosters[0]!.slices.map((slice) => slice.height)).toEqual(heights);
});
