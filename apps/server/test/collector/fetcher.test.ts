import { once } from 'node:events';
import { createServer } from 'node:https';
import { gzipSync } from 'node:zlib';

import { range } from 'es-toolkit';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';

import { withCollector } from '../../src/collector/collector';
import { DAY, MINUTE } from '../../src/collector/durations';
import { publicFetchPolicy } from '../../src/collector/fetcher/fetchPolicy';
import { waitUntil } from '../support/waitUntil';
import { post, setUp, startSite } from './support/harness';

/** Each call is a worker of its own, sharing only the database. */
const get = ({ context }, url: string, request = {}) =>
  withCollector(context, ({ fetcher }) => fetcher.get(url, { kind: 'page', urgency: 'list', ...request }));
const sendOk = (response) => response.send('ok');

test('every request names the collector and a contact', async () => {
  const t = await setUp({ 1: [post(1)] });
  await t.check();
  expect(new Set(t.site.requests.map(({ headers }) => headers['user-agent']))).toEqual(
    new Set(['KkachiBot/1.0 (+https://kkachi.example; help@kkachi.example)']),
  );
});

test('robots.txt is obeyed, also after a redirect, and fetched once a day', async () => {
  const t = await setUp({});
  const origin = t.site.origin();
  t.site.misbehave(/./, sendOk);
  t.site.misbehave(/moved/, (response) => response.redirect('/site/boardMngr'));
  const lift = t.site.misbehave(/robots/, (response) => response.send('\uFEFFUser-agent: *\r\nDisallow: /*/*Mngr\r\n'));

  await get(t, `${origin}/open`);
  await expect(get(t, `${origin}/site/boardMngr`)).rejects.toThrow('robots.txt disallows');
  await expect(get(t, `${origin}/moved`)).rejects.toThrow('robots.txt disallows');
  expect([t.site.count(/robots/), t.site.count(/Mngr/)]).toEqual([1, 0]);

  lift();
  t.advance(DAY);
  expect((await get(t, `${origin}/moved`)).url).toBe(`${origin}/site/boardMngr`);
});

test('while robots.txt is out of order nothing is fetched, unless an earlier copy allows it', async () => {
  const t = await setUp({ 1: [] });
  const breakRobots = () => t.site.misbehave(/robots/, (response) => response.sendStatus(500));
  const mend = breakRobots();
  expect((await t.check()).error).toContain('robots.txt answered HTTP 500');
  expect(t.site.count(/artclList/)).toBe(0);

  mend();
  await t.check();
  breakRobots();
  t.advance(2 * DAY);
  expect((await t.check()).error).toBeNull();
});

test.each([
  [429, '1200'],
  [503, 'Wed, 10 Mar 2027 03:20:00 GMT'],
])('a %i with Retry-After "%s" pauses every host of that site and no other site', async (status, retryAfter) => {
  const t = await setUp({ 1: [], 2: [], 3: [] });
  await t.useCatalogue([t.site.entry(1), t.site.entry(2, 'cse.campus.test'), t.site.entry(3, 'www.other.test')]);
  const mend = t.site.misbehave(/\/1\/artclList/, (response) =>
    response.set('retry-after', retryAfter).sendStatus(status),
  );
  await t.check('b1');
  mend();
  t.site.requests.length = 0;

  t.advance(19 * MINUTE);
  expect((await t.check('b2')).error).toContain('campus.test asked for a pause');
  expect(t.site.requests).toEqual([]);
  expect((await t.check('b3')).error).toBeNull();

  t.advance(5 * MINUTE);
  await t.workDue();
  expect([t.site.count(/\/1\/artclList/), t.site.count(/\/2\/artclList/)]).toEqual([1, 1]);
});

test.each([
  ['ETag', '"first"'],
  ['Last-Modified', 'Mon, 01 Mar 2021 00:00:00 GMT'],
])('lists and posts are asked for on condition of their %s', async (header, value) => {
  const t = await setUp({ 1: [post(1)] });
  const statuses = [];
  t.site.misbehave(/artcl/, (response, _, usual) =>
    statuses.push(response.set(header, value).send(usual()).statusCode),
  );
  await t.check();
  const before = await t.rows();

  expect([(await t.check()).error, await t.reread(1)]).toEqual([null, null]);
  expect(statuses.slice(-2)).toEqual([304, 304]);
  expect(await t.rows()).toEqual(before);
});

test("all workers together keep one pace across a site's hosts", async () => {
  const t = await setUp({}, { requestGapMs: 100 });
  t.site.misbehave(/page/, sendOk);
  const startedAt = performance.now();
  const urgencies = ['list', 'news', 'backlog'];
  await Promise.all(
    range(6).map((host) => get(t, `${t.site.origin(`h${host}.campus.test`)}/page`, { urgency: urgencies[host % 3] })),
  );

  expect(t.site.requests).toHaveLength(12);
  expect(t.site.requests.filter(({ at }, index) => at - startedAt < index * 98)).toEqual([]);
});

test('a crawl delay slows the pace', async () => {
  const t = await setUp({});
  t.site.misbehave(/./, (response) => response.send('User-agent: *\nCrawl-delay: 0.4'));
  const startedAt = performance.now();
  await Promise.all(range(3).map(() => get(t, `${t.site.origin()}/page`)));
  expect(performance.now() - startedAt).toBeGreaterThan(795);
});

