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

export const drawHackathonPoster = (dates: NoticeDates): Picture => {
  const [night, lime, violet] = ['#14123A', '#C8FF4D', '#6B5BFF'];
  const inMoon = (x: number, y: number): boolean => Math.hypot(x - 6, y - 6) < 6.2 && Math.hypot(x - 9, y - 4) > 4.6;
  return {
    ...PORTRAIT,
    background: night,
    elements: [
      drawGrid(27, 26, (x, y) => drawCircle(20 + x * 40, 20 + y * 40, 2, '#37337A')),
      drawGrid(13, 13, (x, y) => (inMoon(x, y) ? drawRect(690 + x * 26, 90 + y * 26, 23, 23, lime, 3) : '')),
      drawText(`${dates.year} SW HACKATHON`, 80, 140, { size: 36, fill: lime, weight: 'Bold', letterSpacing: 0.12 }),
      drawText('무박 2일', 76, 370, { size: 130, fill: '#FFFFFF', weight: 'Light' }),
      drawText('해커톤', 66, 650, { size: 280, fill: '#FFFFFF', weight: 'Black', letterSpacing: -0.03 }),
      drawRect(810, 630, 150, 36, lime),
      drawGrid(4, 5, (x, y) =>
        (x + y) % 5 === 4
          ? ''
          : drawRect(
              80 + pickCyclic([0, 60, 120, 60, 0], y) + x * 200,
              760 + y * 52,
              pickCyclic([180, 120, 160], x + y),
              24,
              pickCyclic([violet, '#FF6FB5', violet, lime, '#4ED8FF'], x * 2 + y),
              12,
            ),
      ),
      drawRect(0, 1070, 1080, 370, lime),
      drawText('해 뜨기 전에, 세상에 없던 것 하나', 80, 1160, { size: 50, fill: night, weight: 'ExtraBold' }),
      drawFields(
        {
          접수기간: `${dates.formatFull(0)} ~ ${dates.formatShort(6)} 17:00`,
          참가대상: '재학생 3~4인 팀, 전공 무관',
          총상금: '600만 원',
        },
        80,
        1245,
        night,
      ),
    ],
  };
};

export const drawJobFairPoster = (dates: NoticeDates): Picture => {
  const colors = ['#F2542D', '#1446A0', '#FFC233', '#12263A', '#FBF3E4'];
  const tilePaths = [
    'M0 216V0a216 216 0 0 1 216 216z',
    'M0 108a108 108 0 0 1 216 0v108H0z',
    'M0 216 216 0v216z',
    'M28 108a80 80 0 1 1 0 1z',
  ];
  return {
    ...PORTRAIT,
    background: '#FBF3E4',
    elements: [
      drawGrid(5, 3, (x, y) =>
        drawGroup(
          `translate(${x * 216} ${470 + y * 216})`,
          drawRect(0, 0, 216, 216, pickCyclic(colors, x + y * 2)),
          fillPath(pickCyclic(tilePaths, x * 3 + y), pickCyclic(colors, x + y * 2 + 2 + (x % 2))),
        ),
      ),
      drawText(`${dates.year} 내 일을 만나는 이틀`, 80, 140, { size: 48, fill: '#C93A17', weight: 'Bold' }),
      drawText('취업 박람회', 70, 360, { size: 200, fill: '#12263A', weight: 'Black', letterSpacing: -0.03 }),
      drawFields(
        {
          행사일시: `${dates.formatShort(13)} ~ ${dates.formatShort(14)} 실내체육관`,
          사전등록: `${dates.formatFull(10)}까지`,
          참여기업: '72개 기업, 현장 면접 18곳',
        },
        80,
        1225,
        '#12263A',
        '#1446A0',
      ),
    ],
  };
};

export const drawExchangePoster = (dates: NoticeDates): Picture => {
  const navy = '#0B2F6B';
  return {
    ...PORTRAIT,
    background: '#BFE4FF',
    elements: [
      drawCircle(760, 1030, 470, '#2F7DF6'),
      [130, 310].map(
        (across) =>
          strokeEllipse(760, 1030, [across, 470], '#8FC2FF', 4) + strokeEllipse(760, 1030, [470, across], '#8FC2FF', 4),
      ),
      strokePath('M-20 800C200 560 760 800 910 440', '#FFFFFF', 10, '2 26'),
      drawGroup(
        'translate(945 340) rotate(-68) scale(1.5)',
        fillPath(
          'M62 0q0-10-24-10H14L-22-58h-16l18 48h-26l-12-16h-12l8 26-8 26h12l12-16h26l-18 48h16L14 10h24q24 0 24-10z',
          '#FF5C39',
        ),
      ),
      drawLines(['다음 학기는', '다른 도시에서'], 76, 220, 160, {
        size: 132,
        fill: navy,
        weight: 'ExtraBold',
        letterSpacing: -0.03,
      }),
      drawText('파견 교환학생 선발 · 31개국 142개 대학', 80, 480, { size: 42, fill: navy }),
      drawRect(70, 880, 940, 470, '#FFFFFF', 36),
      drawText('BOARDING PASS', 120, 955, { size: 28, fill: '#D9411E', weight: 'Bold', letterSpacing: 0.2 }),
      drawText('서울', 116, 1080, { size: 110, fill: navy, weight: 'Black' }),
      strokePath('M360 1040h160m-30-28 30 28-30 28', '#FF5C39', 10),
      drawText('어디든', 960, 1080, { size: 110, fill: navy, weight: 'Black', align: 'right' }),
      strokePath('M110 1135h860', '#B8C6DB', 4, '14 16'),
      drawFields(
        {
          지원기간: `${dates.formatFull(0)} ~ ${dates.formatShort(14)} 15:00`,
          지원자격: '2개 학기 이상 이수, 평점 3.0 이상',
        },
        120,
        1220,
        navy,
      ),
    ],
  };
};

