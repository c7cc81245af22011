import type { Poster } from '@kkachi/api';
import { type ReactNode, useCallback, useEffect, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { frameOf, type Size } from '../../../entities/posterZoom';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PosterFailure } from '../../components/PosterPicture/PosterFailure';
import { usePosterLabel } from '../../components/PosterPicture/usePosterLabel';
import { themedStyles } from '../../styles/theme';
import { BOTTOM_BAR_HEIGHT, Controls, TOP_BAR_HEIGHT } from './Controls';
import { type PageFailure, PosterPage } from './PosterPage';
import { SaveButton } from './SaveButton';
import { ScrollIndicator } from './ScrollIndicator';
import { keyAndWheelProps } from './stageInputs';
import { useAlbumSaving } from './useAlbumSaving';
import { useStage } from './useStage';
import { useStageGestures } from './useStageGestures';

type Props = { posters: Poster[]; size: Size; page: number; onTurn: (page: number) => void; onClose: () => void };

export const Gallery = ({ posters, size, page, onTurn, onClose }: Props): ReactNode => {
  const { t } = useTranslation('posters');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const labelOf = usePosterLabel(posters);
  const saving = useAlbumSaving(posters[page]!.url);
  const [controlsShown, toggleControls] = useReducer((shown) => !shown, true);
  const [failure, setFailure] = useState<PageFailure>();

  const viewport = { ...size, top: insets.top + TOP_BAR_HEIGHT, bottom: insets.bottom + BOTTOM_BAR_HEIGHT };
  const frames = posters.map((poster) => frameOf(poster, viewport));
  const frame = frames[page]!;
  const stage = useStage(frames, page, onTurn);
  const gestures = useStageGestures(stage, toggleControls, onClose);

  const { pull } = stage;
  const fading = useAnimatedStyle(() => ({ opacity: 1 - pull.get() / size.height }));

  // Without focus, key events go to the screen underneath.
  const gallery = useRef<View>(null);
  const focusGallery = useCallback(() => gallery.current?.focus(), []);
  useEffect(focusGallery, [focusGallery]);

  return (
    <>
      <View ref={gallery} tabIndex={-1} style={styles.gallery} {...keyAndWheelProps(stage, onClose)}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fading]} />
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={styles.pages}>
            {posters.map(
              (poster, index) =>
                Math.abs(index - page) <= 1 && (
                  <PosterPage
                    key={index}
                    poster={poster}
                    label={labelOf(index)}
                    frame={frames[index]!}
                    index={index}
                    isCurrent={index === page}
                    stage={stage}
                    onFailureChange={setFailure}
                  />
                ),
            )}
          </View>
        </GestureDetector>
        {frame.scrolls && <ScrollIndicator frame={frame} stage={stage} />}
        {/* Outside the GestureDetector, so that pressing Retry does not also toggle the controls. */}
        {failure && (
          <View style={[StyleSheet.absoluteFill, styles.failure]}>
            <PosterFailure onRetry={failure.retry} />
          </View>
        )}
        <Controls
          stage={stage}
          page={page}
          total={posters.length}
          maxScale={frame.maxScale}
          shown={controlsShown}
          onClose={onClose}
          onFocusLost={focusGallery}
        >
          <SaveButton status={saving.status} onPress={saving.save} />
        </Controls>
      </View>
      <ConfirmDialog
        open={saving.denied}
        title={t('deniedTitle')}
        message={t('deniedHint')}
        confirmLabel={t('openSettings')}
        onConfirm={saving.openSettings}
        onCancel={saving.dismissDenial}
      />
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  gallery: { flex: 1, overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 0 },
  backdrop: { backgroundColor: colors.viewer },
  pages: { flex: 1 },
  failure: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
