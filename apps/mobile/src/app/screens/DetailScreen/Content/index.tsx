import type { Announcement } from '@kkachi/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { usePosterLabel } from '../../../components/PosterPicture/usePosterLabel';
import { SIDE_MARGIN } from '../../../styles/metrics';
import { BodyText } from './BodyText';
import { FullWidthPoster } from './FullWidthPoster';
import { MissingBody } from './MissingBody';
import { PosterThumbnail } from './PosterThumbnail';

/** Each one is held in memory at full size. Any more show as thumbnails. */
const MOST_AT_FULL_WIDTH = 6;

/** The posters and the text. Where there is no text, the posters are what there is to read. */
export const Content = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { id, body, posters } = announcement;
  const navigation = useNavigation();
  const labelOf = usePosterLabel(posters);
  if (body === '' && posters.length === 0) return <MissingBody announcement={announcement} />;

  const fullWidthCount = body === '' ? MOST_AT_FULL_WIDTH : 0;
  const buttons = posters.map((poster, index) => ({
    poster,
    label: labelOf(index),
    onOpen: () => {
      Keyboard.dismiss();
      navigation.navigate('PosterViewer', { id, index });
    },
  }));

  return (
    <>
      {buttons.slice(0, fullWidthCount).map((button) => (
        <FullWidthPoster key={button.poster.thumbnailUrl} {...button} />
      ))}
      {posters.length > fullWidthCount && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.thumbnails}
        >
          {buttons.slice(fullWidthCount).map((button) => (
            <PosterThumbnail key={button.poster.thumbnailUrl} {...button} />
          ))}
        </ScrollView>
      )}
      {body !== '' && <BodyText body={body} />}
    </>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SIDE_MARGIN },
  thumbnails: { gap: 8, paddingHorizontal: SIDE_MARGIN },
});
