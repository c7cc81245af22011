import { contract, errorReplySchema, resolveRoute, routeKeys } from '@kkachi/api';
import { mapValues, pick } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { addFollower } from '../support/follower';
import { addAnnouncement, addBoard } from '../support/records';
import { startTestServer } from '../support/testServer';

// "1" names a board and an announcement, so a sample request reaches the database when another field is invalid.
const KNOWN_ID = '1';

const privateRouteKeys = routeKeys.filter((key) => !contract[key].public);

let server;
beforeAll(async () => {
  server = await startTestServer();
  await addAnnouncement(server.context, await addBoard(server.context, { id: KNOWN_ID }));
});
afterAll(() => server.stop());

// JSON.stringify overflows the stack at this depth, so `sendRequest` substitutes the text for the placeholder.
const DEEP_JSON = '['.repeat(50_000) + ']'.repeat(50_000);
const DEEP_JSON_PLACEHOLDER = '<deep>';

const BAD_VALUES = [
  DEEP_JSON_PLACEHOLDER,
  ...[null, true, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, [], [null], {}, { toString: 1, length: 1e9 }],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    '\udc00a',
    '9'.repeat(15),
    '9'.repeat(40),
    '가'.repeat(1001),
    `'"\\%_{},`,
    '__proto__',
  ],
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'],
  ...['0020-01-01T00:00:00Z', '1800-01-01T00:00:00Z'],
];
const BAD_BODIES = [
  '',
  '{',
  'null',
  '"text"',
  '\ufeff{}',
  '{"__proto__":{"a":1}}',
  DEEP_JSON,
  `{"a":"${'a'.repeat(200_000)}"}`,
];
const BAD_HEADERS = [
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'br' },
  { 'content-encoding': 'unknown' },
  { 'content-type': 'application/json; charset=euc-kr' },
  { 'content-type': ';' },
];
const BAD_ESCAPES = ['%', '%FF', '%ED%A0%80', '%00'];

const SAMPLE_TEXTS = { 'date-time': '2027-03-10T03:00:00Z', uuid: '7a1f0c1e-8a55-4c1b-9a52-0d6b3e1f2a90' };
const getFirstVariant = (schema) => (schema.anyOf ?? schema.oneOf ?? [schema])[0];

const createSample = (choices) => {
  const schema = getFirstVariant(choices);
  if (schema.properties) return mapValues(pick(schema.properties, schema.required ?? []), createSample);
  if (schema.items) return [createSample(schema.items)];
  return (
    schema.const ??
    schema.enum?.[0] ??
    { string: SAMPLE_TEXTS[schema.format] ?? KNOWN_ID, boolean: true }[schema.type] ??
    1
  );
};

/** Copies of the sample in which one field, at any depth, holds one bad value. */
const generateMutations = (choices) => {
  const schema = getFirstVariant(choices);
  const listBadValues = (inner) => [...BAD_VALUES, ...generateMutations(inner)];
  if (schema.items)
    return [...listBadValues(schema.items).map((item) => [item]), Array(2).fill(createSample(schema.items))];
  return Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
    listBadValues(field).map((value) => ({ ...createSample(schema), [name]: value })),
  );
};

const getRequestSchemas = (key) =>
  mapValues(pick(contract[key], ['params', 'query', 'body']), (part) =>
    z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' }),
  );

const encodeValue = (value) =>
  value?.escaped ?? encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

const sendRequest = async (
  key,
  { params, query = {}, headers, body, rawBody = JSON.stringify(body) },
  authorization,
) => {
  const { method, path } = resolveRoute(key, (name) => encodeValue(params[name]));
  const search = Object.entries(query)
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');
  const response = await fetch(`${server.url}${path}?${search}`, {
    method,
    headers: { 'content-type': 'application/json', ...(authorization && { authorization }), ...headers },
    body: rawBody?.replace(`"${DEEP_JSON_PLACEHOLDER}"`, DEEP_JSON),
  });
  const text = await response.text();
  return { status: response.status, ...(!response.ok && errorReplySchema.parse(JSON.parse(text)).error) };
};

