import { ApiError } from '@kkachi/api';
import { range } from 'es-toolkit';
import { onTestFinished } from 'vitest';

import { addAnnouncement, addBoard } from '../support/records';
import { clientFor, type TestServer } from '../support/testServer';

const CLIENT_COUNT = 4;
const TARGET_COUNT = 10;

/** Every save, memo and subscription in the database, described as in `acknowledgedWrites`. */
export const listStoredWrites = async ({ db }: TestServer) => {
  const { rows } = await db.$client.query(`
    select concat_ws(' ', user_id, 'save', announcement_id) description from saved_items
    union all select concat_ws(' ', user_id, text) from memos
    union all select concat_ws(' ', user_id, 'subscription', board_id) from subscriptions`);
  return rows.map((row) => row.description);
};

/** Sends writes until stopped. No write is sent twice, so that a repeat cannot hide a loss. */
export const startWriteLoad = async (server: TestServer, getNextUrl: () => string) => {
  const updatedAt = server.context.now().toISOString();
  const writes = [];
  for (let index = 0; index < TARGET_COUNT; index++) {
    const boardId = await addBoard(server.context);
    const id = await addAnnouncement(server.context, boardId);
    const text = `memo ${id}`;
    writes.push(
      [`subscription ${boardId}`, 'PUT /subscriptions/{boardId}', { params: { boardId } }],
      [`save ${id}`, 'PUT /saved/{id}', { params: { id } }],
      [text, 'PUT /memos/{announcementId}', { params: { announcementId: id }, body: { text, updatedAt } }],
    );
  }

  const acknowledgedWrites: string[] = [];
  const failures: (number | 'no reply')[] = [];
  let stopped = false;

  const runClient = async () => {
    while (!stopped) {
      const student = await server.addStudent();
      for (const [description, routeKey, request] of writes) {
        try {
          await clientFor(getNextUrl(), student.token)(routeKey, request);
          acknowledgedWrites.push(`${student.id} ${description}`);
        } catch (error) {
          failures.push(error instanceof ApiError ? error.status : 'no reply');
        }
      }
    }
  };
  const finished = Promise.all(range(CLIENT_COUNT).map(runClient));
  onTestFinished(() => void (stopped = true));

  return {
    acknowledgedWrites,
    failures,
    stop: async () => {
      stopped = true;
      await finished;
    },
  };
};
