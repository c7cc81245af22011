import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;

/** What to search for as the student types. The field's own text is never touched, which would break composition. */
export const useSettledQuery = (text: string): string => {
  // 장ㅎ is 장학 half typed, and would find nothing for a moment.
  const query = text
    .normalize()
    .trim()
    .replace(/\s*[ㄱ-ㅣㆍ]+$/, '');
  const [settled, setSettled] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), query === '' ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return settled;
};
