import fc from 'fast-check';

import {
  dismisses,
  doubleTapFactor,
  dragFor,
  frameOf,
  movedBy,
  openingPlacement,
  pagesTurned,
  pinched,
} from '../../src/entities/posterZoom';

fc.configureGlobal({ seed: 5, numRuns: 300 });

const EPSILON = 1e-6;
const VIEWPORT = { width: 390, height: 844, top: 95, bottom: 106 };

const generateInteger = (min, max) => fc.integer({ min, max });
const frames = fc
  .tuple(
    fc.record({ width: generateInteger(80, 7000), height: generateInteger(80, 20_000) }),
    fc.record({
      width: generateInteger(320, 1200),
      height: generateInteger(320, 1200),
      top: generateInteger(48, 110),
      bottom: generateInteger(72, 110),
    }),
  )
  .map(([poster, viewport]) => frameOf(poster, viewport));
const points = fc.record({ x: generateInteger(-1500, 1500), y: generateInteger(-1500, 1500) });
const gestures = fc.array(
  fc.tuple(
    generateInteger(1, 500).map((percent) => percent / 100),
    points,
    points,
  ),
);

const applyGestures = (frame, steps) =>
  steps.reduce(
    (placement, [factor, from, to]) => movedBy(frame, pinched(frame, placement, factor, from, from), to),
    openingPlacement(frame),
  );

const expectCoveredOrCentred = (start, length, from, to) => {
  if (length < to - from) return expect(start - from).toBeCloseTo(to - start - length);
  expect(start).toBeLessThanOrEqual(from + EPSILON);
  expect(start + length).toBeGreaterThanOrEqual(to - EPSILON);
};

test('a poster opens whole, or at full width from its top when it is long', () => {
  fc.assert(
    fc.property(frames, (frame) => {
      const { x, y } = openingPlacement(frame);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(-EPSILON);
      expect(x + frame.width).toBeLessThanOrEqual(frame.viewport.width + EPSILON);
      if (frame.scrolls) expect(frame.width).toBe(frame.viewport.width);
      else expect(y + frame.height).toBeLessThanOrEqual(frame.viewport.height + EPSILON);
    }),
  );
});

test('no series of gestures takes the zoom past its limits or the view off the poster', () => {
  fc.assert(
    fc.property(frames, gestures, (frame, steps) => {
      const { scale, x, y } = applyGestures(frame, steps);
      const { width, height, top, bottom } = frame.viewport;
      expect(scale).toBeGreaterThanOrEqual(1);
      expect(scale).toBeLessThanOrEqual(frame.maxScale);
      expectCoveredOrCentred(x, frame.width * scale, 0, width);
      expectCoveredOrCentred(y, frame.height * scale, top, height - bottom);
    }),
  );
});

test('zooming in keeps the focal point fixed, also when it meets the limit', () => {
  const frame = frameOf({ width: 1000, height: 12_000 }, VIEWPORT);
  const focalPoints = fc.record({ x: generateInteger(0, 390), y: generateInteger(95, 738) });
  fc.assert(
    fc.property(gestures, focalPoints, generateInteger(100, 900), (steps, focalPoint, percent) => {
      const before = applyGestures(frame, steps);
      const zoomed = pinched(frame, before, percent / 100, focalPoint, focalPoint);
      expect(zoomed.scale).toBeCloseTo(Math.min((before.scale * percent) / 100, frame.maxScale));
      expect((focalPoint.x - zoomed.x) / zoomed.scale).toBeCloseTo((focalPoint.x - before.x) / before.scale);
      expect((focalPoint.y - zoomed.y) / zoomed.scale).toBeCloseTo((focalPoint.y - before.y) / before.scale);
    }),
  );
});

test('a double tap zooms in, and the next one resets the scale', () => {
  fc.assert(
    fc.property(frames, points, (frame, focalPoint) => {
      const applyDoubleTap = (placement) =>
        pinched(frame, placement, doubleTapFactor(placement.scale), focalPoint, focalPoint);
      expect(applyDoubleTap(openingPlacement(frame)).scale).toBe(2.5);
      expect(applyDoubleTap(applyDoubleTap(openingPlacement(frame))).scale).toBe(1);
    }),
  );
});

test.each([600, 1000, 2048])('at full zoom each pixel of a poster %i wide has at least a point', (width) => {
  const frame = frameOf({ width, height: width * 1.4 }, { ...VIEWPORT, width: 320 });
  expect(frame.width * frame.maxScale).toBeGreaterThanOrEqual(width);
});

test('a drag turns or closes only when not zoomed, and closes a long poster only from its top', () => {
  const frame = frameOf({ width: 1000, height: 12_000 }, VIEWPORT);
  const top = openingPlacement(frame);
  const directions = [
    { x: 1, y: 9 },
    { x: 1, y: -9 },
    { x: -9, y: 1 },
  ];
  const classifyDrags = (placement) => directions.map((direction) => dragFor(frame, placement, direction));

  expect(classifyDrags(top)).toEqual(['dismiss', 'move', 'turn']);
  expect(classifyDrags({ ...top, y: -300 })).toEqual(['move', 'move', 'turn']);
  expect(classifyDrags({ ...top, scale: 2 })).toEqual(['move', 'move', 'move']);
});

test.each([
  ['a long drag', 200, 0, true],
  ['a short flick', 30, 900, true],
  ['a short drag', 60, 0, false],
  ['a long drag flicked back', 200, -3000, false],
])('%s of %i points at %i a second commits: %s', (_name, distance, velocity, commits) => {
  expect(dismisses(distance, velocity)).toBe(commits);
  expect(pagesTurned(distance, velocity, 390)).toBe(commits ? -1 : 0);
  expect(pagesTurned(-distance, -velocity, 390)).toBe(commits ? 1 : 0);
});
