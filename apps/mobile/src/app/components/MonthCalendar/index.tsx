import type { KstDay } from '@kkachi/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { ItemsByDay } from '../../../entities/deadlineCalendar';
import { type KstMonth, listWeeks } from '../../../entities/kstMonth';
import { AppText } from '../AppText';
import { DAY_CELL_HEIGHT, DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';
import { useMonthPaging } from './useMonthPaging';

const MAX_WEEK_COUNT = 6;

type Props = {
  month: KstMonth;
  selectedDay: KstDay | undefined;
  /** Earlier days are disabled. */
  minDay?: KstDay;
  itemsByDay: ItemsByDay;
  onChangeMonth: (month: KstMonth) => void;
  onSelectDay: (day: KstDay) => void;
  /** The Today button shows only while this is set. */
  onPressToday?: () => void;
};

export const MonthCalendar = ({
  month,
  selectedDay,
  minDay,
  itemsByDay,
  onChangeMonth,
  onSelectDay,
  onPressToday,
}: Props): ReactNode => {
  const { t } = useTranslation();
  const { showPreviousMonth, showNextMonth, swipeGesture, slideStyle } = useMonthPaging(month, onChangeMonth);

  const renderCell = (day: KstDay | null, index: number): ReactNode => (
    <View key={day ?? index} style={styles.column}>
      {day !== null && (
        <DayCell
          day={day}
          items={itemsByDay[day] ?? []}
          selected={day === selectedDay}
          disabled={minDay !== undefined && day < minDay}
          onPress={() => onSelectDay(day)}
        />
      )}
    </View>
  );

  return (
    <View style={styles.calendar}>
      <MonthHeader
        month={month}
        onPressPrevious={showPreviousMonth}
        onPressNext={showNextMonth}
        onPressToday={onPressToday}
      />
      <View aria-hidden style={styles.weekdays}>
        {t('date.weekdays', { returnObjects: true }).map((weekday) => (
          <AppText key={weekday} kind="badge" color="secondaryText" style={styles.weekday}>
            {weekday.charAt(0)}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View testID="month-grid" style={[styles.grid, slideStyle]}>
          {listWeeks(month).map((week, index) => (
            <View key={index} style={styles.week}>
              {week.map(renderCell)}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  // The widest padding that leaves 44 pt columns on a 320 pt screen.
  calendar: { overflow: 'hidden', paddingHorizontal: 6 },
  weekdays: { flexDirection: 'row', paddingBottom: 6 },
  weekday: { flex: 1, textAlign: 'center' },
  // Shorter months stretch to the same height, so paging never moves the arrows or the list.
  grid: { minHeight: MAX_WEEK_COUNT * DAY_CELL_HEIGHT },
  week: { flexGrow: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
