// A gram is one UTF-16 unit, or two neighbours, packed into an integer, so the database's locale has no say in it.

const pairAt = (text: string, index: number): number => (text.charCodeAt(index) << 16) | text.charCodeAt(index + 1);

export const gramsOfText = (text: string): number[] => {
  const grams = new Set<number>();
  for (let index = 0; index < text.length; index++) {
    grams.add(text.charCodeAt(index));
    if (index > 0) grams.add(pairAt(text, index - 1));
  }
  return [...grams];
};

/** Grams that every text holding `term` has. */
export const gramsOfTerm = (term: string): number[] =>
  term.length === 1 ? [term.charCodeAt(0)] : Array.from({ length: term.length - 1 }, (_, index) => pairAt(term, index));
