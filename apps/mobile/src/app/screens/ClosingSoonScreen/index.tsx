import type { Scope, Topic } from '@kkachi/api';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DEADLINE_LIST } from '../../../usecases/feed/announcementQueries';
import { AnnouncementRow } from '../../components/AnnouncementRow';
import { MascotMessage } from '../../components/MascotMessage';
import { OfflineBar } from '../../components/OfflineBar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { TopicChips } from '../../components/TopicChips';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { usePagedAnnouncements } from '../../queries/usePagedAnnouncements';
import { useAccount } from '../../stores/useAccount';
import { useToday } from '../../stores/useToday';

export const ClosingSoonScreen = ({ navigation }: ScreenProps<'ClosingSoon'>): ReactNode => {
  const { t } = useTranslation(['closingSoon', 'common']);
  const { api } = useAccount();
  const insets = useSafeAreaInsets();
  const [scope, setScope] = useState<Scope>('subscribed');
  const [topics, setTopics] = useState<Topic[]>([]);
  const result = usePagedAnnouncements([DEADLINE_LIST, scope, topics, useToday()], (cursor) =>
    api('GET /deadlines', { query: { scope, topics, cursor } }),
  );

  const widen = { label: t('widen'), onPress: () => setScope('all') };
  const clearTopics = { label: t('common:topic.clear'), onPress: () => setTopics([]) };
  const emptyTitle = t(topics.length > 0 ? 'common:topic.none' : 'none');

  return (
    <Screen>
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <OfflineBar />
      <UnderlineTabs
        tabs={(['subscribed', 'all'] as const).map((key) => ({ key, label: t(`scope.${key}`) }))}
        current={scope}
        onSelect={setScope}
      />
      <TopicChips topics={topics} onChange={setTopics} />
      <PagedList
        result={result}
        subject={`${scope} ${topics.join()}`}
        renderRow={(announcement) => <AnnouncementRow announcement={announcement} chosenTopics={topics} />}
        endText={t('end')}
        bottomInset={insets.bottom}
        empty={
          scope === 'subscribed' ? (
            <MascotMessage title={emptyTitle} hint={t('noneInMineHint')} action={widen} />
          ) : (
            <MascotMessage title={emptyTitle} action={topics.length > 0 ? clearTopics : undefined} />
          )
        }
      />
    </Screen>
  );
};
