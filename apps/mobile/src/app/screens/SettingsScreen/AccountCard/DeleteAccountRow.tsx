import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { unlinksByFreshSignIn } from '../../../../usecases/access/access';
import { CardRow } from '../../../components/Card/CardRow';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAccount } from '../../../stores/useAccount';
import { useServices } from '../../../stores/useServices';

export const DeleteAccountRow = ({ disabled }: { disabled: boolean }): ReactNode => {
  const { t } = useTranslation(['settings', 'common']);
  const { access, session, toasts } = useServices();
  const account = useAccount();
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting'>('idle');

  const openDialog = (): void => setStep('asking');

  const deleteAccount = async (): Promise<void> => {
    setStep('deleting');
    try {
      await access.deleteAccount(account);
    } catch {
      setStep('idle');
      // A 401 ends the session and unmounts this row, so a retry could not reopen the dialog.
      const canRetry = session.store.getState().account === account;
      const action = canRetry ? { label: t('common:retry'), onPress: openDialog } : undefined;
      toasts.show({ message: t('deletion.failed'), action });
    }
  };

  const paragraphs = [t('deletion.message')];
  if (unlinksByFreshSignIn(account.provider)) {
    paragraphs.push(t('deletion.freshSignIn', { provider: t(`provider.${account.provider}`) }));
  }

  return (
    <>
      <CardRow kind="destructive" label={t('deletion.action')} disabled={disabled} onPress={openDialog} />
      <ConfirmDialog
        destructive
        open={step !== 'idle'}
        busy={step === 'deleting'}
        title={t('deletion.title')}
        message={paragraphs.join('\n\n')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={deleteAccount}
        onCancel={() => setStep('idle')}
      />
    </>
  );
};
