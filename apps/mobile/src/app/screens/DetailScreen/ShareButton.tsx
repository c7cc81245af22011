import type { Announcement } from '@kkachi/api';
import { endOfKstDay, kstDay, kstTime } from '@kkachi/rules';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useDateText } from '../../locales/useDateText';
import { useMyDeadline } from '../../queries/useMyDeadline';
import { useServices } from '../../stores/useServices';

const GLYPHS = { ios: Share, android: Share2 };

export const ShareButton = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { title, sourceUrl } = announcement;
  const { t } = useTranslation('detail');
  const { ports, toasts } = useServices();
  const dateText = useDateText();
  const deadline = useMyDeadline(announcement);

  const deadlineLine = (closesAt: string): string => {
    const day = kstDay(closesAt);
    const time = Date.parse(closesAt) === endOfKstDay(day).getTime() ? '' : ` ${kstTime(closesAt)}`;
    return t('shareDeadline', { when: dateText.dayAndWeekday(day) + time });
  };

  const share = (): void => {
    const message = [title, deadline && deadlineLine(deadline), sourceUrl].filter(Boolean).join('\n');
    ports.device.share({ title, message }).catch(() => toasts.show({ message: t('shareFailed') }));
  };

  return <IconButton icon={GLYPHS[ports.device.platform]} label={t('share')} onPress={share} />;
};
