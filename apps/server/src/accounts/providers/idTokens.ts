import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { RefusedCredential } from './identityProvider';

type Issuer = { keysUrl: string; issuer: string[]; audience: string[]; now: () => Date };
type ReadIdToken = (token: string) => Promise<JWTPayload & { sub: string }>;

/** The keys are kept for ten minutes, and fetched again, throttled, when a token names one that is unknown. */
export const createIdTokenReader = ({ keysUrl, now, ...expected }: Issuer): ReadIdToken => {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const findKey: JWTVerifyGetKey = (header, token) => {
    if (!header.kid) throw new RefusedCredential('the token names no key');
    return keys(header, token).catch((cause: unknown) => {
      throw cause instanceof errors.JWKSNoMatchingKey ? cause : new Error(`Could not read ${keysUrl}`, { cause });
    });
  };

  return async (token) => {
    const checks = { ...expected, algorithms: ['RS256'], requiredClaims: ['exp'], currentDate: now() };
    const { payload } = await jwtVerify(token, findKey, checks).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? new RefusedCredential(error.message) : error;
    });
    if (!payload.sub) throw new RefusedCredential('the token names no subject');
    return { ...payload, sub: payload.sub };
  };
};
