export const notice = {
  ko: {
    title: '비공식 서비스 안내',
    headline: '까치는 학교의 공식 앱이 아니에요',
    lead: '건국대학교가 만들거나 운영하지 않고, 학교와 아무런 제휴 관계도 없어요. 내용이 다를 때는 언제나 원문이 기준이에요.',
    sources: {
      heading: '공지는 이렇게 가져와요',
      points: [
        '누구나 볼 수 있는 학교 게시판에서 자동으로 가져와요. 글과 포스터의 권리는 올린 곳에 있어요.',
        '한국 시간 8시부터 20시까지는 약 4분, 그 밖에는 약 30분마다 확인해서 그만큼 늦을 수 있어요.',
        '학교 사이트가 멈추면 더 늦어져요. 수정되거나 삭제된 글은 반영에 하루 넘게 걸리거나 놓칠 수도 있어요.',
      ],
    },
    deadlines: {
      heading: '마감일은 자동으로 읽어요',
      points: [
        '본문과 포스터에서 읽어 내기 때문에 틀리거나 빠질 수 있어요.',
        '알림은 휴대폰 사정에 따라 늦거나 오지 않을 수 있어요. 중요한 신청은 꼭 원문에서 확인해 주세요.',
      ],
    },
    stored: {
      heading: '저장하는 것',
      points: [
        '로그인에 쓴 서비스와 그 서비스가 준 식별 번호, 가입한 때, 로그인 상태',
        '구독한 게시판과 읽은 공지',
        '저장한 공지, 직접 정한 마감일, 신청 완료 표시, 메모',
        '알림 설정과 키워드, 보낸 알림의 기록',
        '앱이 임의로 만든 설치 번호, iOS인지 Android인지, 마지막으로 접속한 때',
      ],
      footnote: '설정에서 계정을 삭제하면 모두 바로 지워져요.',
    },
    neverStored: {
      heading: '저장하지 않는 것',
      points: [
        '이름, 학번, 이메일 주소(학교 이메일 포함), 전화번호, 비밀번호',
        '위치, 연락처, 앨범의 사진, 광고 식별자',
        '검색어. 최근 검색어는 이 휴대폰에만 남아요.',
      ],
    },
    corrections: {
      heading: '정정이나 삭제를 요청하려면',
      points: ['잘못된 내용이나 내려야 할 글이 있으면 공지 제목과 원문 주소를 메일로 보내 주세요.'],
    },
    writeTo: '{{address}}에 메일 쓰기',
    contactUnknown: '메일 주소는 인터넷에 한 번 연결되면 여기에 보여요.',
  },
  en: {
    title: 'Unofficial service',
    headline: 'Kkachi is not affiliated with the university',
    lead: 'Konkuk University does not make, run or endorse it. Wherever the two differ, the original is the authority.',
    sources: {
      heading: 'Where announcements come from',
      points: [
        'They are collected automatically from the university’s public boards. Text and posters belong to those who posted them.',
        'Boards are checked about every 4 minutes from 08:00 to 20:00 Korean time and every 30 otherwise, so a post can be that late.',
        'It takes longer when a site is down. An edit or a removal can take a day or more to show, or be missed.',
      ],
    },
    deadlines: {
      heading: 'Deadlines are read automatically',
      points: [
        'They are read from the text and the posters, and can be wrong or missing.',
        'Your phone can delay or drop an alert. Always check the original before an application that matters.',
      ],
    },
    stored: {
      heading: 'What is stored',
      points: [
        'The provider you sign in with, the id it gives you, when you joined, and your sessions',
        'The boards you follow and the announcements you have read',
        'Saved announcements, your own deadlines, applied marks and memos',
        'Alert settings, keywords and a record of the alerts sent',
        'A random installation id, whether it is iOS or Android, and when it was last seen',
      ],
      footnote: 'Deleting your account in Settings removes all of it at once.',
    },
    neverStored: {
      heading: 'What is never stored',
      points: [
        'Your name, student ID, school or other e-mail address, phone number or password',
        'Your location, contacts, photos or advertising id',
        'What you search for. Recent searches stay on this phone.',
      ],
    },
    corrections: {
      heading: 'Corrections and takedowns',
      points: ['If something is wrong or should be taken down, e-mail us its title and the link to its original.'],
    },
    writeTo: 'Write to {{address}}',
    contactUnknown: 'The address will show here once you have been online.',
  },
};
