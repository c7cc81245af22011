import { createServer } from 'node:http';

import type { Provider } from '@kkachi/api';
import { startMockApi } from '@kkachi/mobile/test/mockApi/index.ts';
import { setMinVersions } from '@kkachi/server/config/minVersions.ts';
import { addAnnouncement, addBoard } from '@kkachi/server/test/support/records.ts';
import { startTestServer } from '@kkachi/server/test/support/testServer.ts';
import express from 'express';
import { z } from 'zod';

import { fetchTestCredential } from '../../logins/credential';
import { createStandInProviders } from '../../providers';
import { urlAt } from '../../stack/devSettings';
import { close, listen } from '../../stack/listen';

/** The real server and PostgreSQL, behind the same interface as the mock. */
const startRealApi = async () => {
  const providers = await createStandInProviders();
  const providerServer = createServer(express().use('/providers', providers.router));
  const providerUrl = urlAt(await listen(providerServer, 0, 'WEB_PORT'));
  const server = await startTestServer({
    environment: providers.environment,
    ports: { now: () => new Date(), providerEndpoints: providers.endpointsAt(`${providerUrl}/providers`) },
  });

  return {
    apiUrl: server.url,
    addBoard: (fields = {}) => addBoard(server.context, fields),
    addAnnouncement: (boardId: string, { postedAt = Date.now(), deadlineAt = null, ...fields } = {}) =>
      addAnnouncement(server.context, boardId, {
        ...fields,
        postedAt: new Date(postedAt),
        deadlineAt: deadlineAt && new Date(deadlineAt),
      }),
    setMinVersions: (versions) => setMinVersions(server.db, versions),
    issueCredential: (provider: Provider, name: string) => fetchTestCredential(providerUrl, provider, name),
    stop: () => Promise.all([server.stop(), close(providerServer)]),
  };
};

const { TEST_BACKEND } = z.object({ TEST_BACKEND: z.enum(['msw', 'server']).optional() }).parse(process.env);

/** `TEST_BACKEND` selects one backend. Without it, both run. */
export const backends = [
  { name: 'msw', startBackend: startMockApi },
  { name: 'server', startBackend: startRealApi },
].filter(({ name }) => TEST_BACKEND === undefined || name === TEST_BACKEND);
