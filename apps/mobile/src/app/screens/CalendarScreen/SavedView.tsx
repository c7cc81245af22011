import type { Announcement } from '@kkachi/api';
import { DEADLINE_STATUSES, groupByDeadlineStatus } from '@kkachi/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '../../components/MascotMessage';
import { useToday } from '../../stores/useToday';
import { SavedSectionList } from './SavedSectionList';

export const SavedView = ({ items }: { items: Announcement[] }): ReactNode => {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const itemsByStatus = groupByDeadlineStatus(items, useToday());

  if (items.length === 0) {
    return (
      <MascotMessage
        title={t('emptySaved.title')}
        hint={t('emptySaved.hint')}
        action={{ label: t('openFeed'), onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }) }}
      />
    );
  }
  const sections = DEADLINE_STATUSES.map((status) => ({ title: t(`status.${status}`), items: itemsByStatus[status] }));
  return <SavedSectionList sections={sections} />;
};
