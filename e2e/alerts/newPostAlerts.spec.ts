import { MAX_KEYWORDS } from '@kkachi/api';

import { expect, expectAccessible } from '../support';
import { openSettings } from '../support/navigation';
import { failRequests } from '../support/requests';
import { getBanners, launchAndRegister, test } from './alertFixtures';

const openNewPostAlerts = async (phone, student) => {
  await launchAndRegister(phone, student);
  await openSettings(phone.page);
  await phone.page.getByRole('button', { name: /New-post alerts|새 글 알림/ }).click();
};

const addKeyword = async (page, text) => {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: /^(Add|추가)$/ }).click();
};

const expectWatches = (student, expected) => expect.poll(() => student.api('GET /watches')).toMatchObject(expected);

test("a bell alerts on its board's new posts only, in one stack", async ({ page, phone, campus, addStudent }) => {
  const watchedBoard = await campus.addBoard();
  const otherBoard = await campus.addBoard();
  const student = await addStudent({ follows: [watchedBoard, otherBoard] });
  await openNewPostAlerts(phone, student);
  await expect(page.getByText('they arrive when your phone next wakes it')).toBeVisible();
  await page.getByRole('switch', { name: watchedBoard.name, checked: false }).click();
  await expectWatches(student, { bells: [watchedBoard.id] });
  await expectAccessible(page);

  await otherBoard.publish({ title: '조용한 공지' });
  await watchedBoard.publishAll([{ title: '첫째 공지' }, { title: '둘째 공지' }, { title: '셋째 공지' }]);
  await page.getByRole('button', { name: '2 more' }).click();
  await expect(getBanners(page)).toContainText(Array(3).fill(`New post · ${watchedBoard.name}`));
});

test.describe('in Korean and the dark theme', () => {
  test.use({ locale: 'ko-KR', colorScheme: 'dark' });

  test('a keyword widened to all boards matches a body on an unfollowed board', async ({
    page,
    phone,
    campus,
    addStudent,
  }) => {
    const unfollowedBoard = await campus.addBoard({ name: '국제교류' });
    const student = await addStudent({ follows: [await campus.addBoard()] });
    await openNewPostAlerts(phone, student);
    await addKeyword(page, ' 교환 학생 ');
    await page.getByRole('button', { name: '교환 학생 내 게시판' }).click();
    await page.getByRole('radio', { name: '전체 게시판' }).click();
    await expectWatches(student, { keywords: [{ scope: 'all' }] });
    await expectAccessible(page);

    await unfollowedBoard.publish({ title: '파견 설명회', body: '가을 학기 교환학생을 뽑습니다.' });
    await expect(getBanners(page)).toContainText(['‘교환 학생’ 새 글 · 국제교류파견 설명회']);
  });
});

test('a keyword that cannot be added shows the reason and stays in the field', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  const student = await addStudent({ follows: [await campus.addBoard()] });
  const { id } = await student.api('PUT /keywords', { body: { text: 'TOEIC' } });
  for (let index = 1; index < MAX_KEYWORDS; index++) {
    await student.api('PUT /keywords', { body: { text: `낱말 ${index}` } });
  }
  await openNewPostAlerts(phone, student);
  const expectRejection = async (text, expectedMessage) => {
    await addKeyword(page, text);
    await expect(page.getByRole('alert').filter({ hasText: expectedMessage })).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue(text);
  };

  await expectRejection('?!', 'A keyword needs a letter or a digit');
  await expectRejection('toeic', 'You already have this keyword');
  await expectRejection('장학', 'You can have 20 keywords. Remove one first');

  await student.api('DELETE /keywords/{id}', { params: { id } });
  await expect(page.getByRole('heading', { name: 'Keywords · 19/20' })).toBeVisible();
  await phone.setOffline(true);
  await expectRejection('인턴', 'This could not be added');
});

test('adding a suggested keyword requests notification permission', async ({ page, phone, campus, addStudent }) => {
  const student = await addStudent({ follows: [await campus.addBoard()] });
  await phone.setSystem({ notifications: 'undecided' });
  await openNewPostAlerts(phone, student);
  await page.getByRole('button', { name: 'Add “장학금”' }).click();
  await expectWatches(student, { keywords: [{ text: '장학금' }] });
  await expect(page.getByRole('button', { name: 'Allow', exact: true })).toBeVisible();
});

test('removing a keyword can be undone', async ({ page, phone, campus, addStudent }) => {
  const student = await addStudent({ follows: [await campus.addBoard()] });
  await student.api('PUT /keywords', { body: { text: 'TOEIC', scope: 'all' } });
  await openNewPostAlerts(phone, student);
  await page.getByRole('button', { name: 'Remove “TOEIC”' }).click();
  await expectWatches(student, { keywords: [] });

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'TOEIC All boards' })).toBeVisible();
});

test('a failed load offers a retry', async ({ page, phone, campus, addStudent, consoleWatch }) => {
  const board = await campus.addBoard();
  consoleWatch.allow(/500/);
  await failRequests(page, '**/watches');
  await openNewPostAlerts(phone, await addStudent({ follows: [board] }));
  await expect(page.getByText('This could not be loaded')).toBeVisible();

  await page.unroute('**/watches');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('switch', { name: board.name })).toBeVisible();
});
