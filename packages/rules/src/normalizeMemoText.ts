/** The text as the server stores it: without what PostgreSQL rejects, and empty (a deletion) when blank. */
export const normalizeMemoText = (text: string): string => {
  const storableText = text.replace(/[\0\p{Surrogate}]/gu, '');
  return storableText.trim() === '' ? '' : storableText;
};