const signIn = async () => {
  const { token, follow } = await addFollower(server, 0);
  await follow(KNOWN_ID);
  return `Bearer ${token}`;
};

test.each(routeKeys)('%s never fails on a bad request', { timeout: 180_000 }, async (key) => {
  const parts = getRequestSchemas(key);
  const sample = mapValues(parts, createSample);
  const listBadEscapes = (part) =>
    Object.keys(parts[part]?.properties ?? {}).flatMap((name) =>
      [...BAD_ESCAPES, `1&${name}=2`].map((escaped) => ({ [part]: { ...sample[part], [name]: { escaped } } })),
    );
  const changes = [
    {},
    ...Object.entries(parts).flatMap(([part, schema]) => generateMutations(schema).map((value) => ({ [part]: value }))),
    ...['params', 'query'].flatMap(listBadEscapes),
    ...BAD_HEADERS.map((headers) => ({ headers })),
    ...(key.startsWith('GET') ? [] : BAD_BODIES.map((rawBody) => ({ rawBody }))),
  ];

  let authorization = await signIn();
  for (const change of changes) {
    let reply = await sendRequest(key, { ...sample, ...change }, authorization);
    // An earlier request signed out or deleted the account.
    if (reply.status === 401)
      reply = await sendRequest(key, { ...sample, ...change }, (authorization = await signIn()));
    expect(reply.status, JSON.stringify(change).slice(0, 200)).not.toBe(500);
  }
});

// A sample that is refused would keep its mutations from reaching the handler.
test.each(privateRouteKeys)('%s accepts its sample request', async (key) => {
  const sample = mapValues(getRequestSchemas(key), createSample);
  expect(await sendRequest(key, sample, await signIn())).toEqual({ status: contract[key].reply ? 200 : 204 });
});

test('only sign-in, the configuration and the health check are public', () => {
  expect(routeKeys.filter((key) => contract[key].public).sort()).toEqual([
    'GET /config',
    'GET /health',
    'POST /auth/{provider}',
  ]);
});

test.each([...privateRouteKeys, 'GET /events'])('%s refuses a visitor', async (key) => {
  const sample = key in contract ? mapValues(getRequestSchemas(key), createSample) : {};
  for (const authorization of [undefined, 'Bearer', 'Bearer unknown', (await signIn()).replace('Bearer', 'Basic')]) {
    expect(await sendRequest(key, sample, authorization)).toMatchObject({ status: 401, code: 'unauthorized' });
  }
});

test.each([
  ['query.cursor', 400, 'GET /announcements', { query: { cursor: 'nonsense' } }],
  [
    'query.cursor',
    400,
    'GET /deadlines',
    { query: { cursor: `2027-02-30T00:00:00.000Z_${'0'.repeat(16)}_${'0'.repeat(15)}` } },
  ],
  ['query.limit', 400, 'GET /announcements', { query: { limit: 101 } }],
  ['query.topics', 400, 'GET /announcements', { query: { topics: 'event,sport' } }],
  ['query.q', 400, 'GET /announcements', { query: { q: '가'.repeat(101) } }],
  ['percent-encoded', 400, 'GET /announcements', { query: { q: { escaped: '%C0%E5%C7%D0' } } }],
  ['percent-encoded', 400, 'GET /announcements/{id}', { params: { id: { escaped: '%E0%A4%A' } } }],
  ['params.id', 400, 'GET /announcements/{id}', { params: { id: '1e3' } }],
  ['no announcement 404', 404, 'GET /announcements/{id}', { params: { id: '404' } }],
  ['JSON', 400, 'PUT /reads', { rawBody: '{ids:' }],
  ['body.ids', 400, 'PUT /reads', { body: { ids: [1] } }],
  ['over 131072 bytes', 413, 'PUT /reads', { rawBody: BAD_BODIES.at(-1) }],
])('a refusal names its cause: %s', async (cause, status, key, request) => {
  expect(await sendRequest(key, request, await signIn())).toMatchObject({
    status,
    message: expect.stringContaining(cause),
  });
});
