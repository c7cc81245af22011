import type { NoticeDates } from './noticeDates';

/** The wording and layout of a generated notice. */
export type NoticeTemplate = {
  formatGreeting?: (officeName: string) => string;
  /** When undefined, the fields are rendered as a table. */
  formatBullet?: (index: number) => string;
  formatDay: (dates: NoticeDates, dayOffset: number) => string;
  formatPeriod: (dates: NoticeDates, deadlineOffset: number) => string;
  labels: Record<'apply' | 'signup' | 'event' | 'works' | 'contact', string>;
  howToApply: string;
  closing?: string;
  files: Record<'form' | 'guide', string>;
};

const files = { form: '신청서 양식.pdf', guide: '안내문.pdf' };

export const KOREAN_TEMPLATES: NoticeTemplate[] = [
  {
    formatBullet: (index) => `${index + 1}.`,
    formatDay: (dates, dayOffset) => dates.formatFull(dayOffset),
    formatPeriod: (dates, deadlineOffset) => `${dates.formatFull(0)} ~ ${dates.formatShort(deadlineOffset)} 17:00`,
    labels: { apply: '신청기간', signup: '사전 신청', event: '일시', works: '작업 기간', contact: '문의' },
    howToApply: '아래 주소에서 포털 계정으로 로그인한 뒤 작성하시기 바랍니다.',
    closing: '※ 일정과 내용은 학교 사정에 따라 바뀔 수 있습니다.',
    files: { form: '[붙임1] 신청서.pdf', guide: '[붙임] 세부 안내.pdf' },
  },
  {
    formatGreeting: (officeName) => `안녕하세요, ${officeName}입니다.`,
    formatBullet: () => '■',
    formatDay: (dates, dayOffset) => dates.formatKorean(dayOffset),
    formatPeriod: (dates, deadlineOffset) => `${dates.formatKorean(deadlineOffset)}까지`,
    labels: { apply: '접수 기간', signup: '참가 신청', event: '행사 일시', works: '작업 일정', contact: '문의처' },
    howToApply: '▼ 온라인 접수 바로 가기',
    closing: '감사합니다.',
    files,
  },
  {
    formatBullet: (index) => `${'가나다라마바사'[index]}.`,
    formatDay: (dates, dayOffset) => dates.formatFull(dayOffset),
    formatPeriod: (dates, deadlineOffset) => `${dates.formatFull(0)} 10:00 ~ ${dates.formatFull(deadlineOffset)} 16:00`,
    labels: { apply: '접수기간', signup: '신청기간', event: '일시', works: '작업일', contact: '담당' },
    howToApply: '온라인으로만 받으며, 기간이 지나면 접수 화면이 닫힙니다.',
    files: { form: '제출 서식 및 개인정보 동의서.pdf', guide: '공고문.pdf' },
  },
  {
    formatDay: (dates, dayOffset) => dates.formatKorean(dayOffset),
    formatPeriod: (dates, deadlineOffset) => `${dates.formatKorean(deadlineOffset)} 오후 6시`,
    labels: { apply: '접수 마감', signup: '신청 마감', event: '일시', works: '작업 기간', contact: '문의' },
    howToApply: '자세한 내용과 접수 화면은 아래 주소에 있습니다.',
    closing: '※ 전화는 평일 업무 시간에만 받습니다. (점심시간 제외)',
    files,
  },
];

export const ENGLISH_TEMPLATE: NoticeTemplate = {
  formatGreeting: () => 'Dear students,',
  formatBullet: () => '•',
  formatDay: (dates, dayOffset) => dates.formatEnglish(dayOffset),
  formatPeriod: (dates, deadlineOffset) => `${dates.formatEnglish(deadlineOffset)}, 17:00`,
  labels: { apply: 'Deadline', signup: 'Registration deadline', event: 'Date', works: 'Closed', contact: 'Contact' },
  howToApply: 'Use the online form:',
  closing: 'Thank you.',
  files: { form: 'Application form.pdf', guide: 'Information sheet.pdf' },
};
