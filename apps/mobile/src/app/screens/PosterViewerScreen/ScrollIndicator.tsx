import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Frame } from '../../../entities/posterZoom';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import type { Stage } from './useStage';

const INDICATOR_HEIGHT = 56;
const TRACK_INSET = 6;

/** Shows the scroll offset of a poster that is taller than the viewport. */
export const ScrollIndicator = ({ frame, stage }: { frame: Frame; stage: Stage }): ReactNode => {
  const { scale, y, pull } = stage;
  const { viewport, height } = frame;
  const styles = useStyles();
  const visibleHeight = viewport.height - viewport.top - viewport.bottom;
  const trackLength = visibleHeight - INDICATOR_HEIGHT - 2 * TRACK_INSET;

  const positionStyle = useAnimatedStyle(() => {
    const scrollRange = height * scale.get() - visibleHeight;
    const progress = scrollRange > 0 ? (viewport.top - y.get()) / scrollRange : 0;
    return {
      opacity: scrollRange > 0 && pull.get() === 0 ? 1 : 0,
      transform: [{ translateY: viewport.top + TRACK_INSET + progress * trackLength }],
    };
  });

  return <Animated.View style={[styles.indicator, positionStyle]} />;
};

const useStyles = themedStyles((colors) => ({
  // A dark fill with a light border is visible on any poster.
  indicator: {
    position: 'absolute',
    top: 0,
    right: 3,
    width: 6,
    height: INDICATOR_HEIGHT,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.onViewer,
    backgroundColor: colors.viewerControl,
    pointerEvents: 'none',
  },
}));
