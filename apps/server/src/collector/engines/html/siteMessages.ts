import type { CheerioAPI } from 'cheerio';

import { UnreadablePage } from '../engine';
import { excerpt } from '../text/cleanText';

// Sites space these sentences in every way, so they are matched with no spaces at all.
const NO_POSTS =
  /(게시물|글|자료|데이터|결과|공지|공지사항)[이가()]*(없|존재하지않)|no(exist|a)?(data|post|article|result)/i;
const REMOVED = /(?<!이전|다음)게시[물글][이가은()]*(존재하지않|삭제되었)|(존재하지않는|삭제된)게시[물글]입니다/;
const LOGIN_WALL = /권한이없|로그인(이필요|후이용)/;

const says = (text: string, message: RegExp): boolean => message.test(text.replace(/\s+/g, ''));

export const saysNoPosts = (text: string): boolean => says(text, NO_POSTS);

export const saysRemoved = ($: CheerioAPI): boolean => says($('body').text(), REMOVED);

/** Tells the operator what the page lacks, and what it says instead. */
export const pageLacks = ($: CheerioAPI, expected: string): UnreadablePage => {
  const text = $.root().text();
  const cause = says(text, LOGIN_WALL) ? 'asks for a login' : `holds no ${expected}`;
  return new UnreadablePage(`The page ${cause}. ${text.trim() ? `It reads ${excerpt(text)}.` : 'It has no text.'}`);
};
