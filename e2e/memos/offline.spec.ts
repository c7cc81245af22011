import { expect, expectAccessible } from '../support';
import { signInAs } from '../support/accountPages';
import { goBack, openSettings } from '../support/navigation';
import { getMemoField, getMemoStatus, launchToDetail, openDetail, test, TITLE } from './memoPage';

const OFFLINE_TEXT = '지하철에서 쓴 메모';

test.beforeEach(async ({ page, phone, student }) => {
  await launchToDetail(phone, student);
  await phone.setOffline(true);
  await getMemoField(page).fill(OFFLINE_TEXT);
  await expect(getMemoStatus(page)).toHaveText('Waiting to sync');
});

test('an offline edit survives a restart and is sent on reconnect', async ({ page, phone, serverMemo }) => {
  await page.reload();
  await openDetail(page);
  await expect(getMemoField(page)).toHaveValue(OFFLINE_TEXT);

  await phone.setOffline(false);
  await expect(getMemoStatus(page)).toHaveText('Saved');
  expect(await serverMemo.getText()).toBe(OFFLINE_TEXT);
});

test('an offline edit survives an expired sign-in', async ({ page, phone, student, addStudent, consoleWatch }) => {
  consoleWatch.allow(/401/);
  await student.api('POST /auth/logout');
  await phone.setOffline(false);
  await signInAs(page, student.name);

  const { api } = await addStudent({ name: student.name });
  await expect.poll(async () => (await api('GET /memos')).items).toMatchObject([{ text: OFFLINE_TEXT }]);
});

test('an offline edit that loses is reported and can be restored', async ({ page, phone, serverMemo }) => {
  await goBack(page);
  await serverMemo.setText('나중에 쓴 메모');
  await phone.setOffline(false);
  await expect(page.getByText(`A later edit on another device replaced your memo on “${TITLE}”`)).toBeVisible();

  await openDetail(page);
  await expect(getMemoField(page)).toHaveValue('나중에 쓴 메모');
  await expectAccessible(page);
  await page.getByRole('group').filter({ hasText: OFFLINE_TEXT }).getByRole('button', { name: 'Restore' }).click();
  await expect(getMemoField(page)).toHaveValue(OFFLINE_TEXT);
  await expect.poll(serverMemo.getText).toBe(OFFLINE_TEXT);
});

test('signing out with an unsent memo asks before wiping it', async ({ page, phone }) => {
  const getStoredJson = async () => JSON.stringify(await phone.stored());
  await goBack(page);
  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Some memos are not synced yet')).toBeVisible();
  expect(await getStoredJson()).toContain(OFFLINE_TEXT);

  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect.poll(getStoredJson).not.toContain(OFFLINE_TEXT);
});
