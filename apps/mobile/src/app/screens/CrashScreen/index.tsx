import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '../../components/MascotMessage';
import { Screen } from '../../components/Screen';

export const CrashScreen = ({ resetErrorBoundary }: FallbackProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen>
      <MascotMessage
        title={t('crashTitle')}
        hint={t('crashHint')}
        action={{ label: t('restart'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
};
