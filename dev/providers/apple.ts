import { hash, randomUUID } from 'node:crypto';

import { type RequestHandler, Router } from 'express';
import { compactVerify, exportPKCS8, generateKeyPair } from 'jose';

import { createIdTokenIssuer } from './idTokenIssuer';
import { type StandInProvider, subjectOf } from './standInProvider';

const BUNDLE_ID = 'example.kkachi';

export const standInApple = async (): Promise<StandInProvider> => {
  const issuer = await createIdTokenIssuer('https://appleid.apple.com', BUNDLE_ID);
  const teamKey = await generateKeyPair('ES256', { extractable: true });
  const idTokensByCode = new Map<string, string>();

  const requireClient: RequestHandler = (request, response, next) =>
    compactVerify(request.body.client_secret, teamKey.publicKey).then(
      () => next(),
      () => void response.status(400).json({ error: 'invalid_client' }),
    );

  return {
    environment: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_SERVICES_ID: `${BUNDLE_ID}.android`,
      APPLE_REDIRECT_URI: 'https://kkachi.example/apple',
      APPLE_TEAM_ID: 'STANDINTEAM',
      APPLE_KEY_ID: 'STANDINKEY',
      APPLE_PRIVATE_KEY: await exportPKCS8(teamKey.privateKey),
    },
    issue: async (name) => {
      const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
      const token = await issuer.sign({ sub: subjectOf(name), nonce: hash('sha256', nonce) });
      idTokensByCode.set(authorizationCode, token);
      return { token, nonce, authorizationCode };
    },
    router: Router()
      .get('/auth/keys', issuer.serveKeys)
      .post('/auth/token', requireClient, ({ body }, response) => {
        const id_token = idTokensByCode.get(body.code);
        idTokensByCode.delete(body.code);
        if (id_token) response.json({ id_token, access_token: randomUUID(), refresh_token: randomUUID() });
        else response.status(400).json({ error: 'invalid_grant' });
      })
      .post('/auth/revoke', requireClient, (_request, response) => void response.end()),
  };
};
