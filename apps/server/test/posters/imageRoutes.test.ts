import { hash } from 'node:crypto';

import { expect, test } from 'vitest';

import { recordSite, server } from './recorder';
import { createSolidImage } from './testImages';

test('images need no token, load from any origin and can be cached', async () => {
  const [poster] = (
    await recordSite({ 'http://campus.example/a.html': await createSolidImage(500, 2500).jpeg().toBuffer() })
  ).apiPosters;
  const contentTypes = {
    [poster!.url]: 'image/jpeg',
    [poster!.thumbnailUrl]: 'image/webp',
    [poster!.slices[1]!.url]: 'image/webp',
  };

  for (const [url, contentType] of Object.entries(contentTypes)) {
    const response = await fetch(url);
    expect(response.status).toBe(200);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': contentType,
      'cache-control': expect.stringMatching(/^public, .*immutable/),
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
      'x-content-type-options': 'nosniff',
    });
  }
});

test('the routes refuse anything that was not recorded as a raster image', async () => {
  const rejectedFiles = {
    'http://campus.example/a.svg': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"/>'),
    'http://campus.example/a.png': Buffer.from('<html><script>alert(1)</script></html>'),
    'http://campus.example/icon.png': await createSolidImage(16, 16).png().toBuffer(),
  };
  const { posters } = await recordSite({
    ...rejectedFiles,
    'https://campus.example/b.png': await createSolidImage(400, 2500).png().toBuffer(),
  });
  const uncopiedImageId = posters[0]!.imageId;
  const paths = [
    ...Object.values(rejectedFiles).flatMap((bytes) =>
      ['', '/thumbnail', '/slices/0'].map((suffix) => hash('sha256', bytes) + suffix),
    ),
    ...['', '/original', '/slices/2', '/slices/-1', '/slices/0.5', '/slices/99999999999'].map(
      (suffix) => uncopiedImageId + suffix,
    ),
    encodeURIComponent('https://campus.example/b.png'),
    '..%2Fpackage.json',
    '%00/thumbnail',
  ];

  for (const path of paths) {
    const response = await fetch(`${server.url}/images/${path}`);
    expect([path, response.status, await response.json()]).toMatchObject([path, 404, { error: { code: 'not_found' } }]);
    expect(response.headers.get('cache-control') ?? '').not.toContain('immutable');
  }
});
