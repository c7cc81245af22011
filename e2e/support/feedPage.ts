import { expect, type Page } from '@playwright/test';

import { waitForApiResponse } from './requests';

export const getRow = (page: Page, title: string | RegExp) =>
  page.getByTestId('announcement-row').filter({ hasText: title, visible: true });

export const getUnreadDot = (page: Page, title: string) => getRow(page, title).getByTestId('unread-dot');

export const getBadge = (page: Page, title: string) => getRow(page, title).locator('[role=img]');

/** Sorted by screen position, because the list recycles rows out of DOM order. */
export const getTitles = async (page: Page, { inViewport = false } = {}) => {
  const rows = await page
    .getByTestId('announcement-title')
    .evaluateAll((nodes) =>
      nodes
        .filter((node) => !node.closest('[aria-hidden=true]'))
        .map((node) => ({ title: node.textContent, top: node.getBoundingClientRect().top })),
    );
  return rows
    .filter(({ top }) => !inViewport || (top >= 0 && top < page.viewportSize()!.height))
    .sort((a, b) => a.top - b.top)
    .map(({ title }) => title);
};

export const expectTitles = (page: Page, expected: string[]) => expect.poll(() => getTitles(page)).toEqual(expected);

export const getFeedList = (page: Page) => page.getByTestId('feed-list');

/** Resolves two frames later, after the list has handled the scroll event. */
export const scrollFeed = (page: Page, distance: number) =>
  getFeedList(page).evaluate(async (list, top) => {
    list.scrollBy({ top });
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, distance);

export const scrollFeedTo = (page: Page, text: string) =>
  expect(async () => {
    await scrollFeed(page, 400);
    await expect(page.getByText(text, { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });

export const openBoardSheet = (page: Page) => page.getByRole('button', { name: /choose which boards/ }).click();

/** Resolves once the event stream is connected, so that the next published post arrives as a hint. */
export const launchAndConnect = async (phone, student) => {
  const connected = waitForApiResponse(phone.page, 'GET', '/events');
  await phone.launch(student);
  await connected;
  await expect(getFeedList(phone.page)).toBeVisible();
};
