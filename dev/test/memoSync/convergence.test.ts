import { addAnnouncement, addBoard } from '@kkachi/server/test/support/records.ts';
import { startTestServer } from '@kkachi/server/test/support/testServer.ts';
import fc from 'fast-check';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { startMemoDevice } from './memoDevice';

const YEAR_MS = 365 * 86_400_000;
const PROPERTY_OPTIONS = { seed: 7, numRuns: 40 };

const server = await startTestServer();
const boardId = await addBoard(server.context);
const reader = await server.addStudent();
const createAnnouncement = async () =>
  reader.api('GET /announcements/{id}', { params: { id: await addAnnouncement(server.context, boardId) } });
const announcements = [await createAnnouncement(), await createAnnouncement()];
afterAll(server.stop);
afterEach(() => vi.useRealTimers());

const clockSkews = fc.constantFrom(0, 90_000, -90_000, YEAR_MS, -YEAR_MS);

const generateSteps = (actions: string[]) =>
  fc.array(
    fc.record({
      action: fc.constantFrom(...actions),
      deviceIndex: fc.nat(1),
      announcementIndex: fc.nat(1),
      clockSkewMs: clockSkews,
    }),
    { minLength: 5, maxLength: 30, size: 'max' },
  );

/** Runs `steps` on two devices of one student, one second apart, and then syncs both. */
const simulate = async (steps, initialSkewsMs: number[]) => {
  // Debounce and retry timers never fire, so that only `steps` decide when a request is sent.
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  const student = await server.addStudent();
  const devices = [await startMemoDevice(student), await startMemoDevice(student)];
  const skewsMs = [...initialSkewsMs];
  const edits = [];

  const runStep = async ({ action, deviceIndex, announcementIndex = 0, clockSkewMs = 0 }) => {
    server.setTime(server.context.now().getTime() + 1_000);
    vi.setSystemTime(server.context.now().getTime() + skewsMs[deviceIndex]);
    const device = devices[deviceIndex];

    if (action === 'edit' || action === 'delete') {
      const announcement = announcements[announcementIndex];
      const text = action === 'edit' ? `edit ${edits.length}` : '';
      device.memos.editMemo(announcement, text);
      edits.push({ deviceIndex, announcement, text });
    } else if (action === 'sync' || action === 'syncWithoutReplies') {
      device.network.mode = action === 'sync' ? 'online' : 'dropReplies';
      await device.resync();
      device.network.mode = 'offline';
    } else if (action === 'restart') {
      devices[deviceIndex] = await device.restart();
    } else if (action === 'changeClock') {
      skewsMs[deviceIndex] = clockSkewMs;
    }
  };

  const syncSteps = [0, 1, 0].map((deviceIndex) => ({ action: 'sync', deviceIndex }));
  for (const step of [...syncSteps, ...steps, ...syncSteps]) await runStep(step);

  const { items } = await student.api('GET /memos');
  const getServerText = ({ id }) => items.find((memo) => memo.announcementId === id)?.text ?? '';
  return { devices, edits, getServerText };
};

const ACTIONS = ['edit', 'edit', 'delete', 'sync', 'syncWithoutReplies', 'restart'];

test('two devices with wrong clocks converge on the latest edit', { timeout: 180_000 }, async () => {
  const property = fc.asyncProperty(generateSteps(ACTIONS), fc.tuple(clockSkews, clockSkews), async (steps, skews) => {
    const { devices, edits, getServerText } = await simulate(steps, skews);

    for (const announcement of announcements) {
      const expected = edits.findLast((edit) => edit.announcement === announcement)?.text ?? '';
      expect(getServerText(announcement)).toBe(expected);
      expect(devices.map((device) => device.getText(announcement))).toEqual([expected, expected]);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('two devices whose clocks change while offline converge', { timeout: 180_000 }, async () => {
  const property = fc.asyncProperty(generateSteps([...ACTIONS, 'changeClock']), async (steps) => {
    const { devices, getServerText } = await simulate(steps, [0, 0]);

    for (const announcement of announcements) {
      const serverText = getServerText(announcement);
      expect(devices.map((device) => device.getText(announcement))).toEqual([serverText, serverText]);
    }
    for (const device of devices) expect(device.memos.store.getState().queuedEdits).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
