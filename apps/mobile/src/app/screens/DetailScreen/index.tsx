import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailure } from '../../components/LoadFailure';
import { MascotMessage } from '../../components/MascotMessage';
import { OfflineBar } from '../../components/OfflineBar';
import { SaveStar } from '../../components/SaveStar';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { useAnnouncement } from '../../queries/useAnnouncement';
import { useAccount } from '../../stores/useAccount';
import { Article } from './Article';
import { ArticleSkeleton } from './ArticleSkeleton';
import { ShareButton } from './ShareButton';

export const DetailScreen = ({ navigation, route }: ScreenProps<'Detail'>): ReactNode => {
  const { id } = route.params;
  const { t } = useTranslation('detail');
  const { reads } = useAccount();
  const { data: announcement, error, refetch } = useAnnouncement(id);
  const isShown = Boolean(announcement);

  useEffect(() => {
    if (isShown) reads.markRead(id);
  }, [isShown, reads, id]);

  const content = (): ReactNode => {
    if (announcement) return <Article key={id} announcement={announcement} />;
    if (announcement === undefined)
      return error ? <LoadFailure error={error} onRetry={refetch} /> : <ArticleSkeleton />;
    return (
      <MascotMessage
        title={t('takenDownTitle')}
        hint={t('takenDownHint')}
        action={{ label: t('goBack'), onPress: navigation.goBack }}
      />
    );
  };

  return (
    <Screen>
      <TitleBar
        onBack={navigation.goBack}
        trailing={
          announcement && (
            <>
              <ShareButton announcement={announcement} />
              <SaveStar announcement={announcement} />
            </>
          )
        }
      />
      <OfflineBar />
      {content()}
    </Screen>
  );
};
