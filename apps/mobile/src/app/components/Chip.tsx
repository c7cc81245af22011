import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Props = TappableProps & { label?: string; icon?: LucideIcon; on: boolean; numberOfLines?: number };

/** A checkbox unless given the role of a button. */
export const Chip = ({ label, icon, on, numberOfLines, role = 'checkbox', ...props }: Props): ReactNode => {
  const styles = useStyles();
  const ink = on ? 'onAccent' : 'text';
  return (
    <Tappable role={role} aria-checked={role === 'button' ? undefined : on} {...props} style={styles.target}>
      <View style={[styles.chip, on && styles.on]}>
        {label !== undefined && (
          <AppText
            kind="label"
            weight={on ? 'semibold' : 'medium'}
            color={ink}
            numberOfLines={numberOfLines}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {icon && <Icon of={icon} size={16} color={ink} />}
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  // The padding separates wrapped rows once large text makes a chip taller than its touch target.
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
