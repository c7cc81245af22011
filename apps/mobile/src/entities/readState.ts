import { type Announcement, type BoardId, type Unread, UNREAD_IDS_PER_BOARD } from '@kkachi/api';

type BoardReadState = {
  readThrough: number;
  unreadIds: Set<string>;
  /** The server's list of unread ids is whole from this arrival up. */
  listedFrom: number;
};

export type ReadState = {
  /** Null until the server's list is known. */
  boards: Map<BoardId, BoardReadState> | null;
  latestArrival: number;
  openedIds: ReadonlySet<string>;
};

/** The server's word on what is unread, with this device's own marks laid over it. */
export const readStateOf = (unread: Unread | undefined, openedIds: ReadonlySet<string>): ReadState => {
  const boards = unread?.items.map(({ boardId, unreadIds, readThrough }): [BoardId, BoardReadState] => {
    return [
      boardId,
      {
        readThrough,
        unreadIds: new Set(unreadIds.filter((id) => Number(id) > readThrough && !openedIds.has(id))),
        listedFrom: unreadIds.length < UNREAD_IDS_PER_BOARD ? 0 : Number(unreadIds.at(-1)),
      },
    ];
  });
  return { boards: boards ? new Map(boards) : null, latestArrival: unread?.latestArrival ?? 0, openedIds };
};

/** Only a followed board's posts can be unread. */
export const isUnread = (
  state: ReadState,
  { id, boardId, read }: Pick<Announcement, 'id' | 'boardId' | 'read'>,
): boolean => {
  if (state.openedIds.has(id)) return false;
  if (!state.boards) return !read;

  const board = state.boards.get(boardId);
  const arrival = Number(id);
  if (!board || arrival <= board.readThrough) return false;
  return arrival >= board.listedFrom && arrival <= state.latestArrival ? board.unreadIds.has(id) : !read;
};

/** Of one board, or with null of all. */
export const unreadCount = (state: ReadState, boardId: BoardId | null): number =>
  [...(state.boards ?? [])].reduce(
    (sum, [id, board]) => (boardId === null || id === boardId ? sum + board.unreadIds.size : sum),
    0,
  );
