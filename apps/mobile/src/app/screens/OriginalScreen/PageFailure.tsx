import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { meansGone } from '../../../entities/addresses';
import { MascotMessage } from '../../components/MascotMessage';
import { useOnline } from '../../stores/useOnline';

export const PageFailure = ({ status, onRetry }: { status?: number; onRetry: () => void }): ReactNode => {
  const { t } = useTranslation(['detail', 'common']);
  const online = useOnline();

  const explain = (): { title: string; hint: string } => {
    if (status && meansGone(status)) return { title: t('sourceGone'), hint: t('original.goneHint') };
    if (online) return { title: t('original.failedTitle'), hint: t('original.failedHint') };
    return { title: t('common:unreachableTitle'), hint: t('common:unreachableHint') };
  };

  return <MascotMessage {...explain()} action={{ label: t('common:retry'), onPress: onRetry }} />;
};
