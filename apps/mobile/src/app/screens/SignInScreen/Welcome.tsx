import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Magpie } from '../../components/Magpie';

export const Welcome = ({ compact }: { compact: boolean }): ReactNode => {
  const { t } = useTranslation(['signIn', 'common']);
  return (
    <View style={styles.room}>
      <View style={[styles.mark, compact && styles.sideBySide]}>
        <Magpie size={compact ? 64 : 144} />
        <AppText role="heading" kind="display">
          {t('common:appName')}
        </AppText>
      </View>
      <AppText color="secondaryText" style={styles.tagline}>
        {t('tagline')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingTop: 8 },
  mark: { alignItems: 'center', rowGap: 18, columnGap: 12 },
  sideBySide: { flexDirection: 'row' },
  tagline: { textAlign: 'center' },
});
