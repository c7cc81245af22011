import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { loadCatalogue } from '@kkachi/server/collector/catalogue/loadCatalogue.ts';

import { StartupProblem } from './startupProblem';

/** Returns the absolute path given as `--boards FILE`, after validating the catalogue in it. */
export const readBoardsOption = async (): Promise<string | undefined> => {
  try {
    const { boards } = parseArgs({ options: { boards: { type: 'string' } } }).values;
    if (boards === undefined) return undefined;
    // npm runs scripts in the repository root and keeps the caller's directory in INIT_CWD.
    const boardsFile = resolve(process.env.INIT_CWD ?? '.', boards);
    await loadCatalogue(boardsFile);
    return boardsFile;
  } catch (error) {
    throw new StartupProblem((error as Error).message);
  }
};
