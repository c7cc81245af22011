import type { Announcement } from '@kkachi/api';
import type { KstDay } from '@kkachi/rules';
import { type ReactNode, useState } from 'react';

import { groupByDeadlineDay } from '../../../entities/deadlineCalendar';
import { getMonth } from '../../../entities/kstMonth';
import { UNSAVED } from '../../../entities/savedItems';
import { useToday } from '../../stores/useToday';
import { MonthCalendar } from '../MonthCalendar';

type Props = { announcement: Announcement; selectedDay: KstDay | undefined; onSelectDay: (day: KstDay) => void };

/** Offers today and later, with a dot on the deadline that `announcement` itself states. */
export const DayPicker = ({ announcement, selectedDay, onSelectDay }: Props): ReactNode => {
  const today = useToday();
  const currentMonth = getMonth(today);
  const [month, setMonth] = useState(selectedDay && selectedDay > today ? getMonth(selectedDay) : currentMonth);

  return (
    <MonthCalendar
      month={month}
      selectedDay={selectedDay}
      minDay={today}
      itemsByDay={groupByDeadlineDay([{ ...announcement, ...UNSAVED }])}
      onChangeMonth={setMonth}
      onSelectDay={onSelectDay}
      onPressToday={month === currentMonth ? undefined : () => setMonth(currentMonth)}
    />
  );
};
