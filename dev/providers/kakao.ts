import { Router } from 'express';

import { type StandInProvider, subjectAfter, subjectOf } from './standInProvider';

const environment = { KAKAO_APP_ID: '1000001', KAKAO_ADMIN_KEY: 'stand-in-admin-key' };
const ACCESS_TOKEN = 'kakao-test-login.';

export const standInKakao = (): StandInProvider => ({
  environment,
  issue: async (name) => ({ token: ACCESS_TOKEN + subjectOf(name) }),
  router: Router()
    .get('/v1/user/access_token_info', (request, response) => {
      const id = subjectAfter(`Bearer ${ACCESS_TOKEN}`, request.headers.authorization);
      // Written by hand, since JSON.stringify cannot spell a 64-bit number.
      if (id) response.type('json').send(`{"id":${id},"expires_in":43199,"app_id":${environment.KAKAO_APP_ID}}`);
      else response.status(401).json({ code: -401, msg: 'this access token does not exist' });
    })
    .post('/v1/user/unlink', ({ headers, body }, response) => {
      const isAdmin = headers.authorization === `KakaoAK ${environment.KAKAO_ADMIN_KEY}`;
      if (isAdmin) response.type('json').send(`{"id":${BigInt(body.target_id)}}`);
      else response.status(401).json({ code: -401, msg: 'wrong admin key' });
    }),
});
