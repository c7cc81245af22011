import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertChannel } from '../../repositories/alertPorts';
import { useAccount } from '../stores/useAccount';
import { useMissingPermission } from '../stores/useMissingPermission';
import { radius } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** Shows only while this device cannot ring, and leads to the cure. */
export const PermissionBanner = ({ channel }: { channel: AlertChannel }): ReactNode => {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const { permission } = useAccount().alerts;
  const missing = useMissingPermission(channel);
  if (!missing) return null;

  return (
    <Tappable style={styles.banner} onPress={() => void permission.seek(channel)}>
      <Icon of={BellOff} size={20} color="accent" />
      <View style={styles.words}>
        <AppText kind="label">{t(`permission.${missing}.sentence`)}</AppText>
        <AppText kind="label" weight="semibold" color="accent">
          {t(`permission.${missing}.action`)}
        </AppText>
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: 12,
    padding: 15,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1, gap: 6 },
}));
