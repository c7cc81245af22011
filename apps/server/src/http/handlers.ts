import type { ParsedRequest, RawReplyOf, RouteKey } from '@kkachi/api';

import type { Session } from '../accounts/sessions';

/** One handler for each route of a part of the contract. A refusal is a thrown `ApiError`. */
export type Handlers<Routes> = {
  [Key in keyof Routes & RouteKey]: (
    request: ParsedRequest<Key> & (Routes[Key] extends { public: true } ? unknown : Session),
  ) => Promise<RawReplyOf<Key>>;
};
