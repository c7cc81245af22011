import { expect, expectAccessible, test } from '../support';
import {
  expectTitles,
  getFeedList,
  getRow,
  getTitles,
  launchAndConnect,
  scrollFeed,
  scrollFeedTo,
} from '../support/feedPage';
import { goBack, openTab } from '../support/navigation';
import { createNumberedPosts } from '../support/postDrafts';

test('acceptance check 2: only the followed board shows, newest first', async ({ page, phone, campus, addStudent }) => {
  const [boardA, boardB] = [await campus.addBoard(), await campus.addBoard()];
  const student = await addStudent({ follows: [boardA] });
  await boardA.publishAll([
    { title: 'A second' },
    { title: 'A first' },
    { title: 'A last week', daysAgo: 7, pinned: true },
  ]);
  await boardB.publish({ title: 'B today' });

  await phone.launch(student);
  await expectTitles(page, ['A second', 'A first', 'A last week']);
  await expectAccessible(page);
});

test('paging shows every post once and in order while new posts arrive', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  const posts = createNumberedPosts(75);
  const board = await campus.addBoard({ posts });
  // Blocks the background prefetch, so that scrolling requests each page.
  await page.route(/announcements\?.*limit=100/, () => {});
  await launchAndConnect(phone, await addStudent({ follows: [board] }));
  await board.publishAll([{ title: 'New B' }, { title: 'New A' }]);

  const seenTitles = new Set();
  await expect(async () => {
    const titles = await getTitles(page, { inViewport: true });
    titles.forEach((title) => seenTitles.add(title));
    await getRow(page, titles.at(-1)).evaluate((row) => row.scrollIntoView({ block: 'center' }));
    expect(seenTitles).toContain('Post 75.');
  }).toPass({ intervals: [50], timeout: 90_000 });
  expect([...seenTitles]).toEqual(posts.map((post) => post.title));
  await expect(page.getByText('No more announcements')).toBeVisible();
});

test.describe('a scrolled feed', () => {
  test.beforeEach(async ({ page, phone, campus, addStudent }) => {
    await phone.launch(await addStudent({ follows: [await campus.addBoard({ posts: createNumberedPosts(30) })] }));
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await scrollFeed(page, 1_250);
  });

  test('shows a sticky day heading', async ({ page }) => {
    await expect(page.getByTestId('stuck-heading')).toHaveText('Yesterday');
  });

  test('keeps its scroll position after Back from Detail', async ({ page }) => {
    await scrollFeedTo(page, 'Post 19.');
    await getRow(page, 'Post 19.').hover();
    const expectedBox = await getRow(page, 'Post 19.').boundingBox();
    await getRow(page, 'Post 19.').click();
    await expect(page.getByText('The body of post 19.')).toBeVisible();

    await goBack(page);
    await expect.poll(() => getRow(page, 'Post 19.').boundingBox()).toEqual(expectedBox);
  });

  test('scrolls to the top when the Feed tab is tapped again', async ({ page }) => {
    await openTab(page, 'Feed');
    await expect.poll(() => getFeedList(page).evaluate((list) => list.scrollTop)).toBe(0);
  });
});
