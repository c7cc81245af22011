import { act, renderHook } from '@testing-library/react-native';

import { getScreenReaderProps } from '../src/app/screens/PosterViewerScreen/stageInputs';
import { useStage } from '../src/app/screens/PosterViewerScreen/useStage';
import { frameOf } from '../src/entities/posterZoom';

const TALL_FRAME = frameOf({ width: 1000, height: 12_000 }, { width: 400, height: 800, top: 100, bottom: 100 });

let stage, props, onPageChange;

const finishAnimations = () => act(() => jest.advanceTimersByTime(1_000));
const performAction = (actionName) => {
  props.onAccessibilityAction({ nativeEvent: { actionName } });
  finishAnimations();
};

beforeEach(() => {
  jest.useFakeTimers();
  onPageChange = jest.fn();
  stage = renderHook(() => useStage([TALL_FRAME, TALL_FRAME], 0, onPageChange)).result.current;
  props = getScreenReaderProps(stage, jest.fn() as never);
});

test('TalkBack’s activate action toggles the zoom', () => {
  performAction('activate');
  expect(stage.scale.get()).toBe(2.5);

  performAction('activate');
  expect(stage.scale.get()).toBe(1);
});

test('VoiceOver’s double tap zooms in', () => {
  props.onAccessibilityTap();
  finishAnimations();
  expect(stage.scale.get()).toBe(2.5);
});

test('"down" scrolls by 60% of the viewport', () => {
  performAction('down');
  expect(stage.y.get()).toBe(100 - 0.6 * 800);
});

test('"right" moves to the next poster when not zoomed', () => {
  performAction('right');
  expect(onPageChange).toHaveBeenCalledWith(1);
});

test('"right" pans when zoomed', () => {
  performAction('activate');
  const initialX = stage.x.get();

  performAction('right');
  expect(stage.x.get()).toBe(initialX - 0.6 * 400);
  expect(onPageChange).not.toHaveBeenCalled();
});
