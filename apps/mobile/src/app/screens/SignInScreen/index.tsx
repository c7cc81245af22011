import { PROVIDERS } from '@kkachi/api';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Strip } from '../../components/Strip';
import { useOnline } from '../../stores/useOnline';
import { SIDE_MARGIN } from '../../styles/metrics';
import { ProviderButton } from './ProviderButton';
import { StatusLine } from './StatusLine';
import { UnofficialNote } from './UnofficialNote';
import { useSignInAttempt } from './useSignInAttempt';
import { Welcome } from './Welcome';

// Below this, the full-size mascot would push the unofficial note off the screen.
const FULL_LAYOUT_MIN_HEIGHT = 640;

export const SignInScreen = (): ReactNode => {
  const { t } = useTranslation('signIn');
  const { busyWith, failed, start } = useSignInAttempt();
  const online = useOnline();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const compact = height - top - bottom < FULL_LAYOUT_MIN_HEIGHT * Math.max(1, fontScale);

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: Math.max(bottom, 8) }]}>
      {!online && <Strip icon={WifiOff}>{t('offline')}</Strip>}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, compact && styles.compact]}>
        <Welcome compact={compact} />
        <StatusLine failed={failed} />
        {PROVIDERS.map((provider) => (
          <ProviderButton
            key={provider}
            provider={provider}
            busy={busyWith === provider}
            compact={compact}
            onPress={() => start(provider)}
          />
        ))}
        <UnofficialNote />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center', gap: 10, paddingHorizontal: SIDE_MARGIN },
  compact: { gap: 8 },
});
