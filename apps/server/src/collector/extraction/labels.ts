/**
 * What a label says that its dates are for:
 * - `apply`: applying, submitting, registering or paying;
 * - `task`: something else that a student must finish, such as a survey or required training;
 * - `unnamed`: a bare "period", which takes its meaning from the heading or title above it;
 * - `other`: an event, results, a term of work, or a step for staff or for those already chosen.
 */
export type LabelKind = 'apply' | 'task' | 'unnamed' | 'other';
export type Label = { kind: LabelKind; from: number; to: number };

const APPLY = '신청|접수|모집|제출|응모|공모|등록|납부|납입|수납|출품|투고|원서|예약|정정|철회';
const TASK =
  '입력|변경|취소|포기|조사|설문|응답|이수|동의|투표|평가|응시|추천|공고|채용|입금|작성|회신|신고|가입|업로드|이벤트|진단';
const SPAN = '기간|일정|일시|일자|날짜|시기|기일';
const LIMIT = '기한|시한|마감';
const ASIDE = String.raw`(?:\([^()]{1,12}\))?`;
const THEN_A_DATE = String.raw`${ASIDE}[\])>】]?(?:[:|]|[은는]?[-(]?(?=[~']|\d{1,4}[./년월-]))`;
// "Within the period" and "may close early" speak of a deadline without introducing one.
const IN_PASSING = '(?!내|중|이?후|이?전|외|동안|엄수|준수|경과|종료|[에될됩되함합시])';
const SOMEONE_ELSES = '(?:보고서|결과물|성과물|후기|소감문|명단|공문|합격자|선발자|선정자)(?:서류)?(?:제출|등록)';
const OCCASION =
  '발표|통보|통지|면접|심사|선발|선정|결과|지급|승인|시상|수여|발대|개최|개강|개막|본선|예선|결선|오리엔테이션|설명회|특강|행사|시험|교육|활동|운영|근무|임용|입사|파견|조회|확인|안내|공지|배부|수령|인터뷰|자격|대상|기준';

const PATTERNS: [LabelKind, string][] = [
  ['other', `${SOMEONE_ELSES}(?:${SPAN}|${LIMIT})?|(?:승인|유효|사용|이용|보관|상환|거치|[비금]지원)(?:기간|기한)`],
  [
    'apply',
    `(?:${APPLY}|지원)(?:서|가능|및[가-힣]{2,6}?)?${ASIDE}\\)?(?:${SPAN}|${LIMIT})(?:일시|일자|일|시간)?${IN_PASSING}`,
  ],
  ['apply', `(?:${APPLY})(?:일|시간|안내|방법)?(?=${THEN_A_DATE})`],
  ['task', `(?:${TASK})(?:참여|가능)?${ASIDE}(?:(?:기간|${LIMIT})${IN_PASSING}|(?<!평가|공고|채용)(?=${THEN_A_DATE}))`],
  ['apply', `(?<!조기|선착순|시)(?:${LIMIT})(?:일시|일자|일|시간)?(?=${THEN_A_DATE}|[을를이가]|연장)`],
  ['unnamed', `(?<![가-힣])(?:(?:시행|실시|참여|세부|주요)?(?:기간|일정))${IN_PASSING}`],
  [
    'other',
    `(?:${SPAN})${IN_PASSING}|(?:(?:${OCCASION})[식회]?|(?<=[가-힣])(?<![메파요])일|(?<![a-z])ot)(?:예정)?(?=${THEN_A_DATE})`,
  ],
  [
    'apply',
    '(?<![a-z])(?:deadlines?|due(?! to)|closing date|(?:application|registration|submission|payment|nomination|sign-up)s?(?: period| window| dates?| close[sd]?| (?:are |is |will be )?(?:accepted|open)|(?=:))|apply(?=:| from| between))',
  ],
  ['unnamed', '(?<![a-z ])period'],
  [
    'other',
    '(?<![a-z])(?:period|dates?|duration|when|results?|interviews?|orientation|announce[a-z]{0,4}|held|runs?|starts?|begins?|closed)(?![a-z])',
  ],
];
const ANY_LABEL = new RegExp(PATTERNS.map(([, pattern]) => `(${pattern})`).join('|'), 'g');

/** The labels in a stretch of squeezed text that ends where a date begins. */
export const findLabels = (text: string, from: number, to: number): Label[] =>
  // Some labels are known only by the date that follows, so its first characters come along.
  Array.from(text.slice(from, to + 5).matchAll(ANY_LABEL), (match) => ({
    kind: PATTERNS[match.indexOf(match[0], 1) - 1]![0],
    from: from + match.index,
    to: from + match.index + match[0].length,
  })).filter((label) => label.to <= to);

/** A sentence that tells the reader to act: "…까지 제출하세요", "apply by…". */
export const CALL_TO_ACT = new RegExp(
  `(?:${APPLY})(?!방법|대상|자격|서류|인원|처|한|된|자)|지원[하해바가]|연락|회신|송부|보내|입금|입력|작성|완료|이수[하해]|응답|업로드|(?<![a-z])(?:appl(?:y|ications?)|submit(?:ted)?|register|sign up|send|e-?mail|pay|paid|rsvp|complete|upload|hand in)(?![a-z])`,
);

/** A title that asks for applications. */
export const INVITATION = new RegExp(`${APPLY}|선발|채용|공채|지원|장학|appl[iy]|regist|recruit|call for`);

/** A title about paperwork, in whose notice a bare "period" is the time to do it. */
export const PROCEDURE = /신청|접수|제출|등록|납부|정정|철회|포기|평가|조사|설문|공모|applica|registration/;

/** A title about something that takes place, whose dates say when. */
export const HAPPENING =
  /특강|강연|설명회|세미나|워크[숍샵]|캠프|박람회|행사|축제|포럼|간담회|상담회|콘서트|견학|탐방|시험|토익|workshop|seminar|lecture|fair/;

/** A title about a closure or an outcome, which leaves nothing to apply for. */
export const NOTHING_TO_DO =
  /휴[관실무강]|중단|중지|공사(?:안내|로|에)|점검|통제|정전|단수|운[영행]시간|(?:연장|단축)운영|개방|전시|closed|closure/;
