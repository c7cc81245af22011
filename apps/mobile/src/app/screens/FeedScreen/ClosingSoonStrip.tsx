import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Strip } from '../../components/Strip';
import { useAccount } from '../../stores/useAccount';
import { useToday } from '../../stores/useToday';

export const ClosingSoonStrip = (): ReactNode => {
  const { t } = useTranslation('closingSoon');
  const navigation = useNavigation();
  const { closingThisWeek } = useAccount();
  const { data } = useQuery(closingThisWeek.options);
  const today = useToday();
  const isYesterdays = data !== undefined && data.countedOn < today;

  useEffect(() => void (isYesterdays && closingThisWeek.refresh()), [isYesterdays, closingThisWeek]);

  if (!data?.count) return null;
  return (
    <Strip tinted icon={Hourglass} onPress={() => navigation.navigate('ClosingSoon')}>
      {t('strip', { count: data.count })}
    </Strip>
  );
};
