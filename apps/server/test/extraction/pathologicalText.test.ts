import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deriveColumns } from '../../src/collector/extraction/deriveColumns';
import { PATTERN_FRAGMENTS } from './patternFragments';

const POSTED_AT = new Date('2027-03-02T00:00+09:00');
const fragmentArbitrary = fc.constantFrom(...PATTERN_FRAGMENTS);

const deriveFromText = (title, body) =>
  deriveColumns({ title, body, boardName: '공지', bodyPending: false, postedAt: POSTED_AT, posters: [] });

// Superlinear backtracking on this much text exceeds the test timeout. The benchmark measures the growth rate.
test('a deadline is found after 50,000 characters of repeated pattern fragments', () => {
  const property = fc.property(fc.string({ unit: fragmentArbitrary, minLength: 1, maxLength: 3 }), (fragment) => {
    const filler = ''.padEnd(50_000, fragment);
    const { deadlineAt } = deriveFromText(
      '안내',
      `${filler}\n■ 알림 ■ 모집 기간을 2027년 4월 16일(금)까지 연장합니다.`,
    );
    expect(deadlineAt.toISOString()).toMatch(/^2027-04-16/);
  });
  fc.assert(property, { seed: 6, numRuns: 60, examples: PATTERN_FRAGMENTS.map((fragment) => [fragment]) });
});

const textArbitrary = fc.string({
  unit: fc.oneof({ arbitrary: fragmentArbitrary, weight: 9 }, fc.string({ unit: 'binary', maxLength: 2 })),
  maxLength: 60,
  size: 'max',
});

test('no text gives a deadline before the day of posting', () => {
  const property = fc.property(textArbitrary, textArbitrary, (title, body) => {
    const { deadlineAt } = deriveFromText(title, body);
    fc.pre(deadlineAt !== null);
    expect(deadlineAt.getTime()).toBeGreaterThanOrEqual(POSTED_AT.getTime());
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('every text has either the topic "other" alone or at least one specific topic', () => {
  const property = fc.property(textArbitrary, textArbitrary, (title, body) => {
    expect(deriveFromText(title, body).topics.join()).toMatch(/^(?:other|(?!.*other).+)$/);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});
