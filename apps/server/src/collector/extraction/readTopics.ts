import type { Topic } from '@kkachi/api';
import { maxBy } from 'es-toolkit';

import { squeeze } from './squeeze';
import { BEFORE_A_FACILITY, CAMPUS_LIFE, NOT_A_SUBJECT, OPEN_CALL, TOPIC_WORDS } from './topicWords';

const OPENING_LENGTH = 1500;
const DISTINCT_BODY_WORDS = 3;

const getSubjectText = (text: string): string =>
  squeeze(text.normalize().slice(0, OPENING_LENGTH)).replace(NOT_A_SUBJECT, '/');

/** The title and the body's headings speak first. Where they name no topic, the board does, and then the body's words. */
export const readTopics = (notice: { boardName: string; title: string; body: string }): Topic[] => {
  const title = getSubjectText(notice.title).replace(BEFORE_A_FACILITY, '');
  const body = getSubjectText(notice.body);
  const board = squeeze(notice.boardName.normalize());
  const ofBoard = TOPIC_WORDS.filter((entry) => entry.board.test(board));

  const named = TOPIC_WORDS.filter(
    (entry) =>
      title.search(entry.words) >= 0 ||
      entry.field?.test(body) ||
      (entry.boardDecides && ofBoard.length === 1 && ofBoard[0] === entry),
  );
  if (named.length > 0) return named.map((entry) => entry.topic);
  if (CAMPUS_LIFE.test(title)) return ['other'];
  if (ofBoard[0]) return [ofBoard[0].topic];

  const counts = TOPIC_WORDS.map(({ topic, words }) => ({ topic, mentions: new Set(body.match(words)).size }));
  const most = maxBy(counts, (count) => count.mentions)!;
  if (most.mentions >= DISTINCT_BODY_WORDS) return [most.topic];
  return [OPEN_CALL.test(title) ? 'event' : 'other'];
};
