import { SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, expect, test, vi } from 'vitest';

import { users } from '../../src/db/schema/accounts';
import {
  createSigningKey,
  INVALID_CREDENTIAL,
  PROVIDER_UNAVAILABLE,
  startWithMockProviders,
} from './support/mockProviders';

const { server, stubResponse, requests, signIn } = await startWithMockProviders({ GOOGLE_WEB_CLIENT_ID: 'web-client' });
const KEYS = 'GET /www.googleapis.com/oauth2/v3/certs';
const nowSeconds = server.context.now().getTime() / 1000;
const claims = { iss: 'https://accounts.google.com', aud: 'web-client', sub: '1087', exp: nowSeconds + 3600 };
const key = createSigningKey();

const attemptSignIn = async (token: string | Promise<string>) => signIn('google', { token: await token });
const advanceMinutes = (minutes: number) => vi.setSystemTime(Date.now() + minutes * 60_000);

beforeEach(() => {
  advanceMinutes(11);
  stubResponse(KEYS, 200, { keys: [key.jwk] });
});

test('both spellings of the issuer sign in, on one fetch of the keys', async () => {
  expect(await attemptSignIn(key.sign(claims))).toBe('1087');
  expect(await attemptSignIn(key.sign({ ...claims, iss: 'accounts.google.com' }))).toBe('1087');
  expect(requests).toHaveLength(1);
});

test('the name and e-mail address in a token are not stored', async () => {
  await attemptSignIn(key.sign({ ...claims, sub: 'named-subject', email: 'kim@mail.example', name: '김까치' }));
  const stored = JSON.stringify(await server.db.select().from(users));
  expect(stored).toContain('named-subject');
  expect(stored).not.toMatch(/mail\.example|김까치/);
});

test.each([
  ['issued to another app', () => key.sign({ ...claims, aud: 'other-client' })],
  ['from another issuer', () => key.sign({ ...claims, iss: 'https://issuer.example' })],
  ['expired', () => key.sign({ ...claims, exp: nowSeconds - 1 })],
  ['without an expiry', () => key.sign({ ...claims, exp: undefined })],
  ['without a subject', () => key.sign({ ...claims, sub: undefined })],
  ['signed by another key of the same name', () => createSigningKey(key.jwk.kid).sign(claims)],
  ['unsigned', () => new UnsecuredJWT(claims).encode()],
  [
    'not RS256',
    () => new SignJWT(claims).setProtectedHeader({ alg: 'HS256', kid: key.jwk.kid }).sign(Buffer.alloc(32)),
  ],
  ['no JWT', () => 'returning'],
])('a token that is %s is rejected', async (_, createToken) => {
  await expect(attemptSignIn(createToken())).rejects.toMatchObject(INVALID_CREDENTIAL);
});

test('a rotated key is fetched, and unknown keys do not fetch again and again', async () => {
  await attemptSignIn(key.sign(claims));
  const rotatedKey = createSigningKey();
  stubResponse(KEYS, 200, { keys: [rotatedKey.jwk] });
  advanceMinutes(1);

  expect(await attemptSignIn(rotatedKey.sign(claims))).toBe('1087');
  await expect(attemptSignIn(key.sign(claims))).rejects.toMatchObject(INVALID_CREDENTIAL);
  await expect(attemptSignIn(key.sign(claims))).rejects.toMatchObject(INVALID_CREDENTIAL);
  expect(requests).toHaveLength(2);
});

test.each([
  [500, {}],
  [200, '<html></html>'],
  [200, { keys: 'none' }],
])('keys answered with %i %j are an outage, which ends when they return', async (status, body) => {
  stubResponse(KEYS, status, body);
  await expect(attemptSignIn(key.sign(claims))).rejects.toMatchObject(PROVIDER_UNAVAILABLE);

  stubResponse(KEYS, 200, { keys: [key.jwk] });
  expect(await attemptSignIn(key.sign(claims))).toBe('1087');
});
