import ImageGlyph from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';

import { useOnline } from '../../stores/useOnline';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { Icon } from '../Icon';

/** Takes its room before it loads, and keeps it if it cannot. */
export const RowThumbnail = ({ url }: { url: string }): ReactNode => {
  const styles = useStyles();
  // Rows are recycled and connections come back, and either is worth a new try.
  const attempt = `${useOnline()} ${url}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return failedAttempt === attempt ? (
    <View style={[styles.thumbnail, styles.missing]}>
      <Icon of={ImageGlyph} size={20} color="idleIcon" />
    </View>
  ) : (
    <Image
      key={url}
      aria-hidden
      source={{ uri: url }}
      style={styles.thumbnail}
      onError={() => setFailedAttempt(attempt)}
    />
  );
};

const useStyles = themedStyles((colors) => ({
  thumbnail: { width: 56, height: 56, borderRadius: radius.thumbnail, backgroundColor: colors.fill },
  missing: { alignItems: 'center', justifyContent: 'center' },
}));
