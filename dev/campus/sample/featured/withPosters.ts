import { paragraphs } from '../../pages';
import { renderLink, renderTable } from '../markup';
import {
  drawBloodDrivePoster,
  drawBuskingPoster,
  drawDegreeShowPoster,
  drawLibraryNightPoster,
  drawMindWeekPoster,
  drawPhotoContestPoster,
} from '../posters/campusLife';
import { drawRegistrationGuide } from '../posters/registrationGuide';
import { scholarshipCards } from '../posters/scholarshipCards';
import {
  drawExchangePoster,
  drawHackathonPoster,
  drawJobFairPoster,
  drawPitchContestPoster,
  drawSeminarPoster,
  drawTutoringPoster,
} from '../posters/studyAndWork';
import type { FeaturedNotice } from './featuredNotice';

export const posterNotices: FeaturedNotice[] = [
  {
    boardIds: ['cse'],
    ageInDays: 0,
    title: '무박 2일 SW 해커톤 참가팀 모집 (3~4인, 전공 무관)',
    posters: [drawHackathonPoster],
    files: { '해커톤 참가 신청서.pdf': 'form.pdf' },
    activity: { saved: true, memo: '디자이너 한 명 더 구하기\n주제 후보: 빈 강의실 찾기' },
    renderBody: (dates) => [
      paragraphs(
        '‘캠퍼스의 불편 하나’를 주제로 하룻밤 동안 서비스를 만들어 볼 팀을 모집합니다. 기획이나 디자인으로도 참가할 수 있습니다.',
      ),
      paragraphs(
        `1. 접수기간: ${dates.formatFull(0)} ~ ${dates.formatShort(6)} 17:00\n2. 대회 일시: ${dates.formatShort(14)} 14:00부터 24시간\n3. 장소: 새빛관 1층 로비\n4. 제공: 세 끼 식사와 야식, 수면실, 기념 후드 티`,
      ),
      renderTable([
        ['대상', '1팀', '300만 원'],
        ['최우수상', '2팀', '각 100만 원'],
        ['인기상', '2팀', '각 50만 원'],
      ]),
      paragraphs('팀장이 대표로 신청해 주세요.') + renderLink('cse/hackathon'),
      paragraphs('문의: 컴퓨터공학부 02-000-0000, cse@example.com'),
    ],
  },
  {
    boardIds: ['scholarship'],
    ageInDays: 0,
    title: (dates) => `${dates.term} 국가근로장학생 신청 안내`,
    posters: scholarshipCards,
    files: { '근로지 목록 및 유의사항.pdf': 'guide.pdf', '근로 희망 신청서.pdf': 'form.pdf' },
    activity: { saved: true },
    renderBody: (dates) => [
      paragraphs(
        '수업이 없는 시간에 학교 안팎에서 일하며 장학금을 받을 학생을 선발합니다. 지난 학기에 일한 학생도 새로 신청해야 합니다.',
      ),
      paragraphs(
        `가. 신청기간: ${dates.formatFull(0)} 09:00 ~ ${dates.formatShort(3)} 18:00\n나. 자격: 학자금 지원 9구간 이하, 직전 학기 70점 이상\n다. 결과 발표: ${dates.formatShort(12)} 개별 문자`,
      ),
      renderTable([
        ['구분', '인원', '시급'],
        ['교내', '320명', '10,800원'],
        ['교외', '90명', '13,000원'],
      ]),
      renderLink('scholarship/work-study'),
      paragraphs('문의: 장학복지팀 02-000-0000, scholarship@example.com'),
    ],
  },
  {
    boardIds: ['student'],
    ageInDays: 0,
    title: '호수 버스킹 무대에 설 공연팀을 찾습니다',
    posters: [drawBuskingPoster],
  },
  {
    boardIds: ['career'],
    ageInDays: 1,
    title: (dates) => `${dates.year} 취업 박람회 사전 등록 (72개 기업 참여)`,
    posters: [drawJobFairPoster],
    renderBody: (dates) => [
      paragraphs(
        '인사 담당자와 동문 선배를 한자리에서 만나세요. 미리 등록하면 줄을 서지 않고 들어가며 현장 면접을 예약할 수 있습니다.',
      ),
      paragraphs(
        `■ 행사 일시: ${dates.formatKorean(13)} ~ ${dates.formatKorean(14)}\n■ 장소: 실내체육관\n■ 사전 등록: ${dates.formatKorean(10)}까지\n■ 부대 행사: 이력서 사진 촬영, 자기소개서 첨삭`,
      ),
      renderLink('career/fair'),
    ],
  },
  {
    boardIds: ['exchange'],
    ageInDays: 1,
    title: '파견 교환학생 정기 선발 (31개국 142개 대학)',
    posters: [drawExchangePoster],
    files: { '파견교별 정원과 어학 기준.pdf': 'guide.pdf' },
    activity: { saved: true, memo: '1지망 헬싱키, 2지망 리스본. 영문 성적표 떼기' },
    renderBody: (dates) => [
      paragraphs('본교에 등록금을 내고 협정 대학에서 한두 학기를 공부할 학생을 선발합니다. 5지망까지 쓸 수 있습니다.'),
      renderTable([
        ['지원서 접수', `${dates.formatFull(0)} ~ ${dates.formatShort(14)} 15:00`],
        ['면접', dates.formatShort(20)],
        ['합격자 발표', dates.formatShort(26)],
      ]),
      paragraphs('※ 어학 성적은 접수할 때 유효한 것만 인정합니다.\n문의: 국제교류팀 02-000-0000, exchange@example.com'),
    ],
  },
  {
    boardIds: ['academic'],
    ageInDays: 1,
    pinned: true,
    title: (dates) => `${dates.term} 수강신청, 한 장으로 보는 안내`,
    posters: [drawRegistrationGuide],
    renderBody: (dates) => [
      paragraphs(
        `처음이라도 그림의 여덟 단계를 따라 하면 됩니다.\n\n장바구니 신청기간: ${dates.formatFull(15)} 10:00 ~ ${dates.formatShort(17)} 17:00\n문의: 학사팀 02-000-0000`,
      ),
    ],
  },
  {
    boardIds: ['startup', 'engineering', 'business'],
    ageInDays: 2,
    title: '창업 아이디어 경진대회 「그 생각, 회사가 됩니다」',
    posters: [drawPitchContestPoster],
    renderBody: (dates) => [
      paragraphs(
        `사업계획서는 필요 없습니다. 누구의 어떤 문제를 풀고 싶은지 한 장에 적어 보내 주세요.\n\n접수기간: ${dates.formatFull(0)} ~ ${dates.formatShort(20)}\n보낼 곳: startup@example.com`,
      ),
    ],
  },
  { boardIds: ['student'], ageInDays: 3, title: '「오늘의 캠퍼스」 사진 공모전', posters: [drawPhotoContestPoster] },
  { boardIds: ['volunteer'], ageInDays: 0, title: '지역아동센터 학습 멘토 봉사자 모집', posters: [drawTutoringPoster] },
  { boardIds: ['general'], ageInDays: 0, title: '헌혈 버스가 학생회관 앞에 옵니다', posters: [drawBloodDrivePoster] },
  {
    boardIds: ['library'],
    ageInDays: 2,
    title: '밤샘 독서 행사 「밤새 읽는 밤」 참가 신청',
    posters: [drawLibraryNightPoster],
  },
  {
    boardIds: ['counselling'],
    ageInDays: 1,
    title: '마음 돌봄 주간 행사에 놀러 오세요',
    posters: [drawMindWeekPoster],
    renderBody: () => [
      paragraphs(
        '5분 스트레스 검사, 걱정 인형 만들기, 나에게 쓰는 엽서를 준비했습니다. 지나는 길에 편하게 들러 주세요.',
      ),
    ],
  },
  {
    boardIds: ['design'],
    ageInDays: 2,
    title: '졸업 전시 「사이」에 초대합니다',
    posters: [drawDegreeShowPoster],
    renderBody: () => [paragraphs('사람과 물건 사이를 들여다본 서른여덟 점의 작업을 선보입니다. 관람은 무료입니다.')],
  },
  {
    boardIds: ['cse', 'cse-grad'],
    ageInDays: 4,
    title: '초청 세미나: 기계는 어떻게 한국어를 배울까',
    posters: [drawSeminarPoster],
    renderBody: (dates) => [
      paragraphs(
        `조사와 어미가 많은 한국어를 언어 모델이 어떻게 쪼개고 익히는지 수식 없이 풀어 봅니다.\n\n일시: ${dates.formatFull(9)} 16:00\n장소: 공학관 A동 150호`,
      ),
    ],
  },
  {
    boardIds: ['student'],
    ageInDays: 6,
    title: '동아리 박람회 부스 배치도',
    posters: [null],
    renderBody: () => [
      paragraphs(
        '공연 분과는 노천극장 쪽, 학술 분과는 도서관 쪽입니다. 그림이 보이지 않으면 학생회관 1층 게시판을 확인해 주세요.',
      ),
    ],
  },
];
