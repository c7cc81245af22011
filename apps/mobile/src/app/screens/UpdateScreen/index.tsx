import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FootBar } from '../../components/FootBar';
import { Magpie } from '../../components/Magpie';
import { useServices } from '../../stores/useServices';
import { SIDE_MARGIN } from '../../styles/metrics';
import { VersionComparison } from './VersionComparison';

export const UpdateScreen = ({ requiredVersion }: { requiredVersion: string }): ReactNode => {
  const { t } = useTranslation('settings', { keyPrefix: 'update' });
  const { ports, toasts } = useServices();
  const { appVersion, storeUrl, openUrl } = ports.device;
  const insets = useSafeAreaInsets();

  const openStore = (): Promise<void> => openUrl(storeUrl).catch(() => toasts.show({ message: t('storeFailed') }));

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Magpie size={144} />
        <AppText role="heading" kind="headline" style={styles.title}>
          {t('title')}
        </AppText>
        <AppText color="secondaryText" style={styles.hint}>
          {t('hint')}
        </AppText>
        <VersionComparison appVersion={appVersion} requiredVersion={requiredVersion} />
      </ScrollView>
      <FootBar>
        <ActionButton label={t('openStore')} icon={ArrowUpRight} onPress={openStore} />
      </FootBar>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: SIDE_MARGIN },
  title: { marginTop: 12, textAlign: 'center' },
  hint: { maxWidth: 340, textAlign: 'center' },
});
