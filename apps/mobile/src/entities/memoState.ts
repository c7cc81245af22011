import { type AnnouncementId, announcementIdSchema, instantSchema, type Memo } from '@kkachi/api';
import { MEMO_MAX_LENGTH, memoLength, normalizeMemoText } from '@kkachi/rules';
import { z } from 'zod';

export const memoEditSchema = z.object({
  announcementId: announcementIdSchema,
  text: z.string(),
  updatedAt: instantSchema,
});
export type MemoEdit = z.infer<typeof memoEditSchema>;

export type MemoState = {
  /** The device's storage has been read. */
  restored: boolean;
  /** The server's versions, tombstones included. */
  serverMemos: Partial<Record<AnnouncementId, Memo>>;
  /** Edits that the server has not acknowledged, at most one for each announcement. */
  queuedEdits: MemoEdit[];
  /** Edits that lost to a later version. They stay until the student restores or discards them. */
  conflicts: MemoEdit[];
  /** Announcements whose last request failed. */
  failedIds: AnnouncementId[];
  /** The last write to the device's storage failed. */
  storageFailed: boolean;
};

export type MemoStatus = 'saving' | 'saved' | 'waitingToSync' | 'tooLong' | 'notStored';

export const countRemainingCharacters = (text: string): number => MEMO_MAX_LENGTH - memoLength(normalizeMemoText(text));

export const isTooLong = (text: string): boolean => countRemainingCharacters(text) < 0;

export const findQueuedEdit = (state: MemoState, id: AnnouncementId): MemoEdit | undefined =>
  state.queuedEdits.find((edit) => edit.announcementId === id);

export const selectMemoText = (state: MemoState, id: AnnouncementId): string =>
  (findQueuedEdit(state, id) ?? state.serverMemos[id])?.text ?? '';

/** A conflict counts, so that the student can find it even when the version that won is a deletion. */
export const selectHasMemo = (state: MemoState, id: AnnouncementId): boolean =>
  selectMemoText(state, id).trim() !== '' || state.conflicts.some((conflict) => conflict.announcementId === id);

/** Null when there is no memo and nothing to send. */
export const selectMemoStatus = (state: MemoState, id: AnnouncementId, online: boolean): MemoStatus | null => {
  const queuedEdit = findQueuedEdit(state, id);
  if (!queuedEdit) return selectMemoText(state, id) === '' ? null : 'saved';
  if (isTooLong(queuedEdit.text)) return 'tooLong';
  if (online && !state.failedIds.includes(id)) return 'saving';
  return state.storageFailed ? 'notStored' : 'waitingToSync';
};

/** Stamps an edit with `serverTimeMs`, or later if needed to follow every version that this device knows. */
export const createMemoEdit = (state: MemoState, id: AnnouncementId, text: string, serverTimeMs: number): MemoEdit => {
  const knownVersions = [findQueuedEdit(state, id), state.serverMemos[id]].filter((version) => version !== undefined);
  const timestampMs = Math.max(serverTimeMs, ...knownVersions.map((version) => Date.parse(version.updatedAt) + 1));
  return { announcementId: id, text, updatedAt: new Date(timestampMs).toISOString() };
};
