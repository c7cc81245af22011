import type { Asset } from '@kkachi/dev/campus/campus.ts';
import type { Page } from '@playwright/test';

import { test as base } from '../detail/fixtures';
import { expect } from '../support';
import { createTouchscreen } from './touchscreen';

/** Matches a stored original, but not its thumbnail or slices. */
export const ORIGINAL_IMAGE_URL = /\/images\/\w+$/;

export const TOP_BAR_HEIGHT = 48;
export const BOTTOM_BAR_HEIGHT = 72;

/** Runs in the page. Resolves once the bounds of `element` are equal in consecutive animation frames. */
const measureStableBounds = async (element: Element) => {
  const STABLE_FRAME_COUNT = 5;
  let [previousBounds, frameCount] = ['', 0];
  while (frameCount < STABLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    const bounds = JSON.stringify(element.getBoundingClientRect());
    frameCount = bounds === previousBounds ? frameCount + 1 : 0;
    previousBounds = bounds;
  }
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x, y, width, height };
};

const createViewer = (page: Page) => {
  const poster = page.getByRole('img', { name: /^Poster/ });
  const saveButton = page.getByRole('button', { name: 'Save to album' });
  return {
    poster,
    saveButton,
    getBounds: () => poster.evaluate(measureStableBounds),
    areControlsVisible: () => saveButton.evaluate((button) => button.checkVisibility({ opacityProperty: true })),
  };
};

export const test = base.extend<{
  touchscreen: Awaited<ReturnType<typeof createTouchscreen>>;
  viewer: ReturnType<typeof createViewer>;
  /** Publishes an announcement with `posters` and opens the first one in the viewer. */
  openPosters: (...posters: Asset[]) => Promise<void>;
}>({
  touchscreen: async ({ page }, use) => use(await createTouchscreen(page)),
  viewer: ({ page }, use) => use(createViewer(page)),
  openPosters: ({ openDetail, page, viewer }, use) =>
    use(async (...posters) => {
      await openDetail({ title: '해커톤 안내', body: '포스터를 보세요.', posters });
      await page
        .getByRole('button', { name: /^Poster/ })
        .first()
        .click();
      await expect(viewer.saveButton).toBeVisible();
    }),
});
