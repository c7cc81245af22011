import { type Poster, SLICE_MAX_SIDE } from '@kkachi/api';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Frame } from '../../../entities/posterZoom';
import { PosterPicture } from '../../components/PosterPicture';
import { usePosterLoad } from '../../components/PosterPicture/usePosterLoad';
import { radius } from '../../styles/metrics';
import { themedStyles, useColors } from '../../styles/theme';
import { getScreenReaderProps } from './stageInputs';
import type { Stage } from './useStage';

const PAGE_GAP = 16;
/** How much smaller a poster would be if it were pulled down the whole screen. */
const PULL_SHRINK = 0.3;

export type PageFailure = { retry: () => void };

type Props = {
  poster: Poster;
  label: string;
  frame: Frame;
  index: number;
  isCurrent: boolean;
  stage: Stage;
  /** Called when the current page fails to load, and with `undefined` when that no longer holds. */
  onFailureChange: (failure: PageFailure | undefined) => void;
};

export const PosterPage = ({ poster, label, frame, index, isCurrent, stage, onFailureChange }: Props): ReactNode => {
  const { scale, x, y, page, track, pull, parked } = stage;
  const { viewport } = frame;
  const { t } = useTranslation(['posters', 'common']);
  const styles = useStyles();
  const { onViewer } = useColors();
  const load = usePosterLoad(poster, { onlyTop: !isCurrent });

  const hasFailed = isCurrent && load.status === 'failed';
  useEffect(() => {
    if (!hasFailed) return;
    onFailureChange({ retry: load.retry });
    return () => onFailureChange(undefined);
  }, [hasFailed, load.retry, onFailureChange]);

  // iOS decodes an image for the size of its view, so the view has room for every pixel and is scaled down to fit.
  const drawnWidth = Math.max(frame.width, Math.min(poster.width, SLICE_MAX_SIDE) / PixelRatio.get());
  const fit = frame.width / drawnWidth;

  const sliding = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - track.get()) * (viewport.width + PAGE_GAP) },
      { translateY: pull.get() },
      { scale: 1 - (PULL_SHRINK * pull.get()) / viewport.height },
    ],
  }));
  const zooming = useAnimatedStyle(() => {
    const at = page.get() === index ? { scale: scale.get(), x: x.get(), y: y.get() } : parked.get()[index]!;
    return { transform: [{ translateX: at.x }, { translateY: at.y }, { scale: at.scale * fit }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, styles.page, sliding]}>
      <Animated.View
        accessible
        role="img"
        aria-label={label}
        {...getScreenReaderProps(stage, t)}
        style={[styles.poster, zooming]}
      >
        <PosterPicture poster={poster} width={drawnWidth} load={load} />
      </Animated.View>
      {isCurrent && load.status === 'loading' && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label={t('common:loading')} color={onViewer} />
        </View>
      )}
    </Animated.View>
  );
};

const useStyles = themedStyles((colors) => ({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  poster: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top', backgroundColor: colors.viewerControl },
  spinner: { padding: 12, borderRadius: radius.pill, backgroundColor: colors.viewerControl },
}));
