import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { at, type Student, useCampus } from './campus';

const campus = useCampus();

/** What arrives on each morning from `first` to `last`, as "day kind". */
const mornings = async (student: Student, first: number, last: number) => {
  const heard = [];
  for (const day of range(first, last + 1)) {
    await campus.reach(day);
    heard.push(...(await student.receive()).map((alert) => `${day} ${alert.kind}`));
  }
  return heard;
};

describe('reminders', () => {
  test('a new account hears of a saved deadline 3 days, 1 day and 0 days before, and of no other', async () => {
    const student = await campus.addStudent();
    await student.save(await campus.post({ deadlineAt: at(8) }));
    await campus.post({ deadlineAt: at(6) });
    expect(await mornings(student, 0, 9)).toEqual(['5 reminder', '7 reminder', '8 reminder']);
  });

  test('an alert is the same in the plan and in the outbox, and is sent at 09:00, not before', async () => {
    const student = await campus.addStudent({ alertLeadDays: [1] });
    const id = await campus.post({ title: '근로장학생 모집', deadlineAt: at(1, '00:30') });
    await student.save(id);
    await campus.reach(0, '08:59:59');
    const planned = await student.planned();
    expect(planned).toMatchObject([
      {
        announcementId: id,
        title: '근로장학생 모집',
        leadDay: 1,
        ringsAt: '2027-03-10T00:00:00.000Z',
        deadlineAt: at(1, '00:30').toISOString(),
      },
    ]);
    expect(await student.receive()).toEqual([]);

    await campus.reach(0);
    expect(await student.receive()).toEqual(planned);
    expect(await student.api('GET /alerts')).toMatchObject({ due: [], planned: [] });
  });

  test('a notice that is both saved and subscribed alerts once', async () => {
    const student = await campus.addStudent({ alertScope: 'savedAndSubscribed' });
    const followed = await campus.post({ deadlineAt: at(1) });
    const saved = await campus.post({ deadlineAt: at(3) });
    await student.save(saved);
    await campus.reach(0);
    expect(await student.receive()).toMatchObject([{ announcementId: saved }, { announcementId: followed }]);
  });

  test('a deadline that has passed by 09:00 brings nothing', async () => {
    const student = await campus.addStudent();
    for (const deadlineAt of [at(-1), at(0, '08:30')]) await student.save(await campus.post({ deadlineAt }));
    expect(await student.planned()).toEqual([]);
    expect(await mornings(student, 0, 0)).toEqual([]);
  });

  test('saving after 09:00 waits for the next lead day', async () => {
    const student = await campus.addStudent();
    await campus.reach(0);
    await student.save(await campus.post({ deadlineAt: at(1) }));
    await campus.reach(0, '09:01');
    expect(await student.api('GET /alerts')).toMatchObject({ due: [], planned: [{ leadDay: 0 }] });
  });

  test("an own deadline drives its student's reminders and nobody else's", async () => {
    const settings = { alertLeadDays: [0 as const], alertScope: 'savedAndSubscribed' as const };
    const [mine, other] = [await campus.addStudent(settings), await campus.addStudent(settings)];
    await mine.save(await campus.post({ deadlineAt: at(5) }), { ownDeadlineAt: at(2) });
    expect(await mine.planned()).toMatchObject([{ ringsAt: at(2, '09:00').toISOString() }]);
    expect(await other.planned()).toMatchObject([{ ringsAt: at(5, '09:00').toISOString() }]);
  });

  test('the plan holds 50, and a distant saved deadline comes before near followed ones', async () => {
    const student = await campus.addStudent({ alertScope: 'savedAndSubscribed' });
    for (const day of range(4, 24)) await campus.post({ deadlineAt: at(day) });
    const saved = await campus.post({ deadlineAt: at(90) });
    await student.save(saved);
    const planned = await student.planned();
    expect(planned).toHaveLength(50);
    expect(planned.slice(0, 3).map((alert) => alert.announcementId)).toEqual([saved, saved, saved]);
    expect(planned[3]?.ringsAt).toBe(at(1, '09:00').toISOString());
  });
});

