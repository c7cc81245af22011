import { LEAD_DAYS, type LeadDay } from '@kkachi/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';

type Props = { chosen: LeadDay[]; onChange: (days: LeadDay[]) => void };

export const LeadDayChips = ({ chosen, onChange }: Props): ReactNode => {
  const { t } = useTranslation('alerts');
  const toggleDay = (toggledDay: LeadDay): void =>
    onChange(LEAD_DAYS.filter((day) => (day === toggledDay ? !chosen.includes(day) : chosen.includes(day))));

  return (
    <View role="group" aria-label={t('deadlines.leadDays')} style={styles.group}>
      <AppText kind="meta" color="secondaryText">
        {t('deadlines.leadDays')}
      </AppText>
      <View style={styles.chips}>
        {LEAD_DAYS.map((day) => (
          <Chip
            key={day}
            label={day === 0 ? t('deadlines.onTheDay') : t('deadlines.dayCount', { count: day })}
            aria-label={day === 0 ? undefined : t('deadlines.daysBefore', { count: day })}
            on={chosen.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 3, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
