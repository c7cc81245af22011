import type { BoardCategory } from '@kkachi/api';

import type { CampusBoard } from '../campus';

const boardIn =
  (category: BoardCategory, parentName?: string, parentNameEn?: string) =>
  (id: string, name: string, nameEn: string, traits?: Partial<CampusBoard>): CampusBoard => ({
    id,
    name,
    nameEn,
    category,
    parentName,
    parentNameEn,
    ...traits,
  });

const central = boardIn('central');
const college = boardIn('college');
const activity = boardIn('extracurricular');
const engineering = boardIn('department', '공과대학', 'College of Engineering');
const business = boardIn('department', '경영대학', 'College of Business');
const liberalArts = boardIn('department', '문과대학', 'College of Liberal Arts');
const socialSciences = boardIn('department', '사회과학대학', 'College of Social Sciences');
const sciences = boardIn('department', '이과대학', 'College of Science');
const design = boardIn('department', '예술디자인대학', 'College of Art and Design');

export const sampleBoards: CampusBoard[] = [
  central('academic', '학사', 'Academic Affairs', { suggested: true }),
  central('scholarship', '장학', 'Scholarships', { suggested: true }),
  central('student', '학생', 'Student Life', { suggested: true }),
  central('career', '취업', 'Careers', { suggested: true }),
  central('exchange', '국제교류', 'Study Abroad'),
  central('international', 'International Students', 'International Students'),
  central('general', '일반', 'General'),
  central('library', '도서관', 'Library'),
  college('engineering', '공과대학', 'College of Engineering'),
  college('business', '경영대학', 'College of Business'),
  college('liberal', '교양대학', 'College of General Education'),
  engineering('cse', '컴퓨터공학부', 'Computer Science and Engineering'),
  engineering('ee', '전기전자공학부', 'Electrical and Electronics Engineering'),
  engineering('me', '기계공학부', 'Mechanical Engineering'),
  engineering('cse-grad', '컴퓨터공학과 대학원', 'Computer Science, Graduate', { graduate: true }),
  business('mba', 'Global MBA', 'Global MBA', { graduate: true }),
  liberalArts('korean', '국어국문학과', 'Korean Language and Literature'),
  liberalArts('media', '미디어커뮤니케이션학과', 'Media and Communication'),
  socialSciences('economics', '경제학과', 'Economics'),
  sciences('chemistry', '화학과', 'Chemistry'),
  design('design', '산업디자인학과', 'Industrial Design'),
  activity('startup', '창업지원단', 'Start-up Support'),
  activity('volunteer', '사회봉사센터', 'Volunteer Centre'),
  activity('learning', '교수학습지원센터', 'Teaching and Learning Centre'),
  activity('counselling', '학생상담센터', 'Counselling Centre'),
  activity('dormitory', '기숙사', 'Dormitory'),
  activity('remote', '원격수업지원센터', 'Remote Learning Support', { active: false }),
];
