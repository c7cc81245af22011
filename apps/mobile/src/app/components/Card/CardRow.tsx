import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { LabelWithValue } from '../LabelWithValue';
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
  const content = (
    <LabelWithValue label={label} value={value} labelColor={kind === 'destructive' ? 'destructive' : 'text'} />
  );

  return onPress ? (
    <Tappable feedback="shade" disabled={disabled} style={styles.row} onPress={() => onPress()}>
      {content}
      {kind === 'link' && <Icon of={ChevronRight} size={18} color="idleIcon" />}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 16, paddingVertical: 13 },
});
