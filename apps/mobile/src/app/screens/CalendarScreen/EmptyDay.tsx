import type { KstDay } from '@kkachi/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useDateText } from '../../locales/useDateText';
import { SIDE_MARGIN } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { SectionHeading } from './SectionHeading';

type Props = { day: KstDay; nextDeadlineDay: KstDay | undefined; onSelectDay: (day: KstDay) => void };

export const EmptyDay = ({ day, nextDeadlineDay, onSelectDay }: Props): ReactNode => {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const dateText = useDateText();

  return (
    <>
      <SectionHeading title={dateText.dayAndWeekday(day)} />
      <View style={styles.content}>
        <AppText kind="label" color="secondaryText">
          {t('emptyDay')}
        </AppText>
        {nextDeadlineDay !== undefined && (
          <Chip
            role="button"
            on={false}
            icon={ChevronRight}
            label={t('nextDeadline', { date: dateText.dayAndWeekday(nextDeadlineDay) })}
            onPress={() => onSelectDay(nextDeadlineDay)}
          />
        )}
      </View>
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  content: {
    alignItems: 'flex-start',
    gap: 6,
    marginHorizontal: SIDE_MARGIN,
    paddingTop: 6,
    paddingBottom: 14,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
