import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CardRow } from '../../../components/Card/CardRow';
import { useAccount } from '../../../stores/useAccount';
import { useOnline } from '../../../stores/useOnline';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';

export const AccountCard = (): ReactNode => {
  const { t } = useTranslation('settings');
  const { provider } = useAccount();
  const online = useOnline();

  return (
    <Card heading={t('section.account')} footnote={online ? undefined : t('deletion.offline')}>
      <CardRow label={t('signedInWith')} value={t(`provider.${provider}`)} />
      <SignOutRow />
      <DeleteAccountRow disabled={!online} />
    </Card>
  );
};
