import type { KstDay } from '@kkachi/rules';
import { maxBy } from 'es-toolkit';

import { readPlausibleDeadline, surePosterDeadline } from '../collector/extraction/posterDeadline';

export type Reading = { text: string; confirmedDay: KstDay | null };

/** Takes readings of one poster until its deadline is sure. Failing that, the fullest stands. */
export const settleReading = async (texts: AsyncIterable<string>, postedOn: KstDay): Promise<Reading> => {
  const earlier: { text: string; day?: KstDay }[] = [];
  for await (const text of texts) {
    const day = readPlausibleDeadline(text, postedOn)?.day;
    const reading = { text, confirmedDay: earlier.find((other) => other.day === day)?.day ?? null };
    if (surePosterDeadline(reading, postedOn)) return reading;
    earlier.push({ text, day });
  }
  return { text: maxBy(earlier, ({ text }) => text.length)?.text ?? '', confirmedDay: null };
};
