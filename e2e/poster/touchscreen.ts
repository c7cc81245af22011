import type { Page } from '@playwright/test';

type Point = [x: number, y: number];
type TouchPath = { from: Point; to: Point };

const MOVE_COUNT = 12;
/** The velocity tracker discards samples this far apart, so a drag ends without momentum on any machine. */
const MOVE_INTERVAL_SECONDS = 0.1;

/** Dispatches real multi-touch events through Chromium's input pipeline. */
export const createTouchscreen = async (page: Page) => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[] = [], timestamp?: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });

  // Queued without awaiting each event, so that a slow machine cannot exceed the tap timeouts.
  const tap = (point: Point) => Promise.all([dispatchTouch('touchStart', [point]), dispatchTouch('touchEnd')]);

  /** Moves one finger along each of `paths`. */
  const drag = async (...paths: TouchPath[]) => {
    const startTime = Date.now() / 1000 - MOVE_COUNT * MOVE_INTERVAL_SECONDS;
    for (let index = 0; index <= MOVE_COUNT; index++) {
      const interpolate = (start: number, end: number) => start + ((end - start) * index) / MOVE_COUNT;
      const points = paths.map(({ from, to }): Point => [interpolate(from[0], to[0]), interpolate(from[1], to[1])]);
      await dispatchTouch(index === 0 ? 'touchStart' : 'touchMove', points, startTime + index * MOVE_INTERVAL_SECONDS);
    }
    await dispatchTouch('touchEnd');
  };

  return { tap, drag, doubleTap: (point: Point) => Promise.all([tap(point), tap(point)]) };
};
