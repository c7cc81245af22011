import type { RequestHandler } from 'express';

import { liveProviderEndpoints, type ProviderEndpoints } from './accounts/providerEndpoints';
import { type FetchPolicy, publicFetchPolicy } from './collector/fetcher/fetchPolicy';

/** What the server takes from the world. A dev entry or a test hands in its own. */
export type ServerPorts = {
  now: () => Date;
  providerEndpoints: ProviderEndpoints;
  fetchPolicy: FetchPolicy;
  /** Runs ahead of every route. A browser needs CORS here; phones need nothing. */
  middleware: RequestHandler[];
};

export const productionPorts: ServerPorts = {
  now: () => new Date(),
  providerEndpoints: liveProviderEndpoints,
  fetchPolicy: publicFetchPolicy,
  middleware: [],
};
