import { ApiError } from '@kkachi/api';
import { addAnnouncement, addBoard, updateAnnouncement } from '@kkachi/server/test/support/records.ts';
import { startTestServer } from '@kkachi/server/test/support/testServer.ts';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { startMemoDevice } from './memoDevice';

const server = await startTestServer();
const boardId = await addBoard(server.context);
afterAll(server.stop);
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'], now: server.context.now() }));
afterEach(() => vi.useRealTimers());

const advanceTime = async (durationMs: number) => {
  server.setTime(server.context.now().getTime() + durationMs);
  await vi.advanceTimersByTimeAsync(durationMs);
};

const createAnnouncement = async (student) =>
  student.api('GET /announcements/{id}', { params: { id: await addAnnouncement(server.context, boardId) } });

const createFixture = async () => {
  const student = await server.addStudent();
  const announcement = await createAnnouncement(student);
  const device = await startMemoDevice(student);
  await device.resync();
  return {
    student,
    announcement,
    device,
    typeText: (text) => device.memos.editMemo(announcement, text),
    getSentTexts: () => device.api.mock.calls.filter(([key]) => key.startsWith('PUT')).map(([, { body }]) => body.text),
    getServerTexts: async () => (await student.api('GET /memos')).items.map((memo) => memo.text),
    editOnOtherDevice: (text) =>
      student.api('PUT /memos/{announcementId}', {
        params: { announcementId: announcement.id },
        body: { text, updatedAt: server.context.now().toISOString() },
      }),
  };
};

describe('sending', () => {
  test('sends once, one second after the last keystroke', async () => {
    const { typeText, getSentTexts } = await createFixture();
    typeText('서');
    await advanceTime(999);
    typeText('서류');
    await advanceTime(999);
    expect(getSentTexts()).toEqual([]);
    await advanceTime(1);
    expect(getSentTexts()).toEqual(['서류']);
  });

  test('keeps an edit made during a request', async () => {
    const { student, device, announcement, typeText } = await createFixture();
    typeText('first');
    device.api.mockImplementationOnce((key, request) => {
      typeText('first and second');
      return student.api(key, request);
    });
    expect(await device.memos.flush()).toBe(1);
    expect(device.getText(announcement)).toBe('first and second');
  });

  test('retries after a 503', async () => {
    const { device, announcement, typeText, getSentTexts } = await createFixture();
    typeText('memo');
    device.api.mockRejectedValueOnce(new ApiError(503, 'unavailable', 'The database is unavailable'));
    await device.memos.flush();
    expect(device.getStatus(announcement)).toBe('waitingToSync');
    await advanceTime(5_000);
    expect(getSentTexts()).toEqual(['memo', 'memo']);
  });

  test('a refused edit does not block the rest of the queue', async () => {
    const { device, announcement, typeText, getServerTexts } = await createFixture();
    device.memos.editMemo({ ...announcement, id: '999999' }, 'refused');
    typeText('accepted');
    expect(await device.memos.flush()).toBe(1);
    expect(await getServerTexts()).toEqual(['accepted']);
  });

  test('removes pasted characters that the server would reject', async () => {
    const { device, typeText, getServerTexts } = await createFixture();
    typeText('a\0b\ud83d 🐦');
    expect(await device.memos.flush()).toBe(0);
    expect(await getServerTexts()).toEqual(['ab 🐦']);
  });

  test('keeps a memo that is acknowledged before the first list arrives', async () => {
    const { student, announcement } = await createFixture();
    const newDevice = await startMemoDevice(student);
    newDevice.memos.editMemo(announcement, 'memo');
    await newDevice.memos.flush();
    expect(newDevice.getText(announcement)).toBe('memo');
  });

  test('an edit wins over the version that it changed after the clock is set back', async () => {
    const { device, typeText, editOnOtherDevice, getServerTexts } = await createFixture();
    await editOnOtherDevice('first');
    await device.resync();
    vi.setSystemTime('2001-01-01');
    typeText('second');
    await device.memos.flush();
    expect(await getServerTexts()).toEqual(['second']);
  });
});

