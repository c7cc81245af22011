import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { isZoomed } from '../../../entities/posterZoom';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { radius, TOUCH_TARGET } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { ZOOM_STEP } from './stageInputs';
import { GLIDE, type Stage } from './useStage';

export const TOP_BAR_HEIGHT = 48;
export const BOTTOM_BAR_HEIGHT = 72;

type Props = {
  stage: Stage;
  page: number;
  total: number;
  maxScale: number;
  shown: boolean;
  onClose: () => void;
  /** The main action, between the zoom buttons. */
  children: ReactNode;
};

const Control = (props: ComponentProps<typeof IconButton>): ReactNode => (
  <IconButton color="onViewer" size={20} {...props} />
);

/** A button for everything that a gesture does. */
export const Controls = ({ stage, page, total, maxScale, shown, onClose, children }: Props): ReactNode => {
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
    <Animated.View style={[StyleSheet.absoluteFill, styles.controls, !shown && styles.untouchable, fading]}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <View style={[StyleSheet.absoluteFill, styles.shade]} />
        <Control icon={X} size={24} label={t('common:close')} onPress={() => onClose()} />
        <View style={styles.pager}>
          {total > 1 && (
            <>
              <Control icon={ChevronLeft} label={t('previous')} disabled={page === 0} onPress={() => turnBy(-1)} />
              <AppText aria-live="polite" weight="medium" color="onViewer" style={styles.count}>
                {`${page + 1} / ${total}`}
              </AppText>
              <Control icon={ChevronRight} label={t('next')} disabled={page === total - 1} onPress={() => turnBy(1)} />
            </>
          )}
        </View>
      </View>
      <View style={[styles.bottom, { marginBottom: insets.bottom }]}>
        <Control
          icon={ZoomOut}
          label={t('zoomOut')}
          disabled={zoom === 'none'}
          style={styles.round}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        {children}
        <Control
          icon={ZoomIn}
          label={t('zoomIn')}
          disabled={zoom === 'full'}
          style={styles.round}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </Animated.View>
  );
};

const useStyles = themedStyles((colors) => ({
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  top: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  shade: { opacity: 0.72, backgroundColor: colors.viewer },
  pager: {
    flex: 1,
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: TOUCH_TARGET,
  },
  count: { fontVariant: ['tabular-nums'] },
  bottom: {
    maxWidth: '100%',
    minHeight: BOTTOM_BAR_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  round: { borderRadius: radius.pill, backgroundColor: colors.viewerControl },
}));
