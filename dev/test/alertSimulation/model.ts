// A reference model of the rules in docs/alerts.md, over plain objects. It shares no alert code with the server.
// Times are epoch milliseconds. An `alertKey` identifies an alert on a device, and a `ledgerKey` on the server.

import { addDays, kstDay, kstInstant, kstTime } from '@kkachi/rules';
import { sortBy } from 'es-toolkit';

const NEW_POST_LIFETIME_MS = 3 * 86_400_000;
export const MAX_TRIGGER_COUNT = 50;

export const createStudentState = () => ({
  settings: { alertsEnabled: true, alertLeadDays: [3, 1, 0], alertScope: 'saved' },
  followedBoardIds: new Set<string>(),
  /** The creation time of each bell, by board id. */
  bells: new Map<string, number>(),
  keywords: new Map<string, { id: string; createdAt: number; scope: string }>(),
  savedItems: new Map<string, { savedAt: number; ownDeadlineAt?: string; applied?: boolean }>(),
  /** The send time of each alert, by `ledgerKey`. */
  ledger: new Map<string, number>(),
});
export type StudentState = ReturnType<typeof createStudentState>;

export type Post = {
  id: string;
  boardId: string;
  text: string;
  firstSeenAt: number;
  repostKey: string;
  deadline: number;
  deadlineChange?: { changedAt: number; previousDeadline: number };
  hidden?: boolean;
  backfilled?: boolean;
};

export type DeviceState = { student: StudentState; signedInAt: number; expectedKeys: Set<string> };

const getMorningTime = (day: string) => kstInstant(day, '09:00').getTime();

const isInReminderScope = ({ settings, savedItems, followedBoardIds }: StudentState, post: Post) => {
  if (!settings.alertsEnabled || settings.alertLeadDays.length === 0 || post.hidden) return false;
  const savedItem = savedItems.get(post.id);
  if (savedItem) return !savedItem.applied;
  return settings.alertScope === 'savedAndSubscribed' && followedBoardIds.has(post.boardId);
};

/** Returns the post's deadline change if the student saved the post before it and has no deadline of their own. */
const findRelevantChange = ({ savedItems }: StudentState, { id, deadlineChange }: Post) => {
  const savedItem = savedItems.get(id);
  if (!savedItem || !deadlineChange || savedItem.ownDeadlineAt) return undefined;
  return savedItem.savedAt <= deadlineChange.changedAt ? deadlineChange : undefined;
};

const areLeadDaysSpent = (student: StudentState, post: Post, closingDay: string) => {
  const finalLeadDay = Math.min(...student.settings.alertLeadDays);
  const finalDay = addDays(closingDay, -finalLeadDay);
  const finalSentAt = student.ledger.get(`${post.id} lead ${finalLeadDay}`);
  if (finalSentAt !== undefined) return kstDay(finalSentAt) !== finalDay;

  const change = findRelevantChange(student, post);
  return change !== undefined && finalLeadDay > 0 && getMorningTime(finalDay) < change.changedAt;
};

const listPostReminders = (student: StudentState, post: Post, now: number) => {
  if (!isInReminderScope(student, post)) return [];
  const savedItem = student.savedItems.get(post.id);
  const deadline = savedItem?.ownDeadlineAt ? Date.parse(savedItem.ownDeadlineAt) : post.deadline;
  if (deadline <= now) return [];

  const closingDay = kstDay(deadline);
  const ledgerKeysByDay = new Map<string, string>();
  for (const leadDay of student.settings.alertLeadDays) {
    ledgerKeysByDay.set(addDays(closingDay, -leadDay), `${post.id} lead ${leadDay}`);
  }
  if (savedItem && areLeadDaysSpent(student, post, closingDay)) {
    ledgerKeysByDay.set(closingDay, `${post.id} lastDay ${closingDay}`);
  }

  const priority = savedItem ? 0 : 1;
  return [...ledgerKeysByDay]
    .filter(([day]) => day >= kstDay(now) && deadline > getMorningTime(day))
    .map(([day, ledgerKey]) => ({ day, ledgerKey, deadline, priority, alertKey: `${post.id} reminder ${day}` }));
};

