import type { Topic } from '@kkachi/api';
import { maxBy } from 'es-toolkit';

import { squeeze } from './squeeze';
import { CAMPUS_LIFE, NOT_A_SUBJECT, OPEN_CALL, TOPIC_WORDS } from './topicWords';

const OPENING_LENGTH = 1500;
const BODY_MENTIONS = 3;

const subjectOf = (text: string): string =>
  squeeze(text.normalize().slice(0, OPENING_LENGTH)).replace(NOT_A_SUBJECT, '/');

/** The title speaks first. Where it names no topic, the board does, and then the body. */
export const readTopics = (notice: { boardName: string; title: string; body: string }): Topic[] => {
  const title = subjectOf(notice.title);
  const board = squeeze(notice.boardName.normalize());
  const ofBoard = TOPIC_WORDS.filter((entry) => entry.board.test(board));

  const named = TOPIC_WORDS.filter(
    (entry) => title.search(entry.words) >= 0 || (entry.boardDecides && ofBoard.length === 1 && ofBoard[0] === entry),
  );
  if (named.length > 0) return named.map((entry) => entry.topic);
  if (CAMPUS_LIFE.test(title)) return ['other'];
  if (ofBoard[0]) return [ofBoard[0].topic];

  const body = subjectOf(notice.body);
  const counts = TOPIC_WORDS.map(({ topic, words }) => ({ topic, mentions: body.match(words)?.length ?? 0 }));
  const most = maxBy(counts, (count) => count.mentions)!;
  if (most.mentions >= BODY_MENTIONS) return [most.topic];
  return [OPEN_CALL.test(title) ? 'event' : 'other'];
};
