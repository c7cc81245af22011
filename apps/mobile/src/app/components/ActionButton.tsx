import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { radius } from '../styles/metrics';
import { themedStyles, useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const INKS = { filled: 'onAccent', outlined: 'accent', quiet: 'text', destructive: 'onUrgent' } as const;

type Props = TappableProps & { label: string; look?: keyof typeof INKS; icon?: LucideIcon; busy?: boolean };

export const ActionButton = ({ label, look = 'filled', icon, busy, onPress, style, ...props }: Props): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[styles.button, styles[look], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[INKS[look]]} />}
      <AppText weight="semibold" color={INKS[look]} style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon of={icon} size={18} color={INKS[look]} />}
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 22,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.accent },
  quiet: { backgroundColor: colors.pressed },
  destructive: { backgroundColor: colors.urgent },
}));
