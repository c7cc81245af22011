import { text } from 'node:stream/consumers';

import { kstDay, kstTime } from '@kkachi/rules';

import type { AnnouncementRow } from '../../db/schema/announcements';
import type { OpsCommands } from '../../operations/opsCommands';
import { correctNotice, parseCorrection, type TypedCorrection } from './correctNotice';
import { extractLines } from './extractLines';
import { rederiveAll } from './rederive';

const describeNotice = ({
  id,
  title,
  deadlineAt,
  deadlineTimeKnown,
  deadlineSource,
  topics,
  topicsCorrected,
}: AnnouncementRow): string => {
  const deadline = deadlineAt ? kstDay(deadlineAt) + (deadlineTimeKnown ? ` ${kstTime(deadlineAt)} KST` : '') : 'none';
  const origin = (corrected: boolean): string => (corrected ? 'corrected' : 'by the rules');
  return [
    `${id}: ${title}`,
    `deadline: ${deadline} (${origin(deadlineSource === 'operator')})`,
    `topics: ${topics.join(', ')} (${origin(topicsCorrected)})`,
  ].join('\n');
};

export const extractionCommands: OpsCommands = (program, withContext) => {
  program
    .command('extract')
    .description(
      'read JSON lines {id, board, title, body, postedAt} on standard input and print their deadlines and topics',
    )
    .option('--score', "print accuracy against the lines' own deadline, deadlineTime, alsoAccept and topics", false)
    .action(async ({ score }: { score: boolean }) => {
      const { output, problems } = extractLines(await text(process.stdin), score);
      if (output.length > 0) console.log(output.join('\n'));
      if (problems.length > 0) throw new Error(problems.join('\n'));
    });

  program
    .command('correct')
    .description("set an announcement's deadline or topics; later collections keep the correction")
    .argument('<id>', "the announcement's id")
    .option('--deadline <when>', 'a date in KST with an optional time, "none", or "rules" to drop the correction')
    .option('--topics <list>', 'topics separated by commas, or "rules" to drop the correction')
    .action(async (id: string, typed: TypedCorrection) => {
      const correction = parseCorrection(typed);
      console.log(describeNotice(await withContext((context) => correctNotice(context, id.trim(), correction))));
    });

  program
    .command('reextract')
    .description('run the deadline, topic and repost rules again over stored posts, keeping corrections')
    .action(async () => {
      const { read, changed } = await withContext(({ db }) => rederiveAll(db));
      console.log(`Announcements read: ${read}. Changed: ${changed}.`);
    });
};
