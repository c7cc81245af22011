import { expect, expectAccessible } from '../support';
import { pauseRequests } from '../support/requests';
import { test } from './fixtures';

test('the original opens in the app with its host and progress, until it is closed', async ({ openDetail, page }) => {
  const post = await openDetail({ title: '원문 공지', body: '원문의 본문' });
  const resumeRequests = await pauseRequests(page, post.url);

  await page.getByRole('button', { name: 'Open original' }).click();
  await expect(page.getByRole('heading', { name: new URL(post.url).host })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();

  resumeRequests();
  await expect(page.frameLocator('iframe').getByText('원문의 본문')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('heading', { name: '원문 공지' })).toBeVisible();
});

test('"Previous page" navigates back within the site', async ({ openDetail, page }) => {
  await openDetail({ title: '원문 공지', body: '원문의 본문' });
  const site = page.frameLocator('iframe');
  const backButton = page.getByRole('button', { name: 'Previous page' });
  await page.getByRole('button', { name: 'Open original' }).click();
  await expect(backButton).toBeDisabled();
  await expect(page.getByRole('progressbar')).toBeHidden();

  await site.locator('a[href*="artclList"]').first().click();
  await expect(site.getByText('원문의 본문')).toBeHidden();
  await backButton.click();
  await expect(site.getByText('원문의 본문')).toBeVisible();
  await expect(backButton).toBeDisabled();
});

test('"Open in browser" passes the source URL to the system', async ({ externalUrls, openDetail, page }) => {
  const post = await openDetail({ title: '원문 공지', body: '원문의 본문' });
  await page.getByRole('button', { name: 'Open original' }).click();

  await page.getByRole('button', { name: 'Open in browser' }).click();
  await expect.poll(() => externalUrls).toEqual([post.url]);
});

test('an unreachable site shows an error, and a retry opens it', async ({ openDetail, page, consoleWatch }) => {
  consoleWatch.allow(/net::ERR_/);
  const post = await openDetail({ title: '원문 공지', body: '원문의 본문' });
  await page.route(post.url, (route) => route.abort());

  await page.getByRole('button', { name: 'Open original' }).click();
  await expect(page.getByText('The original could not be opened')).toBeVisible();
  await expectAccessible(page);

  await page.unroute(post.url);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.frameLocator('iframe').getByText('원문의 본문')).toBeVisible();
});
