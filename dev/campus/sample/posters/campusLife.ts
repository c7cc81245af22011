import { range } from 'es-toolkit';

import { drawLines, drawText } from '../../drawing/lettering';
import { type Picture, PORTRAIT } from '../../drawing/picture';
import {
  drawCircle,
  drawFields,
  drawGrid,
  drawGroup,
  drawRect,
  fillPath,
  strokeEllipse,
  strokePath,
} from '../../drawing/shapes';
import type { NoticeDates } from '../noticeDates';
import { pickCyclic } from '../pickCyclic';

export const drawBuskingPoster = (dates: NoticeDates): Picture => {
  const [textColor, red] = ['#24101C', '#E8253F'];
  return {
    ...PORTRAIT,
    background: '#FFC9D6',
    elements: [
      drawCircle(800, 930, 380, textColor),
      range(170, 370, 24).map((radius) => strokeEllipse(800, 930, [radius, radius], '#553447', 3)),
      drawCircle(800, 930, 135, red),
      drawCircle(800, 930, 16, '#FFC9D6'),
      drawText('SIDE A', 800, 885, { size: 34, fill: '#FFFFFF', weight: 'Bold', align: 'center', letterSpacing: 0.2 }),
      strokePath('M975 330v270l-70 110', '#FFFFFF', 16),
      drawCircle(975, 330, 44, red),
      drawLines(['호수', '버스킹'], 66, 270, 235, { size: 236, fill: red, weight: 'Black', letterSpacing: -0.04 }),
      drawLines(['노래 한 곡이면', '충분합니다'], 80, 640, 60, { size: 44, fill: textColor, weight: 'SemiBold' }),
      [70, 150, 220, 110, 180, 60].map((height, bar) => drawRect(80 + bar * 46, 1040 - height, 28, height, red, 14)),
      drawRect(0, 1130, 1080, 310, '#FFF6F2'),
      drawFields(
        {
          모집기간: `${dates.formatFull(0)} ~ ${dates.formatShort(9)} 18:00`,
          모집대상: '노래, 연주, 춤 공연팀 12팀',
          공연장소: '호숫가 나무 무대',
        },
        80,
        1230,
        textColor,
      ),
    ],
  };
};

export const drawPhotoContestPoster = (dates: NoticeDates): Picture => ({
  ...PORTRAIT,
  background: '#FFFFFF',
  elements: [
    ['#40286B', '#7A3580', '#C4477B', '#F0706A', '#FFA45E'].map((sky, band) =>
      drawRect(60, 60 + band * 110, 960, 111, sky),
    ),
    drawCircle(540, 600, 150, '#FFE9A8'),
    fillPath('M60 610V500l130-70 150 110 70 70zM660 610l90-80h50V400l30-50 30 50v130h70v-50h90v130z', '#2A1B4D'),
    drawRect(60, 608, 960, 292, '#1D1740'),
    range(6).map((ripple) => drawRect(400 + ripple * 22, 632 + ripple * 40, 280 - ripple * 44, 14, '#FFC877', 7)),
    strokePath('M120 210v-90h90M870 120h90v90M960 750v90h-90M210 840h-90v-90', '#FFFFFF', 8),
    drawText('오늘의 캠퍼스', 540, 320, { size: 120, fill: '#FFFFFF', weight: 'ExtraBold', align: 'center' }),
    drawText('사진 공모전', 56, 1070, { size: 130, fill: '#1D1740', weight: 'Black', letterSpacing: -0.03 }),
    drawFields(
      {
        접수기간: `${dates.formatFull(0)} ~ ${dates.formatShort(18)}`,
        출품규격: '1인 3점 이내, 휴대폰 사진 가능',
        시상내역: '대상 100만 원, 입선작 달력 수록',
      },
      64,
      1200,
      '#1D1740',
    ),
  ],
});

export const drawBloodDrivePoster = (dates: NoticeDates): Picture => {
  const red = '#D7192D';
  return {
    ...PORTRAIT,
    background: '#FFF1EE',
    elements: [
      [400, 320].map((radius, index) => drawCircle(540, 760, radius, pickCyclic(['#FFE2DD', '#FFCFC8'], index))),
      fillPath('M540 420C620 560 760 680 760 820a220 220 0 0 1-440 0c0-140 140-260 220-400z', red),
      strokePath('M0 830h330M750 830h330', red, 12),
      strokePath('M326 830h114l40-90 60 180 46-130 24 40h144', '#FFFFFF', 12),
      drawText('공강 30분이', 540, 190, { size: 96, fill: '#3A1216', weight: 'Light', align: 'center' }),
      drawText('누군가의 내일로', 540, 320, {
        size: 124,
        fill: red,
        weight: 'Black',
        align: 'center',
        letterSpacing: -0.03,
      }),
      drawFields(
        { 헌혈버스: `${dates.formatFull(5)} 학생회관 앞`, 준비물: '신분증, 든든한 아침 식사' },
        200,
        1260,
        '#3A1216',
        red,
      ),
    ],
  };
};

