import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { startApi } from '../../src/http/startApi';
import { createLogger } from '../../src/logger';
import { openEventStream } from '../support/eventStream';
import { addFollower } from '../support/follower';
import { addAnnouncement } from '../support/records';
import { clientFor, startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const start = async (environment) => {
  const server = await startTestServer({ environment });
  onTestFinished(server.stop);
  return server;
};

test('replies are compressed, never stored, and carry security headers', async () => {
  const server = await start();
  const {
    token,
    boards: [board],
  } = await addFollower(server);
  await addAnnouncement(server.context, board, { body: '본문 '.repeat(500) });

  const response = await fetch(`${server.url}/announcements`, {
    headers: { authorization: `Bearer ${token}`, 'accept-encoding': 'gzip' },
  });
  expect((await response.json()).items).toHaveLength(1);
  expect(response.headers.has('x-powered-by')).toBe(false);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

test('an account over its limit is refused, and its neighbours are not', async () => {
  const server = await start({ RATE_LIMIT_PER_ACCOUNT: '2' });
  const [eager, neighbour] = [await server.addStudent(), await server.addStudent()];
  await Promise.all([eager.api('GET /boards'), eager.api('GET /unread')]);

  await expect(eager.api('GET /boards')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  await expect(neighbour.api('GET /boards')).resolves.toEqual({ items: [] });
});

test.each([
  ['a trusted proxy', 'loopback', [200, 429, 200]],
  ['anyone else', '10.0.0.0/8', [200, 429, 429]],
])('addresses are told apart only by the word of a trusted proxy: %s', async (_, TRUSTED_PROXIES, expected) => {
  const server = await start({ RATE_LIMIT_PER_ADDRESS: '1', TRUSTED_PROXIES });
  const statuses = [];
  for (const forwardedFor of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
    statuses.push((await fetch(`${server.url}/config`, { headers: { 'x-forwarded-for': forwardedFor } })).status);
  }
  expect(statuses).toEqual(expected);
});

test('logs hold no token or search, even when the query fails', async () => {
  const server = await start();
  const lines = [];
  const api = await startApi({
    ...server.context,
    logger: createLogger('debug', { write: (line) => lines.push(line) }),
  });
  const { token } = await server.addStudent();
  await server.db.execute(sql`alter table announcements rename search_text to mislaid`);

  const search = clientFor(`http://127.0.0.1:${api.port}`, token)('GET /announcements', { query: { q: 'secret' } });
  await expect(search).rejects.toMatchObject({ status: 500, message: 'Something went wrong on the server' });
  await api.stop();

  expect(lines.slice(-2).map((line) => JSON.parse(line))).toMatchObject([
    { route: '/announcements', err: { message: expect.stringContaining('search_text does not exist') } },
    { route: '/announcements', method: 'GET', status: 500 },
  ]);
  expect(lines.join()).not.toMatch(new RegExp(`secret|${token}`));
});

test('a database outage answers 503 and ends the streams, and all works again after it', async () => {
  const server = await start({ LOG_LEVEL: 'silent' });
  const {
    api,
    token,
    feed,
    boards: [board],
  } = await addFollower(server);
  const before = await openEventStream(server.url, token);

  const comeBack = await server.database.goDown();
  await waitUntil(() => expect(before.ended).toBe(true));
  await expect(api('GET /boards')).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  await expect(server.visitor('GET /health')).rejects.toMatchObject({ status: 503 });

  await comeBack();
  const after = await openEventStream(server.url, token);
  const id = await addAnnouncement(server.context, board);
  expect(await feed()).toEqual([id]);
  await waitUntil(() => expect(after.hints()).toMatchObject([{ arrived: [{ id }] }]));
});

test('stopping ends the streams and finishes a request that is under way', async () => {
  const server = await start();
  const api = await startApi(server.context);
  const url = `http://127.0.0.1:${api.port}`;
  const { token } = await server.addStudent();
  const stream = await openEventStream(url, token);
  const slow = request(`${url}/reads`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, expect: '100-continue' },
  });
  await once(slow, 'continue');

  const stopped = api.stop();
  await waitUntil(() => expect(stream.ended).toBe(true));
  const [response] = await once(slow.end('{"ids":[]}'), 'response');
  expect(response.statusCode).toBe(204);
  await stopped;
});

test('stopping closes a connection that never sent a request', async () => {
  const server = await start();
  const api = await startApi(server.context);
  const socket = connect(api.port, '127.0.0.1').resume();
  await once(socket, 'connect');
  // Connections are accepted in order, so the server holds `socket` once this request is answered.
  await clientFor(`http://127.0.0.1:${api.port}`)('GET /health');

  await Promise.all([api.stop(), once(socket, 'close')]);

  expect(socket.bytesRead).toBe(0);
});
