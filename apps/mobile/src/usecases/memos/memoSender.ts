import { type AnnouncementId, isPermanentRefusal } from '@kkachi/api';
import { normalizeMemoText } from '@kkachi/rules';

import { findQueuedEdit, isTooLong, type MemoEdit } from '../../entities/memoState';
import type { AccountScope } from '../account/accountScope';
import { oneAtATime } from '../account/oneAtATime';
import type { MemoStore } from './memoStore';
import type { ServerMemos } from './serverMemos';

const DEBOUNCE_MS = 1_000;
const RETRY_DELAY_MS = 5_000;

export type MemoSender = {
  /** Restarts the debounce timer. */
  scheduleSend: () => void;
  /** Never rejects: an edit whose request fails stays queued. */
  sendQueue: () => Promise<void>;
};

type Dependencies = { store: MemoStore; serverMemos: ServerMemos; onConflict: (conflict: MemoEdit) => void };

export const createMemoSender = (scope: AccountScope, { store, serverMemos, onConflict }: Dependencies): MemoSender => {
  let sendTimer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const startSendTimer = (delayMs: number): void => {
    clearTimeout(sendTimer);
    if (!closed) sendTimer = setTimeout(sendQueue, delayMs);
  };

  const sendEdit = async (announcementId: AnnouncementId): Promise<void> => {
    const edit = findQueuedEdit(store.getState(), announcementId);
    if (closed || !edit || isTooLong(edit.text)) return;

    const text = normalizeMemoText(edit.text);
    const winner = await scope.api('PUT /memos/{announcementId}', {
      params: { announcementId },
      body: { text, updatedAt: edit.updatedAt },
    });
    if (closed) return;
    serverMemos.recordMemo(winner);

    const { queuedEdits, conflicts } = store.getState();
    // An edit made during the request has replaced this one, and is sent next.
    if (!queuedEdits.includes(edit)) return;
    const hasLost = winner.text !== text;
    store.setState({
      queuedEdits: queuedEdits.filter((queuedEdit) => queuedEdit !== edit),
      conflicts: hasLost ? [...conflicts, edit] : conflicts,
    });
    if (hasLost) onConflict(edit);
  };

  const sendQueue = oneAtATime(async () => {
    await Promise.all([store.restored, serverMemos.restored]);
    const queuedIds = store.getState().queuedEdits.map((edit) => edit.announcementId);
    const failedIds: AnnouncementId[] = [];

    for (const [index, id] of queuedIds.entries()) {
      try {
        await sendEdit(id);
      } catch (error) {
        if (isPermanentRefusal(error)) {
          failedIds.push(id);
          continue;
        }
        failedIds.push(...queuedIds.slice(index));
        // While offline, the resync after reconnecting is the retry.
        if (scope.connection.store.getState().online) startSendTimer(RETRY_DELAY_MS);
        break;
      }
    }
    store.setState({ failedIds });
  });

  scope.live.onResync(sendQueue);
  scope.onClose(() => {
    closed = true;
    clearTimeout(sendTimer);
  });

  return { sendQueue, scheduleSend: () => startSendTimer(DEBOUNCE_MS) };
};
