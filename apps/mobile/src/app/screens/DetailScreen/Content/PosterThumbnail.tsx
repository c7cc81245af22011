import type { Poster } from '@kkachi/api';
import ImageGlyph from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { useOnline } from '../../../stores/useOnline';
import { radius } from '../../../styles/metrics';
import { themedStyles } from '../../../styles/theme';

const HEIGHT = 136;
const NARROWEST = 96;
const WIDEST = 240;

export type PosterButtonProps = { poster: Poster; label: string; onOpen: () => void };

/** Its size comes from the record, so nothing moves when it loads. Until then, a glyph holds its place. */
export const PosterThumbnail = ({ poster, label, onOpen }: PosterButtonProps): ReactNode => {
  const styles = useStyles();
  const online = useOnline();
  const width = Math.min(Math.max((HEIGHT * poster.width) / poster.height, NARROWEST), WIDEST);
  return (
    <Tappable aria-label={label} style={[styles.thumbnail, { width }]} onPress={() => onOpen()}>
      <Icon of={ImageGlyph} color="idleIcon" />
      <Image key={String(online)} aria-hidden source={{ uri: poster.thumbnailUrl }} style={StyleSheet.absoluteFill} />
      <PosterOutline />
    </Tappable>
  );
};

/** Gives a white poster an edge on a white screen. */
export const PosterOutline = (): ReactNode => <View style={[StyleSheet.absoluteFill, useStyles().outline]} />;

const useStyles = themedStyles((colors) => ({
  thumbnail: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.fill,
  },
  outline: { borderRadius: radius.thumbnail, borderWidth: 1, borderColor: colors.pressed },
}));
