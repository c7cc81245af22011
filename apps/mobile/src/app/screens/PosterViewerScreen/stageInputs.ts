import type { TFunction } from 'i18next';
import type { AccessibilityProps } from 'react-native';

import { doubleTapFactor, isZoomed, movedBy, pinched } from '../../../entities/posterZoom';
import type { Stage } from './useStage';

export const ZOOM_STEP = 1.6;
/** How much of the screen one step scrolls. */
const SCROLL_STEP = 0.6;
const WHEEL_DISTANCE_TO_DOUBLE = 300;

const DIRECTIONS = ['up', 'down', 'left', 'right'] as const;
type Direction = (typeof DIRECTIONS)[number];

type KeyEvent = { nativeEvent: { key: string } };
type WheelEvent = {
  nativeEvent: Record<'deltaX' | 'deltaY' | 'clientX' | 'clientY', number>;
  currentTarget: { getBoundingClientRect: () => { left: number; top: number } };
};

/** One step of a keyboard or a screen reader. As with a finger, sideways turns the page unless zoomed. */
const stepTowards = (stage: Stage, direction: Direction): void => {
  const across = Number(direction === 'right') - Number(direction === 'left');
  const down = Number(direction === 'down') - Number(direction === 'up');
  const { width, height } = stage.frame().viewport;
  if (across && !isZoomed(stage.scale.get())) stage.turnBy(across);
  else stage.glideBy({ x: -across * width * SCROLL_STEP, y: -down * height * SCROLL_STEP });
};

/**
 * View props for VoiceOver and TalkBack. Activation toggles the zoom; left unhandled, it would arrive as a single tap
 * and hide the controls.
 */
export const getScreenReaderProps = (stage: Stage, t: TFunction<'posters'>): AccessibilityProps => {
  const toggleZoom = (): void => stage.zoomBy(doubleTapFactor(stage.scale.get()));
  return {
    accessibilityActions: [
      { name: 'activate', label: t('toggleZoom') },
      ...DIRECTIONS.map((name) => ({ name, label: t(`look.${name}`) })),
    ],
    onAccessibilityTap: toggleZoom,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      actionName === 'activate' ? toggleZoom() : stepTowards(stage, actionName as Direction),
  };
};

/** View props for a keyboard and a mouse wheel, where the platform reports them. */
export const keyAndWheelProps = (stage: Stage, onClose: () => void): object => {
  const keys: Record<string, () => void> = {
    ArrowUp: () => stepTowards(stage, 'up'),
    ArrowDown: () => stepTowards(stage, 'down'),
    ArrowLeft: () => stepTowards(stage, 'left'),
    ArrowRight: () => stepTowards(stage, 'right'),
    '+': () => stage.zoomBy(ZOOM_STEP),
    '=': () => stage.zoomBy(ZOOM_STEP),
    '-': () => stage.zoomBy(1 / ZOOM_STEP),
    Escape: onClose,
  };
  return {
    onKeyDown: ({ nativeEvent }: KeyEvent) => keys[nativeEvent.key]?.(),
    onWheel: ({ nativeEvent: { deltaX, deltaY, clientX, clientY }, currentTarget }: WheelEvent) => {
      const { left, top } = currentTarget.getBoundingClientRect();
      const cursor = { x: clientX - left, y: clientY - top };
      const frame = stage.frame();
      stage.jumpTo(
        frame.scrolls
          ? movedBy(frame, stage.placement(), { x: -deltaX, y: -deltaY })
          : pinched(frame, stage.placement(), 2 ** (-deltaY / WHEEL_DISTANCE_TO_DOUBLE), cursor, cursor),
      );
    },
  };
};
