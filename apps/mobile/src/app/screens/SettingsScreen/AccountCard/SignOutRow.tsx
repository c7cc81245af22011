import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '../../../components/Card/CardRow';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAccount } from '../../../stores/useAccount';
import { useServices } from '../../../stores/useServices';

export const SignOutRow = (): ReactNode => {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { access } = useServices();
  const account = useAccount();
  const [step, setStep] = useState<'idle' | 'working' | 'asking'>('idle');

  const signOut = (): Promise<void> => {
    setStep('working');
    return access.signOut(account);
  };

  const signOutUnlessMemosWait = async (): Promise<void> => {
    setStep('working');
    if (await access.wouldLoseMemos(account)) setStep('asking');
    else await signOut();
  };

  return (
    <>
      <CardRow kind="action" label={t('action')} disabled={step === 'working'} onPress={signOutUnlessMemosWait} />
      <ConfirmDialog
        destructive
        open={step === 'asking'}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        onConfirm={signOut}
        onCancel={() => setStep('idle')}
      />
    </>
  );
};