describe('storage', () => {
  test('text over the limit survives a restart unsent', async () => {
    const { device, announcement, typeText, getSentTexts } = await createFixture();
    typeText('가'.repeat(2_001));
    await device.memos.flush();
    expect(getSentTexts()).toEqual([]);
    expect((await device.restart()).getText(announcement)).toBe('가'.repeat(2_001));
  });

  test("an expired session's queue is not sent by the next account", async () => {
    const { device, typeText } = await createFixture();
    typeText('private');
    await device.expireSession();
    const nextStudent = await server.addStudent();
    await (await startMemoDevice(nextStudent, device.keyValueStorage)).resync();
    expect((await nextStudent.api('GET /memos')).items).toEqual([]);
  });

  test('reports a failed write to the device while offline', async () => {
    const { device, announcement, typeText } = await createFixture();
    device.network.mode = 'offline';
    vi.spyOn(device.keyValueStorage, 'setMany').mockRejectedValue(new Error('The disk is full'));
    typeText('memo');
    await new Promise(setImmediate);
    expect(device.getStatus(announcement)).toBe('notStored');
  });
});

describe('conflicts', () => {
  const createConflict = async () => {
    const fixture = await createFixture();
    fixture.device.network.mode = 'offline';
    fixture.typeText('earlier');
    await advanceTime(2_000);
    await fixture.editOnOtherDevice('later');
    fixture.device.network.mode = 'online';
    await fixture.device.resync();
    return fixture;
  };

  test('a losing edit survives a restart', async () => {
    const { device } = await createConflict();
    expect((await device.restart()).getConflicts()).toMatchObject([{ text: 'earlier' }]);
  });

  test('a losing edit counts as unsent at sign-out', async () => {
    const { device } = await createConflict();
    expect(await device.memos.flush()).toBe(1);
  });

  test('the toast restores a losing edit', async () => {
    const { device, getServerTexts } = await createConflict();
    device.pressToastAction();
    await device.memos.flush();
    expect(await getServerTexts()).toEqual(['earlier']);
  });

  test('undoing a restore brings back both versions', async () => {
    const { device, announcement } = await createConflict();
    device.memos.restoreConflict(device.getConflicts()[0]);
    device.pressToastAction();
    expect(device.getText(announcement)).toBe('later');
    expect(device.getConflicts()).toMatchObject([{ text: 'earlier' }]);
  });

  test('a discard can be undone', async () => {
    const { device } = await createConflict();
    device.memos.discardConflict(device.getConflicts()[0]);
    expect(device.getConflicts()).toEqual([]);
    device.pressToastAction();
    expect(device.getConflicts()).toMatchObject([{ text: 'earlier' }]);
  });

  test('a retry after a dropped reply is not a conflict', async () => {
    const { device, typeText } = await createFixture();
    typeText('memo');
    device.network.mode = 'dropReplies';
    await device.memos.flush();
    device.network.mode = 'online';
    expect(await device.memos.flush()).toBe(0);
  });
});

describe('cached announcements', () => {
  const createSyncedMemo = async () => {
    const fixture = await createFixture();
    await fixture.editOnOtherDevice('memo');
    await fixture.device.resync();
    return fixture;
  };

  const applyChange = async ({ student, device, announcement }, fields) => {
    await updateAnnouncement(server.context, announcement.id, fields);
    device.emitFeedChanges(await student.api('GET /changes', { query: { since: announcement.revision } }));
    await device.resync();
  };

  test('an announcement whose memo is still queued is available after a restart', async () => {
    const { device, announcement, typeText } = await createFixture();
    typeText('memo');
    expect((await device.restart()).memos.findAnnouncement(announcement.id)).toEqual(announcement);
  });

  test('follows an edit of the announcement', async () => {
    const fixture = await createSyncedMemo();
    await applyChange(fixture, { title: 'edited' });
    expect(fixture.device.memos.findAnnouncement(fixture.announcement.id).title).toBe('edited');
  });

  test('evicts the announcement of a deleted memo', async () => {
    const { device, announcement, typeText } = await createSyncedMemo();
    typeText('');
    await device.memos.flush();
    expect(device.memos.findAnnouncement(announcement.id)).toBeUndefined();
  });

  test('follows a takedown', async () => {
    const fixture = await createSyncedMemo();
    await applyChange(fixture, { hidden: true });
    expect(fixture.device.memos.findAnnouncement(fixture.announcement.id)).toBeUndefined();
  });

  test('does not request a taken-down announcement at every resync', async () => {
    const fixture = await createSyncedMemo();
    await applyChange(fixture, { hidden: true });
    fixture.device.api.mockClear();
    await fixture.device.resync();
    expect(fixture.device.api.mock.calls).toEqual([['GET /memos']]);
  });
});
