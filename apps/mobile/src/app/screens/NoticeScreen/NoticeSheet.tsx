import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/Sheet';
import { NoticeText } from './NoticeText';

/** The notice for a visitor, who sees no screen but Sign-in. */
export const NoticeSheet = (props: { open: boolean; onClose: () => void }): ReactNode => {
  const { t } = useTranslation('notice');
  return (
    <Sheet title={t('title')} {...props}>
      <NoticeText />
    </Sheet>
  );
};
