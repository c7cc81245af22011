import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { FeedFilter } from '../../../entities/feedFilter';
import { Chip } from '../../components/Chip';
import { useAccount } from '../../stores/useAccount';
import { SIDE_MARGIN } from '../../styles/metrics';
import { useShownBoardName } from './useShownBoardName';

/** What the board sheet has narrowed the feed to. A tap clears it. */
export const ActiveFilters = (): ReactNode => {
  const { t } = useTranslation('feed');
  const { feed } = useAccount();
  const unreadOnly = useStore(feed.filter, (filter) => filter.unreadOnly);
  const boardName = useShownBoardName();
  if (boardName === undefined && !unreadOnly) return null;

  const renderChip = (name: string, cleared: Partial<FeedFilter>): ReactNode => (
    <Chip
      on
      role="button"
      label={name}
      numberOfLines={1}
      aria-label={t('clearFilter', { name })}
      icon={X}
      onPress={() => feed.filter.setState(cleared)}
    />
  );

  return (
    <View style={styles.filters}>
      {boardName !== undefined && renderChip(boardName, { boardId: null })}
      {unreadOnly && renderChip(t('unreadOnly'), { unreadOnly: false })}
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: SIDE_MARGIN },
});
