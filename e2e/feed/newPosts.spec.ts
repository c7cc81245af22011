import { expect, test } from '../support';
import { expectTitles, getFeedList, getRow, getUnreadDot, launchAndConnect, scrollFeedTo } from '../support/feedPage';
import { createNumberedPosts } from '../support/postDrafts';

test('new posts reach two open phones as a pill, and enter the list on a tap', async ({
  phone,
  addPhone,
  campus,
  addStudent,
}) => {
  const board = await campus.addBoard({ posts: [{ title: 'Old' }] });
  const phones = [phone, await addPhone()];
  for (const device of phones)
    await launchAndConnect(device, await addStudent({ name: 'two-phones', follows: [board] }));

  await board.publishAll([{ title: 'New C' }, { title: 'New B' }, { title: 'New A' }]);
  for (const { page } of phones) {
    const pill = page.getByRole('button', { name: '3 new' });
    await expect(pill).toBeVisible();
    await expectTitles(page, ['Old']);
    await pill.click();
    await expectTitles(page, ['New C', 'New B', 'New A', 'Old']);
    await expect(pill).toBeHidden();
  }
});

test('a scrolled list does not move when a post arrives', async ({ page, phone, campus, addStudent }) => {
  const board = await campus.addBoard({ posts: createNumberedPosts(30) });
  await launchAndConnect(phone, await addStudent({ follows: [board] }));
  await scrollFeedTo(page, 'Post 12.');
  await getRow(page, 'Post 12.').hover();
  const expectedBox = await getRow(page, 'Post 12.').boundingBox();

  await board.publish({ title: 'New' });
  await expect(page.getByRole('button', { name: '1 new' })).toBeVisible();
  expect(await getRow(page, 'Post 12.').boundingBox()).toEqual(expectedBox);
});

test('the pill scrolls a scrolled list up to the newest post', async ({ page, phone, campus, addStudent }) => {
  const board = await campus.addBoard({ posts: createNumberedPosts(15).map((post) => ({ ...post, daysAgo: 3 })) });
  await launchAndConnect(phone, await addStudent({ follows: [board] }));
  await scrollFeedTo(page, 'Post 14.');

  await board.publishAll([{ title: 'New C' }, { title: 'A title of several lines. '.repeat(4) }, { title: 'New A' }]);
  await page.getByRole('button', { name: '3 new' }).click();
  await expect(getRow(page, 'New C')).toBeInViewport({ ratio: 1 });
});

test('a post dated yesterday but collected now is new, and the pill scrolls to it', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  const activeBoard = await campus.addBoard({ posts: createNumberedPosts(30, 15) });
  const delayedBoard = await campus.addBoard();
  await launchAndConnect(phone, await addStudent({ follows: [activeBoard, delayedBoard] }));
  await expect(getUnreadDot(page, 'Post 1.')).toBeVisible();
  await page.getByRole('button', { name: 'Mark all read' }).click();

  await delayedBoard.publish({ title: 'Collected late', daysAgo: 1 });
  await page.getByRole('button', { name: '1 new' }).click();
  await expect(getUnreadDot(page, 'Collected late')).toBeInViewport();
});

test('returning to the foreground refreshes the feed', async ({ page, phone, campus, addStudent }) => {
  const board = await campus.addBoard({ posts: createNumberedPosts(20).map((post) => ({ ...post, daysAgo: 3 })) });
  await launchAndConnect(phone, await addStudent({ follows: [board] }));

  await phone.setInBackground(true);
  await board.publish({ title: 'Posted in the background' });
  await phone.setInBackground(false);
  await expect(getUnreadDot(page, 'Posted in the background')).toBeInViewport();
});

const PULL_GESTURES = {
  touch: async (page, startY) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 60, y: startY }] });
    for (const offset of [30, 90, 150, 210]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: 60, y: startY + offset }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  },
  mouse: async (page, startY) => {
    await page.mouse.move(60, startY);
    await page.mouse.down();
    await page.mouse.move(60, startY + 210, { steps: 5 });
    await page.mouse.up();
  },
};

for (const [pointerType, pullDown] of Object.entries(PULL_GESTURES)) {
  test(`pull to refresh works with ${pointerType}`, async ({ page, phone, campus, addStudent }) => {
    const board = await campus.addBoard({ posts: [{ title: 'Old' }] });
    await launchAndConnect(phone, await addStudent({ follows: [board] }));
    await board.publish({ title: 'New' });

    const listBox = await getFeedList(page).boundingBox();
    await pullDown(page, listBox.y + 70);
    await expectTitles(page, ['New', 'Old']);
  });
}
