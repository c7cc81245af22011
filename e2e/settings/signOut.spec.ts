import { getMemoField } from '../memos/memoPage';
import { expect, test } from '../support';
import { getProviderButton, signInAs } from '../support/accountPages';
import { getRow } from '../support/feedPage';
import { goBack, openSettings } from '../support/navigation';

test('signing out revokes the token and the device, and the next account sees nothing of the first', async ({
  page,
  phone,
  campus,
  stack,
  addStudent,
  consoleWatch,
}) => {
  // A request that was already on its way may arrive after its token is revoked.
  consoleWatch.allow(/401/);
  const first = await addStudent({ follows: [await campus.addBoard({ posts: [{ title: '첫 학생의 공지' }] })] });
  const second = await addStudent({ follows: [await campus.addBoard({ posts: [{ title: '다음 학생의 공지' }] })] });
  const listDeviceOwners = async () => (await stack.context.db.$client.query('select user_id from device_tokens')).rows;
  const readStorage = async () => JSON.stringify(await phone.stored());
  await phone.launch(first);
  await expect.poll(readStorage).toContain('첫 학생의 공지');
  await expect.poll(listDeviceOwners).toEqual([{ user_id: first.id }]);

  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(listDeviceOwners).toEqual([]);
  await expect(first.api('GET /me')).rejects.toMatchObject({ status: 401 });

  await signInAs(page, second.name);
  await expect(page.getByText('다음 학생의 공지')).toBeVisible();
  await expect(page.getByText('첫 학생의 공지')).toHaveCount(0);
  await expect.poll(readStorage).not.toMatch(new RegExp(`${first.id}|${first.token}|첫 학생의 공지`));
});

test('an offline sign-out survives a restart and completes on reconnect', async ({ page, phone, addStudent }) => {
  const student = await addStudent();
  await phone.launch(student);
  await openSettings(page);
  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(getProviderButton(page)).toBeVisible();
  await expect.poll(async () => JSON.stringify(await phone.stored())).not.toContain(student.id);
  await page.reload();
  await expect(getProviderButton(page)).toBeVisible();
  expect(await student.api('GET /me')).toMatchObject({ id: student.id });

  await phone.setOffline(false);
  await expect.poll(async () => JSON.stringify(await phone.stored())).not.toContain(student.token);
  await expect(student.api('GET /me')).rejects.toMatchObject({ status: 401 });
});

test('signing out with an unsent memo asks first', async ({ page, phone, campus, addStudent }) => {
  const board = await campus.addBoard({ posts: [{ title: '장학생 선발' }] });
  await phone.launch(await addStudent({ follows: [board] }));
  await getRow(page, '장학생 선발').click();
  await phone.setOffline(true);
  await getMemoField(page).fill('추천서 받기');
  await goBack(page);

  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  const dialog = page.getByRole('dialog', { name: 'Some memos are not synced yet' });
  await dialog.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(getProviderButton(page)).toBeVisible();
  await expect.poll(async () => JSON.stringify(await phone.stored())).not.toContain('추천서 받기');
});
