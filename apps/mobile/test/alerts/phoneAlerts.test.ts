import { launchPhone } from './launchPhone';

const { AlarmType, AndroidGroupAlertBehavior, AuthorizationStatus, EventType } = launchPhone('android').notifeeExports;

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const HOUR_MS = 3_600_000;
const START_TIME = Date.now();

const getInstant = (offsetMs) => new Date(START_TIME + offsetMs).toISOString();
const TOMORROW = getInstant(24 * HOUR_MS);

const createReminder = (announcementId, ringsAt = TOMORROW) => ({
  id: `reminder-${announcementId}`,
  kind: 'reminder',
  announcementId,
  title: '<국가장학금> Q&A',
  leadDay: 1,
  deadlineAt: '2027-03-11T08:00:00.000Z',
  ringsAt,
});

const createPostAlert = (announcementId, ringsAt = getInstant(0)) => ({
  id: `post-${announcementId}`,
  kind: 'post',
  announcementId,
  title: '근로장학생 모집',
  boardName: '장학',
  keyword: null,
  ringsAt,
});

const createPressEvent = (announcementId) => ({
  type: EventType.PRESS,
  detail: { notification: { id: `reminder-${announcementId}`, data: { announcementId } } },
});

const hasSound = ({ android, ios }) =>
  android ? android.groupAlertBehavior === AndroidGroupAlertBehavior.CHILDREN : ios.sound === 'default';

let phone;
afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', (platform) => {
  beforeEach(() => {
    phone = launchPhone(platform);
  });

  test('a reminder names the D-day and the closing time', async () => {
    await phone.syncAlerts({ planned: [createReminder('1')] });
    expect(phone.getScheduled()).toMatchObject([{ title: 'D-1 · 3월 11일 (목) 17:00 마감' }]);
  });

  test('reminders share one group', async () => {
    await phone.syncAlerts({ planned: [createReminder('1'), createReminder('2')] });
    const groupIds = phone.getScheduled().map(({ android, ios }) => android?.groupId ?? ios.threadId);
    expect(groupIds).toEqual(['deadlines', 'deadlines']);
  });

  test('each morning sounds once', async () => {
    const nextDayReminder = createReminder('3', getInstant(48 * HOUR_MS));
    await phone.syncAlerts({ planned: [createReminder('1'), createReminder('2'), nextDayReminder] });
    expect(phone.getScheduled().map(hasSound)).toEqual([true, false, true]);
  });

  test('a morning still sounds after its first reminder is cancelled', async () => {
    await phone.syncAlerts({ planned: [createReminder('1'), createReminder('2'), createReminder('3')] });
    await phone.syncAlerts({ planned: [createReminder('2'), createReminder('3')] });
    expect(phone.getScheduled().map(hasSound)).toEqual([true, false]);
  });

  test('posts fetched together sound once', async () => {
    await phone.syncAlerts({ due: [createPostAlert('1'), createPostAlert('2', getInstant(-HOUR_MS))] });
    expect(phone.getDisplayed().map(hasSound)).toEqual([true, false]);
  });

  test('a burst that is fetched post by post sounds once', async () => {
    await phone.syncAlerts({ due: [createPostAlert('1', getInstant(-HOUR_MS))] });
    await phone.syncAlerts({ due: [createPostAlert('2', getInstant(-HOUR_MS + 2_000))] });
    await phone.syncAlerts({ due: [createPostAlert('3')] });
    expect(phone.getDisplayed().map(hasSound)).toEqual([true, false, true]);
  });

  test('a deadline change is silent during the quiet hours', async () => {
    await phone.syncAlerts({ due: [{ ...createReminder('1', getInstant(0)), kind: 'moved' }], quiet: true });
    expect(phone.getDisplayed().map(hasSound)).toEqual([false]);
  });

  test('an unchanged trigger is set again only after the time zone changes', async () => {
    await phone.syncAlerts({ planned: [createReminder('1')] });
    await phone.syncAlerts({ planned: [createReminder('1')] });
    expect(phone.nativeNotifee.createTriggerNotification).toHaveBeenCalledTimes(1);

    const otherOffset = new Date(TOMORROW).getTimezoneOffset() + 60;
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(otherOffset);
    await phone.syncAlerts({ planned: [createReminder('1')] });
    expect(phone.nativeNotifee.createTriggerNotification).toHaveBeenCalledTimes(2);
  });

  test('the tap that launched the app opens once, although notifee reports it twice', async () => {
    const pressEvent = createPressEvent('7');
    phone.nativeNotifee.getInitialNotification.mockResolvedValue(pressEvent.detail);
    await phone.emitEvent(NOTIFEE_EVENT, pressEvent);
    const handleOpen = jest.fn();
    phone.gateway.onOpen(handleOpen);
    await new Promise(setImmediate);
    expect(handleOpen.mock.calls).toEqual([['7']]);
  });

  test('a tap while the app is running opens its announcement', async () => {
    const handleOpen = jest.fn();
    phone.gateway.onOpen(handleOpen);
    await phone.emitEvent(NOTIFEE_EVENT, createPressEvent('8'));
    expect(handleOpen.mock.calls).toEqual([['8']]);
  });

  test('cancelReminders removes the trigger when the server is unreachable', async () => {
    await phone.syncAlerts({ planned: [createReminder('1'), createReminder('2')] });
    phone.api.mockRejectedValue(new Error('Network request failed'));
    await phone.gateway.cancelReminders('1');
    expect(phone.getScheduled()).toMatchObject([{ id: 'reminder-2' }]);
  });

  test('signing out during a sync leaves no trigger and shows nothing', async () => {
    await phone.syncAlerts({ planned: [createReminder('1')] });
    phone.api.mockImplementation(async () => {
      await phone.gateway.close();
      return { now: getInstant(0), due: [createPostAlert('2')], planned: [createReminder('3')] };
    });
    await phone.gateway.sync();
    expect(phone.getScheduled()).toEqual([]);
    expect(phone.getDisplayed()).toEqual([]);
  });

  test('a background fetch is finished even when its sync fails', async () => {
    phone.refreshAlerts.mockRejectedValue(new Error('getNotificationSettings failed'));
    await phone.emitEvent('fetch', { taskId: 'task-1', timeout: false });
    expect(phone.refreshAlerts).toHaveBeenCalledTimes(1);
    expect(phone.nativeBackgroundFetch.finish.mock.calls).toEqual([['task-1']]);
  });
});

