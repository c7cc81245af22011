import { expect, test } from 'vitest';

import { readSettings } from '../../src/settings';
import { testEnvironment } from '../support/testServer';

const parseSettings = (settings: Record<string, string>) =>
  readSettings({ ...testEnvironment, DATABASE_URL: 'postgres://localhost/kkachi', ...settings });

test('a partly configured provider reports each missing setting', () => {
  expect(() => parseSettings({ KAKAO_APP_ID: '1', NAVER_CLIENT_SECRET: 'secret' })).toThrow(
    /KAKAO_ADMIN_KEY.*NAVER_CLIENT_ID/s,
  );
});

test.each([
  ['KAKAO_APP_ID', '0a1b2c3d4e5f', "must be the app's numeric id"],
  ['APPLE_PRIVATE_KEY', 'AuthKey_ABC.p8', "must be the text of Apple's .p8 key file"],
])('%s=%s is rejected at start', (name, value, cause) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name}: ${cause}`);
});
