const languageNames = { ko: '한국어', en: 'English' };

export const settings = {
  ko: {
    subscriptions: '구독 게시판',
    boardCount_zero: '없음',
    boardCount_other: '{{count}}개',
    theme: { title: '화면 모드', system: '시스템', light: '라이트', dark: '다크' },
    language: { title: '언어', system: '시스템', ...languageNames },
    notice: '비공식 서비스 안내',
    licences: { title: '오픈소스 라이선스', thanks: '까치는 아래의 오픈소스 소프트웨어와 글꼴로 만들었어요.' },
    signedInWith: '로그인 계정',
    provider: { kakao: '카카오', naver: '네이버', google: 'Google', apple: 'Apple' },
    signOut: {
      action: '로그아웃',
      title: '아직 보내지 못한 메모가 있어요',
      message: '지금 로그아웃하면 이 기기에만 있는 메모 내용이 사라져요. 인터넷에 연결되면 자동으로 보내요.',
      confirm: '그래도 로그아웃',
    },
    deletion: {
      action: '계정 삭제',
      title: '계정을 삭제할까요?',
      message: '구독 게시판, 저장한 공지, 메모, 알림이 모두 지워지고 모든 기기에서 로그아웃돼요. 되돌릴 수 없어요.',
      freshSignIn: '{{provider}} 연결을 끊기 위해 로그인 창이 한 번 더 열려요. 그 창을 닫아도 계정은 삭제돼요.',
      confirm: '삭제',
      offline: '계정은 인터넷에 연결된 뒤에 삭제할 수 있어요',
      failed: '계정을 삭제하지 못했어요',
      done: '계정을 삭제했어요',
    },
    update: {
      title: '업데이트가 필요해요',
      hint: '까치를 계속 쓰려면 새 버전을 받아 주세요.\n구독, 저장한 공지, 메모는 그대로 있어요.',
      versions: '지금 버전 {{appVersion}} · {{requiredVersion}} 이상 필요',
      openStore: '스토어에서 업데이트',
      storeFailed: '스토어를 열지 못했어요. 스토어에서 까치를 검색해 주세요',
    },
  },
  en: {
    subscriptions: 'Subscriptions',
    boardCount_zero: 'None',
    boardCount_one: '{{count}} board',
    boardCount_other: '{{count}} boards',
    theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    language: { title: 'Language', system: 'System', ...languageNames },
    notice: 'Unofficial-service notice',
    licences: { title: 'Open-source licences', thanks: 'Kkachi is made with this open-source software and typeface.' },
    signedInWith: 'Signed in with',
    provider: { kakao: 'Kakao', naver: 'Naver', google: 'Google', apple: 'Apple' },
    signOut: {
      action: 'Sign out',
      title: 'Some memos are not synced yet',
      message:
        'If you sign out now, memo edits that are only on this device are lost. They sync by themselves once you are connected.',
      confirm: 'Sign out anyway',
    },
    deletion: {
      action: 'Delete account',
      title: 'Delete your account?',
      message:
        'Your subscriptions, saved announcements, memos and alerts are erased, and all your devices are signed out. This cannot be undone.',
      freshSignIn:
        '{{provider}} will ask you to sign in once more, to unlink Kkachi. The account is deleted even if you close that window.',
      confirm: 'Delete',
      offline: 'You can delete your account once you are connected',
      failed: 'Your account could not be deleted',
      done: 'Your account was deleted',
    },
    update: {
      title: 'Update required',
      hint: 'Get the new version to keep using Kkachi. Your subscriptions, saved announcements and memos are safe.',
      versions: 'You have {{appVersion}} · {{requiredVersion}} or later is needed',
      openStore: 'Update in the store',
      storeFailed: 'The store could not be opened. Search for Kkachi there',
    },
  },
};
