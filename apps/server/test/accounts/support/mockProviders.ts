import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Provider, ProviderCredential } from '@kkachi/api';
import { eq } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import express, { type Response } from 'express';
import { SignJWT } from 'jose';
import { afterAll, beforeEach, vi } from 'vitest';

import { liveProviderEndpoints } from '../../../src/accounts/providerEndpoints';
import { users } from '../../../src/db/schema/accounts';
import { startTestServer } from '../../support/testServer';

export const INVALID_CREDENTIAL = { status: 401, code: 'invalid_credential' };
export const PROVIDER_UNAVAILABLE = { status: 503, code: 'provider_unavailable' };
export const POLL_OPTIONS = { timeout: 15_000 };

export const createSigningKey = (kid: string = randomUUID()) => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    jwk: { ...publicKey.export({ format: 'jwk' }), kid, alg: 'RS256', use: 'sig' },
    sign: (claims: Record<string, unknown>) =>
      new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey),
  };
};

/** Starts the real API, with its provider endpoints pointed at a local server of stubbed responses. */
export const startWithMockProviders = async (environment: Record<string, string>) => {
  const routeHandlers = new Map<string, (response: Response) => unknown>();
  const requests: { route: string; authorization?: string; form?: Record<string, string> }[] = [];
  const providerServer = express()
    .use(express.urlencoded(), ({ method, path, headers, body }, response) => {
      const route = `${method} ${path}`;
      requests.push({ route, authorization: headers.authorization, form: body });
      (routeHandlers.get(route) ?? (() => response.sendStatus(404)))(response);
    })
    .listen(0, '127.0.0.1');
  await once(providerServer, 'listening');
  const { port } = providerServer.address() as AddressInfo;
  const providerEndpoints = mapValues(liveProviderEndpoints, (url) =>
    url.replace('https:/', `http://127.0.0.1:${port}`),
  );
  const server = await startTestServer({ environment, ports: { providerEndpoints } });
  const warn = vi.spyOn(server.context.logger, 'warn');

  beforeEach(() => {
    routeHandlers.clear();
    requests.length = 0;
    warn.mockClear();
  });
  afterAll(async () => {
    providerServer.close().closeAllConnections();
    await server.stop();
  });

  return {
    server,
    requests,
    routeHandlers,
    stubResponse: (route: string, status: number, body?: object | string) =>
      void routeHandlers.set(route, (response) => response.status(status).send(body)),
    /** Returns the stored `authSubject`. */
    signIn: async (provider: Provider, body: ProviderCredential) => {
      const { user } = await server.visitor('POST /auth/{provider}', { params: { provider }, body });
      return (await server.db.select().from(users).where(eq(users.id, user.id)))[0]!.authSubject;
    },
    /** Creates an account and deletes it. Returns whether its row was removed. */
    deleteAccount: async (provider: Provider, authSubject: string, credential?: ProviderCredential) => {
      const { id, api } = await server.addStudent({ provider, authSubject });
      await api('DELETE /me', { body: { credential } });
      return (await server.db.$count(users, eq(users.id, id))) === 0;
    },
    getWarnings: () => warn.mock.calls.map(([fields]) => (fields as { err: Error }).err.message),
  };
};
