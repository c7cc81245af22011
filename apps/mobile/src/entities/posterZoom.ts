// Gestures call these on the UI thread, so each is a worklet and uses only what stands above it.

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** The screen, and how much of its top and bottom the controls cover. */
export type Viewport = Size & { top: number; bottom: number };

/** How one poster sits in the viewport. `width` and `height` are its size when not zoomed. */
export type Frame = Size & { viewport: Viewport; maxScale: number; scrolls: boolean };

/** The zoom, and where on the screen the poster's top left corner is. */
export type Placement = Point & { scale: number };

export type Drag = 'move' | 'turn' | 'dismiss';

/** Shown whole, a poster taller than this many widths would be too narrow to read. */
const SCROLLS_FROM_TALLNESS = 2;
const MAX_POINTS_PER_PIXEL = 1.5;
const SCALE_LIMIT = { least: 4, most: 8 };
const DOUBLE_TAP_SCALE = 2.5;
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.15;
const DISMISS_DISTANCE = 120;

const clamp = (value: number, [least, most]: [number, number]): number => {
  'worklet';
  return Math.min(Math.max(value, least), most);
};

export const frameOf = (poster: Size, viewport: Viewport): Frame => {
  const tallness = poster.height / poster.width;
  const scrolls = tallness > SCROLLS_FROM_TALLNESS;
  // A whole poster is centred between the controls, and may reach under them but not off the screen.
  const mostHeight = viewport.height - Math.abs(viewport.top - viewport.bottom);
  const width = scrolls ? viewport.width : Math.min(viewport.width, mostHeight / tallness);
  const maxScale = clamp((poster.width * MAX_POINTS_PER_PIXEL) / width, [SCALE_LIMIT.least, SCALE_LIMIT.most]);
  return { width, height: width * tallness, viewport, maxScale, scrolls };
};

const rangeAlong = (length: number, from: number, to: number): [number, number] => {
  'worklet';
  const spare = to - from - length;
  return spare > 0 ? [from + spare / 2, from + spare / 2] : [from + spare, from];
};

/** Where the corner may be. A side that fits is centred; a longer one can bring each end clear of the controls. */
export const rangesOf = ({ width, height, viewport }: Frame, scale: number): Record<keyof Point, [number, number]> => {
  'worklet';
  return {
    x: rangeAlong(width * scale, 0, viewport.width),
    y: rangeAlong(height * scale, viewport.top, viewport.height - viewport.bottom),
  };
};

export const movedBy = (frame: Frame, { scale, x, y }: Placement, change: Point): Placement => {
  'worklet';
  const ranges = rangesOf(frame, scale);
  return { scale, x: clamp(x + change.x, ranges.x), y: clamp(y + change.y, ranges.y) };
};

export const openingPlacement = (frame: Frame): Placement => {
  'worklet';
  const ranges = rangesOf(frame, 1);
  return { scale: 1, x: ranges.x[1], y: frame.scrolls ? ranges.y[1] : (ranges.y[0] + ranges.y[1]) / 2 };
};

/** Zooms by `factor`, and carries the spot that was under `from` to `to`, as far as the poster's edges allow. */
export const pinched = (frame: Frame, placement: Placement, factor: number, from: Point, to: Point): Placement => {
  'worklet';
  const scale = clamp(placement.scale * factor, [1, frame.maxScale]);
  const growth = scale / placement.scale;
  return movedBy(frame, { scale, x: (placement.x - from.x) * growth, y: (placement.y - from.y) * growth }, to);
};

export const isZoomed = (scale: number): boolean => {
  'worklet';
  return scale > 1.02;
};

export const doubleTapFactor = (scale: number): number => {
  'worklet';
  return isZoomed(scale) ? 0 : DOUBLE_TAP_SCALE / scale;
};

/** What a one-finger drag that set off in `direction` is for. */
export const dragFor = (frame: Frame, { scale, y }: Placement, direction: Point): Drag => {
  'worklet';
  if (isZoomed(scale)) return 'move';
  if (Math.abs(direction.x) > Math.abs(direction.y)) return 'turn';
  const atTop = !frame.scrolls || y >= rangesOf(frame, scale).y[1] - 1;
  return direction.y > 0 && atTop ? 'dismiss' : 'move';
};

/** How many pages a sideways drag turns when it is let go: -1, 0 or 1. */
export const pagesTurned = (distance: number, velocity: number, pageWidth: number): number => {
  'worklet';
  const reach = distance + velocity * FLICK_SECONDS;
  return Math.abs(reach) > pageWidth / 4 && reach * distance > 0 ? -Math.sign(reach) : 0;
};

export const dismisses = (distance: number, velocity: number): boolean => {
  'worklet';
  return distance > 0 && distance + velocity * FLICK_SECONDS > DISMISS_DISTANCE;
};
