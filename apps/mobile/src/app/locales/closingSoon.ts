export const closingSoon = {
  ko: {
    title: '곧 마감',
    strip_other: '일주일 안에 마감되는 공지 {{count}}개',
    scope: { subscribed: '내 게시판', all: '전체 게시판' },
    none: '마감을 앞둔 공지가 없어요',
    noneInMineHint: '구독하지 않은 게시판에는 있을 수 있어요',
    widen: '전체 게시판에서 보기',
    end: '마감일을 찾은 공지는 여기까지예요',
  },
  en: {
    title: 'Closing soon',
    strip_one: '{{count}} closes this week',
    strip_other: '{{count}} close this week',
    scope: { subscribed: 'My boards', all: 'All boards' },
    none: 'No open deadlines',
    noneInMineHint: 'Other boards may have some',
    widen: 'Show all boards',
    end: 'No more deadlines found',
  },
};
