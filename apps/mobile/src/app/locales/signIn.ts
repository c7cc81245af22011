export const signIn = {
  ko: {
    tagline: '흩어진 학교 공지를 한곳에,\n마감은 놓치지 않게',
    with: { kakao: '카카오 로그인', naver: '네이버 로그인', google: 'Google 계정으로 로그인', apple: 'Apple로 로그인' },
    failed: '로그인하지 못했어요. 다시 시도해 주세요',
    expired: '로그인이 만료됐어요. 다시 로그인해 주세요',
    offline: '오프라인 · 연결되면 로그인할 수 있어요',
    unofficial:
      '까치는 학교와 관계없는 <b>비공식 서비스</b>예요.\n이름, 학번, 학교 이메일을 묻지 않아요. <more>자세히</more>',
  },
  en: {
    tagline: 'Every campus notice in one place,\nand no deadline missed',
    with: {
      kakao: 'Sign in with Kakao',
      naver: 'Sign in with Naver',
      google: 'Sign in with Google',
      apple: 'Sign in with Apple',
    },
    failed: 'Sign-in failed, try again',
    expired: 'Your session ended. Sign in again',
    offline: 'Offline · connect to sign in',
    unofficial:
      'Kkachi is <b>unofficial</b> and not affiliated with the university. It never asks for your name, student ID or school e-mail. <more>Learn more</more>',
  },
};
