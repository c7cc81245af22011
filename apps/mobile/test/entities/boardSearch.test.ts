import { searchBoards } from '../../src/entities/boardSearch';

const board = (id, name, nameEn, parentName, graduate = false) => ({
  id,
  name,
  nameEn,
  parentName,
  parentNameEn: null,
  graduate,
});
const boards = [
  board('grad-cse', '컴퓨터공학과 대학원', 'Computer Science (Graduate)', '일반대학원', true),
  board('cse', '컴퓨터공학부', 'Computer Science and Engineering', '공과대학'),
  board('me', '기계·로봇·자동차공학부', 'Mechanical Engineering', '공과대학'),
  board('chem', '화학공학부', 'Chemical Engineering', '공과대학'),
  board('culture', '문화콘텐츠학과', 'Digital Culture', '문과대학'),
  board('korean', '국어국문학과', 'Korean Literature', '문과대학'),
];

test.each([
  ['컴퓨터', ['cse', 'grad-cse']],
  ['컴공', ['cse', 'grad-cse']],
  ['컴공과', ['cse', 'grad-cse']],
  ['ㅋㅍㅌ', ['cse', 'grad-cse']],
  ['컴ㅍ', ['cse', 'grad-cse']],
  ['컴픁', ['cse', 'grad-cse']],
  ['컴퓨터'.normalize('NFD'), ['cse', 'grad-cse']],
  ['  컴퓨터   공학부 ', ['cse']],
  ['컴공 대학원', ['grad-cse']],
  ['기계로봇', ['me']],
  ['화공', ['chem']],
  ['국문과', ['korean']],
  ['문과대학', ['culture', 'korean']],
  ['공대', ['cse', 'me', 'chem']],
  ['MECHANICAL eng', ['me']],
  ['CSE', ['cse']],
  ['(.*', []],
  ['펭귄', []],
])('%s finds %j', (query, ids) => {
  expect(searchBoards(boards, query).map(({ id }) => id)).toEqual(ids);
});