test('on iOS only the first alert of a morning lights the screen', async () => {
  phone = launchPhone('ios');
  await phone.syncAlerts({ planned: [createReminder('1'), createReminder('2')] });
  expect(phone.getScheduled().map(({ ios }) => ios.interruptionLevel)).toEqual([undefined, 'passive']);
});

describe('on Android only', () => {
  beforeEach(() => {
    phone = launchPhone('android');
  });

  test('a trigger uses an alarm type that needs no exact-alarm permission', async () => {
    await phone.syncAlerts({ planned: [createReminder('1')] });
    expect(phone.getScheduled()[0].trigger).toMatchObject({
      timestamp: Date.parse(TOMORROW),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('a notification has the channel, icon and press action that Android requires', async () => {
    await phone.syncAlerts({ planned: [createReminder('1')] });
    expect(phone.nativeNotifee.createChannel.mock.calls).toMatchObject([[{ id: 'deadlines', name: '마감 알림' }]]);
    expect(phone.getScheduled()[0].android).toMatchObject({
      channelId: 'deadlines',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  test('a title is HTML-escaped', async () => {
    await phone.syncAlerts({ planned: [createReminder('1')] });
    expect(phone.getScheduled()[0].body).toBe('&lt;국가장학금&gt; Q&amp;A');
  });

  test('a trigger that fires with the app closed adds one silent group summary', async () => {
    await phone.syncAlerts({ planned: [createReminder('1')] });
    const reportDelivery = (notification) =>
      phone.runHeadlessTask(NOTIFEE_EVENT, { type: EventType.DELIVERED, detail: { notification } });
    await reportDelivery(phone.getScheduled()[0]);
    await reportDelivery(phone.getDisplayed()[0]);
    expect(phone.getDisplayed()).toMatchObject([
      { android: { groupId: 'deadlines', groupSummary: true, groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN } },
    ]);
  });

  test.each(['PRESS', 'DISMISSED'])('%s removes the group summary only with the last alert', async (eventName) => {
    await phone.syncAlerts({ due: [createPostAlert('1'), createPostAlert('2')] });
    const [firstAlert, lastAlert] = phone.getDisplayed();
    const summary = { id: 'summary-posts', android: { channelId: 'posts' } };
    const { getDisplayedNotifications, cancelAllNotificationsWithIds } = phone.nativeNotifee;
    getDisplayedNotifications.mockResolvedValue([{ notification: summary }, { notification: lastAlert }]);

    await phone.runHeadlessTask(NOTIFEE_EVENT, { type: EventType[eventName], detail: { notification: firstAlert } });
    expect(cancelAllNotificationsWithIds).not.toHaveBeenCalled();
    await phone.runHeadlessTask(NOTIFEE_EVENT, { type: EventType[eventName], detail: { notification: lastAlert } });
    expect(cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['summary-posts']);
  });

  test('DENIED means undecided until the prompt has been shown', async () => {
    phone.nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
    expect(await phone.notifier.permission('deadlines')).toBe('undecided');
    await phone.notifier.requestPermission();
    expect(await phone.notifier.permission('deadlines')).toBe('denied');
  });

  test('DENIED means denied on Android 12, which has no prompt', async () => {
    phone = launchPhone('android', { apiLevel: 32 });
    phone.nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
    expect(await phone.notifier.permission('deadlines')).toBe('denied');
  });

  test("a blocked channel's alerts stay in the outbox", async () => {
    phone.nativeNotifee.isChannelBlocked.mockImplementation(async (channelId) => channelId === 'deadlines');
    await phone.syncAlerts({ due: [createReminder('1'), createPostAlert('2')] });
    expect(phone.getDisplayed()).toMatchObject([{ title: '새 글 · 장학' }]);
    expect(phone.api).toHaveBeenLastCalledWith('POST /alerts/receipts', { body: { ids: ['post-2'] } });
  });

  test('a background fetch syncs with the app closed', async () => {
    expect(phone.nativeBackgroundFetch.configure.mock.calls).toMatchObject([
      [{ enableHeadless: true, stopOnTerminate: false }],
    ]);
    await phone.runHeadlessTask('BackgroundFetch', { taskId: 'task-1', timeout: false });
    expect(phone.refreshAlerts).toHaveBeenCalledTimes(1);
    expect(phone.nativeBackgroundFetch.finish.mock.calls).toEqual([['task-1']]);
  });

  test('a background fetch that timed out finishes without syncing', async () => {
    await phone.runHeadlessTask('BackgroundFetch', { taskId: 'task-1', timeout: true });
    expect(phone.refreshAlerts).not.toHaveBeenCalled();
    expect(phone.nativeBackgroundFetch.finish.mock.calls).toEqual([['task-1']]);
  });
});
