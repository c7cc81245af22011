import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { afterAll, expect, test } from 'vitest';

import { addFollower } from '../support/follower';
import { addAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { token, boards } = await addFollower(server);
await addAnnouncement(server.context, boards[0], { deadlineAt: server.context.now() });

const getJson = async (path: string) => {
  const response = await fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
  expect(response.status, path).toBe(200);
  return response.json();
};

/** `fetch` would percent-encode the request target, so the request is written to a socket. */
const sendRawRequest = async (requestLine: string) => {
  const { hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  socket.write(`${requestLine}\r\nhost: ${hostname}\r\n\r\n`);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), ...JSON.parse(body).error };
};

test.each([
  ['/announcements?cursor&limit=30&topics&scope&q', '/announcements'],
  ['/announcements?cursor=&limit=&topics=&scope=%20&q=&board=&unread=', '/announcements'],
  ['/deadlines?cursor=&limit=&topics=&scope=', '/deadlines'],
  ['/changes?since=', '/changes'],
])('blank query parameters count as absent: %s', async (path, equivalentPath) => {
  expect(await getJson(path)).toEqual(await getJson(equivalentPath));
});

test('spaces around a query value are ignored', async () => {
  expect(await getJson('/announcements?unread=+TRUE+')).toEqual(await getJson('/announcements?unread=true'));
});

test.each([
  ['percent-encoded', 400, 'GET /announcements?q=장학 HTTP/1.1'],
  ['over 16384 bytes', 431, `GET /announcements?q=${'a'.repeat(20_000)} HTTP/1.1`],
  ['not valid HTTP', 400, 'GET /announcements?q=two words HTTP/1.1'],
])('a request that the HTTP parser rejects gets a JSON error: %s', async (cause, status, requestLine) => {
  expect(await sendRawRequest(requestLine)).toMatchObject({ status, message: expect.stringContaining(cause) });
});
