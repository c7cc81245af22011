import { drawLines, drawText } from '../../drawing/lettering';
import type { Picture } from '../../drawing/picture';
import { drawCircle, drawGrid, drawGroup, drawRect } from '../../drawing/shapes';
import type { NoticeDates } from '../noticeDates';
import { pickCyclic } from '../pickCyclic';

const [GREEN, TEXT_COLOR, YELLOW] = ['#0B7A53', '#15291F', '#FFE066'];
const [COVER_HEIGHT, STEP_HEIGHT] = [1000, 1300];

const STEPS = [
  [
    '졸업 요건부터 확인',
    '포털의 졸업 시뮬레이션에서',
    '남은 전공과 교양 학점을 살펴보세요.',
    '입학 연도의 교육과정이 기준입니다',
  ],
  [
    '강의계획서 읽기',
    '평가 방법과 팀 과제 여부,',
    '선수 과목을 미리 확인하세요.',
    '지난 학기 강의평가도 볼 수 있습니다',
  ],
  [
    '장바구니에 담기',
    '듣고 싶은 과목을 24학점까지 담으세요.',
    '정원을 넘지 않으면 그대로 확정됩니다.',
    '시간이 겹치는 과목은 담을 수 없습니다',
  ],
  [
    '두 번째 시간표 준비',
    '경쟁률이 높은 과목에는',
    '대신 들을 과목을 정해 두세요.',
    '건물 사이 이동 시간도 따져 보세요',
  ],
  [
    '학년별 날짜에 접속',
    '오전 10시에 화면이 열립니다.',
    '한 번에 한 기기에서만 로그인하세요.',
    '새로 고치면 대기 순서가 뒤로 갑니다',
  ],
  [
    '빈자리 기다리기',
    '취소된 자리는 바로 열리지 않고',
    '매시 정각에 한꺼번에 열립니다.',
    '과목을 사고팔면 징계를 받습니다',
  ],
  [
    '첫 주에 정정하기',
    '첫 수업을 들어 보고',
    '맞지 않는 과목은 바꿀 수 있습니다.',
    '정정 전의 결석은 출석으로 인정됩니다',
  ],
  [
    '확인서 저장하기',
    '최종 시간표와 이수 구분을 확인하고',
    '수강 확인서를 내려받아 두세요.',
    '명단에 없는 과목은 성적이 나오지 않습니다',
  ],
] as const;

/** Name, weekday and first period. Each step adds one to the timetable. */
const COURSES = [
  ['자료구조', 0, 0],
  ['대학영어', 1, 2],
  ['선형대수', 2, 0],
  ['글쓰기', 3, 3],
  ['경제원론', 0, 4],
  ['통계학', 3, 0],
  ['서양미술', 2, 4],
  ['요가', 4, 1],
] as const;
const COURSE_COLORS = ['#FFB4A2', '#A8DADC', YELLOW, '#CDB4F6', '#B7E4A0'];

const drawTimetable = (courseCount: number): string[] => [
  drawRect(0, 0, 840, 640, '#FFFFFF', 32),
  ...[...'월화수목금'].map((day, x) =>
    drawText(day, 108 + x * 156, 62, { size: 32, fill: TEXT_COLOR, weight: 'Bold', align: 'center' }),
  ),
  ...drawGrid(5, 6, (x, y) => drawRect(34 + x * 156, 94 + y * 86, 148, 78, '#F1F4F2', 12)),
  ...COURSES.slice(0, courseCount).map(([name, x, y], index) =>
    drawGroup(
      `translate(${34 + x * 156} ${94 + y * 86})`,
      drawRect(0, 0, 148, 164, pickCyclic(COURSE_COLORS, index), 12),
      drawText(name, 74, 93, { size: 30, fill: TEXT_COLOR, weight: 'Bold', align: 'center' }),
    ),
  ),
];

export const drawRegistrationGuide = (dates: NoticeDates): Picture => ({
  width: 1000,
  height: 12_000,
  background: GREEN,
  elements: [
    drawText(dates.term, 80, 150, { size: 48, fill: YELLOW, weight: 'Bold' }),
    drawLines(['수강신청', '여덟 걸음'], 72, 370, 210, {
      size: 190,
      fill: '#FFFFFF',
      weight: 'Black',
      letterSpacing: -0.03,
    }),
    drawGrid(5, 2, (x, y) =>
      drawRect(
        80 + x * 170,
        690 + y * 120,
        158,
        108,
        (x + y) % 3 === 1 ? '#2A9470' : pickCyclic(COURSE_COLORS, x + y * 2),
        20,
      ),
    ),
    STEPS.map(([heading, first, second, tip], index) =>
      drawGroup(
        `translate(0 ${COVER_HEIGHT + index * STEP_HEIGHT})`,
        drawRect(0, 0, 1000, STEP_HEIGHT, pickCyclic(['#E4F4EA', '#FBF5E3'], index)),
        drawCircle(130, 140, 52, GREEN),
        drawText(String(index + 1), 130, 162, { size: 62, fill: '#FFFFFF', weight: 'Black', align: 'center' }),
        drawText(heading, 210, 166, { size: 72, fill: TEXT_COLOR, weight: 'ExtraBold' }),
        drawLines([first, second], 80, 290, 64, { size: 44, fill: TEXT_COLOR, weight: 'Regular' }),
        drawGroup('translate(80 430)', drawTimetable(index + 1)),
        drawRect(80, 1110, 840, 100, TEXT_COLOR, 50),
        drawText(tip, 500, 1173, { size: 36, fill: YELLOW, align: 'center' }),
      ),
    ),
    drawText('원하는 시간표, 꼭 만드세요', 500, 11_660, {
      size: 70,
      fill: '#FFFFFF',
      weight: 'ExtraBold',
      align: 'center',
    }),
    drawText('학사팀 02-000-0000', 500, 11_780, { size: 42, fill: YELLOW, align: 'center' }),
  ],
});
