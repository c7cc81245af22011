import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KstMonth } from '../../../entities/kstMonth';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';

type Props = { month: KstMonth; onPressPrevious: () => void; onPressNext: () => void; onPressToday?: () => void };

export const MonthHeader = ({ month, onPressPrevious, onPressNext, onPressToday }: Props): ReactNode => {
  const { t } = useTranslation(['calendar', 'common']);
  const [year, monthNumber] = month.split('-');
  const monthName = t('common:date.months', { returnObjects: true })[Number(monthNumber) - 1];

  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        aria-live="polite"
        kind="title"
        weight="bold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {t('monthTitle', { year, month: monthName })}
      </AppText>
      {onPressToday && <Chip role="button" on={false} label={t('common:date.today')} onPress={onPressToday} />}
      <IconButton icon={ChevronLeft} label={t('previousMonth')} onPress={onPressPrevious} />
      <IconButton icon={ChevronRight} label={t('nextMonth')} onPress={onPressNext} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 14, paddingRight: 4, paddingVertical: 4 },
  title: { flex: 1 },
});
