import { Readable } from 'node:stream';

import { describe, expect, test } from 'vitest';

import { surePosterDeadline } from '../../src/collector/extraction/posterDeadline';
import { settleReading } from '../../src/ocr/settleReading';
import { tidyReading } from '../../src/ocr/tidyReading';
import { POSTED_ON } from './contestPoster';

const getDeadline = async (...passTexts) =>
  surePosterDeadline(await settleReading(Readable.from(passTexts), POSTED_ON), POSTED_ON);

describe("a poster's deadline", () => {
  test.each([
    ['its weekday agrees', ['접수마감: 3. 19.(금)']],
    ['two passes agree', ['접수마감: 3. 18.', '접수마감: 3. 19.', '접수마감 3.19']],
    ['a later pass has the right weekday', ['접수마감: 3. 18.(금)', '접수마감: 3. 19.(금)']],
  ])('is accepted when %s', async (_name, passTexts) => {
    expect(await getDeadline(...passTexts)).toMatchObject({ day: '2027-03-19' });
  });

  test.each([
    ['its weekday disagrees in every pass', ['접수마감: 3. 18.(금)', '접수마감: 3. 18.(금)']],
    ['it has no weekday and the passes disagree', ['접수마감: 3. 18.', '접수마감: 3. 19.']],
    ['only the start of a period is legible', ['접수기간: 3. 12.(금)', '접수기간: 3. 12.(금)']],
  ])('is rejected when %s', async (_name, passTexts) => {
    expect(await getDeadline(...passTexts)).toBeNull();
  });

  test.each(['접수마감: 3. 19.(금) 15:00 /', '> 접수마감: 3. 19.(금) 15:00 ; -'])(
    'quotes %j without OCR noise',
    async (text) => {
      expect((await getDeadline(text)).evidence).toBe('접수마감: 3. 19.(금) 15:00');
    },
  );

  test('drops a closing time with implausible minutes', async () => {
    expect(await getDeadline('접수마감: 3. 19.(금) 17:08')).toMatchObject({ day: '2027-03-19', time: null });
  });
});

describe('tidyReading', () => {
  test.each([
    ['접수기갑: 3. 19.', '접수기간: 3. 19.'],
    ['신청7|간: 3. 19.', '신청기간: 3. 19.'],
    ['3월 19일(금)가지', '3월 19일(금)까지'],
    ['ㅣ 사진  공모전 ^', '사진 공모전'],
  ])('corrects %j to %j', (text, expected) => {
    expect(tidyReading([{ text, confidence: 90 }])).toBe(expected);
  });

  test('drops a line with low confidence', () => {
    expect(
      tidyReading([
        { text: '옹모 뜨', confidence: 20 },
        { text: '공모전', confidence: 90 },
      ]),
    ).toBe('공모전');
  });

  test('masks student numbers', () => {
    expect(tidyReading([{ text: '학번 202512345', confidence: 90 }])).toMatch(/^학번 \d*\*+\d*$/);
  });
});
