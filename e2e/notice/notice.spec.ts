import { expect, expectAccessible, test } from '../support';
import { goBack, openSettings } from '../support/navigation';

const HEADINGS = [
  'Kkachi is not affiliated with the university',
  'Where announcements come from',
  'Deadlines are read automatically',
  'What is stored',
  'What is never stored',
  'Corrections and takedowns',
];

test('Detail and Settings open the full notice, which is available offline with its contact', async ({
  campus,
  stack,
  addStudent,
  phone,
  page,
}) => {
  const contact = stack.context.settings.CONTACT_EMAIL;
  const board = await campus.addBoard({ posts: [{ title: '수강신청 안내', body: '본문' }] });
  await phone.launch(await addStudent({ follows: [board] }));
  for (const cachedText of [contact, '수강신청 안내']) {
    await expect.poll(async () => JSON.stringify(await phone.stored())).toContain(cachedText);
  }
  await phone.setOffline(true);
  await page.reload();

  await page.getByText('수강신청 안내').click();
  await page.getByRole('button', { name: /The original is the authority/ }).click();
  for (const name of HEADINGS) await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByRole('button', { name: `Write to ${contact}` })).toBeVisible();
  await expectAccessible(page);

  await goBack(page);
  await goBack(page);
  await openSettings(page);
  await page.getByRole('button', { name: /unofficial/i }).click();
  await expect(page.getByRole('heading', { name: HEADINGS[0] })).toBeVisible();
});

test.describe('on a small phone, in Korean and dark', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'ko-KR', colorScheme: 'dark' });

  test('a visitor sees the short note without scrolling, and the full notice as a sheet', async ({
    stack,
    phone,
    page,
  }) => {
    await phone.launch();
    const note = page.getByRole('button', { name: /자세히/ });
    await expect(note).toBeInViewport({ ratio: 1 });

    await note.click();
    const sheet = page.getByRole('dialog', { name: '비공식 서비스 안내' });
    await expect(sheet.getByRole('heading', { name: '까치는 학교의 공식 앱이 아니에요' })).toBeVisible();
    await expect(sheet.getByText(stack.context.settings.CONTACT_EMAIL)).toBeVisible();
    await expectAccessible(page);

    await sheet.getByRole('button', { name: '닫기' }).click();
    await expect(sheet).toBeHidden();
    await expect(note).toBeVisible();
  });
});
