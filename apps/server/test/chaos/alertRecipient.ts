import { addDays, endOfKstDay, kstDay } from '@kkachi/rules';
import { vi } from 'vitest';

import { addAnnouncement, addBoard } from '../support/records';
import { clientFor, type TestServer } from '../support/testServer';

const KEYWORD = '장학';

/** A device whose student watches a keyword and has one reminder due at 09:00 today. */
export const createAlertRecipient = async (server: TestServer, getNextUrl: () => string) => {
  const { api, token } = await server.addStudent();
  const boardId = await addBoard(server.context);
  const deadlineAt = endOfKstDay(addDays(kstDay(server.context.now()), 1));
  const savedId = await addAnnouncement(server.context, boardId, { deadlineAt });
  await api('PUT /device', { body: { token: 'installation', platform: 'android' } });
  await api('PUT /saved/{id}', { params: { id: savedId } });
  await api('PUT /keywords', { body: { text: KEYWORD, scope: 'all' } });

  const expectedAlerts = [`reminder ${savedId}`];
  const receivedAlerts: string[] = [];
  const sendUntilAcknowledged = (routeKey, request?) =>
    vi.waitFor(() => clientFor(getNextUrl(), token)(routeKey, request), 60_000);

  return {
    expectedAlerts,
    receivedAlerts,
    publishMatchingPost: async () => {
      server.setTime(server.context.now().getTime() + 1);
      const id = await addAnnouncement(server.context, boardId, { title: `${KEYWORD} ${expectedAlerts.length}` });
      expectedAlerts.push(`post ${id}`);
    },
    drainOutbox: async () => {
      const { due } = await sendUntilAcknowledged('GET /alerts');
      receivedAlerts.push(...due.map((alert) => `${alert.kind} ${alert.announcementId}`));
      await sendUntilAcknowledged('POST /alerts/receipts', { body: { ids: due.map((alert) => alert.id) } });
    },
  };
};
