import type { Topic } from '@kkachi/api';

const anyOf = (...groups: string[]): RegExp => new RegExp(groups.join('|'), 'g');

const ABROAD =
  '미국|일본|중국|대만|독일|프랑스|영국|캐나다|호주|베트남|몽골|태국|싱가포르|말레이시아|필리핀|인도네시아|유럽|글로벌';

type TopicWords = {
  topic: Topic;
  words: RegExp;
  board: RegExp;
  /** A heading that only a notice of this topic has in its body. */
  field?: RegExp;
  /** Everything on such a board has the topic, whatever else its title names. */
  boardDecides?: boolean;
};

export const TOPIC_WORDS: TopicWords[] = [
  {
    topic: 'scholarship',
    words: anyOf(
      '장학|학자금|(?:국가|교내|교외)근로|근로학생|(?:등록금|학비|주거비|응시료|참가비|이자)(?:지원|대출|감면)|학업장려|생활비|장려금',
      'scholarship|fellowship|financial aid|student loan|work-study|tuition waiver',
    ),
    field: /장학금액|장학생선발|근로장학생(?:모집|으로)/,
    board: /장학|근로|학자금|scholarship/,
    boardDecides: true,
  },
  {
    topic: 'employment',
    words: anyOf(
      '채용|(?<!조기)취업(?!계(?!획))|취[·/]?창업|구인|구직|공채|일자리|진로|커리어|직무|현직자|합격수기|리크루|잡페어|자기소개서|자소서|이력서|모의면접|면접(?:특강|대비|컨설팅)',
      '(?:조교|직원|사원|행원|연구원|강사|계약직|정규직|경력직|인력|보조원)[가-힣)]{0,3}(?:모집|선발|초빙)|신입사원|아르바이트|기업(?:설명회|탐방|분석)|양성(?:과정|교육)|(?:전문가|개발자)과정|훈련생|kdt|k-digital|국비|부트캠프|인적성',
      '(?<![a-z])(?:ncs|jobs?|careers?|hiring|employment|resume)(?![a-z])',
    ),
    field: /채용(?:분야|인원|형태|직종)|임용예정/,
    board: /채용|취업|취창업|진로|일자리|career|job/,
    boardDecides: true,
  },
  {
    topic: 'internship',
    words: anyOf('인턴|현장실습|일학습|일경험|(?<![a-z])(?:intern(?:s|ships?)?|ipp|co-op)(?![a-z])'),
    board: /인턴|현장실습|internship/,
    boardDecides: true,
  },
  {
    topic: 'exchange',
    words: anyOf(
      '교환학생|방문학생|파견(?!직)|해외(?=[가-힣])(?!영업|사업|마케팅|명사|석학|학술|저널|전자)|어학연수|유학(?!생)|국제(?:교류|여름|겨울|[하동]계)|복수학위|버디|언어교환|문화교류|워킹홀리데이',
      `(?:${ABROAD})[가-힣a-z]{0,8}(?:인턴|연수|탐방|봉사|현장|단기|캠프)|유학생[가-힣]{0,5}(?:멘토|도우미|튜터|교류|함께)`,
      'exchange|abroad|overseas|buddy|(?:summer|winter) (?:school|program)',
    ),
    field: /파견(?:국가|대학|학기)|연수국가|해외봉사:/,
    board: /(?:국제|교환|교류)(?!.{0,8}(?:학과|학부|전공|대학))|international|exchange/,
  },
  {
    topic: 'event',
    words: anyOf(
      '특강|강연|(?<![폐설]강?)강좌|직무교육|세미나|웨비나|포럼|심포지[엄움]|[콘컨]퍼런스|콜로[키퀴]|워크[숍샵]|설명회|간담회|발표회|박람회|페어|토론회|학술(?:회의|제)',
      '(?<!선발|장학생)공모|대회(?!참가비)|해커톤|아이디어톤|챌린지|캠프|봉사(?!.{0,5}장학)|서포터|네트워킹|리더십|교류회|만남|토크|기자단|홍보대사(?!장학)|홍보단|[부국단]원(?:모집|선발)|멘토링',
      '(?<![여시은진])행사|축제|페스티벌|이벤트|캠페인|[수입]상[자작]|(?<![공전])공연|(?<![대안발])전시|음악회|콘서트|가요제|영화제|상영|법회|견학|답사|체험|(?:시상|기념|개막|발대|(?<!학위)수여)식',
      '(?<![a-z])(?:lecture|talk|seminar|workshop|contest|competition|festival|camp|volunteer|fair|conference|hackathon|party|trip|tour|info(?:rmation)? session)s?(?![a-z])',
    ),
    board: /행사|학술|공모|비교과|봉사|특강|event/,
  },
  {
    topic: 'academic',
    words: anyOf(
      '수강(?!생|료)|수업|(?<!비)교과|학사(?:운영|관리)(?![팀실])|\\[학사\\]|이수(?:구분|기준|요건|면제|신청)|과목|분반|재시험|공학인증|(?:캡스톤|종합설계)(?!.{0,12}(?:대회|전시))|조기취업|취업계(?!획)|공결|학칙|지도교수|마이크로디그리|교육과정(?:개편|변경)|대학원생모집|[폐휴]강|(?<![정홍])보강(?!공사)|(?<![\\d)])[개종]강(?!총회|파티)|대학교수학|교류수학|계절(?:학기|수업)|강의(?:평가|계획|시간)|시간표|출[석결]|(?:중간|기말|편성)(?:고사|시험)|학점(?:교류|인정|포기|이월)',
      '성적(?!.{0,4}장학|표)|학사(?:일정|경고|안내|제도|학위)|학적|[휴복]학|자퇴|제적|(?<![안도비발])전과(?![정목제])|(?:다|부|복수|연계|융합|설계)전공|전공(?:변경|배정|선택|신청)|트랙(?:변경|선택)|교직',
      '졸업(?!생|예정자|자)|학위|논문(?:심사|제출)|(?:종합|자격|외국어)시험|등록금(?!지원|대출|\\])|분할납부|(?:학기|재학생|추가)등록|등록생|입학(?!페어)|편입|[수정]시(?:모집|전형)|신입생모집|학[·.]?석사',
      '(?:안전|예방|의무|필수|법정|인권)교육',
      '(?<![a-z])(?:course (?:registration|withdrawal|evaluation)|add/drop|grades?|tuition(?! waiver)|graduation|admissions?|thesis|exams?|leave of absence|academic calendar)(?![a-z])',
    ),
    board: /학사|입학|수업|학적|academic|admission/,
  },
];

