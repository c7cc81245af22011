import type { Page } from '@playwright/test';

/** Keeps requests to `url` pending until the returned function is called. */
export const pauseRequests = async (page: Page, url: string | RegExp) => {
  let resumeRequests!: () => void;
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(url, (route) => resumed.then(() => route.fallback()));
  return resumeRequests;
};

/** The API has its own origin, so a response without this header reaches the app as a network failure. */
export const CORS_HEADERS = { 'access-control-allow-origin': '*' };

/** Responds to `url` with a 500, or with the fields of `response`, until `page.unroute(url)`. */
export const failRequests = (page: Page, url: string | RegExp, response: { status?: number; json?: object } = {}) =>
  page.route(url, (route) => route.fulfill({ status: 500, json: {}, headers: CORS_HEADERS, ...response }));

/** Matches on `method` too, so that a CORS preflight does not count. */
export const waitForApiResponse = (page: Page, method: string, path: string) =>
  page.waitForResponse((response) => response.url().endsWith(path) && response.request().method() === method);
