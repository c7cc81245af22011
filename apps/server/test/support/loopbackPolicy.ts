import { lookup } from 'node:dns';

import ipaddr from 'ipaddr.js';

import { type FetchPolicy, publicFetchPolicy } from '../../src/collector/fetcher/fetchPolicy';

/** Reaches this machine and nothing else, with no rate limit. */
export const loopbackPolicy: FetchPolicy = {
  ...publicFetchPolicy,
  lookup: (hostname, options, callback) =>
    hostname === 'localhost'
      ? lookup(hostname, options, callback)
      : callback(new Error(`${hostname} is not on this machine`), []),
  allowsAddress: (address) => ipaddr.process(address).range() === 'loopback',
  requestGapMs: 0,
  tickMs: 250,
};
