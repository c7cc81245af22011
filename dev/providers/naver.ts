import { type RequestHandler, Router } from 'express';

import { type StandInProvider, subjectAfter, subjectOf } from './standInProvider';

const environment = { NAVER_CLIENT_ID: 'stand-in-client', NAVER_CLIENT_SECRET: 'stand-in-secret' };
// Like Naver's own, these hold characters that a form must encode.
const REFRESH_TOKEN = 'naver+test/login=';
const ACCESS_TOKEN = 'naver+test/access=';

const requireClient: RequestHandler = ({ body }, response, next) => {
  if (body.client_id === environment.NAVER_CLIENT_ID && body.client_secret === environment.NAVER_CLIENT_SECRET) next();
  else response.status(401).json({ error: 'unauthorized_client', error_description: 'unknown client' });
};

export const standInNaver = (): StandInProvider => ({
  environment,
  issue: async (name) => ({ token: REFRESH_TOKEN + subjectOf(name) }),
  router: Router()
    .post('/oauth2.0/token', requireClient, (request, response) => {
      const id = subjectAfter(REFRESH_TOKEN, request.body.refresh_token);
      if (id) response.json({ access_token: ACCESS_TOKEN + id, token_type: 'bearer', expires_in: '3600' });
      else response.json({ error: 'invalid_request', error_description: 'invalid refresh_token' });
    })
    .get('/v1/nid/me', (request, response) => {
      const id = subjectAfter(`Bearer ${ACCESS_TOKEN}`, request.headers.authorization);
      if (id) response.json({ resultcode: '00', message: 'success', response: { id } });
      else response.status(401).json({ resultcode: '024', message: 'Authentication failed' });
    })
    .post('/oauth2.0/revoke', requireClient, (_request, response) => void response.end()),
});
