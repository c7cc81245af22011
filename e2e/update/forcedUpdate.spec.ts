import { setMinVersions } from '@kkachi/server/config/minVersions.ts';
import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support';
import { openSettings } from '../support/navigation';

const getUpdateHeading = (page: Page) => page.getByRole('heading', { name: 'Update required' });
const getFeedTab = (page: Page) => page.getByRole('tab', { name: 'Feed' });

test('a visitor below the minimum can only open the store', async ({ page, phone, stack }) => {
  await setMinVersions(stack.context.db, { ios: '100.0.0' });
  await phone.launch();
  await expect(getUpdateHeading(page)).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Update in the store']);
  await expectAccessible(page);

  await page.getByRole('button').click();
  await expect(page.getByRole('dialog', { name: 'App store' })).toBeVisible();
});

test('each return to the foreground checks again, for this platform alone', async ({
  page,
  phone,
  stack,
  addStudent,
}) => {
  const resumeWithMinimums = async (minimums: { ios?: string; android?: string }) => {
    await phone.setInBackground(true);
    await setMinVersions(stack.context.db, minimums);
    await phone.setInBackground(false);
  };
  await phone.launch(await addStudent());
  await expect(getFeedTab(page)).toBeVisible();

  await resumeWithMinimums({ ios: '100.0.0' });
  await expect(getUpdateHeading(page)).toBeVisible();
  await expect(getFeedTab(page)).toHaveCount(0);

  await resumeWithMinimums({ ios: '0.0.0', android: '100.0.0' });
  await expect(getFeedTab(page)).toBeVisible();
});

test('an unreachable server locks nobody out, even after an earlier block', async ({
  page,
  phone,
  stack,
  addStudent,
}) => {
  await setMinVersions(stack.context.db, { ios: '100.0.0' });
  await phone.launch(await addStudent());
  await expect(getUpdateHeading(page)).toBeVisible();

  await phone.setApiReachable(false);
  await page.reload();
  await openSettings(page);
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeDisabled();

  await phone.setApiReachable(true);
  await expect(getUpdateHeading(page)).toBeVisible();
});
