import { randomUUID } from 'node:crypto';

import { ApiError, keywordTerms, MAX_KEYWORDS } from '@kkachi/api';

import type { Database, Handlers } from './database';

export const createAlertHandlers = ({ requireBoard }: Database): Handlers => ({
  // The mock has no alert planner or worker, so it accepts any device and never delivers to it.
  'PUT /device': () => undefined,
  'GET /alerts': () => ({ now: new Date().toISOString(), quiet: false, due: [], planned: [] }),
  'POST /alerts/receipts': () => undefined,

  'GET /watches': ({ account: { subscriptions, keywords } }) => ({
    bells: [...subscriptions.keys()].filter((boardId) => subscriptions.get(boardId)?.hasBell).sort(),
    keywords: [...keywords.values()],
  }),

  'PUT /bells/{boardId}': ({ account, params }) => {
    const subscription = account.subscriptions.get(requireBoard(params.boardId).id);
    if (!subscription) throw new ApiError(409, 'not_followed', `Board "${params.boardId}" has no subscription`);
    subscription.hasBell = true;
  },

  'DELETE /bells/{boardId}': ({ account, params }) => {
    const subscription = account.subscriptions.get(requireBoard(params.boardId).id);
    if (subscription) subscription.hasBell = false;
  },

  'PUT /keywords': ({ account: { keywords }, body }) => {
    const terms = keywordTerms(body.text).join(' ');
    if (!keywords.has(terms) && keywords.size === MAX_KEYWORDS) {
      throw new ApiError(409, 'too_many_keywords', `The limit is ${MAX_KEYWORDS} keywords`);
    }
    const keyword = { id: keywords.get(terms)?.id ?? randomUUID(), ...body };
    keywords.set(terms, keyword);
    return keyword;
  },

  'DELETE /keywords/{id}': ({ account: { keywords }, params }) => {
    for (const [terms, keyword] of keywords) if (keyword.id === params.id) keywords.delete(terms);
  },
});
