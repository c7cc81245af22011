import { randomUUID } from 'node:crypto';

import { createApiClient } from '@kkachi/api';
import { mapValues } from 'es-toolkit';

import { liveProviderEndpoints } from '../../src/accounts/providerEndpoints';
import { openSession } from '../../src/accounts/sessions';
import { users } from '../../src/db/schema/accounts';
import type { ServerPorts } from '../../src/ports';
import { type Environment, readSettings } from '../../src/settings';
import { startServer } from '../../src/startServer';
import { createScratchDatabase } from './databases';
import { loopbackPolicy } from './loopbackPolicy';

export const testEnvironment = {
  ROLE: 'api',
  PORT: '0',
  PUBLIC_URL: 'https://kkachi.example',
  CONTACT_EMAIL: 'help@kkachi.example',
  RATE_LIMIT_PER_ACCOUNT: '1000000000',
  RATE_LIMIT_PER_ADDRESS: '1000000000',
  LOG_LEVEL: 'error',
};

export const testPorts: ServerPorts = {
  now: () => new Date(),
  providerEndpoints: mapValues(liveProviderEndpoints, () => 'http://127.0.0.1:0'),
  fetchPolicy: loopbackPolicy,
  middleware: [],
};

export const clientFor = (url: string, token?: string) =>
  createApiClient(async ({ path, ...request }) => {
    const response = await fetch(url + path, request);
    return { status: response.status, text: await response.text() };
  }, token);

/** The real API on a database of its own, with a clock that stands still until it is moved. */
export const startTestServer = async (
  options: { environment?: Environment; ports?: Partial<ServerPorts>; databaseOptions?: string } = {},
) => {
  const database = await createScratchDatabase(options.databaseOptions);
  let time = Date.parse('2027-03-10T12:00:00+09:00');
  const server = await startServer(
    readSettings({ ...testEnvironment, DATABASE_URL: database.url, ...options.environment }),
    { ...testPorts, now: () => new Date(time), ...options.ports },
  );
  const { context } = server;
  const url = `http://127.0.0.1:${server.port}`;

  return {
    context,
    db: context.db,
    database,
    url,
    visitor: clientFor(url),
    setTime: (instant: string | number | Date) => void (time = new Date(instant).getTime()),
    addStudent: async (fields: Partial<typeof users.$inferInsert> = {}) => {
      const id = randomUUID();
      await context.db
        .insert(users)
        .values({ id, provider: 'kakao', authSubject: id, createdAt: context.now(), ...fields });
      const token = await openSession(context, id);
      return { id, token, api: clientFor(url, token) };
    },
    stop: async () => {
      await server.stop();
      await database.drop();
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
