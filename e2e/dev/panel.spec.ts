import { kstDay, kstInstant } from '@kkachi/rules';
import type { Page } from '@playwright/test';

import { expect, test } from '../support';
import { createDeadlinePost } from '../support/postDrafts';
import { waitForApiResponse } from '../support/requests';

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

const getApp = (page: Page) => page.frameLocator('iframe[title=Kkachi]');
const getPanel = (page: Page) => page.getByRole('complementary', { name: 'Development panel' });

test.describe('with one post in the feed', () => {
  test.beforeEach(async ({ campus, addStudent, phone, page }) => {
    const board = await campus.addBoard({ posts: [{ title: '수강신청 안내', body: '포털에서 신청하세요.' }] });
    await phone.launch(await addStudent({ follows: [board] }));
    await expect(getApp(page).getByText('수강신청 안내')).toBeVisible();
  });

  test('a published post reaches the feed with its extracted deadline', async ({ page }) => {
    await getPanel(page).getByLabel('Title').fill('<b>추가</b> 모집');
    await getPanel(page).getByRole('button', { name: 'Publish' }).click();
    await expect(getPanel(page).getByText('Published.')).toBeVisible();
    await getPanel(page).getByRole('button', { name: 'Restart app' }).click();

    const row = getApp(page).getByTestId('announcement-row').filter({ hasText: '<b>추가</b> 모집' });
    await expect(row).toContainText('D-1');
  });

  test('a blank title is refused and the body is kept', async ({ page, consoleWatch }) => {
    consoleWatch.allow(/status of 400/);
    await getPanel(page).getByLabel('Title').fill('  ');
    await getPanel(page).getByLabel('Body').fill('쓰던 본문');
    await getPanel(page).getByRole('button', { name: 'Publish' }).click();

    await expect(getPanel(page).getByText('Enter a title.')).toBeVisible();
    await expect(getPanel(page).getByLabel('Body')).toHaveValue('쓰던 본문');
  });

  test('an edited title reaches the open feed', async ({ page }) => {
    await getPanel(page).getByLabel('Post').selectOption('수강신청 안내');
    await getPanel(page).getByLabel('Title').fill('수강신청 일정 변경');
    await getPanel(page).getByRole('button', { name: 'Save edit' }).click();

    await expect(getApp(page).getByText('수강신청 일정 변경')).toBeVisible();
  });

  test('a removed post is marked in Detail', async ({ page }) => {
    await getApp(page).getByText('수강신청 안내').click();
    await getPanel(page).getByLabel('Post').selectOption('수강신청 안내');
    await getPanel(page).getByRole('button', { name: 'Remove' }).click();

    await expect(getApp(page).getByText('Original may have been removed')).toBeVisible();
  });

  test('airplane mode lasts across a reload until it is switched off', async ({ page, consoleWatch }) => {
    consoleWatch.allow(/net::ERR_/);
    const airplaneMode = getPanel(page).getByRole('switch', { name: 'Airplane mode' });

    await airplaneMode.check();
    await page.reload();
    await expect(getApp(page).getByText('Offline').first()).toBeVisible();

    await airplaneMode.uncheck();
    await expect(getApp(page).getByText('Offline')).toHaveCount(0);
  });

  test('a forced update blocks the app until it is switched off', async ({ page }) => {
    const forcedUpdate = getPanel(page).getByRole('switch', { name: 'Force an update' });

    await forcedUpdate.click();
    await expect(getApp(page).getByText('Update required')).toBeVisible();

    await forcedUpdate.click();
    await expect(getApp(page).getByText('Update required')).toBeHidden();
    await expect(getApp(page).getByText('수강신청 안내')).toBeVisible();
  });

  test('a mouse drag scrolls the topic chips without selecting one', async ({ page }) => {
    const draggedChip = getApp(page).getByRole('checkbox', { name: 'Scholarship' });
    const { x: initialX, y, width, height } = (await draggedChip.boundingBox())!;

    await draggedChip.hover();
    await page.mouse.down();
    await page.mouse.move(initialX + width / 2 - 80, y + height / 2, { steps: 8 });
    await page.mouse.up();

    expect((await draggedChip.boundingBox())!.x).toBeCloseTo(initialX - 80, -1);
    await expect(draggedChip).not.toBeChecked();
  });

  test('the app fills the window once it is resized to phone size', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });

    await expect(page.getByTestId('announcement-row')).toContainText('수강신청 안내');
    await expect(getPanel(page)).toBeHidden();
  });
});

test('the 09:00 job shows a banner in the frame', async ({ serverClock, campus, addStudent, phone, page }) => {
  // Before 09:00, neither the worker nor the phone's own trigger can deliver the alert.
  const earlyMorning = kstInstant(kstDay(Date.now()), '06:00');
  serverClock.set(earlyMorning);
  await page.clock.setSystemTime(earlyMorning);
  const board = await campus.addBoard({ posts: [createDeadlinePost(1, '근로장학생 모집')] });
  const student = await addStudent({ follows: [board] });
  await student.api('PUT /saved/{id}', { params: { id: board.posts[0].id }, body: {} });
  const deviceRegistered = waitForApiResponse(page, 'PUT', '/device');
  await phone.launch(student);
  await deviceRegistered;

  await getPanel(page).getByRole('button', { name: 'Run now' }).click();

  await expect(getPanel(page).getByText('Sent 1 alert.')).toBeVisible();
  await expect(getApp(page).getByRole('region', { name: 'Notifications' })).toContainText('근로장학생 모집');
});
