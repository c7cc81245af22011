import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { readSettings, withEnvFile } from '../src/settings';

const DATABASE_URL = 'postgres://kkachi@127.0.0.1/kkachi';
const api = { ROLE: 'api', DATABASE_URL, PUBLIC_URL: 'https://kkachi.example', CONTACT_EMAIL: 'help@kkachi.example' };

const faultsOf = (...args) => {
  try {
    readSettings(...args);
    return [];
  } catch (error) {
    return error.message.split('\n  ').slice(1);
  }
};

test('names everything missing or wrong at once, and repeats no value', () => {
  expect(
    faultsOf({
      DATABASE_URL: 'mysql://user:secret@db',
      PORT: 'http',
      CONTACT_EMAIL: ' ',
      TRUSTED_PROXIES: 'true',
      NAVER_CLIENT_ID: 'id',
    }),
  ).toEqual([
    'DATABASE_URL: must look like postgres://user:password@host/database',
    'PORT: must be a whole number from 0 to 65535',
    'PUBLIC_URL: is not set',
    'CONTACT_EMAIL: is not set',
    'BOARDS_FILE: is not set',
    'TRUSTED_PROXIES: must list addresses, subnets, loopback or uniquelocal',
    'NAVER_CLIENT_SECRET: is not set',
  ]);
});

test('reads values as people write them', () => {
  const written = {
    ROLE: ' API ',
    PORT: '',
    LOG_LEVEL: 'Warn\r',
    PUBLIC_URL: 'https://kkachi.example/ ',
    TRUSTED_PROXIES: 'Loopback, 10.0.0.0/8,',
    RATE_LIMIT_PER_ADDRESS: '90,000',
  };
  expect(readSettings({ ...api, ...written })).toMatchObject({
    ROLE: 'api',
    PORT: 4000,
    LOG_LEVEL: 'warn',
    PUBLIC_URL: 'https://kkachi.example',
    TRUSTED_PROXIES: ['loopback', '10.0.0.0/8'],
    RATE_LIMIT_PER_ADDRESS: 90_000,
  });
});

test('each role and command needs only what it uses', () => {
  expect(faultsOf(api)).toEqual([]);
  expect(faultsOf({ ...api, ROLE: 'worker', NAVER_CLIENT_ID: 'id' })).toEqual(['BOARDS_FILE: is not set']);
  expect(faultsOf(api, ['collector'])).toEqual(['BOARDS_FILE: is not set']);
  expect(faultsOf({ DATABASE_URL }, [])).toEqual([]);
  expect(() => readSettings({ DATABASE_URL }, []).PUBLIC_URL).toThrow('PUBLIC_URL: is not set');
});

test('a settings file saved on Windows fills in what the environment leaves blank', () => {
  const folder = mkdtempSync(join(tmpdir(), 'kkachi-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, '.env'), '\ufeffROLE=worker\r\nPORT="5000"\r\nHOST = ::1 # here\r\n');

  expect(withEnvFile({ ROLE: '', PORT: '6000' }, join(folder, '.env'))).toEqual({
    ROLE: 'worker',
    PORT: '6000',
    HOST: '::1',
  });
});

test('the example file works once its blanks are filled, and collects nothing unasked', () => {
  const example = join(import.meta.dirname, '../../../.env.example');
  expect(faultsOf(withEnvFile({ ...api, ROLE: '' }, example))).toEqual(['BOARDS_FILE: is not set']);
  expect(readSettings(withEnvFile(api, example))).toEqual(readSettings(api));
});
