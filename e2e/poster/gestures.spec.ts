import { expect, plainPoster } from '../support';
import { BOTTOM_BAR_HEIGHT, test, TOP_BAR_HEIGHT } from './fixtures';

test('a pinch zooms about the midpoint of the fingers, between the scale limits', async ({
  openPosters,
  viewer,
  touchscreen,
}) => {
  await openPosters(await plainPoster({ width: 900, height: 1700 }));
  const initial = await viewer.getBounds();
  const midpoint = { x: 120, y: 300 };

  await touchscreen.drag({ from: [100, 270], to: [40, 180] }, { from: [140, 330], to: [200, 420] });
  const zoomed = await viewer.getBounds();
  expect(zoomed.width).toBeGreaterThan(2 * initial.width);
  expect((midpoint.x - zoomed.x) / zoomed.width).toBeCloseTo((midpoint.x - initial.x) / initial.width, 1.5);
  expect((midpoint.y - zoomed.y) / zoomed.height).toBeCloseTo((midpoint.y - initial.y) / initial.height, 1.5);

  await touchscreen.drag({ from: [180, 400], to: [20, 200] }, { from: [210, 440], to: [370, 640] });
  expect((await viewer.getBounds()).width).toBeCloseTo(4 * initial.width, 0);

  await touchscreen.drag({ from: [20, 100], to: [185, 410] }, { from: [370, 740], to: [205, 430] });
  expect(await viewer.getBounds()).toMatchObject({ x: 0, width: initial.width });
});

test('a pan stops at the edges of a zoomed poster, and never closes the viewer', async ({
  openPosters,
  viewer,
  touchscreen,
  page,
}) => {
  await openPosters(await plainPoster());
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await viewer.getBounds();

  await touchscreen.drag({ from: [20, 100], to: [380, 720] });
  expect(await viewer.getBounds()).toMatchObject({ x: 0, y: TOP_BAR_HEIGHT });

  await touchscreen.drag({ from: [380, 720], to: [20, 100] });
  const { x, y, width, height } = await viewer.getBounds();
  expect(x + width).toBeCloseTo(390, 0);
  expect(y + height).toBeCloseTo(844 - BOTTOM_BAR_HEIGHT, 0);
});

test('a double tap zooms in on the tapped point, and a second one zooms out', async ({
  openPosters,
  viewer,
  touchscreen,
}) => {
  await openPosters(await plainPoster());
  const initial = await viewer.getBounds();

  await touchscreen.doubleTap([100, 420]);
  await expect
    .poll(viewer.getBounds)
    .toMatchObject({ x: expect.closeTo(100 - 2.5 * 100, 0), width: expect.closeTo(2.5 * 390, 0) });

  await touchscreen.doubleTap([300, 300]);
  await expect.poll(viewer.getBounds).toEqual(initial);
});

test('a single tap toggles the controls', async ({ openPosters, viewer, touchscreen }) => {
  await openPosters(await plainPoster());
  await expect.poll(viewer.areControlsVisible).toBe(true);

  await touchscreen.tap([200, 400]);
  await expect.poll(viewer.areControlsVisible).toBe(false);

  await touchscreen.tap([200, 400]);
  await expect.poll(viewer.areControlsVisible).toBe(true);
});

test('a horizontal swipe moves between posters and stops at both ends', async ({
  openPosters,
  viewer,
  touchscreen,
  page,
}) => {
  await openPosters(...(await Promise.all(['하나', '둘', '셋'].map((line) => plainPoster({ lines: [line] })))));
  const swipes = [
    { fromX: 60, toX: 330, expectedCounter: '1 / 3' },
    { fromX: 220, toX: 180, expectedCounter: '1 / 3' },
    { fromX: 330, toX: 60, expectedCounter: '2 / 3' },
    { fromX: 330, toX: 60, expectedCounter: '3 / 3' },
    { fromX: 330, toX: 60, expectedCounter: '3 / 3' },
    { fromX: 60, toX: 330, expectedCounter: '2 / 3' },
  ];

  for (const { fromX, toX, expectedCounter } of swipes) {
    await touchscreen.drag({ from: [fromX, 400], to: [toX, 405] });
    await expect.poll(viewer.getBounds).toMatchObject({ x: 0 });
    await expect(page.getByText(expectedCounter)).toBeVisible();
  }
  await expect(viewer.poster).toHaveAccessibleName(/^Poster 2 of 3/);
});

test('a downward swipe closes the viewer only past the threshold', async ({
  openPosters,
  viewer,
  touchscreen,
  page,
}) => {
  await openPosters(await plainPoster());
  const initial = await viewer.getBounds();

  await touchscreen.drag({ from: [200, 300], to: [200, 360] });
  expect(await viewer.getBounds()).toEqual(initial);

  await touchscreen.drag({ from: [200, 300], to: [200, 600] });
  await expect(viewer.saveButton).toBeHidden();
  await expect(page.getByRole('button', { name: 'Open original' })).toBeVisible();
});

test.describe('a 1,000 × 12,000 poster', () => {
  test.beforeEach(async ({ openPosters }) =>
    openPosters(await plainPoster({ width: 1000, height: 12_000 }), await plainPoster()),
  );

  test('opens at full width from the top, as full-resolution slices', async ({ viewer }) => {
    const getImageSizes = () =>
      viewer.poster
        .locator('img')
        .evaluateAll((images: HTMLImageElement[]) => images.map((image) => [image.naturalWidth, image.naturalHeight]));

    expect(await viewer.getBounds()).toEqual({
      x: 0,
      y: TOP_BAR_HEIGHT,
      width: expect.closeTo(390, 0),
      height: expect.closeTo(12 * 390, 0),
    });
    await expect.poll(getImageSizes).toEqual(Array(6).fill([1000, 2000]));
  });

  test('scrolls both ways, and keeps its offset across a page change', async ({ viewer, touchscreen, page }) => {
    await touchscreen.drag({ from: [200, 700], to: [200, 100] });
    const scrolledDown = await viewer.getBounds();
    expect(scrolledDown.y).toBeLessThan(-400);

    await touchscreen.drag({ from: [200, 200], to: [200, 500] });
    const scrolledUp = await viewer.getBounds();
    expect(scrolledUp.y).toBeGreaterThan(scrolledDown.y + 200);

    await page.getByRole('button', { name: 'Next poster' }).click();
    await page.getByRole('button', { name: 'Previous poster' }).click();
    await expect.poll(viewer.getBounds).toEqual(scrolledUp);
  });
});
