import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { localName } from '../../../entities/localName';
import { OfflineBar } from '../../components/OfflineBar';
import { Strip } from '../../components/Strip';
import { useFollowedBoards } from '../../queries/useBoards';
import { useAccount } from '../../stores/useAccount';
import { useOnline } from '../../stores/useOnline';
import { ClosingSoonStrip } from './ClosingSoonStrip';

/** At most one line stands above the feed. Any reason to doubt the feed comes before anything else. */
export const FeedStrip = ({ onShowBoards }: { onShowBoards: () => void }): ReactNode => {
  const { t, i18n } = useTranslation('feed');
  const { feed } = useAccount();
  const online = useOnline();
  const refreshFailed = useStore(feed.store, ({ copy, error }) => copy !== null && error !== null);
  const stale = useFollowedBoards().data?.filter((board) => board.stale) ?? [];

  if (!online) return <OfflineBar />;
  if (refreshFailed) {
    return (
      <Strip icon={RotateCw} onPress={feed.refresh}>
        {t('refreshFailed')}
      </Strip>
    );
  }
  if (stale[0]) {
    const name = localName(i18n.language, stale[0].name, stale[0].nameEn);
    return (
      <Strip icon={Clock} onPress={onShowBoards}>
        {stale.length === 1 ? t('staleOne', { name }) : t('staleSeveral', { boards: stale.length })}
      </Strip>
    );
  }
  return <ClosingSoonStrip />;
};
