import { beforeEach, expect, test } from 'vitest';

import {
  INVALID_CREDENTIAL,
  POLL_OPTIONS,
  PROVIDER_UNAVAILABLE,
  startWithMockProviders,
} from './support/mockProviders';

const { stubResponse, requests, signIn, deleteAccount, getWarnings } = await startWithMockProviders({
  NAVER_CLIENT_ID: 'client',
  NAVER_CLIENT_SECRET: 'secret',
});
const EXCHANGE = 'POST /nid.naver.com/oauth2.0/token';
const PROFILE = 'GET /openapi.naver.com/v1/nid/me';
const REVOKE = 'POST /nid.naver.com/oauth2.0/revoke';
const client = { client_id: 'client', client_secret: 'secret' };
const credential = { token: 'refresh+to/ken==' };

const stubProfile = (id: string) =>
  stubResponse(PROFILE, 200, { resultcode: '00', message: 'success', response: { id } });

beforeEach(() =>
  stubResponse(EXCHANGE, 200, { access_token: 'new+ac/cess=', token_type: 'bearer', expires_in: '3600' }),
);

test('the refresh token is exchanged under our own secret, and the new token reads the profile', async () => {
  stubProfile('naver-subject');
  expect(await signIn('naver', credential)).toBe('naver-subject');
  expect(requests).toEqual([
    { route: EXCHANGE, form: { ...client, grant_type: 'refresh_token', refresh_token: credential.token } },
    { route: PROFILE, authorization: 'Bearer new+ac/cess=' },
  ]);
});

test.each([
  ['a bad token', EXCHANGE, 200, { error: 'invalid_request', error_description: 'invalid refresh_token' }],
  ["another client's token", EXCHANGE, 200, { error: 'unauthorized_client' }],
  ["another client's token, told by status", EXCHANGE, 401, { error: 'unauthorized_client' }],
  ['a token that opens no profile', PROFILE, 401, { resultcode: '024', message: 'Authentication failed' }],
  ['a token that makes no header', PROFILE, 401, { resultcode: '028', message: 'Authentication header not exists' }],
])('%s is rejected', async (_, route, status, body) => {
  stubProfile('naver-subject');
  stubResponse(route, status, body);
  await expect(signIn('naver', credential)).rejects.toMatchObject(INVALID_CREDENTIAL);
});

test.each([
  [EXCHANGE, 200, { error: 'server_error' }],
  [EXCHANGE, 503, '<html>점검 중</html>'],
  [PROFILE, 403, { resultcode: '403' }],
  [PROFILE, 500, { resultcode: '500' }],
  [PROFILE, 200, { resultcode: '00', response: { id: '' } }],
])('%s responding %i %j is an outage', async (route, status, body) => {
  stubProfile('naver-subject');
  stubResponse(route, status, body);
  await expect(signIn('naver', credential)).rejects.toMatchObject(PROVIDER_UNAVAILABLE);
});

test("deletion revokes the student's fresh token", async () => {
  stubProfile('own-subject');
  stubResponse(REVOKE, 200);
  expect(await deleteAccount('naver', 'own-subject', credential)).toBe(true);

  const form = { ...client, token: credential.token, token_type_hint: 'refresh_token' };
  await expect.poll(() => requests.at(-1), POLL_OPTIONS).toEqual({ route: REVOKE, form });
});

test("deletion with another person's token leaves that person linked", async () => {
  stubProfile('other-subject');
  expect(await deleteAccount('naver', 'own-subject', credential)).toBe(true);
  await expect.poll(getWarnings, POLL_OPTIONS).toEqual(["the token is another person's"]);
  expect(requests.map(({ route }) => route)).toEqual([EXCHANGE, PROFILE]);
});

test.each([
  [EXCHANGE, 200, 'invalid_request'],
  [REVOKE, 400, 'invalid_request'],
  [REVOKE, 401, 'unauthorized_client'],
  [REVOKE, 503, 'temporarily_unavailable'],
])('%s responding %i %s does not block deletion', async (route, status, error) => {
  stubProfile('own-subject');
  stubResponse(route, status, { error });
  expect(await deleteAccount('naver', 'own-subject', credential)).toBe(true);
  await expect.poll(getWarnings, POLL_OPTIONS).toHaveLength(1);
});

test('deletion without a fresh sign-in asks Naver nothing', async () => {
  expect(await deleteAccount('naver', 'own-subject')).toBe(true);
  expect(requests).toEqual([]);
});
