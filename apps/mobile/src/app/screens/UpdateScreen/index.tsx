import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FootBar } from '../../components/FootBar';
import { MascotMessage } from '../../components/MascotMessage';
import { useServices } from '../../stores/useServices';
import { SIDE_MARGIN } from '../../styles/metrics';

export const UpdateScreen = ({ requiredVersion }: { requiredVersion: string }): ReactNode => {
  const { t } = useTranslation('settings', { keyPrefix: 'update' });
  const { ports, toasts } = useServices();
  const { appVersion, storeUrl, openUrl } = ports.device;
  const insets = useSafeAreaInsets();

  const openStore = (): Promise<void> => openUrl(storeUrl).catch(() => toasts.show({ message: t('storeFailed') }));

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <MascotMessage title={t('title')} hint={t('hint')} />
      <AppText kind="meta" color="secondaryText" style={styles.versions}>
        {t('versions', { appVersion, requiredVersion })}
      </AppText>
      <FootBar>
        <ActionButton label={t('openStore')} icon={ArrowUpRight} onPress={openStore} />
      </FootBar>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  versions: { paddingHorizontal: SIDE_MARGIN, paddingVertical: 12, textAlign: 'center' },
});
