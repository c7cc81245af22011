import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CardRow } from '../../../components/Card/CardRow';
import { useWatches } from '../../../queries/useWatches';
import { useMissingPermission } from '../../../stores/useMissingPermission';

export const NewPostAlertsCard = (): ReactNode => {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { watches } = useWatches();
  const missing = useMissingPermission('posts');

  const summary = (): string | undefined => {
    if (!watches) return undefined;
    const counts = [
      watches.bells.length > 0 && t('posts.bellCount', { count: watches.bells.length }),
      watches.keywords.length > 0 && t('posts.keywordCount', { count: watches.keywords.length }),
    ].filter(Boolean);
    if (counts.length === 0) return t('posts.off');
    return missing ? t(`permission.${missing}.status`) : counts.join(' · ');
  };

  return (
    <Card>
      <CardRow label={t('channel.posts')} value={summary()} onPress={() => navigation.navigate('NewPostAlerts')} />
    </Card>
  );
};
