/** Partial matches of the extraction patterns. Repeating them provokes backtracking. */
export const PATTERN_FRAGMENTS = [
  ...['1', '1 ', '1.', '20', '3.9~', '3.19.|', '3월 9일', '17:', '(화', '3/9(화)까지 ', '오늘', 'may 1 ', 'by '],
  ...['신청기간', '신청(', '신청및', '기간:', '마감 3.9.\n', '기존', '연장', '미국', '조교', '공지', '안내', '가', 'a'],
  ...[' ', '\n', '[(', '()', '~', '-', '|', '※'],
];
