import { expect, test } from '../support';
import { expectTitles, launchAndConnect, openBoardSheet } from '../support/feedPage';
import { failRequests } from '../support/requests';

test('an inactive board is labelled in the board sheet', async ({ page, phone, campus, addStudent }) => {
  await phone.launch(await addStudent({ follows: [await campus.addBoard({ name: 'Latin', active: false })] }));

  await openBoardSheet(page);
  await expect(page.getByRole('radio', { name: 'Latin, No longer updated' })).toBeVisible();
});

test.describe('a board with no successful check for three hours', () => {
  const getStaleStrip = (page) => page.getByText('Physics cannot be checked for new posts right now');

  test.beforeEach(async ({ phone, campus, addStudent, stack }) => {
    const board = await campus.addBoard({ name: 'Physics', posts: [{ title: 'Lab tour' }] });
    stack.campus.boards.length = 0;
    await stack.context.db.$client.query(`update boards set last_checked_at = now() - interval '181 minutes'`);
    await phone.launch(await addStudent({ follows: [board] }));
  });

  test('is named above the feed', async ({ page }) => {
    await expect(getStaleStrip(page)).toBeVisible();
  });

  test('is not named while the Offline bar shows', async ({ page, phone }) => {
    await getStaleStrip(page).waitFor();
    await phone.setOffline(true);

    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expect(getStaleStrip(page)).toBeHidden();
  });
});

test('a 500 offers a retry', async ({ page, phone, campus, addStudent, consoleWatch }) => {
  consoleWatch.allow(/status of 500/);
  const json = { error: { code: 'internal', message: 'raw server text' } };
  await failRequests(page, /announcements\?/, { json });
  await phone.launch(await addStudent({ follows: [await campus.addBoard({ posts: [{ title: 'Lab tour' }] })] }));
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect(page.getByText('raw server text')).toBeHidden();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expectTitles(page, ['Lab tour']);
});

test('a 401 signs the student out', async ({ page, phone, campus, addStudent, consoleWatch }) => {
  consoleWatch.allow(/status of 401/);
  const student = await addStudent({ follows: [await campus.addBoard({ posts: [{ title: 'Lab tour' }] })] });
  await launchAndConnect(phone, student);

  await student.api('POST /auth/logout');
  await expect(page.getByRole('button', { name: 'Sign in with Kakao' })).toBeVisible();
});
