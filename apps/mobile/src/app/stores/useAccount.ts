import { createContext, use } from 'react';

import type { Account } from '../../usecases/account/account';

export const AccountContext = createContext<Account | null>(null);

export const useAccount = (): Account => {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called on a screen that a visitor can see');
  return account;
};
