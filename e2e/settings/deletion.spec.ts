import type { Page } from '@playwright/test';

import { getMemoField } from '../memos/memoPage';
import { expect, expectAccessible, test } from '../support';
import { chooseLogin, getProviderButton, signInAs } from '../support/accountPages';
import { getRow } from '../support/feedPage';
import { goBack, openSettings } from '../support/navigation';

// Any request that follows the deletion is rejected.
test.beforeEach(({ consoleWatch }) => consoleWatch.allow(/401/));

const openDeletionDialog = (page: Page) => page.getByRole('button', { name: 'Delete account' }).click();
const confirmDeletion = (page: Page) => page.getByRole('button', { name: 'Delete', exact: true }).click();

test('acceptance check 12: after deletion, the same login opens the Board picker with no subscriptions or memos', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  const board = await campus.addBoard({ posts: [{ title: '장학생 선발' }] });
  const student = await addStudent({ name: 'minji', follows: [board] });
  await student.api('PUT /memos/{announcementId}', {
    params: { announcementId: board.posts[0]!.id },
    body: { text: '추천서 받기', updatedAt: new Date().toISOString() },
  });
  await phone.launch();
  await signInAs(page, 'minji');
  await getRow(page, '장학생 선발').click();
  await expect(getMemoField(page)).toHaveValue('추천서 받기');
  await goBack(page);

  await openSettings(page);
  await openDeletionDialog(page);
  await expect(page.getByRole('dialog')).toContainText('subscriptions, saved announcements, memos and alerts');
  await expectAccessible(page);
  await confirmDeletion(page);
  await expect(page.getByRole('alert')).toHaveText(['Your account was deleted']);
  expect(JSON.stringify(await phone.stored())).not.toMatch(new RegExp(`${student.id}|장학생 선발|추천서 받기`));

  await getProviderButton(page).click();
  await chooseLogin(page, 'Same as last time');
  await expect(page.getByRole('heading', { name: 'Choose boards' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: board.name })).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'Done' })).toBeDisabled();

  await page.getByRole('checkbox', { name: board.name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await getRow(page, '장학생 선발').click();
  await expect(getMemoField(page)).toHaveValue('');
  const newAccount = await addStudent({ name: 'minji' });
  expect(await newAccount.api('GET /memos')).toMatchObject({ items: [], tombstones: [] });
});

test('deletion signs the other devices out at once', async ({ page, phone, addPhone, addStudent }) => {
  const other = await addPhone();
  await other.launch(await addStudent({ name: 'minji' }));
  await openSettings(other.page);
  await phone.launch(await addStudent({ name: 'minji' }));
  await openSettings(page);
  await openDeletionDialog(page);
  await confirmDeletion(page);
  await expect(getProviderButton(other.page)).toBeVisible();
});

for (const [provider, choice] of [
  ['naver', 'Cancel'],
  ['apple', 'Fail'],
] as const) {
  test(`answering ${provider}'s fresh sign-in with "${choice}" does not block deletion`, async ({
    page,
    phone,
    addStudent,
  }) => {
    const student = await addStudent({ provider });
    await phone.launch(student);
    await openSettings(page);
    await openDeletionDialog(page);
    await expect(page.getByRole('dialog')).toContainText('sign in once more');
    await confirmDeletion(page);
    await chooseLogin(page, choice);

    await expect(getProviderButton(page)).toBeVisible();
    expect((await addStudent({ provider, name: student.name })).id).not.toBe(student.id);
  });
}

test('deletion is disabled offline, with the reason', async ({ page, phone, addStudent }) => {
  await phone.launch(await addStudent());
  await openSettings(page);
  await phone.setOffline(true);
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  await expect(page.getByText('You can delete your account once you are connected')).toBeVisible();
});
