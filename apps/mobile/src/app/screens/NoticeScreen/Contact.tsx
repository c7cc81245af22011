import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useOpenOutside } from '../../stores/useOpenOutside';
import { useServices } from '../../stores/useServices';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';

/** The operator's e-mail address, from the cached `GET /config` response. */
export const Contact = (): ReactNode => {
  const { t } = useTranslation('notice');
  const styles = useStyles();
  const { remoteConfig } = useServices();
  const address = useStore(remoteConfig.store, ({ config }) => config?.contact);
  const openOutside = useOpenOutside();

  return address ? (
    <Tappable
      aria-label={t('writeTo', { address })}
      style={styles.button}
      onPress={() => openOutside(`mailto:${address}`)}
    >
      <AppText kind="label" weight="semibold" color="accent" style={styles.address}>
        {address}
      </AppText>
      <Icon of={ArrowUpRight} size={18} color="accent" />
    </Tappable>
  ) : (
    <AppText kind="label" color="secondaryText">
      {t('contactUnknown')}
    </AppText>
  );
};

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  address: { flex: 1, minWidth: 0 },
}));
