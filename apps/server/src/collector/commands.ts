import type { OpsCommands } from '../operations/opsCommands';
import { withCollector } from './collector';
import { collectBoards, type CollectOptions } from './operating/collectBoards';
import { printStatus } from './operating/printStatus';
import { setHidden } from './operating/takedowns';

export const collectorCommands: OpsCommands = (program, withContext) => {
  program
    .command('collect')
    .description("check the catalogue's boards now and read their new posts")
    .option('--board <id>', 'only this board', (id) => id.trim().toLowerCase())
    .option('--dry-run', 'show what would be stored, and store nothing')
    .action((options: CollectOptions) =>
      withContext((context) => withCollector(context, (collector) => collectBoards(collector, options)), ['collector']),
    );

  program
    .command('status')
    .description("show each board's last success, last new post and error; exits 1 when one is failing")
    .action(() => withContext(printStatus));

  program
    .command('hide')
    .description('take a post down, on every board that lists it')
    .argument('<post>', "an announcement's id, or the address of its source")
    .option('--undo', 'put it back')
    .action(async (target: string, { undo }: { undo?: boolean }) => {
      const rows = await withContext((context) => setHidden(context, target, !undo));
      for (const { id, boardId, title } of rows)
        console.log(`${undo ? 'Restored' : 'Hid'} ${id} on ${boardId}: ${title}`);
    });
};
