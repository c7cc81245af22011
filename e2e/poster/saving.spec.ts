import { readFile } from 'node:fs/promises';

import type { Download } from '@playwright/test';

import { expect, expectAccessible, plainPoster } from '../support';
import { CORS_HEADERS, failRequests } from '../support/requests';
import { ORIGINAL_IMAGE_URL, test as base } from './fixtures';

const test = base.extend<{ album: Download[] }>({
  album: ({ page }, use) => {
    const album: Download[] = [];
    page.on('download', (download) => album.push(download));
    return use(album);
  },
});

test('acceptance check 10: saving is refused without photo access, and works once it is allowed', async ({
  openPosters,
  viewer,
  phone,
  page,
  album,
}) => {
  const source = await plainPoster();
  await phone.setSystem({ photos: 'denied' });
  await openPosters(source);

  await viewer.saveButton.click();
  await expect(page.getByText('Allow photo access in settings')).toBeVisible();
  await expectAccessible(page);
  expect(album).toEqual([]);

  await page.getByRole('button', { name: 'Open settings' }).click();
  await page.getByRole('switch', { name: 'Photos' }).check();
  await page.getByRole('button', { name: 'Back to Kkachi' }).click();
  await viewer.saveButton.click();

  await expect(page.getByText('Saved to your album')).toBeVisible();
  await expect.poll(() => album.length).toBe(1);
  expect(source.bytes.equals(await readFile(await album[0].path()))).toBe(true);
});

test('permission is asked only at the tap, and the poster in view is saved whole under its true extension', async ({
  openPosters,
  viewer,
  page,
  album,
}) => {
  const { bytes } = await plainPoster({ width: 600, height: 4000, format: 'jpeg' });
  await openPosters(await plainPoster(), { bytes, contentType: 'image/png' });
  const allow = page.getByRole('button', { name: 'Allow', exact: true });
  await page.getByRole('button', { name: 'Next poster' }).click();
  await expect(page.getByText('2 / 2')).toBeVisible();
  await expect(allow).toBeHidden();

  await viewer.saveButton.click();
  await allow.click();

  await expect.poll(() => album.length).toBe(1);
  expect(album[0].suggestedFilename()).toMatch(/^kkachi-\d+\.jpg$/);
  expect(bytes.equals(await readFile(await album[0].path()))).toBe(true);
});

test.describe('with photo access', () => {
  test.beforeEach(async ({ openPosters, viewer, phone, page }) => {
    await page.clock.install();
    await phone.setSystem({ photos: 'granted' });
    await openPosters(await plainPoster());
    await expect(viewer.poster.locator('img').first()).toHaveJSProperty('naturalWidth', 900);
  });

  test('a double tap saves once', async ({ viewer, page, album }) => {
    await viewer.saveButton.dblclick();

    await expect(page.getByText('Saved to your album')).toBeVisible();
    await expect(viewer.saveButton).toBeVisible();
    await expect.poll(() => album.length).toBe(1);
  });

  test('a 404, an HTML response and being offline each get their own message', async ({
    viewer,
    phone,
    page,
    album,
    consoleWatch,
  }) => {
    consoleWatch.allow(/404/);
    await failRequests(page, ORIGINAL_IMAGE_URL, { status: 404 });
    await viewer.saveButton.click();
    await expect(page.getByText('This poster has been removed from its site')).toBeVisible();

    await page.route(ORIGINAL_IMAGE_URL, (route) =>
      route.fulfill({ contentType: 'image/png', body: '<html>Sign in</html>', headers: CORS_HEADERS }),
    );
    await viewer.saveButton.click();
    await expect(page.getByText('The site sent a web page instead of the image')).toBeVisible();

    await phone.setOffline(true);
    await viewer.saveButton.click();
    await expect(page.getByText('You are offline. Save it again')).toBeVisible();
    expect(album).toEqual([]);
  });

  test('a stalled download times out and can be retried', async ({ viewer, page, album }) => {
    await page.route(ORIGINAL_IMAGE_URL, () => undefined);
    await Promise.all([page.waitForRequest(ORIGINAL_IMAGE_URL), viewer.saveButton.click()]);
    await page.clock.fastForward(15_000);
    await expect(page.getByText('The download stopped partway')).toBeVisible();

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByText('Saved to your album')).toBeVisible();
    await expect.poll(() => album.length).toBe(1);
  });
});