/** Names of offices, which say who wrote a notice and not what it is about. */
export const NOT_A_SUBJECT = /(?:국제교류|현장실습|입학)(?:지원|관리)?(?:팀|센터|처)/g;

const FACILITY = '기숙사|생활관|셔틀|(?<!\\d)주차|식당|휴[관실무]|열람실';

/** A Korean title ends in its subject, so the words before a facility only give the occasion: `계절학기 셔틀 운행`. */
export const BEFORE_A_FACILITY = new RegExp(`^.{1,60}(?=(?:${FACILITY})(?![^([]{0,12}[)\\]]))`);

export const CAMPUS_LIFE = new RegExp(
  `${FACILITY}|공사|점검|정전|단수|중단|분실|설문|조사|예비군|학생증|사물함|보험|비자|시스템|학군|dormitory|survey|shuttle|maintenance`,
);

/** With nothing else to go by, an invitation to take part is an event. */
export const OPEN_CALL =
  /프로그램(?![이사]용|설치)|(?:멘토|멘티|튜터|튜티|클럽)[가-힣]{0,2}모집|(?:참가|참여|수강|교육)[가-힣]{0,2}(?:모집|신청)|강좌|교육(?![부청])|개최|아카데미|동아리|창업|모임|교실|스터디|program/;
