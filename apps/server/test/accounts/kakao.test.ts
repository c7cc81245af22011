import { expect, test } from 'vitest';

import {
  INVALID_CREDENTIAL,
  POLL_OPTIONS,
  PROVIDER_UNAVAILABLE,
  startWithMockProviders,
} from './support/mockProviders';

const { stubResponse, requests, routeHandlers, signIn, deleteAccount, getWarnings } = await startWithMockProviders({
  KAKAO_APP_ID: '4242',
  KAKAO_ADMIN_KEY: 'admin-key',
});
const TOKEN_INFO = 'GET /kapi.kakao.com/v1/user/access_token_info';
const UNLINK = 'POST /kapi.kakao.com/v1/user/unlink';
const attemptSignIn = () => signIn('kakao', { token: 'access-token' });

test('two ids above 2^53 that would round to one number stay two students', async () => {
  for (const id of ['9007199254740992', '9007199254740993']) {
    stubResponse(TOKEN_INFO, 200, `{"id":${id},"expires_in":7199,"app_id":4242}`);
    expect(await attemptSignIn()).toBe(id);
  }
  expect(requests[0]).toEqual({ route: TOKEN_INFO, authorization: 'Bearer access-token' });
});

test.each([
  ['issued to another app', 200, { id: 1, expires_in: 7199, app_id: 4243 }],
  ['expired or unknown', 401, { code: -401, msg: 'this access token does not exist' }],
  ['malformed', 400, { code: -2, msg: 'bad format' }],
])('a token that is %s is rejected', async (_, status, body) => {
  stubResponse(TOKEN_INFO, status, body);
  await expect(attemptSignIn()).rejects.toMatchObject(INVALID_CREDENTIAL);
});

test.each([
  [400, { code: -1 }],
  [400, { code: -7 }],
  [400, { code: -603 }],
  [400, { code: -10 }],
  [503, { code: -9798 }],
  [502, '<html>Bad Gateway</html>'],
  [200, { app_id: 4242 }],
  [200, ''],
])('%i %j is an outage, not a bad token', async (status, body) => {
  stubResponse(TOKEN_INFO, status, body);
  await expect(attemptSignIn()).rejects.toMatchObject(PROVIDER_UNAVAILABLE);
  expect(getWarnings()[0]).not.toContain('access-token');
});

test('a dropped connection is an outage', async () => {
  routeHandlers.set(TOKEN_INFO, (response) => response.destroy());
  await expect(attemptSignIn()).rejects.toMatchObject(PROVIDER_UNAVAILABLE);
});

test('a provider that never responds is an outage', async () => {
  routeHandlers.set(TOKEN_INFO, () => {});
  await expect(attemptSignIn()).rejects.toMatchObject(PROVIDER_UNAVAILABLE);
});

test('deletion unlinks the exact id with the admin key', async () => {
  stubResponse(UNLINK, 200, '{"id":9007199254740995}');
  expect(await deleteAccount('kakao', '9007199254740995')).toBe(true);

  const form = { target_id_type: 'user_id', target_id: '9007199254740995' };
  await expect
    .poll(() => requests, POLL_OPTIONS)
    .toEqual([{ route: UNLINK, authorization: 'KakaoAK admin-key', form }]);
});

test('a failed unlink is logged, unless the account was already unlinked', async () => {
  stubResponse(UNLINK, 400, { code: -101, msg: 'NotRegisteredUserException' });
  expect(await deleteAccount('kakao', '7')).toBe(true);
  await expect.poll(() => requests, POLL_OPTIONS).toHaveLength(1);

  stubResponse(UNLINK, 401, { code: -401, msg: 'wrong appKey' });
  expect(await deleteAccount('kakao', '8')).toBe(true);
  await expect.poll(getWarnings, POLL_OPTIONS).toEqual(['Kakao answered 401 with code -401']);
});

test('deletion does not wait for the provider', async () => {
  const pendingResponse = new Promise<() => void>((resolve) =>
    routeHandlers.set(UNLINK, (response) => resolve(() => response.end())),
  );
  expect(await deleteAccount('kakao', '9')).toBe(true);
  expect(getWarnings()).toEqual([]);
  const endResponse = await pendingResponse;
  endResponse();
});