describe('cancelling', () => {
  const settle = (body: object) => (student: Student) => student.api('PUT /me/settings', { body });
  test.each<[string, (student: Student, id: string) => PromiseLike<unknown>]>([
    ['unsaving', (student, id) => student.unsave(id)],
    ['marking it applied', (student, id) => student.save(id, { applied: true })],
    ['turning alerts off', settle({ alertsEnabled: false })],
    ['dropping the lead days', settle({ alertLeadDays: [7] })],
    ['a takedown', (_, id) => campus.edit(id, { hidden: true })],
    ['a deadline that goes away', (_, id) => campus.edit(id, { deadlineAt: null })],
  ])('%s empties the plan and the outbox', async (_, cancel) => {
    const student = await campus.addStudent();
    const id = await campus.post({ deadlineAt: at(1) });
    await student.save(id);
    await campus.reach(0);
    expect(await student.api('GET /alerts')).toMatchObject({ due: [{ leadDay: 1 }], planned: [{ leadDay: 0 }] });
    await cancel(student, id);
    expect(await student.api('GET /alerts')).toMatchObject({ due: [], planned: [] });
    expect(await mornings(student, 1, 1)).toEqual([]);
  });

  test('unfollowing cancels all but what is saved, and "applied" holds on a followed board', async () => {
    const student = await campus.addStudent({ alertScope: 'savedAndSubscribed', alertLeadDays: [0] });
    const post = () => campus.post({ deadlineAt: at(2) });
    const [saved, followed, applied] = [await post(), await post(), await post()];
    await student.save(saved);
    await student.save(applied, { applied: true });
    expect(await student.planned()).toMatchObject([{ announcementId: saved }, { announcementId: followed }]);
    await student.api('DELETE /subscriptions/{boardId}', { params: { boardId: campus.boardId } });
    expect(await student.planned()).toMatchObject([{ announcementId: saved }]);
  });
});

describe('a deadline that moves', () => {
  const saveClosingOn = async (day: number, settings = {}) => {
    const student = await campus.addStudent(settings);
    const id = await campus.post({ deadlineAt: at(day) });
    await student.save(id);
    return { student, id };
  };

  test('is announced once with both dates, and takes its unsent reminders along', async () => {
    const { student, id } = await saveClosingOn(3);
    expect(await mornings(student, 0, 0)).toEqual(['0 reminder']);
    await campus.move(id, at(3), at(6));
    expect(await student.receive()).toMatchObject([
      { kind: 'moved', previousDeadlineAt: at(3).toISOString(), deadlineAt: at(6).toISOString() },
    ]);
    await campus.edit(id, { title: '기간 연장' });
    expect(await mornings(student, 1, 7)).toEqual(['5 reminder', '6 reminder']);
  });

  test('brings one more on each new last day once the lead days are spent', async () => {
    const { student, id } = await saveClosingOn(1, { alertLeadDays: [1, 0] });
    await mornings(student, 0, 1);
    await campus.move(id, at(1), at(4));
    expect(await mornings(student, 2, 4)).toEqual(['2 moved', '4 lastDay']);
    await campus.move(id, at(4), at(6));
    expect(await mornings(student, 5, 7)).toEqual(['5 moved', '6 lastDay']);
  });

  test('brings one on the last day when it jumps over every lead day', async () => {
    const { student, id } = await saveClosingOn(20, { alertLeadDays: [7] });
    await campus.move(id, at(20), at(2));
    expect(await mornings(student, 0, 3)).toEqual(['0 moved', '2 lastDay']);
  });

  test('within its day brings no second last day', async () => {
    const { student, id } = await saveClosingOn(1, { alertLeadDays: [1] });
    await mornings(student, 0, 0);
    await campus.move(id, at(1), at(1, '17:00'));
    expect(await mornings(student, 1, 1)).toEqual(['1 moved']);
  });

  test('twice before the phone wakes is announced by its latest date alone', async () => {
    const { student, id } = await saveClosingOn(10);
    await campus.move(id, at(10), at(12));
    await campus.move(id, at(12), at(14));
    expect(await student.receive()).toMatchObject([{ kind: 'moved', deadlineAt: at(14).toISOString() }]);
  });

  test('is no news to those who applied, set their own, turned alerts off, only follow or saved it later', async () => {
    const { student: off, id } = await saveClosingOn(10, { alertsEnabled: false });
    const add = () => campus.addStudent({ alertScope: 'savedAndSubscribed' });
    const [applied, own, follower, late] = [await add(), await add(), await add(), await add()];
    await applied.save(id, { applied: true });
    await own.save(id, { ownDeadlineAt: at(9) });
    await campus.move(id, at(10), at(12));
    await campus.reach(0, '08:01');
    await late.save(id);
    await campus.edit(id, { title: '기간 연장' });
    for (const student of [off, applied, own, follower, late]) expect(await student.receive()).toEqual([]);
  });
});
