import { renderHook } from '@testing-library/react-native';
import { isSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';

import { useStage } from '../src/app/screens/PosterViewerScreen/useStage';
import { useStageGestures } from '../src/app/screens/PosterViewerScreen/useStageGestures';
import { frameOf } from '../src/entities/posterZoom';

// Each hook returns its arguments, so the composed gesture is a tree of the app's callbacks.
jest.mock(
  'react-native-gesture-handler',
  () =>
    new Proxy(
      {},
      {
        get:
          () =>
          (...args) =>
            args,
      },
    ),
);

const LIBRARY_FUNCTIONS = new Set<unknown>([scheduleOnRN, withDecay, withTiming]);

/** Walks `value`, and the closure of each worklet in it, collecting the functions that the UI runtime cannot call. */
const findNonWorklets = (value) => {
  if (typeof value === 'function') {
    if (LIBRARY_FUNCTIONS.has(value)) return [];
    return isWorkletFunction(value) ? findNonWorklets(value.__closure) : [value];
  }
  if (typeof value !== 'object' || value === null || isSharedValue(value)) return [];
  return Object.values(value).flatMap(findNonWorklets);
};

// A browser has one runtime, so only a phone would crash on a missing 'worklet' directive.
test('gesture callbacks capture only worklets, apart from the callbacks that they schedule on the JS thread', () => {
  const [onTurn, onTap, onDismiss] = [jest.fn(), jest.fn(), jest.fn()];
  const frames = [frameOf({ width: 900, height: 1200 }, { width: 390, height: 844, top: 95, bottom: 106 })];

  const { result } = renderHook(() => useStageGestures(useStage(frames, 0, onTurn), onTap, onDismiss));

  expect(new Set(findNonWorklets(result.current))).toEqual(new Set([onTurn, onTap, onDismiss]));
});
