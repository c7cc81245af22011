import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { PROVIDERS } from '@kkachi/api';
import { productionPorts } from '@kkachi/server/ports.ts';
import { startTestServer } from '@kkachi/server/test/support/testServer.ts';
import express from 'express';
import { exportJWK, generateKeyPair } from 'jose';
import { afterAll, expect, test, vi } from 'vitest';

import { fetchTestCredential } from '../logins/credential';
import { createStandInProviders } from '../providers';

const { publicKey } = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: 'provider-key', alg: 'RS256', use: 'sig' }] };

// What each provider's real host returns to a server that verifies a token the provider never issued.
const providerResponses = {
  kakao: { host: 'kapi.kakao.com', status: 401, body: { code: -401, msg: 'this access token does not exist' } },
  naver: { host: 'nid.naver.com', status: 200, body: { error: 'invalid_request' } },
  google: { host: 'www.googleapis.com', status: 200, body: keySet },
  apple: { host: 'appleid.apple.com', status: 200, body: keySet },
};

// Only loopback requests reach a socket.
const requestedHosts: string[] = [];
const realFetch = fetch;
vi.stubGlobal('fetch', async (url, options) => {
  const { hostname } = new URL(url);
  if (hostname === '127.0.0.1') return realFetch(url, options);
  requestedHosts.push(hostname);
  const { status, body } = Object.values(providerResponses).find(({ host }) => host === hostname);
  return Response.json(body, { status });
});

const standInProviders = await createStandInProviders();
const devServer = express().use('/providers', standInProviders.router).listen(0, '127.0.0.1');
await once(devServer, 'listening');
const devUrl = `http://127.0.0.1:${(devServer.address() as AddressInfo).port}`;
const server = await startTestServer({ environment: standInProviders.environment, ports: productionPorts });

afterAll(async () => {
  await server.stop();
  devServer.close();
  vi.unstubAllGlobals();
});

test.each(PROVIDERS)('the production server refuses a %s test login, even with the dev keys', async (provider) => {
  const body = await fetchTestCredential(devUrl, provider, 'student');

  const attempt = server.visitor('POST /auth/{provider}', { params: { provider }, body });

  await expect(attempt).rejects.toMatchObject({ status: 401 });
  expect(requestedHosts).toContain(providerResponses[provider].host);
});
