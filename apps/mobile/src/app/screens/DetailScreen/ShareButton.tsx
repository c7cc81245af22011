import type { Announcement } from '@kkachi/api';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useDeadlineFormatter } from '../../locales/useDeadlineFormatter';
import { useMyDeadline } from '../../queries/useMyDeadline';
import { useServices } from '../../stores/useServices';

const ICONS = { ios: Share, android: Share2 };

export const ShareButton = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { title, sourceUrl } = announcement;
  const { t } = useTranslation('detail');
  const { ports, toasts } = useServices();
  const formatDeadline = useDeadlineFormatter();
  const deadlineAt = useMyDeadline(announcement);

  const shareAnnouncement = (): void => {
    const deadlineLine = deadlineAt && t('shareDeadline', { deadline: formatDeadline(deadlineAt) });
    const message = [title, deadlineLine, sourceUrl].filter(Boolean).join('\n');
    ports.device.share({ title, message }).catch(() => toasts.show({ message: t('shareFailed') }));
  };

  return <IconButton icon={ICONS[ports.device.platform]} label={t('share')} onPress={shareAnnouncement} />;
};
