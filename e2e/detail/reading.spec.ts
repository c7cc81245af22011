import { expect, expectAccessible, plainPoster } from '../support';
import { pauseRequests } from '../support/requests';
import { test } from './fixtures';

test('shows the board, the date and selectable text with its line breaks, never as markup', async ({
  openDetail,
  page,
}) => {
  const body = '첫째 줄\n<b>둘째</b> 줄 <img src=x onerror=alert(1)>\n{{count}} $t(share)';
  await openDetail({ title: '근로장학생 안내', body, postedOn: '2024-03-05' });

  await expect(page.getByText('Scholarships · Tue, Mar 5, 2024', { exact: true })).toBeVisible();
  const text = page.getByText('첫째 줄');
  expect(await text.innerText()).toBe(body);
  await expect(text).toHaveCSS('user-select', 'text');
  await expectAccessible(page);
});

test('links, e-mail addresses and phone numbers can be tapped, and nothing else can', async ({
  externalUrls,
  openDetail,
  page,
}) => {
  await openDetail({
    title: '문의처 안내',
    body: 'https://apply.example.com/form에서 신청\nhelp@example.com으로 제출(02-450-0000)\njavascript:alert(1) intent://scan',
  });

  await expect(page.getByRole('link')).toHaveCount(3);
  for (const link of await page.getByRole('link').all()) await link.click();
  await expect
    .poll(() => externalUrls)
    .toEqual(['https://apply.example.com/form', 'mailto:help@example.com', 'tel:024500000']);
});

test('an attachment opens in the system, or leads to the original when it needs the site', async ({
  externalUrls,
  campus,
  stack,
  addStudent,
  phone,
  page,
}) => {
  const board = await campus.addBoard({
    posts: [{ title: '서식 안내', files: [{ name: '신청서.hwp' }, { name: '명단.XLSX' }] }],
  });
  await stack.context.db.$client.query(
    `update announcements set attachments = jsonb_set(attachments, '{1,needsOriginal}', 'true')`,
  );
  await phone.launch(await addStudent({ follows: [board] }));
  await page.getByText('서식 안내').click();

  await expect(page.getByText('This announcement has no text, only attachments')).toBeVisible();
  await page.getByRole('button', { name: '신청서.hwp Hangul document' }).click();
  await page.getByRole('button', { name: '명단.XLSX Spreadsheet · Get it from the original page' }).click();
  await expect.poll(() => externalUrls).toEqual([expect.stringMatching(/download\.do$/), board.posts[0].url]);
});

test('a thumbnail causes no layout shift when it loads', async ({ openDetail, page }) => {
  const resumeRequests = await pauseRequests(page, /thumbnail$/);
  await openDetail({ title: '박람회 안내', body: '많이 오세요', posters: [await plainPoster()] });
  const thumbnail = page.getByRole('button', { name: /^Poster/ });
  const initialBounds = await page.getByText('많이 오세요').boundingBox();

  resumeRequests();
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', 360);
  expect(await page.getByText('많이 오세요').boundingBox()).toEqual(initialBounds);
});

test('an image-only notice shows its poster at full width, skipping a broken image', async ({ openDetail, page }) => {
  await openDetail({ title: '포스터 공지', posters: [null, await plainPoster()] });
  const poster = page.getByRole('button', { name: /^Poster/ });

  expect(await poster.boundingBox()).toMatchObject({ x: 20, width: 350, height: expect.closeTo(466.7, 0) });
  await expect(poster.locator('img').last()).toHaveJSProperty('naturalWidth', 900);
});

test('a screen reader gets the text that OCR read from a poster', async ({ openDetail, page }) => {
  await openDetail({ title: '포스터 공지', posters: [await plainPoster({ lines: ['학생 여러분을 초대합니다'] })] });

  await expect(page.getByRole('button', { name: /^Poster/ })).toHaveAccessibleName(/초대합니다/, { timeout: 90_000 });
  await expectAccessible(page);
});

test('Share sends the title, the deadline and the original link', async ({ openDetail, page }) => {
  const post = await openDetail({
    title: '교환학생 모집',
    body: '신청기간: 2024. 3. 13.(수) 17:00까지',
    postedOn: '2024-03-05',
  });
  const sheet = page.getByRole('dialog', { name: 'Share' });

  await page.getByRole('button', { name: 'Share' }).click();
  await expect(sheet.locator('p')).toHaveText(`교환학생 모집\nDeadline: Wed, Mar 13, 2024, 17:00 KST\n${post.url}`);
  await sheet.getByRole('button', { name: 'Close' }).click();

  await post.edit({ body: '일정은 추후 안내합니다' });
  await expect(page.getByText('일정은 추후 안내합니다')).toBeVisible();
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(sheet.locator('p')).toHaveText(`교환학생 모집\n${post.url}`);
});

test('reading a notice marks its reposts read, and "Also on…" leads to them', async ({
  campus,
  addStudent,
  phone,
  page,
}) => {
  const [office, department] = [await campus.addBoard({ name: 'Office' }), await campus.addBoard({ name: 'Physics' })];
  const student = await addStudent({ follows: [office, department] });
  const notice = {
    title: '푸른등대 기부장학금 신규 장학생 선발 안내',
    body: '재단 누리집에서 신청서를 내려받아 제출하세요.',
  };
  for (const board of [department, office]) await board.publish(notice);
  const countUnread = async () => (await student.api('GET /unread')).items.flatMap((board) => board.unreadIds).length;
  expect(await countUnread()).toBe(2);
  await phone.launch(student);

  await page.getByText(notice.title).first().click();
  await expect(page.getByRole('heading', { name: 'Also on…' })).toBeVisible();
  await expect.poll(countUnread).toBe(0);
  await page.getByRole('button', { name: 'Physics', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Office', exact: true })).toBeVisible();
});
