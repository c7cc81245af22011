import type { Announcement } from '@kkachi/api';
import { getEffectiveDeadline, type KstDay } from '@kkachi/rules';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findNextDeadlineDay, getDefaultDay, groupByDeadlineDay } from '../../../entities/deadlineCalendar';
import { getMonth } from '../../../entities/kstMonth';
import { MonthCalendar } from '../../components/MonthCalendar';
import { useDateText } from '../../locales/useDateText';
import { useToday } from '../../stores/useToday';
import { themedStyles } from '../../styles/theme';
import { EmptyDay } from './EmptyDay';
import { EmptyMonth } from './EmptyMonth';
import { SavedSectionList } from './SavedSectionList';

export const MonthView = ({ items }: { items: Announcement[] }): ReactNode => {
  const { t } = useTranslation(['calendar', 'saved']);
  const styles = useStyles();
  const dateText = useDateText();
  const today = useToday();
  const itemsByDay = useMemo(() => groupByDeadlineDay(items), [items]);
  // While null, the selection follows today across midnight.
  const [chosenDay, setChosenDay] = useState<KstDay | null>(null);
  const selectedDay = chosenDay ?? today;
  const selectedItems = itemsByDay[selectedDay] ?? [];

  const emptyState =
    items.length === 0 ? (
      <EmptyMonth />
    ) : (
      <EmptyDay
        day={selectedDay}
        nextDeadlineDay={findNextDeadlineDay(itemsByDay, selectedDay)}
        onSelectDay={setChosenDay}
      />
    );

  return (
    <SavedSectionList
      header={
        <>
          <MonthCalendar
            month={getMonth(selectedDay)}
            selectedDay={selectedDay}
            itemsByDay={itemsByDay}
            onChangeMonth={(month) => setChosenDay(getDefaultDay(month, itemsByDay, today))}
            onSelectDay={setChosenDay}
            onPressToday={selectedDay === today ? undefined : () => setChosenDay(null)}
          />
          <View style={styles.separator} />
          {selectedItems.length === 0 && emptyState}
        </>
      }
      sections={[
        { title: t('saved:deadline.due', { deadline: dateText.dayAndWeekday(selectedDay) }), items: selectedItems },
        { title: t('status.none'), items: items.filter((item) => getEffectiveDeadline(item) === null) },
      ]}
    />
  );
};

const useStyles = themedStyles((colors) => ({
  separator: { height: 8, marginTop: 6, backgroundColor: colors.ground },
}));
