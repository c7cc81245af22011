import { LEAD_DAYS, type LeadDay } from '@kkachi/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';

type Props = { chosen: LeadDay[]; onChange: (days: LeadDay[]) => void };

export const LeadDayChips = ({ chosen, onChange }: Props): ReactNode => {
  const { t } = useTranslation('alerts');
  return (
    <View role="group" aria-label={t('deadlines.leadDays')} style={styles.chips}>
      {LEAD_DAYS.map((day) => (
        <Chip
          key={day}
          label={day === 0 ? t('deadlines.onTheDay') : t('deadlines.daysBefore', { count: day })}
          on={chosen.includes(day)}
          onPress={() => onChange(LEAD_DAYS.filter((each) => chosen.includes(each) !== (each === day)))}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: 16, paddingVertical: 7 },
});
