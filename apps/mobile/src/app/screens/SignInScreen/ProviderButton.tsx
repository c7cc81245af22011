import type { Provider } from '@kkachi/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { radius } from '../../styles/metrics';
import { useScheme } from '../../styles/theme';
import { brands } from './brands';

const LOGO_SIZE = 20;

type Props = { provider: Provider; busy: boolean; compact: boolean; onPress: () => void };

export const ProviderButton = ({ provider, busy, compact, onPress }: Props): ReactNode => {
  const { t } = useTranslation('signIn');
  const brand = brands[provider];
  const { fill, ink, border = fill } = brand[useScheme()] ?? brand.light;

  return (
    <Tappable
      aria-busy={busy}
      style={[styles.button, !compact && styles.roomy, { backgroundColor: fill, borderColor: border }]}
      onPress={() => onPress()}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox={brand.viewBox}>
          {brand.paths.map((path) => (
            <Path key={path.d} fill={ink} {...path} />
          ))}
        </Svg>
      )}
      <AppText weight="semibold" style={[styles.label, { color: ink }]}>
        {t(`with.${provider}`)}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  roomy: { minHeight: 50 },
  label: { flex: 1, marginRight: LOGO_SIZE, paddingHorizontal: 8, textAlign: 'center' },
});
