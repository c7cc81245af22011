import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '../styles/palette';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Props = TappableProps & { icon: LucideIcon; label: string; color?: ColorRole; filled?: boolean; size?: number };

export const IconButton = ({ icon, label, color, filled, size, style, ...props }: Props): ReactNode => (
  <Tappable aria-label={label} {...props} style={[styles.button, style]}>
    <Icon of={icon} color={color} filled={filled} size={size} />
  </Tappable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
