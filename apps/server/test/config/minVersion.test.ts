import { Command } from 'commander';
import { afterAll, expect, test, vi } from 'vitest';

import { configCommands } from '../../src/config/commands';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.stop);

const runMinVersion = async (...args: string[]) => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command();
  configCommands(program, (job) => job(server.context));
  await program.parseAsync(['min-version', ...args], { from: 'user' });
  return log.mock.lastCall?.[0];
};

test('a new server allows every version', async () => {
  expect(await server.visitor('GET /config')).toEqual({
    minVersionIos: '0.0.0',
    minVersionAndroid: '0.0.0',
    contact: 'help@kkachi.example',
  });
});

test('the minimum is set for both platforms or for one, and shown when none is given', async () => {
  expect(await runMinVersion('1.9.0')).toBe('iOS 1.9.0\nAndroid 1.9.0');
  await runMinVersion('--android', '1.10.0');
  expect(await runMinVersion()).toBe('iOS 1.9.0\nAndroid 1.10.0');
  expect(await server.visitor('GET /config')).toMatchObject({ minVersionIos: '1.9.0', minVersionAndroid: '1.10.0' });
});

test.each(['1.2', ' v1.2.0 ', 'V1.02'])('"%s" means 1.2.0', async (input) => {
  await runMinVersion('0');
  expect(await runMinVersion('--ios', input)).toBe('iOS 1.2.0\nAndroid 0.0.0');
});

test.each(['latest', '1.2.3.4', '1,2', ''])('"%s" is rejected, and neither platform changes', async (input) => {
  const outputBefore = await runMinVersion();
  await expect(runMinVersion('--ios', '9', '--android', input)).rejects.toThrow(`"${input}" is not a version`);
  expect(await runMinVersion()).toBe(outputBefore);
});
