import { expect, expectAccessible, test } from '../support';
import { expectTitles } from '../support/feedPage';
import { openTab } from '../support/navigation';
import { failRequests, pauseRequests } from '../support/requests';

const getCheckbox = (page, name) => page.getByRole('checkbox', { name });

test('acceptance check 1: a first sign-in opens Board picker, and Done needs a board', async ({
  page,
  phone,
  campus,
}) => {
  await campus.addBoard({ name: '물리학과', nameEn: 'Physics', posts: [{ title: 'Lab tour' }] });
  await phone.launch();
  await page.getByRole('button', { name: 'Sign in with Google' }).click();
  await page.getByRole('button', { name: 'New student' }).click();

  const doneButton = page.getByRole('button', { name: 'Done', exact: true });
  await expect(getCheckbox(page, 'Physics')).toContainText('Last post: Today');
  await expect(doneButton).toBeDisabled();
  await getCheckbox(page, 'Physics').click();
  await expectAccessible(page);
  await doneButton.click();
  await expectTitles(page, ['Lab tour']);
});

test('after rapid toggles the last tap wins per board, and a failed request rolls back', async ({
  page,
  phone,
  campus,
  addStudent,
  consoleWatch,
}) => {
  consoleWatch.allow(/status of 500/);
  const boardIds = [...'abcdefghij'];
  for (const id of boardIds) await campus.addBoard({ id, name: `Board ${id}` });
  const student = await addStudent();
  await failRequests(page, '**/subscriptions/e');
  const resumeRequests = await pauseRequests(page, /subscriptions/);

  await phone.launch(student);
  await page.getByRole('button', { name: 'Choose boards' }).click();
  for (const id of ['b', ...boardIds]) await getCheckbox(page, `Board ${id}`).click();
  await expect(getCheckbox(page, 'Board e')).toBeChecked();
  resumeRequests();

  await expect(page.getByText('Your subscription to Board e could not be changed')).toBeVisible();
  await expect(getCheckbox(page, 'Board e')).not.toBeChecked();
  const fetchSubscribedIds = async () =>
    (await student.api('GET /boards')).items.filter((board) => board.subscribed).map((board) => board.id);
  await expect.poll(fetchSubscribedIds).toEqual([...'acdfghij']);
});

test.describe('the board list', () => {
  test.beforeEach(async ({ page, phone, campus, addStudent }) => {
    await campus.addBoard({
      name: '컴퓨터공학부',
      nameEn: 'Computing',
      parentName: '공과대학',
      parentNameEn: 'Engineering',
    });
    await campus.addBoard({ name: '철학과 대학원', nameEn: 'Graduate Philosophy', graduate: true });
    await campus.addBoard({ name: '장학', nameEn: 'Scholarships', category: 'central', suggested: true });
    await campus.addBoard({ name: '옛 동아리', nameEn: 'Old Club', category: 'extracurricular', active: false });
    await phone.launch(await addStudent());
    await page.getByRole('button', { name: 'Choose boards' }).click();
  });

  test('starts with unticked suggestions, then groups by parent', async ({ page }) => {
    await expect(page.getByRole('heading')).toHaveText(['Choose boards', 'Suggested', 'Engineering']);
    await expect(getCheckbox(page, 'Scholarships')).not.toBeChecked();
  });

  test('collapses graduate boards', async ({ page }) => {
    await expect(getCheckbox(page, 'Computing')).toBeVisible();
    await expect(getCheckbox(page, 'Graduate Philosophy')).toBeHidden();

    await page.getByRole('button', { name: '1 graduate board' }).click();
    await expect(getCheckbox(page, 'Graduate Philosophy')).toBeVisible();
  });

  test('labels an inactive board', async ({ page }) => {
    await openTab(page, 'Extracurricular');
    await expect(getCheckbox(page, 'Old Club')).toContainText('No longer updated');
  });

  test('searches every category, by abbreviation too', async ({ page }) => {
    await openTab(page, 'Extracurricular');
    await page.getByRole('searchbox').fill('컴공');
    await expect(getCheckbox(page, /posts yet/)).toHaveText([/Computing/]);
  });

  test('says when a search matches nothing', async ({ page }) => {
    await page.getByRole('searchbox').fill('펭귄');
    await expect(page.getByText('No matching boards')).toBeVisible();
  });

  test('lists the selected boards together', async ({ page }) => {
    await getCheckbox(page, 'Computing').click();
    await getCheckbox(page, 'Scholarships').click();
    await openTab(page, 'Extracurricular');

    await getCheckbox(page, 'Show only the 2 chosen').click();
    await expect(getCheckbox(page, /posts yet/)).toHaveText([/Computing/, /Scholarships/]);
  });
});
