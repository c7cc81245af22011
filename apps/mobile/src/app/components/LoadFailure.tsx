import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Unreachable } from '../../usecases/connection';
import { MascotMessage } from './MascotMessage';

type Props = { error: unknown; onRetry: () => Promise<unknown> };

export const LoadFailure = ({ error, onRetry }: Props): ReactNode => {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const cause = error instanceof Unreachable ? 'unreachable' : 'failed';

  const retry = (): void => {
    setBusy(true);
    void onRetry().finally(() => setBusy(false));
  };

  return (
    <MascotMessage
      title={t(`${cause}Title`)}
      hint={t(`${cause}Hint`)}
      action={{ label: t('retry'), busy, onPress: retry }}
    />
  );
};
