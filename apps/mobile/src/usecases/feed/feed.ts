import type { PostsHint } from '@kkachi/api';
import { createStore, type StoreApi } from 'zustand';

import { type Changes, withHint } from '../../entities/feedCopy';
import { type FeedFilter, NO_FILTER } from '../../entities/feedFilter';
import type { AccountScope } from '../account/accountScope';
import { oneAtATime } from '../account/oneAtATime';
import type { Boards } from '../boards';
import { createFeedLoader } from './feedLoader';
import { createFeedStore, type FeedStore } from './feedStore';

// Long enough for the first screen to be drawn, and for a run of taps in the board picker to end.
const TOP_UP_DELAY_MS = 800;
// Every follower hears of an edit in the same instant, so each waits a little before asking for it.
const EDIT_SPREAD_MS = 1_500;

export type Feed = {
  store: FeedStore;
  filter: StoreApi<FeedFilter>;
  /** Asks what changed and lets the new posts into the list. A failure stays in the store. */
  refresh: () => Promise<void>;
  loadMore: (filter: FeedFilter) => Promise<void>;
  /** While the list rests at its top, opening the app lets new posts in without a tap. */
  setAtTop: (atTop: boolean) => void;
  /** For other holders of announcements. When `complete` is false, anything may have changed. */
  onChanges: (handler: (changes: Changes) => void) => void;
};

/** Decides when the feed asks the server, and when new posts may enter the list. */
export const createFeed = (scope: AccountScope, boards: Boards): Feed => {
  const store = createFeedStore(scope);
  const loader = createFeedLoader(scope, boards, store);
  const filter = createStore(() => NO_FILTER);
  const changeHandlers: ((changes: Changes) => void)[] = [];
  let atTop = true;
  let closed = false;
  let revealWanted = false;
  let topUpTimer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let hintsDuringSync: PostsHint[] = [];

  const sync = oneAtATime(async () => {
    await Promise.all([store.restored, boards.list.restored]);
    const reveal = revealWanted;
    revealWanted = false;
    hintsDuringSync = [];
    // With rows to show, the last failure is old news while this try is under way.
    if (store.getState().copy) store.setState({ error: null });
    try {
      const changes = await loader.syncChanges({ mayReplace: reveal });
      if (closed) return;
      store.setState(({ copy }) => ({
        // A post hinted at while the reply was on its way may not be in it, and then keeps its pill.
        copy: copy && hintsDuringSync.reduce(withHint, reveal ? { ...copy, waiting: {} } : copy),
        syncedAt: Date.now(),
        error: null,
      }));
      if (!changes.complete || changes.items.length + changes.hiddenIds.length > 0) {
        changeHandlers.forEach((handler) => handler(changes));
      }
      clearTimeout(topUpTimer);
      // The next sync tries again.
      topUpTimer = setTimeout(() => loader.topUp().catch(() => undefined), TOP_UP_DELAY_MS);
    } catch (error) {
      store.setState({ error });
    }
  });

  const refresh = (): Promise<void> => {
    revealWanted = true;
    return sync();
  };

  boards.list.watch((boardList) => {
    const shownBoard = boardList.find(({ id }) => id === filter.getState().boardId);
    if (shownBoard?.subscribed === false) filter.setState({ boardId: null });
    if (loader.followBoards(boardList)) void refresh();
  });
  scope.live.onResync((reason) => void (reason === 'opened' && atTop ? refresh() : sync()));
  scope.live.onHint('posts', (hint) => {
    hintsDuringSync.push(hint);
    store.setState(({ copy }) => ({ copy: copy && withHint(copy, hint) }));
    const waiting = store.getState().copy?.waiting ?? {};
    if (hint.changed.every((id) => id in waiting)) return;
    editTimer ??= setTimeout(() => {
      editTimer = undefined;
      void sync();
    }, Math.random() * EDIT_SPREAD_MS);
  });
  scope.onClose(() => {
    closed = true;
    clearTimeout(topUpTimer);
    clearTimeout(editTimer);
  });

  return {
    store,
    filter,
    refresh,
    loadMore: (filter) => loader.loadMore(filter),
    setAtTop: (value) => void (atTop = value),
    onChanges: (handler) => void changeHandlers.push(handler),
  };
};
