import { generateKeyPairSync, hash } from 'node:crypto';

import { jwtVerify } from 'jose';
import { beforeEach, expect, test } from 'vitest';

import { createSigningKey, INVALID_CREDENTIAL, POLL_OPTIONS, startWithMockProviders } from './support/mockProviders';

const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const { server, stubResponse, requests, signIn, deleteAccount, getWarnings } = await startWithMockProviders({
  APPLE_BUNDLE_ID: 'example.kkachi',
  APPLE_SERVICES_ID: 'example.kkachi.web',
  APPLE_REDIRECT_URI: 'https://kkachi.example/apple',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: String(teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' })).replaceAll('\n', '\\n'),
});
const APPLE = 'https://appleid.apple.com';
const EXCHANGE = 'POST /appleid.apple.com/auth/token';
const REVOKE = 'POST /appleid.apple.com/auth/revoke';
const currentDate = server.context.now();
const key = createSigningKey();

const signIdToken = (claims = {}) =>
  key.sign({
    iss: APPLE,
    aud: 'example.kkachi',
    sub: 'own-subject',
    exp: currentDate.getTime() / 1000 + 600,
    nonce: hash('sha256', 'raw-nonce'),
    ...claims,
  });
const createCredential = async (claims = {}) => ({
  token: await signIdToken(claims),
  nonce: 'raw-nonce',
  authorizationCode: 'code',
});
const stubGrant = async (sub: string) =>
  stubResponse(EXCHANGE, 200, { refresh_token: 'refresh', id_token: await signIdToken({ sub }), expires_in: 3600 });
const getFormBody = (route: string) => requests.find((request) => request.route === route)?.form;

beforeEach(() => stubResponse('GET /appleid.apple.com/auth/keys', 200, { keys: [key.jwk] }));

test.each(['example.kkachi', 'example.kkachi.web'])('a token for %s signs in', async (aud) => {
  expect(await signIn('apple', await createCredential({ aud, sub: '001.abc' }))).toBe('001.abc');
});

test.each([
  ['another app', { aud: 'example.other' }, 'raw-nonce'],
  ['another issuer', { iss: 'https://accounts.google.com' }, 'raw-nonce'],
  ['a wrong nonce', {}, 'other-nonce'],
  ['the hash in place of the nonce', {}, hash('sha256', 'raw-nonce')],
  ['no nonce on either side', { nonce: undefined }, undefined],
])('a token with %s is rejected', async (_, claims, nonce) => {
  await expect(signIn('apple', { token: await signIdToken(claims), nonce })).rejects.toMatchObject(INVALID_CREDENTIAL);
});

test.each([
  ['iOS', 'example.kkachi', undefined],
  ['Android', 'example.kkachi.web', 'https://kkachi.example/apple'],
])('deletion from %s trades the code and revokes, as that client', async (_, client_id, redirect_uri) => {
  await stubGrant('own-subject');
  stubResponse(REVOKE, 200);
  expect(await deleteAccount('apple', 'own-subject', await createCredential({ aud: client_id }))).toBe(true);

  const client = { client_id, client_secret: expect.any(String) };
  await expect
    .poll(() => getFormBody(REVOKE), POLL_OPTIONS)
    .toEqual({ ...client, token: 'refresh', token_type_hint: 'refresh_token' });
  expect(getFormBody(EXCHANGE)).toEqual({ ...client, grant_type: 'authorization_code', code: 'code', redirect_uri });
  expect(await jwtVerify(getFormBody(REVOKE)!.client_secret!, teamKey.publicKey, { currentDate })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: client_id, aud: APPLE, iat: +currentDate / 1000, exp: +currentDate / 1000 + 300 },
  });
});

test.each([
  ['a code that was already used', 'invalid_grant'],
  ['a wrong team key', 'invalid_client'],
])('%s does not block deletion', async (_, error) => {
  stubResponse(EXCHANGE, 400, { error });
  expect(await deleteAccount('apple', 'own-subject', await createCredential())).toBe(true);
  await expect.poll(getWarnings, POLL_OPTIONS).toEqual([`Apple answered 400 with ${error}`]);
});

test("deletion with another person's sign-in leaves that person linked", async () => {
  await stubGrant('other-subject');
  expect(await deleteAccount('apple', 'own-subject', await createCredential({ sub: 'other-subject' }))).toBe(true);
  await expect.poll(getWarnings, POLL_OPTIONS).toEqual(["the code is another person's"]);
  expect(getFormBody(REVOKE)).toBeUndefined();
});
