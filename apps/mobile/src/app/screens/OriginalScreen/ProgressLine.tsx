import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_MS } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';

// Something shows from the first moment, before the site has answered.
const LEAST_PERCENT = 12;

export const ProgressLine = ({ progress }: { progress: number }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.max(Math.round(progress * 100), LEAST_PERCENT);
  const growing = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, { duration: MOTION_MS }) }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-valuenow={percent}
      style={[styles.line, growing]}
    />
  );
};

const useStyles = themedStyles((colors) => ({
  line: { position: 'absolute', top: 0, left: 0, height: 3, backgroundColor: colors.accent },
}));
