import { expect, test } from 'vitest';

import { createApiClient, parseRequest } from '../src';

const answering = (status, body) => {
  const sent = [];
  const api = createApiClient(async (request) => {
    sent.push(request);
    return { status, text: typeof body === 'string' ? body : JSON.stringify(body) };
  }, 'secret');
  return { api, sent };
};

test('a query reaches the server as it was written', async () => {
  const { api, sent } = answering(200, { items: [], nextCursor: null });
  const query = { q: '100% & 장학+#', topics: ['event', 'other'], scope: 'all', limit: 5, unread: true };
  await api('GET /announcements', { query: { ...query, cursor: undefined } });

  const received = Object.fromEntries(new URL(sent[0].path, 'https://kkachi.example').searchParams);
  expect(parseRequest('GET /announcements', { query: received })).toEqual({ query });
  expect(sent[0].headers).toEqual({ authorization: 'Bearer secret' });
});

test('a path parameter cannot name another route', async () => {
  const { api, sent } = answering(204, '');
  await api('DELETE /subscriptions/{boardId}', { params: { boardId: '../me' } });
  expect(sent[0].path).toBe('/subscriptions/..%2Fme');
});

test("a refusal keeps the server's code and message", async () => {
  const { api } = answering(404, { error: { code: 'not_found', message: 'No such board' } });
  await expect(api('GET /boards')).rejects.toMatchObject({ status: 404, code: 'not_found', message: 'No such board' });
});

test.each([
  ['GET /boards', { items: [{ id: 7 }] }],
  ['GET /boards', '<html>Log in to Wi-Fi</html>'],
  ['POST /auth/logout', '<html>Log in to Wi-Fi</html>'],
])('%s does not take %j for success', async (key, body) => {
  await expect(answering(200, body).api(key)).rejects.toMatchObject({ code: 'unexpected_reply' });
});

test('stray case and spaces in a query read as clean input does', () => {
  expect(
    parseRequest('GET /announcements', { query: { topics: ' Event , OTHER,', scope: 'All ', board: 'CSE' } }).query,
  ).toMatchObject({
    topics: ['event', 'other'],
    scope: 'all',
    board: 'cse',
  });
});

test('a bad request is told its field', () => {
  expect(() => parseRequest('GET /announcements', { query: { limit: '101' } })).toThrow(/^query\.limit: .*100/);
});
