import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';

import { alertJobs } from '../../src/alerts/jobs';
import { sendMorningAlerts, sendMorningIfDue } from '../../src/alerts/morning';
import { hintHeldPosts } from '../../src/alerts/news';
import { deviceTokens, sentAlerts } from '../../src/db/schema/alerts';
import { HINT_CHANNEL } from '../../src/events/publish';
import { startWorker } from '../../src/jobs/startWorker';
import { addAnnouncement } from '../support/records';
import { at, useCampus } from './campus';

const campus = useCampus();
const POLL_OPTIONS = { timeout: 30_000 };

const studentWithDeadline = async (day = 1) => {
  const student = await campus.addStudent();
  await student.save(await campus.post({ deadlineAt: at(day) }));
  return student;
};

const openConnection = async () => {
  const connection = await campus.server.db.$client.connect();
  onTestFinished(() => connection.release(true));
  return connection;
};

const recordHintedUserIds = async () => {
  const userIds: string[] = [];
  const listener = await openConnection();
  listener.on('notification', ({ payload }) => userIds.push(...JSON.parse(payload!).userIds));
  await listener.query(`listen ${HINT_CHANNEL}`);
  return userIds;
};

test('the end of the quiet hours hints only the students with a held post', async () => {
  const student = await campus.addStudent();
  await campus.addStudent();
  await student.api('PUT /bells/{boardId}', { params: { boardId: campus.boardId } });
  await campus.reach(0, '23:00');
  await campus.post();
  await campus.reach(1, '08:00');

  const hintedUserIds = await recordHintedUserIds();
  await hintHeldPosts(campus.server.context);
  await expect.poll(() => hintedUserIds, POLL_OPTIONS).toEqual([student.userId]);
});

describe('the morning job', () => {
  test('sends once under two workers and a rerun', async () => {
    const student = await studentWithDeadline();
    await Promise.all([campus.reach(0), campus.reach(0), sendMorningAlerts(campus.server.context)]);
    expect(await student.receive()).toHaveLength(1);
    await sendMorningAlerts(campus.server.context);
    expect(await student.receive()).toEqual([]);
  });

  test("catches up on the same day, and never sends yesterday's", async () => {
    const [missed, caughtUp] = [await studentWithDeadline(3), await studentWithDeadline(4)];
    await campus.reach(1, '15:00');
    expect(await missed.receive()).toEqual([]);
    expect(await caughtUp.receive()).toMatchObject([{ leadDay: 3 }]);
  });

  test('skips a device that registered after 09:00 when it catches up', async () => {
    const student = await studentWithDeadline();
    campus.server.setTime(at(0, '10:00'));
    const laterDevice = await campus.addDevice(student.userId);

    await campus.reach(0, '15:00');
    expect(await student.receive()).toHaveLength(1);
    expect(await laterDevice.receive()).toEqual([]);
  });

  test('is done by the next run when its worker is killed half-way', async () => {
    const { db, context } = campus.server;
    const student = await studentWithDeadline();
    const blocker = await openConnection();
    await blocker.query('begin; lock table sent_alerts');
    campus.server.setTime(at(0, '09:00'));
    const outcome = sendMorningIfDue(context).catch(() => 'killed');
    const killBlocked = sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and backend_type = 'client backend'`;
    await expect.poll(async () => (await db.execute(killBlocked)).rowCount, POLL_OPTIONS).toBe(1);
    expect(await outcome).toBe('killed');
    await blocker.query('rollback');

    await campus.reach(0, '09:01');
    expect(await student.receive()).toHaveLength(1);
  });

  test('run by hand before 09:00 is not repeated at 09:00', async () => {
    const student = await studentWithDeadline();
    campus.server.setTime(at(0, '03:00'));
    await sendMorningAlerts(campus.server.context);
    expect(await student.receive()).toMatchObject([{ leadDay: 1 }]);
    await campus.reach(0);
    expect(await student.api('GET /alerts')).toMatchObject({ due: [], planned: [{ leadDay: 0 }] });
  });

  test('hints to every student who got an alert, however many', async () => {
    const id = await campus.post({ deadlineAt: at(1) });
    await campus.server.db.execute(sql`
      with students as (insert into users (provider, auth_subject, created_at)
        select 'kakao', n, now() from generate_series(1, 400) n returning id)
      insert into saved_items (user_id, announcement_id, saved_at) select id, ${id}, now() from students`);
    const hintedUserIds = await recordHintedUserIds();
    await campus.reach(0);
    await expect.poll(() => new Set(hintedUserIds).size, POLL_OPTIONS).toBe(400);
  });

  test('prunes the ledger after 60 days', async () => {
    await studentWithDeadline();
    await campus.reach(0);
    await campus.reach(60);
    expect(await campus.server.db.$count(sentAlerts)).toBe(1);
    await campus.reach(61);
    expect(await campus.server.db.$count(sentAlerts)).toBe(0);
  });

  test('runs when a worker starts late, which then hears of new posts too', async () => {
    const student = await studentWithDeadline();
    await student.api('PUT /bells/{boardId}', { params: { boardId: campus.boardId } });
    campus.server.setTime(at(0, '11:00'));
    onTestFinished((await startWorker(campus.server.context, [alertJobs])).stop);
    const dueKinds = async () => (await student.api('GET /alerts')).due.map((alert) => alert.kind).sort();
    await expect.poll(dueKinds, POLL_OPTIONS).toEqual(['reminder']);
    await addAnnouncement(campus.server.context, campus.boardId);
    await expect.poll(dueKinds, POLL_OPTIONS).toEqual(['post', 'reminder']);
  });
});

describe('devices', () => {
  test('each has an outbox of its own, which keeps an alert until its receipt or the end of the day', async () => {
    const student = await studentWithDeadline(3);
    const tablet = await campus.addDevice(student.userId);
    await campus.reach(0);
    expect((await tablet.api('GET /alerts')).due).toHaveLength(1);
    expect(await student.receive()).toHaveLength(1);
    expect((await tablet.api('GET /alerts')).due).toHaveLength(1);
    await campus.reach(1, '00:00');
    expect(await tablet.receive()).toEqual([]);
  });

  test('registering again keeps the outbox and notes the time', async () => {
    const phone = await campus.addDevice((await studentWithDeadline()).userId, 'installation');
    await campus.reach(0);
    await phone.api('PUT /device', { body: { token: 'installation', platform: 'android' } });
    expect(await phone.receive()).toHaveLength(1);
    expect(await campus.server.db.select().from(deviceTokens)).toContainEqual(
      expect.objectContaining({ token: 'installation', platform: 'android', lastSeen: at(0, '09:00') }),
    );
  });

  test("an installation moves to a second account with none of the first's alerts", async () => {
    const first = await campus.addDevice((await studentWithDeadline()).userId, 'installation');
    await campus.reach(0);
    const second = await campus.addDevice((await campus.addStudent()).userId, 'installation');
    expect(await second.api('GET /alerts')).toMatchObject({ due: [], planned: [] });
    expect(await first.receive()).toEqual([]);
  });

  test('signing out revokes the device', async () => {
    const student = await campus.addStudent();
    await student.api('POST /auth/logout');
    expect(await campus.server.db.$count(deviceTokens)).toBe(0);
  });
});
