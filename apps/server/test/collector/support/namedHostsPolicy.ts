import type { FetchPolicy } from '../../../src/collector/fetcher/fetchPolicy';
import { loopbackPolicy } from '../../support/loopbackPolicy';

/** Finds every host name on this machine, so that one local server can play a site of many hosts. */
export const namedHostsPolicy: FetchPolicy = {
  ...loopbackPolicy,
  lookup: (_hostname, _options, callback) => callback(null, [{ address: '127.0.0.1', family: 4 }]),
};
