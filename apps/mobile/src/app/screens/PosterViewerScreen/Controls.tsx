import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { isZoomed } from '../../../entities/posterZoom';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MAX_BAR_FONT_SCALE, radius, TOUCH_TARGET } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { ZOOM_STEP } from './stageInputs';
import { StepButton } from './StepButton';
import { GLIDE, type Stage } from './useStage';

export const TOP_BAR_HEIGHT = 48;
export const BOTTOM_BAR_HEIGHT = 72;
const TOOLBAR_MARGIN = 12;

type Props = {
  stage: Stage;
  page: number;
  total: number;
  maxScale: number;
  shown: boolean;
  onClose: () => void;
  onFocusLost: () => void;
  /** The main action, between the zoom buttons. */
  children: ReactNode;
};

/** A button for everything that a gesture does. */
export const Controls = ({ stage, page, total, maxScale, shown, onClose, onFocusLost, children }: Props): ReactNode => {
  const { scale, pull, turnBy, zoomBy } = stage;
  const { t } = useTranslation(['posters', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const [zoom, setZoom] = useState<'none' | 'some' | 'full'>('none');
  useAnimatedReaction(
    () => {
      if (!isZoomed(scale.get())) return 'none';
      return scale.get() < maxScale ? 'some' : 'full';
    },
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoom, now);
    },
  );
  const fading = useAnimatedStyle(() => ({ opacity: withTiming(shown && pull.get() === 0 ? 1 : 0, GLIDE) }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.controls, !shown && styles.untouchable]}>
      <Animated.View style={[styles.top, { paddingTop: insets.top }, fading]}>
        <View style={[StyleSheet.absoluteFill, styles.shade]} />
        <IconButton icon={X} size={24} color="onViewer" label={t('common:close')} onPress={() => onClose()} />
        <View style={styles.pager}>
          {total > 1 && (
            <>
              <StepButton
                icon={ChevronLeft}
                label={t('previous')}
                disabled={page === 0}
                onPress={() => turnBy(-1)}
                onFocusLost={onFocusLost}
              />
              <AppText
                aria-live="polite"
                weight="medium"
                color="onViewer"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.count}
              >
                {`${page + 1} / ${total}`}
              </AppText>
              <StepButton
                icon={ChevronRight}
                label={t('next')}
                disabled={page === total - 1}
                onPress={() => turnBy(1)}
                onFocusLost={onFocusLost}
              />
            </>
          )}
        </View>
      </Animated.View>
      <Animated.View style={[styles.toolbar, { marginBottom: insets.bottom + TOOLBAR_MARGIN }, fading]}>
        <StepButton
          icon={ZoomOut}
          label={t('zoomOut')}
          disabled={zoom === 'none'}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
          onFocusLost={onFocusLost}
        />
        {children}
        <StepButton
          icon={ZoomIn}
          label={t('zoomIn')}
          disabled={zoom === 'full'}
          onPress={() => zoomBy(ZOOM_STEP)}
          onFocusLost={onFocusLost}
        />
      </Animated.View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  top: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  shade: { opacity: 0.82, backgroundColor: colors.viewer },
  pager: {
    flex: 1,
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: TOUCH_TARGET,
  },
  count: { fontVariant: ['tabular-nums'] },
  toolbar: {
    maxWidth: '96%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.toast,
  },
}));
