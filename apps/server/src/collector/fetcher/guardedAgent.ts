import { isIP, type LookupFunction } from 'node:net';

import { Agent, buildConnector } from 'undici';

import { Refused } from './fetchErrors';
import type { FetchPolicy } from './fetchPolicy';

const refusal = (address: string): Refused => new Refused(`${address} is a private address`);

/** Judges the very address that a socket connects to, so neither a redirect nor a second DNS answer gets around it. */
export const createGuardedAgent = (policy: FetchPolicy): Agent => {
  const lookup: LookupFunction = (hostname, options, callback) =>
    policy.lookup(hostname, options, (error, answer, family) => {
      if (error) return callback(error, []);
      const addresses = typeof answer === 'string' ? [answer] : answer.map(({ address }) => address);
      const barred = addresses.find((address) => !policy.allowsAddress(address));
      return barred ? callback(refusal(barred), []) : callback(null, answer, family);
    });
  const connect = buildConnector({ lookup, rejectUnauthorized: true, timeout: policy.imageTimeoutMs });

  return new Agent({
    // A literal address is never looked up.
    connect: (options, callback) =>
      isIP(options.hostname) && !policy.allowsAddress(options.hostname)
        ? callback(refusal(options.hostname), null)
        : connect(options, callback),
  });
};
