import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable, type TappableProps } from '../../../components/Tappable';
import { useOnline } from '../../../stores/useOnline';

type Props = TappableProps & { icon: LucideIcon; label: string; highlighted?: boolean };

/** Disabled offline, like the star, because each action changes the saved item. */
export const CardAction = ({ icon, label, highlighted, ...props }: Props): ReactNode => {
  const online = useOnline();
  return (
    <Tappable {...props} disabled={!online} style={styles.action}>
      <Icon of={icon} size={18} color={highlighted ? 'accent' : 'secondaryText'} />
      <AppText kind="label" weight="medium" color={highlighted ? 'accent' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  action: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 8 },
  label: { flexShrink: 1 },
});
