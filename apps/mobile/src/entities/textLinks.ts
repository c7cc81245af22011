import { linkifyit } from 'linkify-it';

type Link = { index: number; lastIndex: number; url: string };
type TextRun = { text: string; url?: string };

// With every country's ending, "main.py" would be a link.
const ENDINGS = 'kr com net org edu gov io gle ly me co so us uk jp cn de site app info'.split(' ');
const linkify = linkifyit({ fuzzyLink: true }).tlds(ENDINGS).add('ftp:', null).add('//', null);

const PHONE_NUMBER =
  /(^|[^\w.+-]|\D[.-])((?:(?:\+82[ -]?|\(?0)(?:2|1[016-9]|[3-6][1-5]|[578]0)(?:\) ?| ?[-–] ?|[. ])\d{3,4}(?: ?[-–] ?|[. ])|010\d{4}|1[568]\d\d-)\d{4})(?![\d]|-\d)/g;
const ADDRESS_WITH_PATH = /(https?:\/\/[\w.:-]+\/[!-~가-힣]*)/i;
const PARTICLE = /^(에서|에|으로|로|을|를|은|는|이|가|와|과|의|참고|참조|접속|입니다)$/;

const blank = (text: string): string => ' '.repeat(text.length);

const keepPathWords = (address: string): string =>
  address.replace(/[가-힣]+/g, (word, at: number) => {
    const pathGoesOn = /^([/?&=_+-]|\.[a-z])/i.test(address.slice(at + word.length));
    const startsPart = /[/=#_+-]/.test(address.charAt(at - 1)) && !PARTICLE.test(word);
    return pathGoesOn || startsPart ? word : blank(word);
  });

/**
 * Replaces words and label colons that touch an address ("a.kr에서", "E-mail:a@b.kr") with spaces, preserving offsets.
 * Hangul inside a URL path is kept.
 */
const maskAdjacentWords = (text: string): string =>
  text
    .split(ADDRESS_WITH_PATH)
    .map((part, index) => (index % 2 ? keepPathWords(part) : part.replace(/[^!-~]+|:(?=[a-z]|[\w.]+@)/gi, blank)))
    .join('');

const findAddresses = (text: string): Link[] =>
  // "ASP.NET" is a name.
  (linkify.match(maskAdjacentWords(text)) ?? []).filter(({ raw }) => !/^[A-Z]+\.[A-Z]+$/.test(raw));

const findPhoneNumbers = (text: string): Link[] =>
  [...text.matchAll(PHONE_NUMBER)].map(({ 0: whole, 2: written = '', index }) => {
    const number = written.includes(')') ? written : written.replace('(', '');
    const lastIndex = index + whole.length;
    return { index: lastIndex - number.length, lastIndex, url: `tel:${number.replace(/[^\d+]/g, '')}` };
  });

/** Cuts text into runs that spell it exactly. Web addresses, e-mail addresses and phone numbers carry a `url`. */
export const splitIntoRuns = (text: string): TextRun[] => {
  const links = [...findAddresses(text), ...findPhoneNumbers(text)].sort((a, b) => a.index - b.index);
  const runs: TextRun[] = [];
  let done = 0;
  for (const { index, lastIndex, url } of links) {
    if (index < done) continue;
    runs.push({ text: text.slice(done, index) }, { text: text.slice(index, lastIndex), url });
    done = lastIndex;
  }
  return [...runs, { text: text.slice(done) }].filter((run) => run.text !== '');
};
