import { writeFileSync } from 'node:fs';

import { stringify } from 'yaml';

import type { CampusBoard } from './campus';
import { listPath } from './pages';

/** Writes the catalogue that sends the collector to a campus served at `devUrl`. */
export const writeCatalogue = (path: string, boards: CampusBoard[], devUrl: string): void =>
  writeFileSync(
    path,
    stringify({
      university: { name: '샘플 캠퍼스', nameEn: 'Sample Campus' },
      boards: boards.map((board) => ({ ...board, engine: 'k2web', sourceUrl: devUrl + listPath(board.id) })),
    }),
  );
