import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createRegistration } from '../../src/usecases/alerts/registration';
import { createSavedReminders } from '../../src/usecases/alerts/savedReminders';
import { createRecordingPushGateway } from './recordingPushGateway';

const ITEM = { id: '7', boardId: 'cse', deadlineAt: '2027-03-19T08:00:00.000Z', ownDeadlineAt: null, applied: false };
const DEFAULT_SETTINGS = { alertsEnabled: true, alertLeadDays: [3, 1, 0], alertScope: 'saved' };
const BOARDS = [{ id: 'cse', subscribed: true }];

let gateway;
beforeEach(() => {
  gateway = createRecordingPushGateway();
});

describe('a saved item', () => {
  let updateReminders;
  beforeEach(() => {
    updateReminders = createSavedReminders(gateway);
  });

  /** Returns the gateway calls that the new state causes. */
  const applyState = (saved, settings = {}) => {
    updateReminders({ saved, settings: { ...DEFAULT_SETTINGS, ...settings }, boards: BOARDS });
    return gateway.takeCalls();
  };

  test('is scheduled with its deadline and the lead days', () => {
    expect(applyState([ITEM])).toEqual([['scheduleReminders', { id: '7', deadlineAt: ITEM.deadlineAt }, [3, 1, 0]]]);
  });

  test('is not scheduled without a deadline', () => {
    expect(applyState([{ ...ITEM, deadlineAt: null }])).toEqual([]);
  });

  test('is not scheduled again when the list is refetched', () => {
    applyState([ITEM]);
    expect(applyState([{ ...ITEM }])).toEqual([]);
  });

  test("is rescheduled to the student's own deadline", () => {
    const ownDeadlineAt = '2027-03-15T08:00:00.000Z';
    applyState([ITEM]);
    expect(applyState([{ ...ITEM, ownDeadlineAt }])).toEqual([
      ['scheduleReminders', { id: '7', deadlineAt: ownDeadlineAt }, [3, 1, 0]],
    ]);
  });

  test('is rescheduled when the lead days change', () => {
    applyState([ITEM]);
    expect(applyState([ITEM], { alertLeadDays: [7] })).toEqual([
      ['scheduleReminders', { id: '7', deadlineAt: ITEM.deadlineAt }, [7]],
    ]);
  });

  test.each([
    ['it is unsaved', [], {}],
    ['it is marked applied', [{ ...ITEM, applied: true }], {}],
    ['alerts are turned off', [ITEM], { alertsEnabled: false }],
  ])('is cancelled once when %s', (_cause, saved, settings) => {
    applyState([ITEM]);
    expect(applyState(saved, settings)).toEqual([['cancelReminders', '7']]);
    expect(applyState(saved, settings)).toEqual([]);
  });

  test('keeps its reminders when it is unsaved and its board is in scope', () => {
    applyState([ITEM], { alertScope: 'savedAndSubscribed' });
    expect(applyState([], { alertScope: 'savedAndSubscribed' })).toEqual([]);
  });
});

describe('token registration', () => {
  const ports = { storage: createAsyncStorage('registration'), device: { platform: 'ios' } };

  test('runs once per launch', async () => {
    const registerToken = createRegistration(gateway, ports);
    await registerToken();
    await registerToken();
    expect(gateway.takeCalls()).toEqual([['registerToken', expect.stringMatching(/^[\da-f-]{36}$/), 'ios']]);
  });

  test('is retried at the next launch after a failure, with the same installation id', async () => {
    const registerAtFirstLaunch = createRegistration(gateway, ports);
    gateway.shouldFailRegistration = true;
    await registerAtFirstLaunch();
    const [failedCall] = gateway.takeCalls();

    const registerAtNextLaunch = createRegistration(gateway, ports);
    gateway.shouldFailRegistration = false;
    await registerAtNextLaunch();
    expect(gateway.takeCalls()).toEqual([failedCall]);
  });
});
