import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type Frame,
  movedBy,
  openingPlacement,
  pinched,
  type Placement,
  type Point,
} from '../../../entities/posterZoom';
import { MOTION_MS } from '../../styles/metrics';

export const GLIDE = { duration: MOTION_MS };

/** Where the posters are, and the ways to move them. Each function is a worklet that either thread may call. */
export type Stage = Record<keyof Placement, SharedValue<number>> & {
  page: SharedValue<number>;
  /** The page in view, with a fraction while it is being turned. */
  track: SharedValue<number>;
  /** How far the poster has been pulled down towards closing. */
  pull: SharedValue<number>;
  frame: () => Frame;
  placement: () => Placement;
  /** Where each poster was left, so that a long one keeps its place. */
  parked: SharedValue<Placement[]>;
  jumpTo: (placement: Placement) => void;
  glideBy: (change: Point) => void;
  zoomBy: (factor: number, about?: Point) => void;
  turnBy: (pages: number) => void;
};

export const useStage = (frames: Frame[], firstPage: number, onTurn: (page: number) => void): Stage => {
  const openings = frames.map((frame) => openingPlacement(frame));
  const parked = useSharedValue(openings);
  const page = useSharedValue(firstPage);
  const track = useSharedValue(firstPage);
  const pull = useSharedValue(0);
  const scale = useSharedValue(1);
  const x = useSharedValue(openings[firstPage]!.x);
  const y = useSharedValue(openings[firstPage]!.y);

  const frame = (): Frame => {
    'worklet';
    return frames[page.get()]!;
  };
  const placement = (): Placement => {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  };
  const jumpTo = (target: Placement): void => {
    'worklet';
    scale.set(target.scale);
    x.set(target.x);
    y.set(target.y);
  };
  const glideTo = (target: Placement): void => {
    'worklet';
    scale.set(withTiming(target.scale, GLIDE));
    x.set(withTiming(target.x, GLIDE));
    y.set(withTiming(target.y, GLIDE));
  };
  const glideBy = (change: Point): void => {
    'worklet';
    glideTo(movedBy(frame(), placement(), change));
  };
  const zoomBy = (factor: number, about?: Point): void => {
    'worklet';
    const { viewport } = frame();
    const spot = about ?? { x: viewport.width / 2, y: viewport.height / 2 };
    glideTo(pinched(frame(), placement(), factor, spot, spot));
  };
  const turnBy = (pages: number): void => {
    'worklet';
    const from = page.get();
    const to = frames[from + pages] ? from + pages : from;
    track.set(withTiming(to, GLIDE));
    if (to === from) return;
    const corner = { x: 0, y: frame().viewport.top };
    const left = pinched(frame(), placement(), 0, corner, corner);
    parked.set(parked.get().map((held, index) => (index === from ? left : held)));
    page.set(to);
    jumpTo(parked.get()[to]!);
    scheduleOnRN(onTurn, to);
  };

  return { scale, x, y, page, track, pull, parked, frame, placement, jumpTo, glideBy, zoomBy, turnBy };
};
