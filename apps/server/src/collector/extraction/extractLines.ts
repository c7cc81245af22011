import { type Topic, topicSchema } from '@kkachi/api';
import { z } from 'zod';

import { parseTypedDate } from './parseTypedDate';
import { readDeadline } from './readDeadline';
import { readTopics } from './readTopics';
import { scoreExtraction } from './scoreExtraction';

const daySchema = z.string().transform((typed, context) => {
  try {
    return parseTypedDate(typed).day;
  } catch (error) {
    context.addIssue((error as Error).message);
    return z.NEVER;
  }
});

const noticeSchema = z.object({
  id: z.union([z.string(), z.number()]).nullable().default(null),
  board: z.string().nullish(),
  title: z.string(),
  body: z.string().nullish(),
  postedAt: daySchema,
});

const labelSchema = z.object({
  deadline: daySchema.nullable(),
  deadlineTime: z.string().nullable().default(null),
  alsoAccept: z.array(daySchema.nullable()).default([]),
  topics: z.array(topicSchema),
});

type Extracted = {
  id: string | number | null;
  deadline: string | null;
  deadlineTime: string | null;
  evidence: string | null;
  topics: Topic[];
};

const extract = (record: unknown): Extracted => {
  const { id, board, title, body, postedAt } = noticeSchema.parse(record);
  const notice = { boardName: board ?? '', title, body: body ?? '', postedOn: postedAt };
  const { day = null, time = null, evidence = null } = readDeadline(notice) ?? {};
  return { id, deadline: day, deadlineTime: time, evidence, topics: readTopics(notice) };
};

const describe = (error: unknown): string =>
  error instanceof z.ZodError
    ? error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; ')
    : `not one JSON object (${(error as Error).message})`;

/** Answers each good line of JSON, or scores them all against their labels, and names each bad one. */
export const extractLines = (input: string, score: boolean): { output: string[]; problems: string[] } => {
  const problems: string[] = [];
  const eachRecord = <Result>(read: (record: unknown) => Result): Result[] =>
    input.split(/\r\n?|\n/).flatMap((line, index) => {
      try {
        // Trimming also drops a byte order mark.
        return line.trim() ? [read(JSON.parse(line.trim()))] : [];
      } catch (error) {
        problems.push(`Line ${index + 1}: ${describe(error)}`);
        return [];
      }
    });

  const output = score
    ? scoreExtraction(eachRecord((record) => ({ found: extract(record), label: labelSchema.parse(record) })))
    : eachRecord((record) => JSON.stringify(extract(record)));
  return { output, problems };
};
