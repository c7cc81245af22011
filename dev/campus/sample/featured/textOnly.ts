import { paragraphs } from '../../pages';
import { renderLink, renderTable } from '../markup';
import type { FeaturedNotice } from './featuredNotice';

export const textOnlyNotices: FeaturedNotice[] = [
  {
    boardIds: ['career'],
    ageInDays: 0,
    title: (dates) => `[가온자동차] ${dates.vacation} 연구개발 인턴 모집`,
    renderBody: (dates) => [
      paragraphs(
        '자율주행과 배터리 연구소에서 6주 동안 일할 인턴을 찾습니다. 우수 수료자는 신입 공채의 최종 면접으로 바로 갑니다.',
      ),
      renderTable([
        ['분야', '전공', '인원'],
        ['인지 소프트웨어', '컴퓨터, 전자', '12명'],
        ['배터리 열관리', '기계, 화학', '8명'],
      ]),
      paragraphs(`서류 접수: ${dates.formatKorean(12)} 오전 11시까지\n면접: ${dates.formatKorean(21)} (화상)`) +
        renderLink('career/gaon'),
    ],
  },
  {
    boardIds: ['academic'],
    ageInDays: 0,
    title: '졸업 요건 자가 진단 서비스를 열었습니다',
    renderBody: () => [
      paragraphs(
        '지금까지 들은 과목을 입학 연도의 교육과정과 견주어 모자란 학점을 영역별로 보여 줍니다.\n결과가 실제와 다르면 소속 학과 사무실에 알려 주세요.',
      ),
      renderLink('academic/audit'),
    ],
  },
  {
    boardIds: ['scholarship', 'cse', 'ee'],
    ageInDays: 5,
    title: '[교외] 늘봄과학재단 소프트웨어 인재 장학생 선발',
    files: { '지원서 및 추천서 양식.pdf': 'form.pdf' },
    activity: { saved: true },
    renderBody: (dates) => [
      paragraphs(
        `직접 만든 프로그램으로 주변의 문제를 풀어 본 학생에게 1년 동안 학업 장려금을 지급합니다.\n\n1. 금액: 학기당 400만 원\n2. 서류: 지원서, 지도교수 추천서, 성적증명서\n3. 제출기한: ${dates.formatFull(6)} 15:00까지\n4. 제출처: scholarship@example.com`,
      ),
    ],
  },
  {
    boardIds: ['career'],
    ageInDays: 9,
    title: '(기간 연장) 현직자 직무 멘토링 멘티 모집',
    activity: { saved: true, applied: true },
    renderBody: (dates) => [
      paragraphs(
        `데이터와 인사 직무에 자리가 남아 접수를 연장합니다. 멘토 한 명과 멘티 네 명이 한 달 동안 세 번 만납니다.\n\n신청 마감: ${dates.formatFull(17)}\n문의: 취업지원센터 02-000-0000`,
      ),
    ],
  },
  {
    boardIds: ['engineering'],
    ageInDays: 3,
    title: (dates) =>
      `[공학교육혁신센터] ${dates.year}년 첨단분야 혁신융합대학 사업 지능형 로봇·차세대 반도체·이차전지 컨소시엄 공동 운영 산학 연계 문제 해결형 집중 교육과정 참가 학생 추가 모집 및 사전 설명회 개최 안내 (타 학과 환영)`,
    files: {
      '붙임1. 첨단분야 혁신융합대학 컨소시엄 공동 운영 집중 교육과정 참가 학생 추가 모집 공고문(최종 수정본).pdf':
        'guide.pdf',
    },
    renderBody: (dates) => [
      paragraphs(
        `일곱 개 대학의 학생이 한 팀이 되어 기업이 낸 과제를 2주 동안 풉니다. 숙식과 교통비는 사업단이 냅니다.\n\n모집기간: ${dates.formatFull(0)} ~ ${dates.formatFull(75)}`,
      ),
    ],
  },
  {
    boardIds: ['academic'],
    ageInDays: 140,
    pinned: true,
    title: '[필독] 학사 민원, 어디에 물어야 하나요?',
    renderBody: () => [
      renderTable([
        ['수강, 성적', '학사팀', 'academic@example.com'],
        ['등록금', '재무팀', 'finance@example.com'],
        ['졸업 요건', '소속 학과', '학과 사무실'],
      ]),
      paragraphs('전화는 종합민원실 02-000-0000으로 걸면 이어 드립니다.'),
    ],
  },
  {
    boardIds: ['scholarship'],
    ageInDays: 95,
    pinned: true,
    title: '교내 장학금 종류와 공통 자격 한눈에 보기',
    files: { '장학 제도 안내.pdf': 'guide.pdf' },
    renderBody: () => [
      paragraphs('교내 장학금은 직전 학기에 12학점 이상을 듣고 평점이 2.0 이상이어야 받을 수 있습니다.'),
      renderTable([
        ['성적우수', '신청 없이 선발'],
        ['가계 곤란', '국가장학금 신청자 가운데 선발'],
        ['근로, 봉사', '공고마다 따로 신청'],
      ]),
    ],
  },
  {
    boardIds: ['cse'],
    ageInDays: 33,
    pinned: true,
    title: '학번별 졸업 요건 정리',
    renderBody: () => [
      renderTable([
        ['구분', '단일 전공', '다전공'],
        ['전공 학점', '72', '45'],
        ['졸업작품', '필수', '필수'],
        ['현장실습', '권장', '선택'],
      ]),
      paragraphs('편입생은 인정받은 학점에 따라 다르니 학부 사무실에서 확인하세요.'),
    ],
  },
  {
    boardIds: ['library'],
    ageInDays: 5,
    title: '휴관',
    renderBody: (dates) => [paragraphs(`${dates.formatKorean(12)}은 개교기념일로 모든 자료실이 쉽니다.`)],
  },
];
