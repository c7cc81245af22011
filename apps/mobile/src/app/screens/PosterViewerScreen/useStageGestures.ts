import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  dismisses,
  doubleTapFactor,
  type Drag,
  dragFor,
  movedBy,
  pagesTurned,
  pinched,
  type Point,
  rangesOf,
} from '../../../entities/posterZoom';
import { GLIDE, type Stage } from './useStage';

const TAP_SLOP = 10;
const DOUBLE_TAP_SLOP = 32;
const DOUBLE_TAP_GAP_MS = 280;
/** A drag's direction is known once it has come this far. */
const DIRECTION_DISTANCE = 4;

export const useStageGestures = (stage: Stage, onTap: () => void, onDismiss: () => void): ComposedGesture => {
  const { scale, x, y, page, track, pull, frame, placement, jumpTo, zoomBy, turnBy } = stage;
  const drag = useSharedValue<Drag | null>(null);
  const lastFocus = useSharedValue<Point | null>(null);
  const coasting = useSharedValue(false);

  const settle = (): void => {
    'worklet';
    turnBy(0);
    pull.set(withTiming(0, GLIDE));
  };

  const pinch = usePinchGesture({
    // The focal point is discontinuous when the pointer count changes.
    onTouchesDown: () => lastFocus.set(null),
    onTouchesUp: () => lastFocus.set(null),
    onActivate: () => {
      drag.set('move');
      settle();
    },
    onUpdate: ({ focalX, focalY, scaleChange, numberOfPointers }) => {
      if (numberOfPointers === 1) return;
      const focus = { x: focalX, y: focalY };
      jumpTo(pinched(frame(), placement(), scaleChange, lastFocus.get() ?? focus, focus));
      lastFocus.set(focus);
    },
    onFinalize: () => lastFocus.set(null),
  });

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: TAP_SLOP,
    onBegin: () => {
      drag.set(null);
      // A finger stops a coasting poster. Setting a value ends its animation.
      if (coasting.get()) jumpTo(placement());
      coasting.set(false);
    },
    onUpdate: ({ translationX, translationY, changeX, changeY, numberOfPointers }) => {
      if (!drag.get() && Math.hypot(translationX, translationY) >= DIRECTION_DISTANCE) {
        drag.set(numberOfPointers > 1 ? 'move' : dragFor(frame(), placement(), { x: translationX, y: translationY }));
      }
      const pinchMovesIt = numberOfPointers > 1 && lastFocus.get() !== null;
      if (drag.get() === 'move' && !pinchMovesIt) jumpTo(movedBy(frame(), placement(), { x: changeX, y: changeY }));
      if (drag.get() === 'dismiss') pull.set(Math.max(0, translationY));
      if (drag.get() === 'turn') track.set(page.get() - translationX / frame().viewport.width);
    },
    onDeactivate: ({ translationX, velocityX, velocityY, canceled }) => {
      if (canceled) return settle();
      if (drag.get() === 'turn') return turnBy(pagesTurned(translationX, velocityX, frame().viewport.width));
      if (drag.get() === 'dismiss') return dismisses(pull.get(), velocityY) ? scheduleOnRN(onDismiss) : settle();
      const ranges = rangesOf(frame(), scale.get());
      coasting.set(true);
      x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
      y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_GAP_MS,
    maxDistance: DOUBLE_TAP_SLOP,
    onActivate: (tap) => zoomBy(doubleTapFactor(scale.get()), { x: tap.x, y: tap.y }),
  });
  const singleTap = useTapGesture({ maxDistance: TAP_SLOP, onActivate: () => scheduleOnRN(onTap) });

  return useCompetingGestures(useSimultaneousGestures(pinch, pan), useExclusiveGestures(doubleTap, singleTap));
};