export const drawLibraryNightPoster = (dates: NoticeDates): Picture => {
  const [green, cream] = ['#12372E', '#F6EBCB'];
  const drawBook = (x: number, shelf: number): string => {
    const height = pickCyclic([200, 165, 220, 180, 150, 210, 190], x + shelf * 3);
    const cover = pickCyclic(['#E4A83C', cream, '#C8553D', '#5E9C84', '#2F6690'], x * 2 + shelf + (x % 3));
    return drawGroup(
      `translate(${82 + x * 54} ${820 + shelf * 270 - height})`,
      drawRect(0, 0, 48, height, cover, 4),
      drawRect(8, 24, 32, 6, green),
      drawRect(8, 38, 32, 6, green),
    );
  };
  return {
    ...PORTRAIT,
    background: green,
    elements: [
      drawCircle(860, 230, 120, '#F7D774'),
      drawCircle(810, 195, 108, green),
      range(9).map((star) => drawCircle(620 + ((star * 157) % 400), 70 + ((star * 211) % 440), 3 + (star % 3), cream)),
      drawLines(['밤새', '읽는 밤'], 74, 250, 195, { size: 180, fill: cream, weight: 'Bold', letterSpacing: -0.03 }),
      drawText('휴대폰은 맡기고, 책 한 권과 아침까지', 80, 535, { size: 42, fill: '#F7D774' }),
      drawGrid(17, 2, drawBook),
      [820, 1090].map((y) => drawRect(60, y, 960, 18, '#8A5A35', 4)),
      drawFields(
        {
          신청기간: `${dates.formatFull(0)} ~ ${dates.formatShort(7)}`,
          장소: '도서관 6층 다목적홀',
          인원: '80명, 야식과 담요 제공',
        },
        80,
        1220,
        cream,
        '#F7D774',
      ),
    ],
  };
};

export const drawMindWeekPoster = (dates: NoticeDates): Picture => {
  const textColor = '#33295C';
  const mouthPaths = [
    'M-38 22q38 46 76 0',
    'M-30 40h60',
    'M-34 52q34-36 68 0',
    'M-42 38q14-20 28 0t28 0 28 0',
    'M-20 30q20 26 40 0',
  ];
  const drawFace = (x: number, y: number): string =>
    drawGroup(
      `translate(${195 + x * 230} ${590 + y * 220}) rotate(${pickCyclic([-10, 6, 0, 12, -5], x + y * 2)})`,
      drawRect(
        -100,
        -100,
        200,
        200,
        pickCyclic(['#FFD166', '#9AD9C4', '#FFA99F', '#A9C4FF', '#FFFFFF'], x + y * 3),
        pickCyclic([100, 56, 80], x + y),
      ),
      drawCircle(-32, -16, 10, textColor),
      drawCircle(32, -16, 10, textColor),
      strokePath(pickCyclic(mouthPaths, x * 2 + y), textColor, 9),
    );
  return {
    ...PORTRAIT,
    background: '#E9E2FF',
    elements: [
      drawLines(['오늘 마음은', '어떤 표정인가요?'], 540, 200, 145, {
        size: 116,
        fill: textColor,
        weight: 'ExtraBold',
        align: 'center',
        letterSpacing: -0.03,
      }),
      drawGrid(4, 3, drawFace),
      drawText('마음 돌봄 주간', 540, 1260, { size: 64, fill: textColor, weight: 'Bold', align: 'center' }),
      drawText(`${dates.formatKorean(6)}부터 사흘 동안 · 학생회관 앞마당`, 540, 1335, {
        size: 38,
        fill: textColor,
        align: 'center',
      }),
    ],
  };
};

export const drawDegreeShowPoster = (dates: NoticeDates): Picture => ({
  ...PORTRAIT,
  background: '#EFEEEA',
  elements: [
    drawCircle(700, 800, 190, '#FF4A1C'),
    range(30).map((line) => {
      const offsetY = (line < 15 ? -1 : 1) * 230 * Math.exp(-(((line - 14.5) / 9) ** 2));
      return strokePath(
        `M0 ${510 + line * 20}h240c230 0 260 ${offsetY} 460 ${offsetY}s230 ${-offsetY} 400 ${-offsetY}`,
        '#111111',
        5,
      );
    }),
    drawText('사이', 60, 340, { size: 320, fill: '#111111', weight: 'Black', letterSpacing: 0.25 }),
    drawLines(['IN', 'BETWEEN', dates.year], 1010, 120, 46, {
      size: 36,
      fill: '#111111',
      weight: 'Bold',
      align: 'right',
    }),
    drawText('산업디자인학과 졸업 전시', 70, 1240, { size: 68, fill: '#111111', weight: 'Bold' }),
    drawText(`${dates.formatKorean(10)} 개막 · 예술관 1층 갤러리`, 72, 1325, {
      size: 40,
      fill: '#111111',
      weight: 'Regular',
    }),
  ],
});
