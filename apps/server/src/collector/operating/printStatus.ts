import { kstDay, kstTime } from '@kkachi/rules';
import Table from 'cli-table3';

import type { Context } from '../../context';
import { readBoardHealth } from './boardHealth';

const ERROR_WIDTH = 60;

const moment = (instant: Date | null): string => (instant ? `${kstDay(instant)} ${kstTime(instant)}` : 'never');

export const printStatus = async (context: Context): Promise<void> => {
  const boards = await readBoardHealth(context);
  if (boards.length === 0) return console.log('There are no boards yet. Start a worker, or run "ops collect".');

  const failing = boards.filter(({ state }) => state === 'failing');
  const longestWord = Math.max(0, ...failing.flatMap(({ error }) => error!.split(' ').map((word) => word.length)));
  const table = new Table({
    head: ['board', 'state', 'last success (KST)', 'last new post (KST)', 'error'],
    style: { head: [], border: [], compact: true },
    // The table cuts short a word that is wider than its column, such as an address.
    colWidths: [null, null, null, null, failing.length > 0 ? Math.max(ERROR_WIDTH, longestWord + 2) : null],
    wordWrap: true,
  });
  for (const { id, state, lastSuccessAt, lastPostAt, error } of boards) {
    table.push([id, state, moment(lastSuccessAt), moment(lastPostAt), error]);
  }
  console.log(table.toString());
  if (failing.length > 0) throw new Error(`Failing: ${failing.map(({ id }) => id).join(', ')}`);
};