test('a list check goes ahead of waiting backfill', async () => {
  const t = await setUp({}, { requestGapMs: 300 });
  t.site.misbehave(/old|list/, sendOk);
  await withCollector(t.context, async ({ fetcher, stop }) => {
    const ask = (path, urgency) => fetcher.get(t.site.origin() + path, { kind: 'page', urgency });
    const backfill = Promise.allSettled(range(30).map(() => ask('/old', 'backlog')));
    await waitUntil(() => expect(t.site.count(/old/)).toBeGreaterThan(0));

    await ask('/list', 'list');
    expect(t.site.count(/old/)).toBeLessThan(15);
    await Promise.all([stop(), backfill]);
  });
});

test('size is capped after decompression, at 5 MB for a page and 30 MB for an image', async () => {
  const t = await setUp({});
  t.site.misbehave(/big/, (response, { query }) =>
    response.set('content-encoding', 'gzip').send(gzipSync(Buffer.alloc(Number(query.mb) * 2 ** 20))),
  );
  const big = `${t.site.origin()}/big?mb=`;

  expect((await get(t, `${big}5`)).bytes.length).toBe(5 * 2 ** 20);
  await expect(get(t, `${big}6`)).rejects.toThrow('larger than 5 MB');
  expect((await get(t, `${big}30`, { kind: 'image' })).bytes.length).toBe(30 * 2 ** 20);
  await expect(get(t, `${big}31`, { kind: 'image' })).rejects.toThrow('larger than 30 MB');
});

test('an answer that never starts or never ends is given up', async () => {
  const t = await setUp({}, { imageTimeoutMs: 200 });
  t.site.misbehave(/silent/, () => {});
  t.site.misbehave(/trickle/, (response) => {
    const drip = setInterval(() => response.write('.'), 20);
    response.on('close', () => clearInterval(drip));
  });
  for (const path of ['/silent', '/trickle']) {
    await expect(get(t, t.site.origin() + path, { kind: 'image' })).rejects.toThrow('took over 0.2 s');
  }
});

test('redirects are followed to raw Korean addresses, but not in circles or off the web', async () => {
  const t = await setUp({});
  const redirect = (location) => (response) => response.writeHead(302, { location }).end();
  t.site.misbehave(/korean/, redirect(Buffer.from('/공지').toString('latin1')));
  t.site.misbehave(new RegExp(encodeURI('공지')), sendOk);
  t.site.misbehave(/circle/, redirect('/circle'));
  t.site.misbehave(/away/, redirect('data:text/plain,hello'));

  expect(String((await get(t, `${t.site.origin()}/korean`)).bytes)).toBe('ok');
  await expect(get(t, `${t.site.origin()}/circle`)).rejects.toThrow('redirects more than 5 times');
  await expect(get(t, `${t.site.origin()}/away`)).rejects.toThrow('data: addresses are not fetched');
});

test('a private address is refused before connecting, whether it is looked up or written out', async () => {
  const t = await setUp({}, { allowsAddress: publicFetchPolicy.allowsAddress });
  for (const host of ['www.campus.test', '127.0.0.1', '2130706433', '[::ffff:127.0.0.1]']) {
    await expect(get(t, `${t.site.origin(host)}/page`)).rejects.toThrow('is a private address');
  }
  expect(t.site.requests).toEqual([]);
});

test('a redirect to a private address is refused too', async () => {
  let loopbackIsPublic;
  const t = await setUp({}, { allowsAddress: () => loopbackIsPublic });
  const inner = await startSite();
  for (const host of ['inner.campus.test', '127.0.0.1']) {
    loopbackIsPublic = true;
    t.site.misbehave(/page/, (response) => {
      loopbackIsPublic = false;
      response.redirect(inner.origin(host));
    });
    await expect(get(t, `${t.site.origin()}/page`)).rejects.toThrow('is a private address');
  }
  expect([t.site.count(/page/), inner.requests.length]).toEqual([2, 0]);
});

test('only public addresses count as allowed', () => {
  const barred = ['0.0.0.0', '10.1.2.3', '100.64.0.1', '169.254.1.1', '172.16.0.1', '192.168.0.1', '224.0.0.1'];
  const barredV6 = ['::', '::1', 'fd00::1', 'fe80::1', '::ffff:10.1.2.3', '64:ff9b::a01:203'];
  const allowed = ['203.252.0.1', '2400::1'];
  expect([...barred, ...barredV6, ...allowed].filter(publicFetchPolicy.allowsAddress)).toEqual(allowed);
});

test('a broken certificate fails its own board and no other', async () => {
  const t = await setUp({ 1: [post(1)] });
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'tls.campus.test' }], {
    algorithm: 'sha256',
  });
  const server = createServer({ cert, key }, (_, response) => response.end()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const sourceUrl = `https://tls.campus.test:${server.address().port}/bbs/campus/2/artclList.do`;
  await t.useCatalogue([{ ...t.site.entry(2), sourceUrl }, t.site.entry(1)]);

  expect((await t.check('b2')).error).toMatch(/self.signed certificate/);
  expect(await t.check('b1')).toEqual({ added: 1, error: null });
});
