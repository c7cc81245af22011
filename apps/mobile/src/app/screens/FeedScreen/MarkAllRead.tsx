import type { BoardId } from '@kkachi/api';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../stores/useAccount';

export const MarkAllRead = ({ boardId }: { boardId: BoardId | null }): ReactNode => {
  const { t } = useTranslation('feed');
  const { reads, toasts } = useAccount();

  const mark = (): void => {
    const undo = reads.markAllRead(boardId);
    toasts.show(
      undo
        ? { message: t('markedAllRead'), action: { label: t('undo'), onPress: undo } }
        : { message: t('nothingUnread') },
    );
  };

  return <IconButton icon={CheckCheck} label={t('markAllRead')} onPress={mark} />;
};