const isPostWatched = ({ bells, keywords, followedBoardIds }: StudentState, post: Post) => {
  if (post.hidden || post.backfilled) return false;
  if ((bells.get(post.boardId) ?? Infinity) <= post.firstSeenAt) return true;
  return [...keywords].some(([text, { createdAt, scope }]) => {
    const coversBoard = scope === 'all' || followedBoardIds.has(post.boardId);
    return coversBoard && createdAt <= post.firstSeenAt && post.text.includes(text);
  });
};

const needsChangeAlert = (student: StudentState, post: Post, now: number) => {
  const change = findRelevantChange(student, post);
  if (!change || post.hidden || !student.settings.alertsEnabled || student.savedItems.get(post.id).applied)
    return false;
  return Math.max(post.deadline, change.previousDeadline) > now;
};

const recordSend = ({ ledger }: StudentState, ledgerKey: string, now: number) => {
  if (!ledger.has(ledgerKey)) ledger.set(ledgerKey, now);
};

export const createModel = (students: StudentState[]) => {
  const posts: Post[] = [];
  const sentDays = new Set<string>();
  const listReminders = (student: StudentState, now: number) =>
    posts.flatMap((post) => listPostReminders(student, post, now));

  const runMorningJob = (now: number) => {
    const today = kstDay(now);
    if (now < getMorningTime(today) || sentDays.has(today)) return;
    sentDays.add(today);
    for (const student of students) {
      for (const { day, ledgerKey } of listReminders(student, now)) {
        if (day === today) recordSend(student, ledgerKey, now);
      }
    }
  };

  const runNewsJob = (post: Post, now: number) => {
    const copies = posts.filter(({ repostKey }) => repostKey === post.repostKey);
    for (const student of students) {
      const wasAnnounced = copies.some(({ id }) => student.ledger.has(`${id} post`));
      if (!wasAnnounced && now - post.firstSeenAt < NEW_POST_LIFETIME_MS && isPostWatched(student, post)) {
        recordSend(student, `${post.id} post`, now);
      }
      if (needsChangeAlert(student, post, now) && now - post.deadlineChange.changedAt < NEW_POST_LIFETIME_MS) {
        recordSend(student, `${post.id} moved ${post.deadline}`, now);
      }
    }
  };

  /** Returns the key of every alert that a device syncing at `now` must show once, immediately or on its day. */
  const getExpectedKeys = ({ student, signedInAt, expectedKeys }: DeviceState, now: number) => {
    const isInOutbox = (ledgerKey: string, sentAfter = 0) =>
      (student.ledger.get(ledgerKey) ?? 0) > Math.max(signedInAt, sentAfter);
    const isQuietHour = kstTime(now) < '08:00' || kstTime(now) >= '22:00';

    const reminders = listReminders(student, now);
    const unsentReminders = reminders.filter(
      ({ day, ledgerKey }) => !sentDays.has(day) && !student.ledger.has(ledgerKey),
    );
    // While the worker is down past 09:00, only a device that already has the trigger shows the reminder.
    const plannedReminders = sortBy(unsentReminders, ['priority', 'day', 'deadline'])
      .slice(0, MAX_TRIGGER_COUNT)
      .filter(({ day, alertKey }) => getMorningTime(day) > now || expectedKeys.has(alertKey));
    const dueReminders = reminders.filter(
      ({ day, ledgerKey }) => signedInAt <= getMorningTime(day) && isInOutbox(ledgerKey, kstInstant(day).getTime()),
    );
    const newPosts = posts.filter(
      (post) =>
        !isQuietHour && isPostWatched(student, post) && isInOutbox(`${post.id} post`, now - NEW_POST_LIFETIME_MS),
    );
    const changedPosts = posts.filter(
      (post) => needsChangeAlert(student, post, now) && isInOutbox(`${post.id} moved ${post.deadline}`),
    );

    return new Set([
      ...[...plannedReminders, ...dueReminders].map(({ alertKey }) => alertKey),
      ...newPosts.map((post) => `${post.repostKey} post`),
      ...changedPosts.map((post) => `${post.id} moved ${post.deadline}`),
    ]);
  };

  return { posts, runMorningJob, runNewsJob, getExpectedKeys };
};

export type Model = ReturnType<typeof createModel>;
