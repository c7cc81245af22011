import { Command } from 'commander';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { stringify } from 'yaml';

import { parseCommand } from '../../src/collector/engines/commands';
import {
  DORM_LIST,
  DORM_SELECTORS,
  DORM_URL,
  htmlPage,
  k2webList,
  k2webPost,
  k2webRow,
  LIST_URL,
  POST_URL,
} from './pages';
import { scratchFile } from './scratchFile';

const parse = async (options: string, html: string) => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command();
  parseCommand(program, () => Promise.reject(new Error('It needs no database.')));
  const catalogue = scratchFile(
    stringify({
      university: { name: '까치대학교' },
      boards: [
        {
          id: 'dorm',
          name: '기숙사',
          category: 'central',
          engine: 'selectors',
          sourceUrl: DORM_URL,
          selectors: DORM_SELECTORS,
        },
      ],
    }),
  );
  await program.parseAsync(
    ['parse', ...options.split(' ').map((word) => (word === 'FILE' ? catalogue : word)), scratchFile(html)],
    { from: 'user' },
  );
  return JSON.parse(log.mock.lastCall?.[0]);
};

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

describe('ops parse', () => {
  it('prints a list', async () => {
    expect(await parse(`--engine K2Web --kind List --url ${LIST_URL}`, k2webList([k2webRow()]))).toEqual([
      { sourceId: '7', title: '졸업 전시 안내', postedOn: '2026-02-09', pinned: false, url: POST_URL },
    ]);
  });

  it('prints a post, or that it was removed', async () => {
    const options = `--engine k2web --kind detail --url ${POST_URL}`;
    expect(await parse(options, k2webPost())).toEqual({
      title: '졸업 전시 안내',
      postedOn: '2026-02-09',
      body: '본문',
      posterUrls: [],
      attachments: [],
    });
    expect(await parse(options, htmlPage('게시물이(가) 존재 하지 않습니다.'))).toEqual({ removed: true });
  });

  it("reads by a catalogue entry, and takes a bare time for today's at any hour", async () => {
    vi.setSystemTime('2026-03-02T01:00+09:00');
    expect(await parse('--boards FILE --board Dorm --kind list', DORM_LIST)).toMatchObject([
      { url: `${DORM_URL}&wr_id=3` },
      { postedOn: '2026-03-02' },
    ]);
  });

  it.each([
    [`--engine k2web --kind list --url ${LIST_URL}`, 'holds no K2Web board. It reads "차단"'],
    [`--engine xe --kind list --url ${LIST_URL}`, '--engine must be one of k2web, rss, pyxis, selectors, not "xe"'],
    ['--engine k2web --kind list --url campus.test', '--url must be an http:// or https:// address'],
    ['--engine k2web --kind list', 'Give --engine and --url'],
    [`--engine selectors --kind list --url ${LIST_URL}`, 'both --boards FILE and --board ID'],
    ['--boards FILE --board gym --kind list', 'has no board "gym"'],
    ['--boards FILE --board dorm --engine rss --kind list', 'uses selectors, not rss'],
  ])('says why it cannot do %s', async (options, reason) => {
    await expect(parse(options, htmlPage('차단'))).rejects.toThrow(reason);
  });
});
