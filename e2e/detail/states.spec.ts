import { updateAnnouncement } from '@kkachi/server/test/support/records.ts';

import { expect, expectAccessible, plainPoster } from '../support';
import { test } from './fixtures';

test('an edit at the source shows while Detail is open', async ({ openDetail, page }) => {
  const post = await openDetail({ title: '설명회 안내', body: '장소는 101호' });
  await expect(page.getByText('edited')).toBeHidden();

  await post.edit({ body: '장소는 202호' });
  await expect(page.getByText('edited')).toBeVisible();
  await expect(page.getByText('장소는 202호')).toBeVisible();
});

test('a removal at the source shows a warning and keeps the text', async ({ openDetail, page }) => {
  const post = await openDetail({ title: '설명회 안내', body: '장소는 101호' });

  await post.remove();
  await expect(page.getByText('Original may have been removed')).toBeVisible();
  await expect(page.getByText('장소는 101호')).toBeVisible();
});

test('says when there is no text, and when the text is still on its way', async ({ openDetail, stack, page }) => {
  const { id } = await openDetail({ title: '제목뿐인 공지' });
  await expect(page.getByText('There is no text to show')).toBeVisible();

  await updateAnnouncement(stack.context, id, { bodyPending: true });
  await expect(page.getByText('The text is on its way')).toBeVisible();
  await expectAccessible(page);

  await updateAnnouncement(stack.context, id, { bodyPending: false, body: '이제 도착한 본문' });
  await expect(page.getByText('이제 도착한 본문')).toBeVisible();
});

test('a takedown closes the viewer and removes the content', async ({ openDetail, stack, page, consoleWatch }) => {
  consoleWatch.allow(/404.*announcements/);
  const { id } = await openDetail({ title: '내려갈 공지', body: '지워질 본문', posters: [await plainPoster()] });
  await page.getByRole('button', { name: /^Poster/ }).click();
  await expect(page.getByRole('button', { name: 'Save to album' })).toBeVisible();

  await updateAnnouncement(stack.context, id, { hidden: true });

  await expect(page.getByRole('heading', { name: 'This announcement was taken down' })).toBeVisible();
  await expect(page.getByText('지워질 본문')).toBeHidden();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('opens offline after a cold start, with the Offline bar', async ({ openDetail, phone, page }) => {
  await openDetail({ title: '기숙사 안내', body: '입사는 2월부터' });
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain('입사는 2월부터');

  await phone.setOffline(true);
  await page.reload();
  await page.getByText('기숙사 안내').click();

  await expect(page.getByText('입사는 2월부터')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: /^Offline/ })).toBeVisible();
});

test.describe('on a small phone, in Korean and dark', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'ko-KR', colorScheme: 'dark' });

  test('long text at 200% is complete and does not overflow horizontally', async ({ openDetail, phone, page }) => {
    const lines = Array.from({ length: 300 }, (_, index) => `${index + 1}번째 줄의 안내 문장입니다.`);
    const longUrl = `https://example.com/${'long'.repeat(30)}`;
    const fileName = `${'긴_파일_이름_'.repeat(8)}.pdf`;
    await openDetail({
      title: '아주 긴 제목 '.repeat(15).trim(),
      body: [...lines, longUrl].join('\n'),
      files: [{ name: fileName }],
    });
    await phone.setSystem({ textScale: 2 });

    expect((await page.getByText('번째 줄의').allInnerTexts()).join('\n').split('\n')).toEqual([...lines, longUrl]);
    for (const locator of [
      page.getByRole('link'),
      page.getByText(fileName),
      page.getByRole('button', { name: '원문 보기' }),
    ]) {
      const { x, width } = (await locator.boundingBox())!;
      expect(x + width).toBeLessThanOrEqual(300);
    }
    await expectAccessible(page);
  });
});
