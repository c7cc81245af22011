/**
 * What a label says that its dates are for:
 * - `apply`: applying, submitting, registering or paying;
 * - `task`: something else that a student must finish, such as a survey or required training;
 * - `unnamed`: a bare "period", which takes its meaning from the heading or title above it;
 * - `other`: an event, results, a term of work, or a step for staff or for those already chosen.
 */
type LabelKind = 'apply' | 'task' | 'unnamed' | 'other';
export type Label = { kind: LabelKind; from: number; to: number };

export const APPLY = '신청|접수|모집|제출|응모|공모|등록|납부|납입|수납|출품|투고|원서|예약|정정|철회';
const TASK =
  '입력|변경|취소|포기|조사|설문|응답|이수|동의|투표|평가|응시|추천|공고|입금|작성|회신|신고|가입|업로드|진단|상담|공모전|바구니|꾸러미|서류전형|이벤트';
const SPAN = '기간|일정|일시|일자(?!리)|날짜|시기|기일';
const LIMIT = '기한|시한|마감';
const ASIDE = String.raw`(?:\([^()]{1,12}\))?`;
const THEN_A_DATE = String.raw`${ASIDE}[\])>】]?(?:[:|]|[은는]?[-(▶▷►]?(?=[~']|\d{1,4}[./년월-]))`;
// "Within the period" and "may close early" speak of a deadline without introducing one.
const NOT_IN_PASSING =
  '(?!내(?!용)|중(?![간국])|이[전후]|후(?!기)|전(?![체공형기학])|외(?!국)|시(?![험간행작상])|동안|엄수|준수|경과|종료|까지|합니|[에될됩되함])';
const SOMEONE_ELSES =
  '(?:보고서|결과물|성과물|후기|소감문|명단|공문|합격자|선발자|선정자)(?:서류|등록금)?(?:제출|등록|납부)';
const OCCASION =
  '발표|통보|통지|면접|심사|선발|선정|결과|지급|승인|시상|수여|발대|개최|개강|개막|본선|예선|결선|오리엔테이션|설명회|특강|행사|시험|교육|활동|운영|근무|임용|입사|파견|조회|확인|안내|공지|배부|수령|추첨|인터뷰|전형|자격|대상|기준';

/** Where several match at one place, the first wins. */
const PATTERNS: [LabelKind, string][] = [
  ['other', `${SOMEONE_ELSES}(?:${SPAN}|${LIMIT})?|(?:등록|작성)일(?![정시])|현장등록`],
  ['other', '(?:승인|유효|사용|이용|보관|상환|거치|반납|수령|[비금]지원)(?:기간|기한)'],
  [
    'apply',
    `(?:${APPLY}|지원)(?:서|가능|연장|총|및[가-힣]{2,6}?|[가-힣]{1,2}및)?${ASIDE}\\)?(?:${SPAN}|${LIMIT}|종료)(?:일시|일자|일|시간)?${NOT_IN_PASSING}`,
  ],
  ['apply', `(?:${APPLY}|(?<![가-힣])지원)(?:일|시간|안내|방법)?(?=${THEN_A_DATE})`],
  ['apply', `(?:${TASK})(?:${LIMIT})일?(?=${THEN_A_DATE})`],
  [
    'task',
    `(?:${TASK})(?:참여|가능)?${ASIDE}(?:(?:기간|${LIMIT})${NOT_IN_PASSING}|(?<!평가|공고|변경)(?=${THEN_A_DATE}))`,
  ],
  ['apply', `(?<!조기|선착순|시)(?:${LIMIT})(?:일시|일자|일|시간|기한)?(?=${THEN_A_DATE}|[을를이가]|연장)`],
  ['unnamed', `(?<![가-힣])(?:시행|실시|참여|세부|주요)?(?:기간|일정)${NOT_IN_PASSING}`],
  [
    'other',
    `(?:${SPAN})${NOT_IN_PASSING}|(?:결과|합격자|선정자)(?:발표|안내)(?:일[시자정]?)?|(?:${OCCASION})일[시자정]?`,
  ],
  ['other', `(?:(?:${OCCASION})[식회]?|(?<=[가-힣])(?<![메파요])일(?!~)|(?<![a-z])ot)(?:예정)?(?=${THEN_A_DATE})`],
  ['apply', '(?<![a-z])(?:deadlines?|due(?! to)|closing date|apply(?=:| from| between))'],
  [
    'apply',
    '(?:application|registration|submission|payment|nomination|sign-up)s?(?: period| window| dates?| close[sd]?| (?:are |is |will be )?(?:accepted|open)|(?=[:|]))',
  ],
  ['unnamed', '(?<![a-z ])period'],
  [
    'other',
    '(?<![a-z])(?:period|dates?|duration|when|results?|interviews?|orientation|announce[a-z]{0,4}|held|runs?|starts?|begins?|closed)(?![a-z])',
  ],
];
const ANY_LABEL = new RegExp(PATTERNS.map(([, pattern]) => `(${pattern})`).join('|'), 'g');
const ANY_STEP = new RegExp(`${SOMEONE_ELSES}|${OCCASION}|(${APPLY})`, 'g');

/** The labels in a stretch of squeezed text that ends where a date begins. */
export const findLabels = (text: string, from: number, to: number): Label[] => {
  // Some labels are known only by the date that follows, so its first characters come along.
  const stretch = text.slice(from, to + 5);
  const labels: Label[] = [];
  for (let match = ANY_LABEL.exec(stretch); match; match = ANY_LABEL.exec(stretch)) {
    const [kind] = PATTERNS[match.indexOf(match[0], 1) - 1]!;
    if (from + ANY_LABEL.lastIndex <= to)
      labels.push({ kind, from: from + match.index, to: from + ANY_LABEL.lastIndex });
  }
  return labels;
};

/** What a step of a schedule is, by the last word that tells: `교육 신청` is applying, and `신청 결과` is not. */
export const kindOfStep = (words: string): LabelKind | undefined => {
  const step = Array.from(words.matchAll(ANY_STEP)).at(-1);
  return step && (step[1] ? 'apply' : 'other');
};
