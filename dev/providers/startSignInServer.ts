import { createServer, type Server } from 'node:http';

import type { Provider, ProviderCredential } from '@kkachi/api';
import type { ServerPorts } from '@kkachi/server/ports.ts';
import { startTestServer, type TestServer } from '@kkachi/server/test/support/testServer.ts';
import express from 'express';

import { fetchTestCredential } from '../logins/credential';
import { urlAt } from '../stack/devSettings';
import { close, listen } from '../stack/listen';
import { PROVIDERS_PATH } from '../stack/serverWiring';
import { createStandInProviders } from '.';

type SignInServer = TestServer & {
  providerServer: Server;
  issueCredential: (provider: Provider, name: string) => Promise<ProviderCredential>;
};

/** Starts a test server that verifies sign-ins against the stand-in providers. */
export const startSignInServer = async (ports?: Partial<ServerPorts>): Promise<SignInServer> => {
  const providers = await createStandInProviders();
  const providerServer = createServer(express().use(PROVIDERS_PATH, providers.router));
  const providerUrl = urlAt(await listen(providerServer, 0, 'WEB_PORT'));
  const server = await startTestServer({
    environment: providers.environment,
    ports: { ...ports, providerEndpoints: providers.endpointsAt(providerUrl + PROVIDERS_PATH) },
  });

  return {
    ...server,
    providerServer,
    issueCredential: (provider, name) => fetchTestCredential(providerUrl, provider, name),
    stop: async () => void (await Promise.all([server.stop(), close(providerServer)])),
  };
};
