import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SkeletonRows } from '../../components/AnnouncementRow/SkeletonRows';
import { LoadFailure } from '../../components/LoadFailure';
import { OfflineBar } from '../../components/OfflineBar';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useAccount } from '../../stores/useAccount';
import { MonthView } from './MonthView';
import { SavedView } from './SavedView';

export const CalendarScreen = (): ReactNode => {
  const { t } = useTranslation('calendar');
  const { list, store } = useAccount().saved;
  const { loaded, items } = useStore(store);
  const { error } = useQuery(list.options);
  const [view, setView] = useState<'month' | 'saved'>('month');

  const renderContent = (): ReactNode => {
    if (!loaded) return error ? <LoadFailure error={error} onRetry={list.refresh} /> : <SkeletonRows />;
    return view === 'month' ? <MonthView items={items} /> : <SavedView items={items} />;
  };

  return (
    <Screen>
      <TitleBar title={t('title')} />
      <OfflineBar />
      <UnderlineTabs
        tabs={[
          { key: 'month', label: t('monthTab') },
          {
            key: 'saved',
            label: items.length > 0 ? t('savedTabWithCount', { itemCount: items.length }) : t('savedTab'),
          },
        ]}
        current={view}
        onSelect={setView}
      />
      {renderContent()}
    </Screen>
  );
};
