import { expect, expectAccessible, test } from '../support';
import { expectTitles } from '../support/feedPage';
import { goBack, openTab } from '../support/navigation';

const enterQuery = (page, query) => page.getByRole('searchbox').fill(query);

const openResult = async (page, query) => {
  await enterQuery(page, query);
  await page.getByTestId('match').click();
  await goBack(page);
};

test.beforeEach(async ({ page, phone, campus, addStudent }) => {
  const followedBoard = await campus.addBoard({
    posts: [
      { title: '국가장학금 신청', body: '등록금 100% 지원' },
      { title: '어학 특강', body: '모의 TOEIC 시험을 봅니다' },
    ],
  });
  await campus.addBoard({ posts: [{ title: '펭귄 탐사대 모집' }] });
  await phone.launch(await addStudent({ follows: [followedBoard] }));
  await openTab(page, 'Search');
});

test('acceptance check 8: a term on an unfollowed board is found under All', async ({ page }) => {
  await enterQuery(page, '펭귄');
  await expect(page.getByRole('tab', { name: 'My boards', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search all announcements' })).toBeVisible();

  await page.getByRole('tab', { name: 'All', exact: true }).click();
  await expectTitles(page, ['펭귄 탐사대 모집']);
  await expectAccessible(page);
});

test('"Search all announcements" switches the scope', async ({ page }) => {
  await enterQuery(page, '펭귄');
  await page.getByRole('button', { name: 'Search all announcements' }).click();
  await expectTitles(page, ['펭귄 탐사대 모집']);
});

test('matches are highlighted regardless of spacing, case and punctuation', async ({ page }) => {
  const cases = [
    { query: '장학', expected: ['장학'] },
    { query: 'toeic', expected: ['TOEIC'] },
    { query: '국가 장학금', expected: ['국가', '장학금'] },
    { query: '100%', expected: ['100'] },
  ];
  for (const { query, expected } of cases) {
    await enterQuery(page, query);
    await expect(page.getByTestId('match')).toHaveText(expected);
  }
});

test('a query of only punctuation finds nothing', async ({ page }) => {
  await enterQuery(page, '%_');
  await expect(page.getByText('Nothing on your boards')).toBeVisible();
});

test('a query over 100 characters shows the limit', async ({ page }) => {
  await enterQuery(page, '가'.repeat(101));
  await expect(page.getByText('up to 100 characters')).toBeVisible();
});

test('results update during Hangul composition', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const setComposition = (text) =>
    session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await page.getByRole('searchbox').click();
  await page.keyboard.insertText('장');

  await setComposition('ㅎ');
  await expect(page.getByTestId('match')).toHaveText(['장']);
  await setComposition('학');
  await expect(page.getByTestId('match')).toHaveText(['장학']);
  await expect(page.getByRole('searchbox')).toHaveValue('장학');
});

test('a slow response never replaces a newer one', async ({ page }) => {
  const intercepted = new Promise((resolve) => void page.route(/q=toeic/, resolve));
  await enterQuery(page, 'toeic');
  const slowRoute = await intercepted;
  await enterQuery(page, '국가');
  await expectTitles(page, ['국가장학금 신청']);

  const finished = page.waitForEvent('requestfinished', (request) => request.url().includes('toeic'));
  await slowRoute.continue();
  await finished;
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await expectTitles(page, ['국가장학금 신청']);
});

test('a recent search persists across a restart', async ({ page }) => {
  await openResult(page, 'toeic');
  await page.reload();

  await openTab(page, 'Search');
  await page.getByRole('button', { name: 'toeic', exact: true }).click();
  await expectTitles(page, ['어학 특강']);
});

test('recent searches can be cleared', async ({ page }) => {
  await openResult(page, 'toeic');
  await page.getByRole('button', { name: 'Clear text' }).click();

  await page.getByRole('button', { name: 'Clear all' }).click();
  await expect(page.getByText('What are you looking for?')).toBeVisible();
});

test('offline, the field is disabled and says why', async ({ page, phone }) => {
  await phone.setOffline(true);
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeDisabled();
});
