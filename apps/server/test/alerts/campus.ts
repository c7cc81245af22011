import { randomUUID } from 'node:crypto';

import { addDays, endOfKstDay, kstInstant } from '@kkachi/rules';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { openSession } from '../../src/accounts/sessions';
import { sendMorningIfDue } from '../../src/alerts/morning';
import { sendNewsAlerts } from '../../src/alerts/news';
import { users } from '../../src/db/schema/accounts';
import { sentMornings } from '../../src/db/schema/alerts';
import { announcements } from '../../src/db/schema/announcements';
import { addAnnouncement, addBoard, updateAnnouncement } from '../support/records';
import { clientFor, startTestServer, type TestServer } from '../support/testServer';

type Fields = Partial<typeof announcements.$inferInsert>;

/** A moment on the test's nth Korean day. Each test starts at 08:00 on day 0. */
export const at = (day: number, time?: string) =>
  time ? kstInstant(addDays('2027-03-10', day), time) : endOfKstDay(addDays('2027-03-10', day));

/** One server for the file, and for each test a board and no students. */
export const useCampus = () => {
  const addDevice = async (userId: string, token: string = randomUUID()) => {
    const api = clientFor(campus.server.url, await openSession(campus.server.context, userId));
    await api('PUT /device', { body: { token, platform: 'android' } });
    return {
      api,
      planned: async () => (await api('GET /alerts')).planned,
      /** Empties the outbox, as the app does. */
      receive: async () => {
        const { due } = await api('GET /alerts');
        await api('POST /alerts/receipts', { body: { ids: due.map((alert) => alert.id) } });
        return due;
      },
    };
  };

  const edit = async (id: string, fields: Fields) => {
    await updateAnnouncement(campus.server.context, id, fields);
    await sendNewsAlerts(campus.server.context);
  };

  const campus = {
    server: undefined as unknown as TestServer,
    boardId: '',
    addDevice,
    edit,
    addStudent: async (fields: Partial<typeof users.$inferInsert> = {}) => {
      const { id: userId } = await campus.server.addStudent(fields);
      const device = await addDevice(userId);
      await device.api('PUT /subscriptions/{boardId}', { params: { boardId: campus.boardId } });
      return {
        ...device,
        userId,
        save: (id: string, { ownDeadlineAt, applied }: { ownDeadlineAt?: Date; applied?: boolean } = {}) =>
          device.api('PUT /saved/{id}', {
            params: { id },
            body: { ownDeadlineAt: ownDeadlineAt?.toISOString(), applied },
          }),
        unsave: (id: string) => device.api('DELETE /saved/{id}', { params: { id } }),
      };
    },
    post: async (fields: Fields = {}) => {
      const id = await addAnnouncement(campus.server.context, campus.boardId, fields);
      await sendNewsAlerts(campus.server.context);
      return id;
    },
    move: (id: string, previousDeadlineAt: Date, deadlineAt: Date) =>
      edit(id, { previousDeadlineAt, deadlineAt, deadlineMovedAt: campus.server.context.now() }),
    /** Moves the clock, and does what the worker does every minute. */
    reach: async (day: number, time = '09:00') => {
      campus.server.setTime(at(day, time));
      await sendMorningIfDue(campus.server.context);
      await sendNewsAlerts(campus.server.context);
    },
  };

  beforeAll(async () => void (campus.server = await startTestServer()));
  afterAll(() => campus.server.stop());
  beforeEach(async () => {
    campus.server.setTime(at(0, '08:00'));
    await campus.server.db.delete(users);
    await campus.server.db.delete(sentMornings);
    campus.boardId = await addBoard(campus.server.context);
  });
  return campus;
};

export type Student = Awaited<ReturnType<ReturnType<typeof useCampus>['addStudent']>>;
