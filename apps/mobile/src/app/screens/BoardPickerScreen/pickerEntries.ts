import { type Board, BOARD_CATEGORIES, type BoardCategory, type BoardId } from '@kkachi/api';
import type { TFunction } from 'i18next';

import { searchBoards } from '../../../entities/boardSearch';
import { localName } from '../../../entities/localName';

export type PickerView = {
  query: string;
  category: BoardCategory;
  /** The boards that were chosen when the student asked to see them, so that unticking one leaves it in reach. */
  chosenIds: BoardId[] | null;
  graduateOpen: boolean;
};

export const BROWSING: PickerView = { query: '', category: 'department', chosenIds: null, graduateOpen: false };

export type PickerEntry =
  | { kind: 'heading'; label: string }
  | { kind: 'board'; board: Board; namesParent: boolean }
  | { kind: 'graduateFold'; count: number };

const section = (label: string | null, boards: Board[], namesParent: boolean): PickerEntry[] => [
  ...(label && boards.length > 0 ? [{ kind: 'heading' as const, label }] : []),
  ...boards.map((board) => ({ kind: 'board' as const, board, namesParent })),
];

export const parentOf = ({ parentName, parentNameEn }: Board, language: string): string | null =>
  parentName && localName(language, parentName, parentNameEn);

export const pickerEntries = (
  boards: Board[],
  view: PickerView,
  t: TFunction<'boards'>,
  language: string,
): PickerEntry[] => {
  const { query, category, chosenIds, graduateOpen } = view;
  if (query.trim() !== '') return section(null, searchBoards(boards, query), true);
  if (chosenIds) {
    const chosen = boards.filter(({ id }) => chosenIds.includes(id));
    return BOARD_CATEGORIES.flatMap((each) =>
      section(
        t(`category.${each}`),
        chosen.filter((board) => board.category === each),
        false,
      ),
    );
  }

  const groupOf = (board: Board): string => parentOf(board, language) ?? t(`category.${category}`);
  const byParent = (some: Board[]): PickerEntry[] =>
    [...new Set(some.map(groupOf))].flatMap((group) =>
      section(
        group,
        some.filter((board) => groupOf(board) === group),
        false,
      ),
    );

  const isSuggestedHere = (board: Board): boolean => board.suggested && category === BROWSING.category;
  const listed = boards.filter((board) => board.category === category && !isSuggestedHere(board));
  const graduate = listed.filter((board) => board.graduate);
  return [
    ...section(t('suggested'), boards.filter(isSuggestedHere), false),
    ...byParent(listed.filter((board) => !board.graduate)),
    ...(graduate.length > 0 ? [{ kind: 'graduateFold' as const, count: graduate.length }] : []),
    ...(graduateOpen ? byParent(graduate) : []),
  ];
};
