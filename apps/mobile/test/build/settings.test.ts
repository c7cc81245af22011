import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_DIRECTORY } from '../../scripts/project';
import { findSettingsErrors } from '../../scripts/releaseSettings';
import { parseSettings } from '../../src/infrastructures/settings';

const VALID_SETTINGS = {
  API_URL: 'https://api.kkachi.test',
  APP_STORE_ID: '1234567890',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.123-abc',
  APPLE_REDIRECT_URI: 'https://api.kkachi.test/apple',
};

const exampleText = readFileSync(path.join(APP_DIRECTORY, '.env.example'), 'utf8');

const fillExample = (overrides = {}) =>
  exampleText.replace(/^(\w+)=$/gm, (_line, name) => `${name}=${overrides[name] ?? VALID_SETTINGS[name] ?? 'value'}`);

describe('release check', () => {
  test.each(['ios', 'android'])('accepts the filled-in example file for %s', (target) => {
    expect(findSettingsErrors(fillExample(), target)).toEqual([]);
  });

  test.each(['ios', 'android', 'bundles'])('rejects a cleartext API_URL for %s', (target) => {
    const fileText = fillExample({ API_URL: 'http://api.kkachi.test' });

    expect(findSettingsErrors(fileText, target)).toEqual(['API_URL must be an https:// URL']);
  });

  test('names every missing setting of the platform at once', () => {
    expect(findSettingsErrors(exampleText, 'android')).toEqual([
      'API_URL is not set',
      'KAKAO_NATIVE_APP_KEY is not set',
      'NAVER_CLIENT_ID is not set',
      'NAVER_CLIENT_SECRET is not set',
      'GOOGLE_WEB_CLIENT_ID is not set',
      'APPLE_SERVICES_ID is not set',
      'APPLE_REDIRECT_URI is not set',
    ]);
  });

  test('lets the bundles build without settings', () => {
    expect(findSettingsErrors('', 'bundles')).toEqual([]);
  });

  test('accepts quotes, padding and CRLF line ends', () => {
    const fileText = fillExample({ API_URL: ' "https://api.kkachi.test"', NAVER_CLIENT_ID: 'id ' });

    expect(findSettingsErrors(fileText.replaceAll('\n', '\r\n'), 'android')).toEqual([]);
  });

  test('rejects a trailing comment, which would become part of the value', () => {
    const fileText = fillExample({ API_URL: 'https://api.kkachi.test # production' });

    expect(findSettingsErrors(fileText, 'ios')).toEqual(['API_URL must not contain a space or a comment']);
  });

  test('the command that Gradle runs exits with 1 and prints the cause', () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'kkachi-'));
    const settingsFile = path.join(directory, '.env');
    writeFileSync(settingsFile, fillExample({ API_URL: 'http://api.kkachi.test' }));

    const result = spawnSync(process.execPath, ['--import=tsx', 'scripts/checkReleaseSettings.ts', 'android'], {
      cwd: APP_DIRECTORY,
      env: { ...process.env, ENVFILE: settingsFile },
      encoding: 'utf8',
    });
    rmSync(directory, { recursive: true });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('API_URL must be an https:// URL') });
  });
});

describe('parseSettings', () => {
  test('drops padding and a trailing slash from API_URL', () => {
    expect(parseSettings({ API_URL: 'https://api.kkachi.test/ ' }).apiUrl).toBe('https://api.kkachi.test');
  });

  test('throws when API_URL is blank', () => {
    expect(() => parseSettings({ API_URL: '' })).toThrow('API_URL is not set');
  });
});
