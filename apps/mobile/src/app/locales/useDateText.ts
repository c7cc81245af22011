import { daysBetween, type KstDay, weekdayOf } from '@kkachi/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../stores/useToday';

// Across New Year, last month needs no year to be understood.
const YEAR_IS_OBVIOUS_WITHIN_DAYS = 120;

type DateNames = { months: string[]; weekdays: string[] };

type DateText = {
  /** "1월 7일", with the year when it is not obvious. */
  day: (day: KstDay) => string;
  /** "1월 7일 (목)" */
  dayAndWeekday: (day: KstDay) => string;
  /** "오늘" or "어제", and otherwise nothing. */
  nearDay: (day: KstDay) => string | undefined;
};

export const useDateText = (): DateText => {
  const { t, i18n } = useTranslation();
  const today = useToday();

  // `t` with `returnObjects` would translate all 19 names again for every row that mounts.
  const { months, weekdays }: DateNames = i18n.getResource(i18n.language, 'common', 'date');

  return useMemo(() => {
    const formatDay = (kstDay: KstDay): string => {
      const [year, month = 1, day] = kstDay.split('-').map(Number);
      const yearIsObvious =
        today.startsWith(`${year}`) || Math.abs(daysBetween(today, kstDay)) <= YEAR_IS_OBVIOUS_WITHIN_DAYS;
      return t(yearIsObvious ? 'date.day' : 'date.dayOfYear', { year, month: months[month - 1], day });
    };
    return {
      day: formatDay,
      dayAndWeekday: (day) => t('date.withWeekday', { date: formatDay(day), weekday: weekdays[weekdayOf(day)] }),
      nearDay: (day) => [t('date.today'), t('date.yesterday')][daysBetween(day, today)],
    };
  }, [t, today, months, weekdays]);
};
