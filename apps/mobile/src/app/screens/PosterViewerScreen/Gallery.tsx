import type { Poster } from '@kkachi/api';
import { type ReactNode, useEffect, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { frameOf, type Size } from '../../../entities/posterZoom';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { usePosterLabel } from '../../components/PosterPicture/usePosterLabel';
import { themedStyles } from '../../styles/theme';
import { BOTTOM_BAR_HEIGHT, Controls, TOP_BAR_HEIGHT } from './Controls';
import { PosterPage } from './PosterPage';
import { SaveButton } from './SaveButton';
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

  const viewport = { ...size, top: insets.top + TOP_BAR_HEIGHT, bottom: insets.bottom + BOTTOM_BAR_HEIGHT };
  const frames = posters.map((poster) => frameOf(poster, viewport));
  const stage = useStage(frames, page, onTurn);
  const gestures = useStageGestures(stage, toggleControls, onClose);

  const { pull } = stage;
  const fading = useAnimatedStyle(() => ({ opacity: 1 - pull.get() / size.height }));

  // Keys would otherwise go on reaching the screen underneath.
  const gallery = useRef<View>(null);
  useEffect(() => gallery.current?.focus(), []);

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
                  />
                ),
            )}
          </View>
        </GestureDetector>
        <Controls
          stage={stage}
          page={page}
          total={posters.length}
          maxScale={frames[page]!.maxScale}
          shown={controlsShown}
          onClose={onClose}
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
}));
