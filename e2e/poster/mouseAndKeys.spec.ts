import { expect, expectAccessible, plainPoster } from '../support';
import { test, TOP_BAR_HEIGHT } from './fixtures';

test.use({ hasTouch: false });

test.beforeEach(async ({ openPosters }) =>
  openPosters(await plainPoster(), await plainPoster({ width: 600, height: 4000 })),
);

test('a mouse zooms, pages, scrolls and closes', async ({ viewer, page }) => {
  const dragMouse = async (fromX: number, fromY: number, toX: number, toY: number) => {
    await page.mouse.move(fromX, fromY);
    await page.mouse.down();
    await page.mouse.move(toX, toY, { steps: 10 });
    await page.mouse.up();
  };

  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, -300);
  await expect.poll(viewer.getBounds).toMatchObject({ x: expect.closeTo(-100, 0), width: expect.closeTo(780, 0) });
  await dragMouse(100, 400, 350, 400);
  expect((await viewer.getBounds()).x).toBe(0);
  await page.mouse.dblclick(200, 400);
  await expect.poll(viewer.getBounds).toMatchObject({ width: expect.closeTo(390, 0) });

  await dragMouse(330, 400, 60, 400);
  await expect(page.getByText('2 / 2')).toBeVisible();
  await page.mouse.wheel(0, 500);
  await expect.poll(viewer.getBounds).toMatchObject({ x: 0, y: TOP_BAR_HEIGHT - 500 });
  await page.mouse.wheel(0, -900);
  await expect.poll(viewer.getBounds).toMatchObject({ y: TOP_BAR_HEIGHT });

  await dragMouse(200, 200, 200, 600);
  await expect(viewer.saveButton).toBeHidden();
});

test('a keyboard zooms, pages, scrolls and closes', async ({ viewer, page }) => {
  await page.keyboard.press('+');
  await expect.poll(viewer.getBounds).toMatchObject({ width: expect.closeTo(624, 0) });
  await page.keyboard.press('ArrowLeft');
  await expect.poll(viewer.getBounds).toMatchObject({ x: 0 });
  await page.keyboard.press('-');
  await expect.poll(viewer.getBounds).toMatchObject({ width: expect.closeTo(390, 0) });

  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('2 / 2')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await expect.poll(async () => (await viewer.getBounds()).y).toBeLessThan(-400);

  await page.getByRole('button', { name: 'Previous poster' }).press('Enter');
  await expect(page.getByText('1 / 2')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(viewer.saveButton).toBeHidden();
});

test('labelled buttons do what the gestures do, and are disabled at the limits', async ({ viewer, page }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await expectAccessible(page);
  await expect(getButton('Zoom out')).toBeDisabled();
  await expect(getButton('Previous poster')).toBeDisabled();

  for (const width of [624, 998.4, 1560]) {
    await getButton('Zoom in').click();
    await expect.poll(viewer.getBounds).toMatchObject({ width: expect.closeTo(width, 0) });
  }
  await expect(getButton('Zoom in')).toBeDisabled();

  await getButton('Next poster').click();
  await expect(viewer.poster).toHaveAccessibleName(/^Poster 2 of 2/);
  await expect(getButton('Next poster')).toBeDisabled();
  await expect(getButton('Zoom out')).toBeDisabled();

  await getButton('Close').click();
  await expect(getButton('Open original')).toBeVisible();
});
