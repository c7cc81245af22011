import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '../stores/useOnline';
import { ActionButton } from './ActionButton';
import { SkeletonRows } from './AnnouncementRow/SkeletonRows';
import { AppText } from './AppText';

type Props = { hasMore: boolean; failed: boolean; endText: string; onRetry: () => void };

/** The foot of a paged list: more on its way, why it is not, or that there is none. */
export const ListEnd = ({ hasMore, failed, endText, onRetry }: Props): ReactNode => {
  const { t } = useTranslation();
  const online = useOnline();
  if (hasMore && online && !failed) return <SkeletonRows count={2} />;

  return (
    <View style={styles.foot}>
      <AppText kind="meta" color="secondaryText" style={styles.words}>
        {hasMore ? t(online ? 'moreFailed' : 'moreOffline') : endText}
      </AppText>
      {hasMore && online && <ActionButton look="outlined" label={t('retry')} onPress={() => onRetry()} />}
    </View>
  );
};

const styles = StyleSheet.create({
  foot: { alignItems: 'center', gap: 12, padding: 28 },
  words: { textAlign: 'center' },
});
