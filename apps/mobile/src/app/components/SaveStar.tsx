import type { Announcement } from '@kkachi/api';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../stores/useAccount';
import { useOnline } from '../stores/useOnline';
import { useSaveState } from '../stores/useSaveState';
import { IconButton } from './IconButton';

export const SaveStar = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { t } = useTranslation('saved');
  const { toggleSaved } = useAccount().saved;
  const { saved } = useSaveState(announcement);
  const online = useOnline();

  return (
    <IconButton
      role="checkbox"
      aria-checked={saved}
      label={t('save')}
      icon={Star}
      filled={saved}
      color={saved ? 'accent' : 'idleIcon'}
      disabled={!online}
      onPress={() => toggleSaved(announcement)}
    />
  );
};
