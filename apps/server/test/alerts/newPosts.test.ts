import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { searchColumns } from '../../src/search/searchColumns';
import { addAnnouncement, addBoard } from '../support/records';
import { type Student, useCampus } from './campus';

const campus = useCampus();

const withBell = async () => {
  const student = await campus.addStudent();
  await student.api('PUT /bells/{boardId}', { params: { boardId: campus.boardId } });
  return student;
};
const watch = (student: Student, text: string, scope?: 'all') =>
  student.api('PUT /keywords', { body: { text, scope } });
const heardIds = async (student: Student) => (await student.receive()).map((alert) => alert.announcementId);
const fill = (id: string, body: string, fields = {}) =>
  campus.edit(id, { body, bodyPending: false, ...searchColumns({ title: '', body, posters: [] }), ...fields });

describe('bells', () => {
  test('are off until chosen, and then ring for later posts of that board only', async () => {
    const silent = await campus.addStudent();
    const earlier = await campus.post();
    await campus.reach(0, '08:01');
    const student = await withBell();
    await campus.edit(earlier, { title: '고친 제목' });
    await campus.post({ boardId: await addBoard(campus.server.context) });
    const id = await campus.post();
    expect(await student.receive()).toMatchObject([{ kind: 'post', announcementId: id, keyword: null }]);
    expect(await silent.receive()).toEqual([]);
  });

  test('go with the subscription, and take their waiting alerts along', async () => {
    const student = await withBell();
    const params = { boardId: campus.boardId };
    await campus.post();
    await student.api('DELETE /subscriptions/{boardId}', { params });
    expect(await student.receive()).toEqual([]);
    expect((await student.api('GET /watches')).bells).toEqual([]);
    await expect(student.api('PUT /bells/{boardId}', { params })).rejects.toMatchObject({ code: 'not_followed' });
  });

  test('stay silent for a first collection and for a post that was taken down', async () => {
    const student = await withBell();
    await watch(student, '공지');
    await campus.post({ backfilled: true });
    await campus.edit(await campus.post(), { hidden: true });
    expect(await student.receive()).toEqual([]);
  });

  test('are held from 22:00 until 08:00', async () => {
    const student = await withBell();
    await campus.reach(0, '21:59');
    const evening = await campus.post();
    await campus.reach(0, '22:00');
    const night = await campus.post();
    expect(await student.receive()).toEqual([]);
    await campus.reach(1, '07:59');
    expect(await student.receive()).toEqual([]);
    await campus.reach(1, '08:00');
    expect(await heardIds(student)).toEqual([night, evening]);
  });

  test('announce a post whose body never comes', async () => {
    const student = await withBell();
    const id = await campus.post({ bodyPending: true });
    await campus.reach(0, '08:01');
    await campus.reach(0, '08:02');
    expect(await heardIds(student)).toEqual([id]);
  });
});

describe('keywords', () => {
  test.each([
    ['장학', '국가장학금 신청'],
    ['국가 장학금', '국가장학금 신청'],
    ['toeic', 'ＴＯＥＩＣ 특강'],
    ['100%', '등록금 100% 지원'],
    ['인턴'.normalize('NFD'), '하계 인턴 모집'],
  ])('%s matches %s as Search does', async (text, title) => {
    const student = await campus.addStudent();
    await watch(student, text);
    await campus.post({ title: '국가 근로 안내' });
    await campus.post({ title });
    expect(await student.receive()).toMatchObject([{ title, keyword: text.normalize() }]);
  });

  test('look at followed boards unless widened', async () => {
    const [narrow, wide] = [await campus.addStudent(), await campus.addStudent()];
    await watch(narrow, '장학');
    await watch(wide, '장학', 'all');
    const id = await campus.post({ title: '장학 안내', boardId: await addBoard(campus.server.context) });
    expect(await heardIds(narrow)).toEqual([]);
    expect(await heardIds(wide)).toEqual([id]);
  });

  test('bring one alert a post, with two keywords, a bell and a body that arrives later', async () => {
    const [both, keywordOnly] = [await withBell(), await campus.addStudent()];
    for (const student of [both, keywordOnly]) for (const text of ['장학', '근로']) await watch(student, text);
    const id = await campus.post({ bodyPending: true });
    await campus.reach(0, '08:30');
    expect([await heardIds(both), await heardIds(keywordOnly)]).toEqual([[id], []]);
    await fill(id, '근로장학생을 뽑아요');
    expect([await heardIds(both), await heardIds(keywordOnly)]).toEqual([[], [id]]);
  });

  test('take their waiting alerts along when removed, which only their owner can do', async () => {
    const [student, other] = [await campus.addStudent(), await campus.addStudent()];
    const params = { id: (await watch(student, '장학')).id };
    await campus.post({ title: '장학 안내' });
    await other.api('DELETE /keywords/{id}', { params });
    expect((await student.api('GET /alerts')).due).toHaveLength(1);
    await student.api('DELETE /keywords/{id}', { params });
    expect(await student.receive()).toEqual([]);
  });

  test('are one keyword however they are spelled', async () => {
    const student = await campus.addStudent();
    const { id } = await watch(student, 'TOEIC 특강');
    await watch(student, '  특강   toeic ', 'all');
    expect((await student.api('GET /watches')).keywords).toEqual([{ id, text: '특강 toeic', scope: 'all' }]);
  });

  test('stop at 20, even when added at once, and need a letter or a digit', async () => {
    const student = await campus.addStudent();
    await Promise.allSettled(range(23).map((n) => watch(student, `낱말${n}`)));
    const { keywords } = await student.api('GET /watches');
    expect(keywords).toHaveLength(20);
    await expect(watch(student, '하나 더')).rejects.toMatchObject({ status: 409, code: 'too_many_keywords' });
    await expect(watch(student, keywords[0]!.text, 'all')).resolves.toMatchObject({ scope: 'all' });
    await expect(watch(student, '?!')).rejects.toThrow('must hold a letter or a digit');
  });
});

describe('reposts', () => {
  test('count once, whether they arrive together or a copy shows itself only by its body', async () => {
    const { context } = campus.server;
    const [wide, departmentOnly] = [await withBell(), await withBell()];
    await watch(wide, '공지', 'all');
    const repostKey = campus.boardId;
    const original = await addAnnouncement(context, await addBoard(context), { repostKey });
    await campus.post({ repostKey, boardId: await addBoard(context) });
    const late = await campus.post({ bodyPending: true });
    await fill(late, '같은 공지', { repostKey });
    expect(await heardIds(wide)).toEqual([original]);
    expect(await heardIds(departmentOnly)).toEqual([late]);
  });
});
