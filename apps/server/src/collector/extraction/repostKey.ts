import { createHash } from 'node:crypto';

import { foldForSearch } from '@kkachi/rules';
import { maxBy } from 'es-toolkit';

import type { AnnouncementRow } from '../../db/schema/announcements';

const BRACKETED = /[[(【<][^[\]()【】<>]{0,30}(?:\([^()]{1,3}\)[^[\]()【】<>]{0,20}){0,2}[\])】>]/g;
// A company or a department in brackets tells two notices apart, so only these tags are dropped.
const FILING_TAG =
  /^(?:재?공지|재?안내|재?공고|재게시|필독|중요|긴급|홍보|전달|공유|알림|일반|공통|학사|학부|수업|학적|장학금?|교[내외]|취업|채용|행사|모집|국제|대외|외부|본부|notice|repost|reminder|fwd?){1,3}$|(?:팀|처|센터|본부)$/;
const DATE_TAG = /\d[./월] ?\d/;
const REPOST_WORDS = /재공지|재안내|재게시|필독|^\s?(?:re|fwd?|repost|reminder):/gi;
const CLOSING_WORDS = /(?:안내|공고|공지|알림){1,2}$/;
/** What any department might call a notice of its own. */
const COMMON_WORDS = new RegExp(
  [
    '\\d|학년도?|년도?|학기|[상하]반기|[전후]기|[동하]계|겨울|여름|방학',
    '대학원생?|학부생?|학과|전공|학생회?|재학생|신입생|편입생|졸업생?|예정자|대상자|참[가여]자|합격자|조교|근로|교내|국가|장학[생금]?|연구[실생원]|사무실|행정실?|계약직?원?|직원|멘토링?|멘티|튜터링?|도우미|서포터즈|동아리|홍보대사',
    '수강|수업|교과목|과목|성적|우수|논문|시험|작품|학위|심사|면접|상담|지도|교수|실험|실습|현장|인턴십?|안전|교육|특강|세미나|설명회|간담회|총회|행사|프로그램|오리엔테이션|사물함|취업|종합|외국어|중간|기말|고사|개강|종강|[휴보폐]강|[휴복]학|공모전|경진대회|워크숍|캠프|학술제|설문|만족도|수요|조사',
    '신청서?|접수|모집|선발|채용|제출|서류|계획서?|보고서|결과|발표|일정|기간|시간표?|변경|연장|추가|운영|개최|실시|배정|사정|요건|관련|안내|공고|공지|사항',
    'notice|announcement|applications?|schedule|semester|spring|fall|students?|recruitment|assistant|for|the',
    '[월차회기제및의]',
  ].join('|'),
  'g',
);
const DISTINCTIVE_LETTERS = 2;
const TELLING_LENGTH = 20;

const coreTitle = (title: string): string =>
  foldForSearch(
    title
      .normalize('NFKC')
      .replace(BRACKETED, (tag) => (DATE_TAG.test(tag) || FILING_TAG.test(foldForSearch(tag)) ? '' : tag))
      .replace(REPOST_WORDS, ''),
  ).replace(CLOSING_WORDS, '');

type Notice = Pick<AnnouncementRow, 'title' | 'body' | 'bodyPending' | 'posters'>;

/**
 * Equal for copies of one notice, and null when there is too little to tell. Copies share a title and a deadline, and
 * the less those say, the more of the content must agree too.
 */
export const repostKey = ({ title, body, bodyPending, posters }: Notice, deadlineAt: Date | null): string | null => {
  if (bodyPending) return null;
  const core = coreTitle(title);
  const distinctive = core.replace(COMMON_WORDS, '').length >= DISTINCTIVE_LETTERS;
  const parts = [core, deadlineAt?.toISOString()];

  if (!distinctive || !deadlineAt) {
    // The longest line outlasts the greeting that a department adds when it passes a notice on.
    const text = distinctive ? maxBy(body.split('\n').map(foldForSearch), (line) => line.length)! : foldForSearch(body);
    const content = text.length >= TELLING_LENGTH ? text : posters.map((poster) => poster.imageId).join();
    if (!content) return null;
    parts.push(content);
  }
  return createHash('sha256').update(parts.join('\n')).digest('base64url').slice(0, 22);
};
