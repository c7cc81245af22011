import { expect, onTestFinished, test } from 'vitest';

import { createPosterReader } from '../../src/ocr/posterReader';
import { scratchFile } from '../engines/scratchFile';
import { runOpsCommand } from '../support/runOpsCommand';
import { POSTED_ON, POSTER_IMAGE, POSTER_PATH } from './contestPoster';

test.each([
  ['time', { seconds: 0.001, megabytes: 1024 }, 'it takes over 0.001 s'],
  ['memory', { seconds: 120, megabytes: 1 }, 'it needs over 1 MB of memory'],
])('a reading that exceeds the %s limit fails', async (_name, limits, failure) => {
  const reader = createPosterReader(limits);
  onTestFinished(reader.rest);
  expect(await reader.read(POSTER_IMAGE, POSTED_ON)).toEqual({ failure });
});

test("ops read-poster prints an image's text and deadline", async () => {
  const { stdout } = await runOpsCommand(['read-poster', '--posted', '2027. 3. 10.', POSTER_PATH]);
  expect(JSON.parse(stdout)).toEqual({
    file: POSTER_PATH,
    text: expect.stringContaining('사진 공모전'),
    deadline: '2027-03-19',
  });
});

test('ops read-poster reports unreadable files and continues with the next', async () => {
  const textPath = scratchFile('not an image');
  const missingPath = `${textPath}.png`;
  expect(await runOpsCommand(['read-poster', '--posted', POSTED_ON, textPath, missingPath, POSTER_PATH])).toEqual({
    stdout: expect.stringContaining('"deadline":"2027-03-19"'),
    stderr: expect.stringMatching(`Cannot read ${textPath}: .*\nCannot read ${missingPath}: ENOENT`),
    exitCode: 1,
  });
});
