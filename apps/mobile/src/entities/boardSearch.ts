import type { Board } from '@kkachi/api';
import { foldForSearch } from '@kkachi/rules';
import { disassemble, getChoseong } from 'es-hangul';

type Named = Pick<Board, 'id' | 'name' | 'nameEn' | 'parentName' | 'parentNameEn' | 'graduate'>;

/** By keystroke, so that a syllable still being typed matches: 컴ㅍ and 컴픁 both begin 컴퓨터. */
const keystrokes = (text: string | null): string =>
  foldForSearch(disassemble((text ?? '').normalize())).normalize('NFD');

/** Students keep a word's first syllable and some later ones, and call any of them a 과: 컴공, 산공과, 화공. */
const abbreviates = (word: string, name: string): boolean => {
  const [first = '', ...rest] = foldForSearch(word).replace(/(학?과|학부)$/, '');
  if (rest.length === 0 || !/[가-힣]/.test(first)) return false;
  let position = name.search(new RegExp(`(?<![가-힣])${first}`));
  return position >= 0 && rest.every((syllable) => (position = name.indexOf(syllable, position + 1)) >= 0);
};

/** From the closest kind of match to the loosest. */
const MATCHERS: ((word: string, board: Named) => boolean)[] = [
  (word, { name, nameEn }) => [name, nameEn].some((text) => keystrokes(text).startsWith(keystrokes(word))),
  (word, { name, nameEn, id }) =>
    id === word.toLowerCase() || [name, nameEn].some((text) => keystrokes(text).includes(keystrokes(word))),
  (word, { name }) => /^[ㄱ-ㅎ]+$/.test(word) && keystrokes(getChoseong(name)).includes(keystrokes(word)),
  (word, { name }) => abbreviates(word, name),
  (word, { parentName, parentNameEn }) =>
    [parentName, parentNameEn].some((text) => keystrokes(text).includes(keystrokes(word))),
  (word, { parentName }) => abbreviates(word, parentName ?? ''),
];

/** The boards that match every word of the query, closest first, and graduate boards after the rest. */
export const searchBoards = <Found extends Named>(boards: Found[], query: string): Found[] => {
  const words = query.split(/\s+/).filter((word) => keystrokes(word) !== '');
  if (words.length === 0) return [];

  return boards
    .map((board) => ({ board, ranks: words.map((word) => MATCHERS.findIndex((matches) => matches(word, board))) }))
    .filter(({ ranks }) => !ranks.includes(-1))
    .sort((a, b) => Number(a.board.graduate) - Number(b.board.graduate) || Math.max(...a.ranks) - Math.max(...b.ranks))
    .map(({ board }) => board);
};
