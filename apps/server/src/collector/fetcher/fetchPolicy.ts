import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';

import ipaddr from 'ipaddr.js';

/** Where the collector may go, and its pace in real time. */
export type FetchPolicy = {
  lookup: LookupFunction;
  allowsAddress: (address: string) => boolean;
  /** The least time between two requests to one site, across all workers. */
  requestGapMs: number;
  /** From a request's start to the end of its body. */
  pageTimeoutMs: number;
  imageTimeoutMs: number;
  /** How often a worker looks for work that has come due. */
  tickMs: number;
};

export const publicFetchPolicy: FetchPolicy = {
  lookup,
  allowsAddress: (address) => ipaddr.process(address).range() === 'unicast',
  requestGapMs: 500,
  pageTimeoutMs: 20_000,
  imageTimeoutMs: 60_000,
  tickMs: 1000,
};
