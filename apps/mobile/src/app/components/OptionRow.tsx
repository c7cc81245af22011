import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIDE_MARGIN } from '../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Props = TappableProps & {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
};

/** One choice in a sheet. */
export const OptionRow = ({ label, checked, hint, icon, trailing, ...props }: Props): ReactNode => (
  <Tappable feedback="shade" aria-checked={checked} {...props} style={styles.row}>
    {icon && <Icon of={icon} size={20} color="secondaryText" />}
    <View style={styles.words}>
      <AppText weight={checked ? 'semibold' : 'regular'}>{label}</AppText>
      {hint !== undefined && (
        <AppText kind="meta" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
    {trailing}
    <View style={styles.mark}>{checked && <Icon of={Check} size={20} color="accent" />}</View>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SIDE_MARGIN, paddingVertical: 13 },
  words: { flex: 1, gap: 2 },
  mark: { width: 20 },
});
