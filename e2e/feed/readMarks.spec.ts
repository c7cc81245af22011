import { expect, test } from '../support';
import { getRow, getUnreadDot, launchAndConnect } from '../support/feedPage';
import { goBack } from '../support/navigation';
import { createDeadlinePost } from '../support/postDrafts';

test('opening a post marks it read on a second phone', async ({ page, phone, addPhone, campus, addStudent }) => {
  const board = await campus.addBoard({ posts: [{ title: 'Lab tour' }, { title: 'Field trip' }] });
  const secondPhone = await addPhone();
  await phone.launch(await addStudent({ name: 'two-phones', follows: [board] }));
  await launchAndConnect(secondPhone, await addStudent({ name: 'two-phones' }));
  await expect(getUnreadDot(secondPhone.page, 'Lab tour')).toBeVisible();

  await getRow(page, 'Lab tour').click();
  await expect(getUnreadDot(secondPhone.page, 'Lab tour')).toBeHidden();
  await expect(getUnreadDot(secondPhone.page, 'Field trip')).toBeVisible();
});

test('marking all read can be undone', async ({ page, phone, campus, addStudent }) => {
  const board = await campus.addBoard({ posts: [{ title: 'Lab tour' }] });
  const student = await addStudent({ follows: [board] });
  const fetchUnreadIds = async () => (await student.api('GET /unread')).items[0].unreadIds;
  await phone.launch(student);
  await expect(getUnreadDot(page, 'Lab tour')).toBeVisible();

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(getUnreadDot(page, 'Lab tour')).toBeHidden();
  await expect.poll(fetchUnreadIds).toEqual([]);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getUnreadDot(page, 'Lab tour')).toBeVisible();
  await expect.poll(fetchUnreadIds).toEqual([board.posts[0].id]);
});

test("a newly followed board's old posts start as read", async ({ page, phone, campus, addStudent }) => {
  const board = await campus.addBoard({ posts: [{ title: 'Recent post' }, { title: 'Old post', daysAgo: 20 }] });
  await phone.launch(await addStudent({ follows: [board] }));

  await expect(getUnreadDot(page, 'Recent post')).toBeVisible();
  await expect(getRow(page, 'Old post')).toBeVisible();
  await expect(getUnreadDot(page, 'Old post')).toBeHidden();
});

test('opening a post marks its repost read, and both keep their rows', async ({ page, phone, campus, addStudent }) => {
  const title = '푸른솔재단 이공계 우수 장학생 선발 안내';
  const [central, department] = [await campus.addBoard(), await campus.addBoard()];
  const student = await addStudent({ follows: [central, department] });
  await central.publish({ ...createDeadlinePost(4, `(공지) ${title}`), daysAgo: 0 });
  await department.publish({ ...createDeadlinePost(4, `[장학] ${title}`), daysAgo: 0 });
  await phone.launch(student);
  await expect(getUnreadDot(page, title)).toHaveCount(2);

  await getRow(page, '[장학]').click();
  await goBack(page);
  await expect(getRow(page, title)).toHaveCount(2);
  await expect(getUnreadDot(page, title)).toHaveCount(0);
});
