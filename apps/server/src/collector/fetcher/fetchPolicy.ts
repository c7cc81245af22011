import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';

import ipaddr from 'ipaddr.js';

export type FetchPolicy = {
  lookup: LookupFunction;
  allowsAddress: (address: string) => boolean;
  /** The least time between two requests to one site, across all workers. */
  requestGapMs: number;
};

export const publicFetchPolicy: FetchPolicy = {
  lookup,
  allowsAddress: (address) => ipaddr.process(address).range() === 'unicast',
  requestGapMs: 500,
};
