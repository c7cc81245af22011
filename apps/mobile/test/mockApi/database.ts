import {
  type Announcement,
  announcementSchema,
  ApiError,
  type Board,
  boardSchema,
  type Keyword,
  type ParsedRequest,
  type RawReplyOf,
  type RouteKey,
} from '@kkachi/api';

export type Account = {
  user: RawReplyOf<'GET /me'>;
  /** By board id. */
  subscriptions: Map<string, { readThrough: number; hasBell: boolean }>;
  readIds: Set<string>;
  /** By announcement id. */
  savedItems: Map<string, Pick<Announcement, 'applied' | 'ownDeadlineAt'>>;
  /** By announcement id. A deleted memo stays as empty text. */
  memos: Map<string, RawReplyOf<'PUT /memos/{announcementId}'>>;
  /** By normalized terms. */
  keywords: Map<string, Keyword>;
};

export type Handlers = {
  [Key in RouteKey]?: (request: ParsedRequest<Key> & { account: Account; token: string }) => RawReplyOf<Key>;
};

export const createDatabase = () => {
  const boards: Board[] = [];
  /** In order of arrival, so an id is its index plus one. */
  const announcements: Announcement[] = [];

  const requireRecord = <Item extends { id: string }>(records: Item[], id: string) => {
    const record = records.find((candidate) => candidate.id === id);
    if (!record) throw new ApiError(404, 'not_found', `No record has id "${id}"`);
    return record;
  };

  return {
    boards,
    announcements,
    /** By provider token. The value is null until the first sign-in, and after deletion. */
    accounts: new Map<string, Account | null>(),
    /** By session token. */
    sessions: new Map<string, Account>(),
    config: { minVersionIos: '0.0.0', minVersionAndroid: '0.0.0', contact: 'help@kkachi.example' },
    requireBoard: (id: string) => requireRecord(boards, id),
    requireAnnouncement: (id: string) => requireRecord(announcements, id),

    /** Returns the board's id. */
    addBoard: (fields: Partial<RawReplyOf<'GET /boards'>['items'][number]> = {}) => {
      const id = fields.id ?? `board-${boards.length + 1}`;
      boards.push(
        boardSchema.parse({
          id,
          name: '시험 게시판',
          nameEn: null,
          category: 'department',
          parentName: null,
          parentNameEn: null,
          sourceUrl: `https://campus.example/${id}`,
          active: true,
          suggested: false,
          graduate: false,
          subscribed: false,
          lastCheckedAt: null,
          lastPostedAt: null,
          stale: false,
          ...fields,
        }),
      );
      return id;
    },

    /** Returns the announcement's id. */
    addAnnouncement: (boardId: string, fields: Partial<RawReplyOf<'GET /announcements/{id}'>> = {}) => {
      const board = requireRecord(boards, boardId);
      const id = String(announcements.length + 1);
      const postedAt = new Date(fields.postedAt ?? Date.now()).toISOString();
      announcements.push(
        announcementSchema.parse({
          id,
          sortKey: `${postedAt}_${'0'.repeat(16)}_${id.padStart(15, '0')}`,
          revision: Number(id),
          boardId,
          boardName: board.name,
          boardNameEn: board.nameEn,
          title: '시험 공지',
          body: '',
          bodyPending: false,
          postedAt,
          postedTimeKnown: false,
          updatedAt: postedAt,
          edited: false,
          pinned: false,
          sourceUrl: `${board.sourceUrl}/${id}`,
          sourceGone: false,
          deadlineAt: null,
          deadlineTimeKnown: false,
          deadlineEvidence: null,
          deadlineSource: null,
          previousDeadlineAt: null,
          topics: ['other'],
          posterUrls: [],
          posters: [],
          attachmentUrls: [],
          attachments: [],
          read: false,
          saved: false,
          applied: false,
          ownDeadlineAt: null,
          ...fields,
        }),
      );
      if (postedAt > (board.lastPostedAt ?? '')) board.lastPostedAt = postedAt;
      return id;
    },
  };
};

export type Database = ReturnType<typeof createDatabase>;
