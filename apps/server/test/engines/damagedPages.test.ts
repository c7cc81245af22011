import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEngine } from '../../src/collector/engines/createEngine';
import { type SourcePage, UnreadablePage } from '../../src/collector/engines/engine';
import {
  DORM_LIST,
  DORM_POST,
  DORM_SELECTORS,
  k2web,
  k2webList,
  k2webPost,
  k2webRow,
  rssFeed,
  served,
  SITE,
} from './pages';

const rss = createEngine({ engine: 'rss', sourceUrl: SITE });
const pyxis = createEngine({ engine: 'pyxis', sourceUrl: SITE });
const dorm = createEngine({ engine: 'selectors', sourceUrl: SITE, selectors: DORM_SELECTORS });

const BODY =
  '<p>가<br><a href="/a">나</a></p><table><tr><td>다</td><td>라</td></tr></table><ol><li><img src="/봄.png"></li></ol>';
const BULLETIN = { id: 1, title: '휴관', dateCreated: '2026-02-10 08:30:00', content: BODY };

const FIXTURES: [string, (page: SourcePage) => unknown, string][] = [
  [
    'K2Web list',
    k2web.readList,
    k2webList([k2webRow({ kind: 'notice' }), k2webRow({ link: `onclick="jf_viewArtcl('a','1','2')"` })]),
  ],
  ['K2Web post', k2web.readDetail, k2webPost({ body: BODY, files: '<a href="/1/download.do">가.hwp</a>' })],
  [
    'feed',
    rss.readList,
    rssFeed([
      `<title>가</title><link>/a?uid=1</link><pubDate>Mon, 09 Feb 2026 15:05:00 GMT</pubDate><description><![CDATA[${BODY}]]></description>`,
    ]),
  ],
  ['Pyxis list', pyxis.readList, JSON.stringify({ success: true, data: { list: [BULLETIN] } })],
  ['Pyxis post', pyxis.readDetail, JSON.stringify({ success: true, data: BULLETIN })],
  ['selectors list', dorm.readList, DORM_LIST],
  ['selectors post', dorm.readDetail, DORM_POST],
];

const SPLINTERS = [
  '',
  '\0',
  '"',
  '<',
  '%',
  '%00',
  '//[',
  '&#xD800;',
  '\\ud800',
  '<!--',
  ']]>',
  '</div>',
  '<table>',
  '<tr>',
  '<a>',
  '<svg>',
  '<frameset>',
  '<ol type=i start=-99999><li>',
  '<ol type=I start=99999><li>',
  '99',
  'null',
];
const splice = fc.record({
  at: fc.noBias(fc.nat(9999)),
  drop: fc.nat(12),
  insert: fc.oneof(
    fc.constantFrom(...SPLINTERS).map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 4 }),
  ),
});

const textsIn = (value: unknown): string[] =>
  value instanceof Object ? Object.values(value).flatMap(textsIn) : [String(value)];

describe.each(FIXTURES)('a damaged %s', (_, read, fixture) => {
  const whole = Buffer.from(fixture);
  const readOrRefuse = (bytes: Buffer | string) => {
    const [error, result] = attempt(() => read(served(bytes)));
    if (error && !(error instanceof UnreadablePage)) throw error;
    return result;
  };

  it('is refused, or read into text that the database can store', () => {
    const survives = fc.property(fc.array(splice, { minLength: 1, maxLength: 4 }), (splices) => {
      const bytes = splices.reduce((page, { at, drop, insert }) => {
        const start = at % page.length;
        return Buffer.concat([page.subarray(0, start), insert, page.subarray(start + drop)]);
      }, whole);
      expect(textsIn(readOrRefuse(bytes)).join()).not.toMatch(/[\0\p{Surrogate}]|Invalid Date/u);
    });
    fc.assert(survives, { seed: 20260210, numRuns: 300 });
  });

  it('is never read as a shorter one, wherever it is cut', () => {
    const expected = read(served(whole));
    for (let length = 0; length < whole.length; length++) {
      expect(readOrRefuse(whole.subarray(0, length)) ?? expected).toEqual(expected);
    }
  });
});
