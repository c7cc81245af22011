import type { AccountScope } from '../account/accountScope';
import type { Boards } from '../boards';
import type { Feed } from '../feed/feed';
import type { Saved } from '../saved/saved';

export type Alerts = object;

export const createAlerts = (
  _scope: AccountScope,
  _sources: { boards: Boards; feed: Feed; saved: Saved },
): Alerts => ({});
