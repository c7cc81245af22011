import { expect, test } from 'vitest';

import { accountJobs } from '../../src/accounts/jobs';
import { sessions } from '../../src/db/schema/accounts';
import { openEventStream } from '../support/eventStream';
import { POLL_OPTIONS, startWithMockProviders } from './support/mockProviders';

const { server, stubResponse, requests } = await startWithMockProviders({ KAKAO_APP_ID: '1', KAKAO_ADMIN_KEY: 'key' });

const postToken = (provider: string, token: unknown) =>
  server.visitor('POST /auth/{provider}', { params: { provider }, body: { token } } as never);
const signInAs = (id: number) => {
  stubResponse('GET /kapi.kakao.com/v1/user/access_token_info', 200, { id, app_id: 1 });
  return postToken('kakao', ' token\n');
};
const advanceDays = (days: number) => server.setTime(server.context.now().getTime() + days * 86_400_000);

test('first sign-ins at the same moment make one account, with a session each', async () => {
  const replies = await Promise.all(Array.from({ length: 6 }, () => signInAs(2)));
  expect(new Set(replies.map(({ user }) => user.id)).size).toBe(1);
  expect(new Set(replies.map(({ token }) => token)).size).toBe(6);
  expect(replies.filter(({ isNew }) => isNew)).toHaveLength(1);
});

test.each([
  ['facebook', 'token', 'params.provider'],
  ['kakao', '', 'body.token'],
  ['kakao', 7, 'body.token'],
  ['kakao', '토큰', 'body.token'],
  ['kakao', 'two\r\nlines', 'body.token'],
])('a sign-in to %s with %j is a bad request that names %s', async (provider, token, field) => {
  await expect(postToken(provider, token)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(field),
  });
  expect(requests).toEqual([]);
});

test('a provider without keys signs nobody in, and says why', async () => {
  await expect(postToken('google', 'token')).rejects.toMatchObject({ status: 503, code: 'provider_not_set_up' });
});

test("a settings update leaves another account's settings unchanged", async () => {
  const [student, otherStudent] = [await server.addStudent(), await server.addStudent()];
  await student.api('PUT /me/settings', { body: { alertsEnabled: false } });
  expect(await otherStudent.api('GET /me')).toMatchObject({ alertsEnabled: true });
});

test('a settings update sends hints on the event stream', async () => {
  const { api, token } = await server.addStudent();
  const stream = await openEventStream(server.url, token);
  await api('PUT /me/settings', { body: { alertLeadDays: [] } });
  await expect.poll(stream.hints, POLL_OPTIONS).toEqual([{ type: 'settings' }, { type: 'alerts' }]);
});

test('an unsupported lead day is rejected', async () => {
  const { api } = await server.addStudent();
  await expect(api('PUT /me/settings', { body: { alertLeadDays: [2] } })).rejects.toThrow('alertLeadDays');
});

test('a session expires 180 days after its last use', async () => {
  const [activeStudent, inactiveStudent] = [await server.addStudent(), await server.addStudent()];
  advanceDays(179);
  await activeStudent.api('GET /me');
  advanceDays(2);

  await expect(inactiveStudent.api('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(await activeStudent.api('GET /me')).toMatchObject({ id: activeStudent.id });
});

test('the prune job deletes only expired sessions', async () => {
  await server.addStudent();
  advanceDays(181);
  const activeStudent = await server.addStudent();

  const [{ tasks }] = await accountJobs(server.context);
  await tasks.pruneSessions();

  expect(await server.db.select().from(sessions)).toMatchObject([{ userId: activeStudent.id }]);
});
