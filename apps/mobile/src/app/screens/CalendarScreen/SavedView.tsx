import type { Announcement } from '@kkachi/api';
import { DEADLINE_STATUSES, groupByDeadlineStatus } from '@kkachi/rules';
import { useNavigation } from '@react-navigation/native';
import { differenceBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '../../components/MascotMessage';
import { useMemoAnnouncements } from '../../stores/useMemoAnnouncements';
import { useToday } from '../../stores/useToday';
import { SavedSectionList } from './SavedSectionList';

export const SavedView = ({ items }: { items: Announcement[] }): ReactNode => {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const itemsByStatus = groupByDeadlineStatus(items, useToday());
  // Beyond the feed's offline copy, this is the only row from which these can be opened.
  const memoOnlyItems = differenceBy(useMemoAnnouncements(), items, ({ id }) => id);

  if (items.length === 0 && memoOnlyItems.length === 0) {
    return (
      <MascotMessage
        title={t('emptySaved.title')}
        hint={t('emptySaved.hint')}
        action={{ label: t('openFeed'), onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }) }}
      />
    );
  }
  const sections = DEADLINE_STATUSES.map((status) => ({ title: t(`status.${status}`), items: itemsByStatus[status] }));
  return <SavedSectionList sections={[...sections, { title: t('memoOnly'), items: memoOnlyItems }]} />;
};
