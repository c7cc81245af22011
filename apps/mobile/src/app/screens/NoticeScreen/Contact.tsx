import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { useOpenOutside } from '../../stores/useOpenOutside';
import { useServices } from '../../stores/useServices';

/** The operator's address, which the device remembers from the last time that it was online. */
export const Contact = (): ReactNode => {
  const { t } = useTranslation('notice');
  const { remoteConfig } = useServices();
  const address = useStore(remoteConfig.store, ({ config }) => config?.contact);
  const openOutside = useOpenOutside();

  return address ? (
    <ActionButton
      look="outlined"
      label={address}
      aria-label={t('writeTo', { address })}
      onPress={() => openOutside(`mailto:${address}`)}
    />
  ) : (
    <AppText kind="label" color="secondaryText">
      {t('contactUnknown')}
    </AppText>
  );
};
