import { getClosingTime, kstDay } from '@kkachi/rules';
import { useTranslation } from 'react-i18next';

import { useDateText } from './useDateText';

/** Formats a deadline as "1월 13일 (수) 17:00", without the time when none is stated. */
export const useDeadlineFormatter = (): ((deadlineAt: string) => string) => {
  const { t } = useTranslation('saved');
  const dateText = useDateText();

  return (deadlineAt) => {
    const date = dateText.dayAndWeekday(kstDay(deadlineAt));
    const time = getClosingTime(deadlineAt);
    return time === null ? date : t('deadline.dateAndTime', { date, time });
  };
};
