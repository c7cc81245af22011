import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PosterPicture } from '../../../components/PosterPicture';
import { PosterFailure } from '../../../components/PosterPicture/PosterFailure';
import { usePosterLoad } from '../../../components/PosterPicture/usePosterLoad';
import { Tappable } from '../../../components/Tappable';
import { radius } from '../../../styles/metrics';
import { themedStyles } from '../../../styles/theme';
import { type PosterButtonProps, PosterOutline } from './PosterThumbnail';

export const FullWidthPoster = ({ poster, label, onOpen }: PosterButtonProps): ReactNode => {
  const { t } = useTranslation('posters');
  const styles = useStyles();
  const load = usePosterLoad(poster);
  const [width, setWidth] = useState(0);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Tappable
        aria-label={label}
        accessibilityHint={t('enlarge')}
        style={[styles.poster, { aspectRatio: poster.width / poster.height }]}
        onPress={() => onOpen()}
      >
        {width > 0 && <PosterPicture poster={poster} width={width} load={load} />}
        <PosterOutline />
        <View style={styles.enlarge}>
          <Icon of={Maximize2} size={14} color="onViewer" />
        </View>
      </Tappable>
      {load.status === 'failed' && (
        <View style={[StyleSheet.absoluteFill, styles.failure, { maxHeight: width }]}>
          <PosterFailure onRetry={load.retry} />
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  poster: { width: '100%', overflow: 'hidden', borderRadius: radius.thumbnail, backgroundColor: colors.fill },
  enlarge: {
    position: 'absolute',
    top: 8,
    right: 8,
    padding: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  failure: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
