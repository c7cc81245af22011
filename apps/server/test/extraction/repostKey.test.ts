import { describe, expect, test } from 'vitest';

import { repostKey } from '../../src/collector/extraction/repostKey';

const TITLE = '푸른솔재단 장학생 선발 안내';
const BODY = '푸른솔재단에서 학업이 우수한 재학생을 다음과 같이 선발합니다.\n문의: 장학팀';
const OTHER_BODY = '우리 학과에서 한 학기 동안 함께 일할 학생을 다음과 같이 모집합니다.';

const getKey = ({ deadlineAt = new Date('2027-03-19T08:00Z'), ...fields } = {}) =>
  repostKey({ title: TITLE, body: BODY, bodyPending: false, posters: [], ...fields }, deadlineAt);

const expectSameKey = (first, second) => {
  expect(getKey(first)).not.toBeNull();
  expect(getKey(first)).toBe(getKey(second));
};

describe('reposts share a key', () => {
  test.each([
    `[장학] ${TITLE}`,
    `[학생지원팀][재공지] ${TITLE}`,
    `★필독★ ${TITLE}`,
    `${TITLE}(~3. 19.(금) 17:00)`,
    '푸른솔 재단  장학생선발 공고',
    TITLE.normalize('NFD'),
  ])('under the title %j', (title) => {
    expectSameKey({ title, body: '본부 공지를 참고하세요.' }, {});
  });

  test('with no deadline, when a greeting is added to the body', () => {
    expectSameKey({ deadlineAt: null, body: `학과 사무실입니다.\n${BODY}` }, { deadlineAt: null });
  });

  test('with a generic title, when the body is the same', () => {
    expectSameKey({ title: '[공지] 장학생 모집' }, { title: '장학생 모집' });
  });

  test('with no text, when the poster is the same', () => {
    const notice = { deadlineAt: null, body: '', posters: [{ imageId: 'a' }] };
    expectSameKey({ ...notice, title: `[홍보] ${TITLE}` }, notice);
  });
});

describe('different notices have different keys', () => {
  test('when the deadlines differ', () => {
    expect(getKey({ deadlineAt: new Date('2027-03-20T08:00Z') })).not.toBe(getKey());
  });

  test.each([
    '2027학년도 1학기 조교 모집',
    '졸업논문 제출 안내',
    '계약직원 채용 공고',
    '멘토링 참가자 모집',
    '만족도 조사',
  ])('when they share only a deadline and the generic title %j', (title) => {
    expect(getKey({ title, body: OTHER_BODY })).not.toBe(getKey({ title }));
  });

  test('when the companies in brackets differ', () => {
    expect(getKey({ title: '[누리전자] 신입사원 채용' })).not.toBe(getKey({ title: '[가람화학] 신입사원 채용' }));
  });

  test('when they have no deadline and the bodies differ', () => {
    expect(getKey({ deadlineAt: null, body: OTHER_BODY })).not.toBe(getKey({ deadlineAt: null }));
  });
});

test('a notice whose body is pending has no key', () => {
  expect(getKey({ bodyPending: true })).toBeNull();
});

test('a notice with a generic title and almost no content has no key', () => {
  expect(getKey({ title: '조교 모집', body: '첨부 참고' })).toBeNull();
});
