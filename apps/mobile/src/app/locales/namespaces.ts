import { alerts } from './alerts';
import { boards } from './boards';
import { calendar } from './calendar';
import { closingSoon } from './closingSoon';
import { common } from './common';
import { detail } from './detail';
import { feed } from './feed';
import { memos } from './memos';
import { notice } from './notice';
import { posters } from './posters';
import { saved } from './saved';
import { search } from './search';
import { settings } from './settings';
import { signIn } from './signIn';

export const namespaces = {
  alerts,
  boards,
  calendar,
  closingSoon,
  common,
  detail,
  feed,
  memos,
  notice,
  posters,
  saved,
  search,
  settings,
  signIn,
};
