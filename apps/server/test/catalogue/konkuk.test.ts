import { join } from 'node:path';

import { BOARD_CATEGORIES } from '@kkachi/api';
import { describe, expect, it } from 'vitest';

import { loadCatalogue } from '../../src/collector/catalogue/loadCatalogue';

const { boards } = await loadCatalogue(join(import.meta.dirname, '../../boards/konkuk.yaml'));

describe("Konkuk's catalogue", () => {
  it('fills every category and suggests the boards that every student needs', () => {
    expect(new Set(boards.map((board) => board.category))).toEqual(new Set(BOARD_CATEGORIES));
    expect(boards.filter((board) => board.suggested).map((board) => board.id)).toEqual([
      'academic',
      'scholarship',
      'international',
    ]);
  });

  it.each(['name', 'nameEn', 'sourceUrl'] as const)('gives each board a %s of its own', (field) => {
    expect(new Set(boards.map((board) => board[field]).filter(Boolean)).size).toBe(boards.length);
  });

  it('names every parent in English too', () => {
    expect(boards.filter((board) => board.parentName && !board.parentNameEn)).toEqual([]);
  });

  it('marks a graduate board at the start of its name, which a narrow row never cuts off', () => {
    const marked = boards.filter(({ name, nameEn }) => name.startsWith('대학원 ') && nameEn?.startsWith('Graduate '));
    expect(marked).toEqual(boards.filter((board) => board.graduate));
  });
});
