import { range } from 'es-toolkit';

import { drawLines, drawText } from '../../drawing/lettering';
import type { Picture } from '../../drawing/picture';
import { drawCircle, drawGroup, drawRect, fillPath, strokeEllipse, strokePath } from '../../drawing/shapes';
import type { NoticeDates } from '../noticeDates';

const [BLUE, GOLD, TEXT_COLOR] = ['#1F4FE0', '#FFD34E', '#14214D'];
const SQUARE = { width: 1080, height: 1080 };

const drawCoin = (x: number, y: number): string =>
  drawCircle(x, y, 84, GOLD) +
  strokeEllipse(x, y, [64, 64], '#E0A400', 5) +
  drawText('₩', x, y + 26, { size: 72, fill: '#A87400', weight: 'Black', align: 'center' });

const drawCover = (dates: NoticeDates): Picture => ({
  ...SQUARE,
  background: BLUE,
  elements: [
    drawCircle(860, 960, 440, '#3E6BF2'),
    drawText(dates.term, 84, 150, { size: 46, fill: GOLD, weight: 'Bold' }),
    drawLines(['국가근로', '장학금 A to Z'], 76, 340, 170, {
      size: 146,
      fill: '#FFFFFF',
      weight: 'Black',
      letterSpacing: -0.03,
    }),
    drawGroup(
      'translate(740 790) rotate(-10)',
      fillPath('M-150 20v130q150 90 300 0V20z', '#0D1738'),
      fillPath('M0-130 280-10 0 110-280-10z', TEXT_COLOR),
      strokePath('M0-10 220 30v130', GOLD, 12),
      drawCircle(220, 175, 22, GOLD),
    ),
    drawCoin(180, 880),
    drawCoin(320, 740),
  ],
});

const drawQuestionCard = (number: number, question: string, answers: string[]): Picture => ({
  ...SQUARE,
  background: '#E8EEFF',
  elements: [
    drawText(`Q${number}`, 80, 220, { size: 150, fill: BLUE, weight: 'Black' }),
    drawCoin(910, 170),
    drawText(question, 80, 370, { size: 88, fill: TEXT_COLOR, weight: 'ExtraBold', letterSpacing: -0.03 }),
    answers.map((answer, row) =>
      drawGroup(
        `translate(80 ${460 + row * 160})`,
        drawRect(0, 0, 920, 132, '#FFFFFF', 28),
        drawCircle(72, 66, 30, BLUE),
        strokePath('m58 67 10 11 19-23', '#FFFFFF', 7),
        drawText(answer, 132, 82, { size: 44, fill: TEXT_COLOR, weight: 'SemiBold' }),
      ),
    ),
    range(5).map((dot) => drawCircle(476 + dot * 32, 1000, 9, dot === number ? BLUE : '#B5C3EE')),
  ],
});

export const scholarshipCards: ((dates: NoticeDates) => Picture)[] = [
  drawCover,
  (): Picture =>
    drawQuestionCard(1, '누가 할 수 있나요?', [
      '학자금 지원 9구간 이하 재학생',
      '직전 학기 백분위 70점 이상',
      '신입생과 편입생은 성적 기준 없음',
    ]),
  (): Picture =>
    drawQuestionCard(2, '어디에서 일하나요?', [
      '도서관, 행정실, 학과 사무실',
      '가까운 공공기관과 복지관',
      '시간표에 맞춰 주 20시간 이내',
    ]),
  (): Picture =>
    drawQuestionCard(3, '얼마를 받나요?', [
      '교내 근로 시급 10,800원',
      '교외 근로 시급 13,000원',
      '다음 달에 본인 계좌로 입금',
    ]),
  (dates: NoticeDates): Picture =>
    drawQuestionCard(4, '어떻게 신청하나요?', [
      '포털에서 희망 근로지 세 곳 선택',
      '가구원 정보 제공에 동의',
      `${dates.formatKorean(3)} 18:00 신청 마감`,
    ]),
];
