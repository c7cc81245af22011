import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { HINT_CHANNEL } from '../../src/events/publish';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test('an arrival and an edit are each hinted as what they are', async () => {
  const listener = await server.db.$client.connect();
  const hints = [];
  listener.on('notification', ({ payload }) => hints.push(JSON.parse(payload).hint));
  await listener.query(`listen ${HINT_CHANNEL}`);

  const boardId = await addBoard(server.context);
  const id = await addAnnouncement(server.context, boardId, { topics: ['event'] });
  await updateAnnouncement(server.context, id, { title: '고친 제목' });

  await vi.waitFor(() => expect(hints).toHaveLength(2), 10_000);
  listener.release(true);
  expect(hints).toEqual([
    { type: 'posts', boardId, arrived: [{ id, topics: ['event'] }], changed: [] },
    { type: 'posts', boardId, arrived: [], changed: [id] },
  ]);
});
