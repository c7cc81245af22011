import { Router } from 'express';

import { createIdTokenIssuer } from './idTokenIssuer';
import { type StandInProvider, subjectOf } from './standInProvider';

const environment = { GOOGLE_WEB_CLIENT_ID: 'stand-in-web-client' };

export const standInGoogle = async (): Promise<StandInProvider> => {
  const issuer = await createIdTokenIssuer('https://accounts.google.com', environment.GOOGLE_WEB_CLIENT_ID);
  return {
    environment,
    issue: async (name) => ({ token: await issuer.sign({ sub: subjectOf(name), email: 'student@mail.example' }) }),
    router: Router().get('/oauth2/v3/certs', issuer.serveKeys),
  };
};
