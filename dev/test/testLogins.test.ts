import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type Provider, PROVIDERS } from '@kkachi/api';
import { clientFor, startTestServer } from '@kkachi/server/test/support/testServer.ts';
import express from 'express';
import { afterAll, expect, test } from 'vitest';

import { fetchTestCredential } from '../logins/credential';
import { createStandInProviders } from '../providers';

const providers = await createStandInProviders();
const answered: string[] = [];
const host = express()
  .use((request, response, next) => {
    response.on('finish', () => answered.push(`${response.statusCode} ${request.originalUrl}`));
    next();
  })
  .use('/providers', providers.router)
  .listen(0, '127.0.0.1');
await once(host, 'listening');
const devUrl = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;
const server = await startTestServer({
  environment: providers.environment,
  ports: { providerEndpoints: providers.endpointsAt(`${devUrl}/providers`) },
});

afterAll(async () => {
  await server.stop();
  host.close();
});

const signIn = async (provider: Provider, name: string) =>
  server.visitor('POST /auth/{provider}', {
    params: { provider },
    body: await fetchTestCredential(devUrl, provider, name),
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
  const credential = await fetchTestCredential(devUrl, provider, 'leaver');
  await clientFor(server.url, token)('DELETE /me', { body: { credential } });

  await expect.poll(() => answered, { timeout: 10_000 }).toContain(`200 /providers${path}`);
  expect((await signIn(provider, 'leaver')).isNew).toBe(true);
});
