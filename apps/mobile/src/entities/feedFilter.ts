import type { BoardId, Topic } from '@kkachi/api';

export type FeedFilter = { boardId: BoardId | null; topics: Topic[]; unreadOnly: boolean };

export const NO_FILTER: FeedFilter = { boardId: null, topics: [], unreadOnly: false };

/** All that a filter needs to know of a post, which is also all that a hint tells. */
export type Filterable = { boardId: BoardId; topics: Topic[] };

/** Leaves `unreadOnly` to the caller, since read marks are not part of a post. */
export const matchesFilter = (post: Filterable, { boardId, topics }: FeedFilter): boolean =>
  (boardId === null || post.boardId === boardId) &&
  (topics.length === 0 || topics.some((topic) => post.topics.includes(topic)));

export const filterKey = ({ boardId, topics, unreadOnly }: FeedFilter): string =>
  [boardId, [...topics].sort(), unreadOnly].join('|');
