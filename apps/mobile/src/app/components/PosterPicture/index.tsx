import { type Poster, THUMBNAIL_MAX_TALLNESS } from '@kkachi/api';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { themedStyles } from '../../styles/theme';
import type { PosterLoad } from './usePosterLoad';

type Props = { poster: Poster; width: number; load: PosterLoad };

/** A whole poster, which takes its room at once and shows its thumbnail until the real thing is there. */
export const PosterPicture = ({ poster, width, load }: Props): ReactNode => {
  const styles = useStyles();
  const height = (width * poster.height) / poster.width;
  const pixelsTall = poster.slices.reduce((sum, slice) => sum + slice.height, 0) || poster.height;
  const loaded = load.status === 'loaded';

  return (
    <View aria-hidden accessibilityIgnoresInvertColors style={[styles.picture, { width, height }]}>
      {loaded && <View style={styles.matte} />}
      {!loaded && (
        <Image
          key={load.attempt}
          source={{ uri: poster.thumbnailUrl }}
          fadeDuration={0}
          style={[styles.thumbnail, { width, height: Math.min(height, width * THUMBNAIL_MAX_TALLNESS) }]}
        />
      )}
      {load.pieces.map((piece) => (
        <Image
          key={`${load.attempt} ${piece.url}`}
          source={{ uri: piece.url }}
          resizeMode="stretch"
          fadeDuration={0}
          style={[styles.piece, { width, height: (height * piece.height) / pixelsTall + StyleSheet.hairlineWidth }]}
          onLoad={load.onPieceLoad}
          onError={load.onPieceError}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  picture: { overflow: 'hidden', pointerEvents: 'none' },
  // Transparent images assume a white page. The inset keeps it from bleeding through antialiased edges.
  matte: { position: 'absolute', inset: 3, backgroundColor: colors.onViewer },
  thumbnail: { position: 'absolute' },
  // Slices overlap by a hair, or a seam would show between them when zoomed.
  piece: { marginBottom: -StyleSheet.hairlineWidth },
}));
