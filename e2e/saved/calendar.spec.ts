import { createTouchscreen } from '../poster/touchscreen';
import { expectTitles } from '../support/feedPage';
import { openTab, pressButton } from '../support/navigation';
import { failRequests } from '../support/requests';
import { expect, expectAccessible, getDay, getDots, getRowButton, getRowStar, openSavedList, test } from './fixtures';

const expectMonth = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

test('acceptance check 7: a saved deadline on the 20th shows a dot, and tapping the day lists it', async ({
  page,
  phone,
  student,
  posts,
}) => {
  await phone.launch(student);
  await getRowStar(page, posts.mentoring).click();
  await openTab(page, 'Calendar');

  await expect(getDots(page, 'Mar 20')).toBeVisible();
  await expectTitles(page, []);

  await getDay(page, 'Mar 20').click();
  await expectTitles(page, [posts.mentoring.title]);

  await getRowButton(page, posts.mentoring).click();
  await expect(page.getByRole('heading', { name: posts.mentoring.title })).toBeVisible();
});

test.describe('with every post saved', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });
  test.beforeEach(async ({ phone, student, posts, savePost }) => {
    for (const post of Object.values(posts)) await savePost(post);
    await phone.launch(student);
  });

  test('in Los Angeles, dots fall on KST days and are coloured by urgency', async ({ page }) => {
    await openTab(page, 'Calendar');

    await expect(getDay(page, 'Mar 10')).toHaveAccessibleName('Wed, Mar 10, Today');
    await expect(getDots(page, 'Mar 8')).toHaveCSS('background-color', 'rgb(138, 147, 155)');
    await expect(getDots(page, 'Mar 12')).toHaveCSS('background-color', 'rgb(212, 42, 63)');
    await expect(getDots(page, 'Mar 15')).toHaveCSS('background-color', 'rgb(199, 124, 0)');
    await expect(getDots(page, 'Mar 20')).toHaveCSS('background-color', 'rgb(0, 124, 120)');
    await expectAccessible(page);
  });

  test('an empty day links to the next deadline, and "No deadline" follows its items', async ({ page, posts }) => {
    await openTab(page, 'Calendar');
    await pressButton(page, 'Next deadline: Fri, Mar 12');

    await expectTitles(page, [posts.scholarship.title, posts.library.title]);
    await expect(page.getByRole('heading', { name: 'No deadline' })).toBeVisible();
  });

  test('the Saved list runs from the nearest open deadline, then closed, then none', async ({ page, posts }) => {
    await openSavedList(page);

    const expected = [posts.scholarship, posts.hackathon, posts.mentoring, posts.dormitory, posts.library];
    await expectTitles(
      page,
      expected.map((post) => post.title),
    );
    await expectAccessible(page);
  });
});

test('arrows and swipes change the month, and Today returns', async ({ page, phone, student }) => {
  await phone.launch(student);
  await openTab(page, 'Calendar');
  const touchscreen = await createTouchscreen(page);
  const grid = await page.getByTestId('month-grid').boundingBox();
  const y = grid.y + grid.height / 2;

  await touchscreen.drag({ from: [300, y], to: [100, y] });
  await expectMonth(page, 'Apr 2027');
  await pressButton(page, 'Next month');
  await expectMonth(page, 'May 2027');
  await pressButton(page, 'Today');
  await expect(getDay(page, 'Mar 10')).toBeChecked();
  await touchscreen.drag({ from: [100, y], to: [300, y] });
  await expectMonth(page, 'Feb 2027');
  await pressButton(page, 'Previous month');
  await expectMonth(page, 'Jan 2027');
});

test('both empty states teach the star', async ({ page, phone, student, posts }) => {
  await phone.launch(student);
  await openTab(page, 'Calendar');
  await expect(page.getByText(/Tap the star .* see its deadline here/)).toBeVisible();

  await openTab(page, 'Saved');
  await expect(page.getByText(/Tap the star .* keep it here/)).toBeVisible();
  await pressButton(page, 'Browse announcements');
  await expect(getRowStar(page, posts.mentoring)).toBeVisible();
});

test('a failed load offers a retry', async ({ page, phone, student, posts, savePost, consoleWatch }) => {
  consoleWatch.allow(/status of 500/);
  await savePost(posts.mentoring);
  await failRequests(page, '**/saved');
  await phone.launch(student);
  await openTab(page, 'Calendar');
  await expect(page.getByRole('heading', { name: 'This could not be loaded' })).toBeVisible();

  await page.unroute('**/saved');
  await pressButton(page, 'Try again');

  await expect(getDots(page, 'Mar 20')).toBeVisible();
});
