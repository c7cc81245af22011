const BLANK = /[\s\u200b-\u200d]/;
const BLANKS = /[\s\u200b-\u200d]+/g;
const FULL_WIDTH = /[！-～]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const LIST_NUMBER = /(?<=^ {0,8})\d{1,2}[.)](?=\s{0,3}(?!까지|부터|마감|오전|오후|[월화수목금토일][^가-힣])[가-힣])/gm;
const QUOTE_MAX_LENGTH = 140;

/**
 * Editors scatter spaces and line breaks through dates and labels (`8 월 7 일`, `신 청 기 간`), so the rules read text
 * with none, except between Latin letters and digits. Every other character keeps its turn, which `quote` relies on.
 */
export const squeeze = (text: string): string =>
  text
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[∼〜⁓˜]/g, '~')
    .replace(/[‐-―−ㅡ]/g, '-')
    .replace(/[ㅣ│┃]/g, '|')
    .replace(/[‘’`′]/g, "'")
    .replace(LIST_NUMBER, (marker) => '•'.repeat(marker.length))
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase())
    .replace(BLANKS, ' ')
    .replace(/ (?:(?<![a-z\d] )|(?![a-z\d]))/g, '');

const originalIndex = (text: string, squeezed: string, index: number): number => {
  let remaining = squeezed.slice(0, index).replaceAll(' ', '').length;
  let position = 0;
  while (position < text.length && (BLANK.test(text[position]!) || remaining-- > 0)) position++;
  return position;
};

/** The line of `text` that holds a stretch of its squeezed form, or the stretch alone where the line runs on. */
export const quote = (text: string, squeezed: string, from: number, to: number): string => {
  const start = originalIndex(text, squeezed, from);
  const end = originalIndex(text, squeezed, to - 1) + 1;
  const lineStart = text.lastIndexOf('\n', start) + 1;
  const lineEnd = `${text}\n`.indexOf('\n', end);
  const tidy = (stretch: string): string => stretch.replace(BLANKS, ' ').trim();
  const whole = tidy(text.slice(lineStart, lineEnd));
  const line = whole.length <= QUOTE_MAX_LENGTH ? whole : tidy(text.slice(start, end));
  return line.replace(/^(?:[-*•·▪■□○●◦◎▶▷◆◇※❍ㅇ]|(?:\d{1,2}|[가나다라마바사아자차]) ?[.)](?= ?\p{L}))\s*/u, '');
};
