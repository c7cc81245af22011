import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

type Props = {
  label: string;
  value?: string;
  /** A `link` leads somewhere and shows a chevron. Without `onPress`, the row only states its value. */
  kind?: 'link' | 'action' | 'destructive';
  disabled?: boolean;
  onPress?: () => void;
};

export const CardRow = ({ label, value, kind = 'link', disabled, onPress }: Props): ReactNode => {
  const words = (
    <View style={styles.words}>
      <AppText color={kind === 'destructive' ? 'destructive' : 'text'} style={styles.text}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {value}
        </AppText>
      )}
    </View>
  );

  return onPress ? (
    <Tappable feedback="shade" disabled={disabled} style={styles.row} onPress={() => onPress()}>
      {words}
      {kind === 'link' && <Icon of={ChevronRight} size={18} color="idleIcon" />}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {words}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 16, paddingVertical: 13 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  text: { flexShrink: 1 },
});
