import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Magpie } from './Magpie';

type Props = { title: string; hint?: string; action?: { label: string; onPress: () => void; busy?: boolean } };

/** Fills the room of something that is empty or failed, and says what to do next. */
export const MascotMessage = ({ title, hint, action }: Props): ReactNode => (
  <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.room}>
    <Magpie size={108} />
    <AppText role="heading" kind="title" style={[styles.line, styles.spaced]}>
      {title}
    </AppText>
    {hint !== undefined && (
      <AppText kind="label" color="secondaryText" style={styles.line}>
        {hint}
      </AppText>
    )}
    {action && <ActionButton look="outlined" {...action} style={styles.spaced} onPress={() => action.onPress()} />}
  </ScrollView>
);

const styles = StyleSheet.create({
  room: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 32 },
  line: { textAlign: 'center' },
  spaced: { maxWidth: '100%', marginTop: 16 },
});
