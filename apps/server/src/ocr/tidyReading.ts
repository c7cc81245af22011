import { maskStudentNumbers } from '../collector/engines/text/maskStudentNumbers';

export type RecognisedLine = { text: string; confidence: number };

const MIN_CONFIDENCE = 45;
const HAS_A_WORD = /[가-힣] ?[가-힣]|\d[./월] ?\d|\d{3}/;
const STRAY_MARKS = /(?<=^| )[ㄱ-ㅣㆍ|.,'"`=^、]+(?= |$)/g;
const LABEL_BEFORE_A_DATE = /([가-힣]{2}) ?([가-힣]{2})(?=[\s:.]{0,4}[~\d])/g;
const DEADLINE_LABELS = ['신청', '접수', '모집', '지원', '제출', '공모', '응모', '등록'].flatMap((act) =>
  ['기간', '기한', '마감'].map((span) => act + span),
);

/** Whether `word` is `label` but for a consonant or vowel in one or two syllables, as with 접수기갑. */
const resembles = (word: string, label: string): boolean => {
  const slips = Array.from(word, (syllable, index) => {
    const [read, meant] = [syllable.normalize('NFD'), label[index]!.normalize('NFD')];
    return [0, 1, 2].filter((jamo) => read[jamo] !== meant[jamo]).length;
  }).filter(Boolean);
  return slips.length <= 2 && slips.every((count) => count === 1);
};

const mendLabel = (written: string, act: string, span: string): string =>
  DEADLINE_LABELS.includes(act + span)
    ? written
    : (DEADLINE_LABELS.find((label) => resembles(act + span, label)) ?? written);

/** Text fit for search, a screen reader and the deadline rules: without what was read into ornaments. */
export const tidyReading = (lines: RecognisedLine[]): string =>
  maskStudentNumbers(
    lines
      .filter((line) => line.confidence >= MIN_CONFIDENCE && HAS_A_WORD.test(line.text))
      .map(({ text }) =>
        text
          .replace(/[\s_]+/g, ' ')
          .replace(/(?<!\d)7[|ㅣ]/g, '기')
          .replace(STRAY_MARKS, '')
          .replace(/ +/g, ' ')
          .trim(),
      )
      .join('\n')
      .replace(/(?<=\)|:\d\d|\d[일시]) ?가지/g, '까지')
      .replace(/['"](?=\d[월./])/g, '')
      .replace(LABEL_BEFORE_A_DATE, mendLabel),
  );
