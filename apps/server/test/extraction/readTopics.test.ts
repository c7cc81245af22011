import { expect, test } from 'vitest';

import { readTopics } from '../../src/collector/extraction/readTopics';

const getTopics = (title, { boardName = '공지사항', body = '' } = {}) => readTopics({ title, boardName, body });

test.each([
  ['푸른솔 장학생 선발', ['scholarship']],
  ['학자금 대출 안내', ['scholarship']],
  ['누리은행 신입행원 모집', ['employment']],
  ['하계 현장실습 참가자 모집', ['internship']],
  ['교환학생 선발', ['exchange']],
  ['캠퍼스 사진 공모전', ['event']],
  ['수 강 신 청 안내', ['academic']],
  ['분실물 보관 안내', ['other']],
  ['누리전자 인턴 채용 설명회', ['employment', 'internship', 'event']],
  ['SCHOLARSHIP Applications', ['scholarship']],
])('the title %j has the topics %j', (title, expected) => {
  expect(getTopics(title)).toEqual(expected);
});

test.each(['여행사 제휴 할인', '대전시 청년 월세 안내', '안전과 보건 안내', 'International office hours'])(
  'a keyword inside another word does not count: %j',
  (title) => {
    expect(getTopics(title)).toEqual(['other']);
  },
);

test("an office's name is not a topic", () => {
  expect(getTopics('[국제교류팀] 사무실 이전')).toEqual(['other']);
});

test('the occasion of a facility notice is not a topic', () => {
  expect(getTopics('중간고사 기간 열람실 연장 운영')).toEqual(['other']);
});

test('a facility in parentheses does not hide the topic', () => {
  expect(getTopics('근로장학생 모집(생활관)')).toEqual(['scholarship']);
});

test('a scholarship board adds its topic to those of the title', () => {
  expect(getTopics('수기 공모전', { boardName: '장학' })).toEqual(['scholarship', 'event']);
});

test('the board decides when the title names no topic', () => {
  expect(getTopics('2학기 안내', { boardName: '학사' })).toEqual(['academic']);
});

test("a department's name is not a board topic", () => {
  expect(getTopics('2학기 안내', { boardName: '국제무역학과' })).toEqual(['other']);
});

test('a field heading in the body adds its topic', () => {
  expect(getTopics('푸른솔 인재 선발', { body: '장학금액: 200만원' })).toEqual(['scholarship']);
});

test('three distinct keywords in the body decide when nothing else does', () => {
  expect(getTopics('누리전자 안내', { body: '채용 직무별로 자기소개서를 냅니다.' })).toEqual(['employment']);
});

test('one keyword in the body does not decide', () => {
  expect(getTopics('전화번호 변경', { body: '장학 문의는 학생처로 해 주세요.' })).toEqual(['other']);
});
