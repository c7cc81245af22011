import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Magpie } from '../../components/Magpie';
import { SIDE_MARGIN } from '../../styles/metrics';

/** A row, because the text of a `MascotMessage` falls off screen below a six-week grid on a small phone. */
export const EmptyMonth = (): ReactNode => {
  const { t } = useTranslation('calendar');

  return (
    <View style={styles.row}>
      <Magpie size={56} />
      <View style={styles.text}>
        <AppText role="heading" weight="semibold">
          {t('emptyMonth.title')}
        </AppText>
        <AppText kind="meta" color="secondaryText">
          {t('emptyMonth.hint')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: SIDE_MARGIN, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});
