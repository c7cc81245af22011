import { PROVIDERS } from '@kkachi/api';

import { expect, expectAccessible, test } from '../support';
import { chooseLogin, getProviderButton, signInAs } from '../support/accountPages';
import { openSettings } from '../support/navigation';

test('a returning student lands on the feed through each provider, and stays signed in', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  const board = await campus.addBoard({ posts: [{ title: '수강신청 안내' }] });
  await phone.launch();
  for (const provider of PROVIDERS) {
    await addStudent({ provider, name: 'minji', follows: [board] });
    await signInAs(page, 'minji', provider);
    await expect(page.getByText('수강신청 안내')).toBeVisible();
    await page.reload();
    await openSettings(page);
    await expect(page.getByText('Signed in with').locator('..')).toContainText(provider, { ignoreCase: true });
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(getProviderButton(page)).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
});

test('a cancel is silent, a failure says so, and the next try starts clean', async ({ page, phone }) => {
  await phone.launch();
  await getProviderButton(page).click();
  await chooseLogin(page, 'Fail');
  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');

  await getProviderButton(page).click();
  await chooseLogin(page, 'Cancel');
  await expect(getProviderButton(page)).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await getProviderButton(page).click();
  await chooseLogin(page, 'New student');
  await expect(page.getByRole('heading', { name: 'Choose boards' })).toBeVisible();
});

test('a server that cannot be reached shows the failure and that the app is offline', async ({ page, phone }) => {
  await phone.launch();
  await phone.setApiReachable(false);
  await signInAs(page, 'minji');
  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');
  await expect(page.getByText('Offline')).toBeVisible();

  await phone.setApiReachable(true);
  await expect(page.getByText('Offline')).toBeHidden();
});

test('an expired session returns to Sign-in and says why', async ({
  page,
  phone,
  addStudent,
  serverClock,
  consoleWatch,
}) => {
  consoleWatch.allow(/401/);
  const student = await addStudent();
  serverClock.set(Date.now() + 181 * 86_400_000);
  await phone.launch(student);
  await expect(page.getByRole('alert')).toHaveText('Your session ended. Sign in again');
  await expect.poll(async () => JSON.stringify(await phone.stored())).not.toContain(student.token);
});

for (const [locale, colorScheme, note] of [
  ['en-US', 'dark', /unofficial/i],
  ['ko-KR', 'light', /비공식 서비스/],
] as const) {
  test(`the unofficial note needs no scrolling on the smallest phone (${locale}, ${colorScheme})`, async ({
    addPhone,
  }) => {
    const { page, launch } = await addPhone({ locale, colorScheme, viewport: { width: 320, height: 568 } });
    await launch(undefined, { notch: true });
    await page.getByRole('button', { name: 'Apple' }).click();
    await chooseLogin(page, 'Fail');

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByRole('heading')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: note })).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await page.getByRole('button', { name: note }).click();
    await expect(page.getByRole('dialog', { name: note })).toBeVisible();
  });
}
