import type { ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { interpolate, useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getNextMonth, getPreviousMonth, type KstMonth } from '../../../entities/kstMonth';
import { MOTION_MS } from '../../styles/metrics';

const ACTIVATION_DISTANCE = 12;
const SWIPE_THRESHOLD = 48;
const SLIDE_DISTANCE = 64;
const DRAG_DAMPING = 0.5;

type MonthPaging = {
  showPreviousMonth: () => void;
  showNextMonth: () => void;
  swipeGesture: PanGesture;
  slideStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
};

export const useMonthPaging = (month: KstMonth, onChangeMonth: (month: KstMonth) => void): MonthPaging => {
  const offsetX = useSharedValue(0);

  const slideToMonth = (targetMonth: KstMonth, startOffsetX: number): void => {
    onChangeMonth(targetMonth);
    offsetX.set(withSequence(withTiming(startOffsetX, { duration: 0 }), withTiming(0, { duration: MOTION_MS })));
  };
  const showPreviousMonth = (): void => slideToMonth(getPreviousMonth(month), -SLIDE_DISTANCE);
  const showNextMonth = (): void => slideToMonth(getNextMonth(month), SLIDE_DISTANCE);

  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => offsetX.set(translationX * DRAG_DAMPING),
    onDeactivate: ({ translationX }) => {
      if (translationX > SWIPE_THRESHOLD) scheduleOnRN(showPreviousMonth);
      else if (translationX < -SWIPE_THRESHOLD) scheduleOnRN(showNextMonth);
      else offsetX.set(withTiming(0, { duration: MOTION_MS }));
    },
  });
  const slideStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: interpolate(Math.abs(offsetX.get()), [0, SLIDE_DISTANCE], [1, 0.2], 'clamp'),
    transform: [{ translateX: offsetX.get() }],
  }));

  return { showPreviousMonth, showNextMonth, swipeGesture, slideStyle };
};
