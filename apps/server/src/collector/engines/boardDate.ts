import { type KstDay } from '@kkachi/rules';

export const readBoardDate = (text: string): { postedOn: KstDay } | null => {
  const [, year, month, day] = /(\d{4})\.(\d\d)\.(\d\d)/.exec(text) ?? [];
  return year ? { postedOn: `${year}-${month}-${day}` } : null;
};
