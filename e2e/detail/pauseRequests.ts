import type { Page } from '@playwright/test';

/** Keeps requests to `url` pending until the returned function is called. */
export const pauseRequests = async (page: Page, url: string | RegExp) => {
  let resumeRequests!: () => void;
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(url, (route) => resumed.then(() => route.continue()));
  return resumeRequests;
};
