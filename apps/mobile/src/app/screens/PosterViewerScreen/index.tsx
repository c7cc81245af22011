import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import type { Size } from '../../../entities/posterZoom';
import type { ScreenProps } from '../../navigation/routes';
import { useAnnouncement } from '../../queries/useAnnouncement';
import { Gallery } from './Gallery';

export const PosterViewerScreen = ({ navigation, route }: ScreenProps<'PosterViewer'>): ReactNode => {
  const posters = useAnnouncement(route.params.id).data?.posters ?? [];
  const [wantedPage, setWantedPage] = useState(route.params.index);
  const [size, setSize] = useState<Size>();
  const close = useCallback(() => void (navigation.isFocused() && navigation.goBack()), [navigation]);

  // An edit or a takedown can take the posters away while they are open.
  const hasPosters = posters.length > 0;
  useEffect(() => {
    if (!hasPosters) close();
  }, [hasPosters, close]);

  return (
    <View
      accessibilityViewIsModal
      style={styles.screen}
      onAccessibilityEscape={close}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <StatusBar barStyle="light-content" />
      {size && hasPosters && (
        <Gallery
          // Zoom and position mean nothing on another screen size or for other posters.
          key={[size.width, size.height, ...posters.map((poster) => poster.thumbnailUrl)].join()}
          posters={posters}
          size={size}
          page={Math.min(wantedPage, posters.length - 1)}
          onTurn={setWantedPage}
          onClose={close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });
