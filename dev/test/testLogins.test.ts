import { type Provider, PROVIDERS } from '@kkachi/api';
import { clientFor } from '@kkachi/server/test/support/testServer.ts';
import { afterAll, expect, test } from 'vitest';

import { startSignInServer } from '../providers/startSignInServer';

const server = await startSignInServer();
afterAll(server.stop);

const providerResponses: string[] = [];
server.providerServer.prependListener('request', ({ url }, response) =>
  response.on('finish', () => providerResponses.push(`${response.statusCode} ${url}`)),
);

const signIn = async (provider: Provider, name: string) =>
  server.visitor('POST /auth/{provider}', {
    params: { provider },
    body: await server.issueCredential(provider, name),
  });

test.each(PROVIDERS)('a %s test login passes the real verifier, as the same student each time', async (provider) => {
  const first = await signIn(provider, '새내기 Kim');
  const again = await signIn(provider, ' 새내기  kim ');
  const other = await signIn(provider, 'someone else');

  expect([first.isNew, again.isNew, other.isNew]).toEqual([true, false, true]);
  expect(again.user).toEqual(first.user);
});

test.each(PROVIDERS)('a token that the %s stand-in never issued is refused', async (provider) => {
  const attempt = server.visitor('POST /auth/{provider}', { params: { provider }, body: { token: 'made-up' } });
  await expect(attempt).rejects.toMatchObject({ status: 401 });
});

test.each([
  ['kakao', '/v1/user/unlink'],
  ['naver', '/oauth2.0/revoke'],
  ['apple', '/auth/revoke'],
] as const)('deleting a %s test login unlinks it, and the same name starts afresh', async (provider, path) => {
  const { token } = await signIn(provider, 'leaver');
  const credential = await server.issueCredential(provider, 'leaver');
  await clientFor(server.url, token)('DELETE /me', { body: { credential } });

  await expect.poll(() => providerResponses, { timeout: 10_000 }).toContain(`200 /providers${path}`);
  expect((await signIn(provider, 'leaver')).isNew).toBe(true);
});
