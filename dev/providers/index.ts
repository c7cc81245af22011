import { providerSchema } from '@kkachi/api';
import { liveProviderEndpoints, type ProviderEndpoints } from '@kkachi/server/accounts/providerEndpoints.ts';
import { json, Router, urlencoded } from 'express';
import { z } from 'zod';

import { standInApple } from './apple';
import { standInGoogle } from './google';
import { standInKakao } from './kakao';
import { standInNaver } from './naver';

type StandInProviders = {
  router: Router;
  /** The server's `providerEndpoints` port, given the address at which `router` is mounted. */
  endpointsAt: (baseUrl: string) => ProviderEndpoints;
  /** The server's provider settings. */
  environment: Record<string, string>;
};

const loginSchema = z.object({ provider: providerSchema, name: z.string().trim().min(1) });

/** Local endpoints for the server's real verifiers to call, and `POST /logins`, which hands out their tokens. */
export const createStandInProviders = async (): Promise<StandInProviders> => {
  const [google, apple] = await Promise.all([standInGoogle(), standInApple()]);
  const byName = { kakao: standInKakao(), naver: standInNaver(), google, apple };
  const all = Object.values(byName);

  return {
    router: Router()
      .use(urlencoded(), ...all.map(({ router }) => router))
      .post('/logins', json(), async (request, response) => {
        const { data, error } = loginSchema.safeParse(request.body);
        if (error) response.status(400).type('text').send(z.prettifyError(error));
        else response.json(await byName[data.provider].issue(data.name));
      }),
    endpointsAt: (baseUrl) =>
      Object.fromEntries(Object.keys(liveProviderEndpoints).map((name) => [name, baseUrl])) as ProviderEndpoints,
    environment: Object.assign({}, ...all.map(({ environment }) => environment)),
  };
};
