import { expect, expectAccessible, plainPoster } from '../support';
import { failRequests, pauseRequests } from '../support/requests';
import { ORIGINAL_IMAGE_URL, test } from './fixtures';

test('the thumbnail shows while the original loads', async ({ openPosters, viewer, page }) => {
  const resumeRequests = await pauseRequests(page, ORIGINAL_IMAGE_URL);
  await openPosters(await plainPoster());
  const thumbnail = viewer.poster.locator('img[src$="/thumbnail"]');

  await expect(thumbnail).toHaveJSProperty('naturalWidth', 360);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  const initialBounds = await viewer.getBounds();

  resumeRequests();
  await expect(thumbnail).toBeHidden();
  await expect(viewer.poster.locator('img')).toHaveJSProperty('naturalWidth', 900);
  expect(await viewer.getBounds()).toEqual(initialBounds);
});

test('a failed load offers a retry', async ({ openPosters, viewer, page, consoleWatch }) => {
  consoleWatch.allow(/503/);
  await page.clock.install();
  await failRequests(page, ORIGINAL_IMAGE_URL, { status: 503 });
  await openPosters(await plainPoster());
  await expect(page.getByText('The poster could not be loaded')).toBeVisible();
  await expectAccessible(page);

  await page.unroute(ORIGINAL_IMAGE_URL);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(viewer.poster.locator('img').last()).toHaveJSProperty('naturalWidth', 900);

  // Once the double-tap timeout has passed, the press must not have counted as a tap on the poster.
  await page.clock.runFor(1_000);
  expect(await viewer.areControlsVisible()).toBe(true);
});

test('a poster that failed offline loads by itself on reconnecting', async ({
  openPosters,
  viewer,
  page,
  phone,
  consoleWatch,
}) => {
  consoleWatch.allow(/net::ERR_/);
  await page.route(ORIGINAL_IMAGE_URL, (route) => route.abort());
  await openPosters(await plainPoster());
  await phone.setOffline(true);
  await expect(page.getByText('The poster will load when you are connected')).toBeVisible();

  await page.unroute(ORIGINAL_IMAGE_URL);
  await phone.setOffline(false);
  await expect(viewer.poster.locator('img').last()).toHaveJSProperty('naturalWidth', 900);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeHidden();
});
