import { updateAnnouncement } from '@kkachi/server/test/support/records.ts';

import { expectTitles } from '../support/feedPage';
import { goBack, openTab, pressButton } from '../support/navigation';
import { failRequests, pauseRequests } from '../support/requests';
import { expect, getDetailStar, getRowButton, getRowStar, NOW, openSavedList, test } from './fixtures';

test('the star shows on every screen before the server has responded', async ({ page, phone, student, posts }) => {
  await pauseRequests(page, '**/saved/*');
  await phone.launch(student);

  await getRowStar(page, posts.mentoring).click();
  await expect(getRowStar(page, posts.mentoring)).toBeChecked();
  await openSavedList(page);
  await expectTitles(page, [posts.mentoring.title]);
  await getRowButton(page, posts.mentoring).click();
  await expect(page.getByRole('heading', { name: posts.mentoring.title })).toBeVisible();
  await expect(getDetailStar(page)).toBeChecked();

  await getDetailStar(page).click();
  await goBack(page);
  await openTab(page, 'Feed');
  await expect(getRowStar(page, posts.mentoring)).not.toBeChecked();
});

test('the star syncs between two devices', async ({ page, phone, addPhone, student, posts }) => {
  const secondPhone = await addPhone();
  await secondPhone.page.clock.setSystemTime(NOW);
  await Promise.all([phone.launch(student), secondPhone.launch(student)]);
  const [firstStar, secondStar] = [getRowStar(page, posts.mentoring), getRowStar(secondPhone.page, posts.mentoring)];
  await expect(secondStar).not.toBeChecked();

  await firstStar.click();
  await expect(secondStar).toBeChecked();

  await secondStar.click();
  await expect(firstStar).not.toBeChecked();
});

test('a rejected save rolls back with a message and a retry', async ({ page, phone, student, posts, consoleWatch }) => {
  consoleWatch.allow(/status of 500/);
  await failRequests(page, '**/saved/*');
  await phone.launch(student);

  await getRowStar(page, posts.mentoring).click();
  await expect(page.getByText('That change could not be saved')).toBeVisible();
  await expect(getRowStar(page, posts.mentoring)).not.toBeChecked();

  await page.unroute('**/saved/*');
  await pressButton(page, 'Try again');
  await expect.poll(() => student.api('GET /saved')).toMatchObject({ items: [{ id: posts.mentoring.id }] });
});

test('undoing an unsave restores the own deadline and Applied', async ({ page, phone, student, posts, savePost }) => {
  const fields = { ownDeadlineAt: '2027-03-18T14:59:59.999Z', applied: true };
  await savePost(posts.mentoring, fields);
  await phone.launch(student);
  await getRowStar(page, posts.mentoring).click();
  await expect.poll(() => student.api('GET /saved')).toEqual({ items: [] });

  await pressButton(page, 'Undo');

  await expect.poll(() => student.api('GET /saved')).toMatchObject({ items: [fields] });
});

test.describe('after the board is unfollowed', () => {
  test.beforeEach(async ({ page, phone, student, board, posts, savePost }) => {
    await savePost(posts.mentoring);
    await student.api('DELETE /subscriptions/{boardId}', { params: { boardId: board.id } });
    await phone.launch(student);
    await openSavedList(page);
    await expectTitles(page, [posts.mentoring.title]);
  });

  const readStorage = async (phone) => JSON.stringify(await phone.stored());

  test('a saved post opens after an offline restart, with its controls disabled', async ({ page, phone, posts }) => {
    await expect.poll(() => readStorage(phone)).toContain(posts.mentoring.title);
    await phone.setOffline(true);
    await page.reload();
    await openSavedList(page);
    await getRowButton(page, posts.mentoring).click();

    await expect(page.getByText('신청 기간: 2027. 3. 20.(토) 17:00까지', { exact: true })).toBeVisible();
    await expect(getDetailStar(page)).toBeDisabled();
    await expect(page.getByRole('checkbox', { name: 'Applied' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Set my own deadline' })).toBeDisabled();
  });

  test('a moved deadline reaches the open Detail, with both dates', async ({ page, posts }) => {
    await getRowButton(page, posts.mentoring).click();
    const card = page.getByTestId('deadline-card');
    await expect(card).toContainText('Due Sat, Mar 20');

    await posts.mentoring.edit({ body: '신청 기간: 2027. 3. 24.(수)까지' });

    await expect(card).toContainText('Due Wed, Mar 24');
    await expect(card).toContainText('Deadline changed Sat, Mar 20, 17:00 KST → Wed, Mar 24');
  });

  test('a takedown removes the post from the list and from the device', async ({ page, phone, stack, posts }) => {
    await updateAnnouncement(stack.context, posts.mentoring.id, { hidden: true });

    await expect(page.getByText('Nothing saved yet')).toBeVisible();
    await expect.poll(() => readStorage(phone)).not.toContain(posts.mentoring.title);
  });
});
