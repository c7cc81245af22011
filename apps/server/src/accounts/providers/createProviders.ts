import { type Provider, PROVIDERS } from '@kkachi/api';

import type { Context } from '../../context';
import { hasKeysFor } from '../providerSettings';
import { appleProvider } from './apple';
import { googleProvider } from './google';
import type { IdentityProvider } from './identityProvider';
import { kakaoProvider } from './kakao';
import { naverProvider } from './naver';

/** A provider without keys is left out, so it signs nobody in. */
export const createProviders = (context: Context): Record<Provider, IdentityProvider | undefined> => {
  const { settings, logger } = context;
  const providers = {
    kakao: hasKeysFor('kakao', settings) ? kakaoProvider(context, settings) : undefined,
    naver: hasKeysFor('naver', settings) ? naverProvider(context, settings) : undefined,
    google: hasKeysFor('google', settings) ? googleProvider(context, settings) : undefined,
    apple: hasKeysFor('apple', settings) ? appleProvider(context, settings) : undefined,
  };
  const off = PROVIDERS.filter((name) => !providers[name]);
  if (off.length > 0) logger.warn({ providers: off }, 'these providers have no keys, so nobody can sign in with them');
  return providers;
};
