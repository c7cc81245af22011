import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../styles/palette';
import { AppText } from './AppText';

type Props = { label: string; value?: string; labelColor?: ColorRole };

/** Fills a row. `value` wraps below `label` when they do not fit side by side. */
export const LabelWithValue = ({ label, value, labelColor }: Props): ReactNode => (
  <View style={styles.container}>
    <AppText color={labelColor} style={styles.text}>
      {label}
    </AppText>
    {value !== undefined && (
      <AppText color="secondaryText" style={styles.text}>
        {value}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  text: { flexShrink: 1 },
});
