import { startMockApi } from '@kkachi/mobile/test/mockApi/index.ts';
import { setMinVersions } from '@kkachi/server/config/minVersions.ts';
import { addAnnouncement, addBoard } from '@kkachi/server/test/support/records.ts';
import { z } from 'zod';

import { startSignInServer } from '../../providers/startSignInServer';

/** The real server and PostgreSQL, behind the same interface as the mock. */
const startRealApi = async () => {
  const server = await startSignInServer({ now: () => new Date() });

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
    issueCredential: server.issueCredential,
    stop: server.stop,
  };
};

const { TEST_BACKEND } = z.object({ TEST_BACKEND: z.enum(['msw', 'server']).optional() }).parse(process.env);

/** `TEST_BACKEND` selects one backend. Without it, both run. */
export const backends = [
  { name: 'msw', startBackend: startMockApi },
  { name: 'server', startBackend: startRealApi },
].filter(({ name }) => TEST_BACKEND === undefined || name === TEST_BACKEND);