export const drawPitchContestPoster = (dates: NoticeDates): Picture => {
  const textColor = '#17171A';
  return {
    ...PORTRAIT,
    background: '#FFD927',
    elements: [
      range(6).map((step) => drawRect(step * 180, 1060 - step * 52, 181, 400, textColor)),
      drawRect(0, 1100, 1080, 340, textColor),
      drawGroup(
        'translate(850 480) rotate(24)',
        fillPath('M-44 130Q0 370 44 130z', '#FF4D2E'),
        fillPath('M-70 10-135 160-50 120h100l85 40L70 10z', textColor),
        fillPath('M0-260C105-160 100 20 62 130H-62C-100 20-105-160 0-260z', '#FFFFFF'),
        fillPath('M0-260q46 44 66 106H-66q20-62 66-106z', '#FF4D2E'),
        drawCircle(0, -60, 44, textColor),
        drawCircle(0, -60, 28, '#6FD3FF'),
      ),
      drawLines(['그 생각,', '회사가', '됩니다'], 72, 250, 190, {
        size: 176,
        fill: textColor,
        weight: 'Black',
        letterSpacing: -0.04,
      }),
      drawRect(80, 710, 560, 92, textColor, 46),
      drawText('창업 아이디어 경진대회', 360, 773, { size: 48, fill: '#FFD927', weight: 'Bold', align: 'center' }),
      drawFields(
        {
          접수기간: `${dates.formatFull(0)} ~ ${dates.formatShort(20)}`,
          제출서류: '아이디어 요약서 한 장',
          시상내역: '대상 500만 원과 사무 공간 1년',
        },
        80,
        1210,
        '#FFFFFF',
        '#FFD927',
      ),
    ],
  };
};

export const drawSeminarPoster = (dates: NoticeDates): Picture => {
  const layers = [3, 5, 6, 4, 2].map((count, layer) =>
    range(count).map((index) => ({ x: 950 + layer * 140, y: 450 + (index - (count - 1) / 2) * 135 })),
  );
  return {
    width: 1600,
    height: 900,
    background: '#062B2B',
    elements: [
      layers.flatMap((nodes, layer) =>
        nodes.flatMap((from) =>
          (layers[layer + 1] ?? []).map((to) => strokePath(`M${from.x} ${from.y} ${to.x} ${to.y}`, '#1B6B63', 2)),
        ),
      ),
      layers
        .flat()
        .map(({ x, y }, index) =>
          drawCircle(x, y, 24, pickCyclic(['#5CF2C8', '#1B8F82', '#FFB86B', '#1B8F82'], index)),
        ),
      drawText('컴퓨터공학부 초청 세미나', 90, 150, { size: 40, fill: '#5CF2C8', weight: 'SemiBold' }),
      drawLines(['기계는 어떻게', '한국어를 배울까'], 84, 340, 145, {
        size: 118,
        fill: '#FFFFFF',
        weight: 'ExtraBold',
        letterSpacing: -0.03,
      }),
      drawFields(
        { 일시: `${dates.formatFull(9)} 16:00`, 장소: '공학관 A동 150호', 대상: '누구나, 예약 없이' },
        90,
        660,
        '#FFFFFF',
        '#5CF2C8',
      ),
    ],
  };
};

export const drawTutoringPoster = (dates: NoticeDates): Picture => {
  const textColor = '#22304A';
  const pencil = (colour: string, index: number): string =>
    drawGroup(
      `translate(${196 + index * 118} ${1030 + pickCyclic([60, 0, 90, 30], index)})`,
      fillPath('M0 130 48 0l48 130z', '#F3D2A2'),
      fillPath('M31 46 48 0l17 46z', colour),
      drawRect(0, 130, 96, 400, colour),
      drawRect(32, 130, 32, 400, '#FFFFFF33'),
    );
  return {
    ...PORTRAIT,
    background: '#FFFDF5',
    elements: [
      strokePath('M130 0v1440', '#F4A6A0', 4),
      range(9).map((hole) => drawCircle(62, 110 + hole * 152, 20, '#DDD8C6')),
      drawRect(184, 370, 470, 70, '#FFE95C', 10),
      drawLines(['누군가의 첫', '선생님이', '되어 주세요'], 190, 250, 170, {
        size: 140,
        fill: textColor,
        weight: 'ExtraBold',
        letterSpacing: -0.03,
      }),
      strokePath('m880 300 22 62 66 2-52 40 18 64-54-38-54 38 18-64-52-40 66-2z', '#EF5B4C', 9),
      drawText('지역아동센터 학습 멘토 모집', 196, 700, { size: 54, fill: '#1F6FD0', weight: 'Bold' }),
      drawFields(
        {
          모집기간: `${dates.formatFull(0)} ~ ${dates.formatShort(12)}`,
          활동내용: '주 1회 초등학생 학습 지도',
          활동혜택: '봉사 시간 인정, 교통비 지급',
        },
        196,
        820,
        textColor,
      ),
      ['#EF5B4C', '#FF9F2E', '#F7CE2B', '#43B36B', '#2D9CDB', '#3D56B2', '#9B5DE5'].map(pencil),
    ],
  };
};
