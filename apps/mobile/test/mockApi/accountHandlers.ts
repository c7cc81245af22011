import { randomUUID } from 'node:crypto';

import { ApiError, LEAD_DAYS, type Provider } from '@kkachi/api';

import type { Account, Database, Handlers } from './database';

const createAccount = (provider: Provider): Account => ({
  user: {
    id: randomUUID(),
    provider,
    nickname: null,
    timezone: 'Asia/Seoul',
    createdAt: new Date().toISOString(),
    alertsEnabled: true,
    alertLeadDays: [3, 1, 0],
    alertScope: 'saved',
  },
  subscriptions: new Map(),
  readIds: new Set(),
  savedItems: new Map(),
  memos: new Map(),
  keywords: new Map(),
});

export const createAccountHandlers = ({ accounts, sessions, config }: Database): Handlers => ({
  'GET /config': () => config,
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/{provider}': ({ params: { provider }, body }) => {
    if (!accounts.has(body.token) || !body.token.startsWith(provider)) {
      throw new ApiError(401, 'invalid_credential', `body.token was not issued by ${provider}`);
    }
    const existingAccount = accounts.get(body.token);
    const account = existingAccount ?? createAccount(provider);
    const token = randomUUID();
    accounts.set(body.token, account);
    sessions.set(token, account);
    return { token, user: account.user, isNew: !existingAccount };
  },

  'POST /auth/logout': ({ token }) => void sessions.delete(token),
  'GET /me': ({ account }) => account.user,

  'PUT /me/settings': ({ account, body }) => {
    const user = { ...account.user, ...body };
    account.user = { ...user, alertLeadDays: LEAD_DAYS.filter((day) => user.alertLeadDays.includes(day)) };
    return account.user;
  },

  'DELETE /me': ({ account }) => {
    for (const [providerToken, owner] of accounts) if (owner === account) accounts.set(providerToken, null);
    for (const [token, owner] of sessions) if (owner === account) sessions.delete(token);
  },
});
