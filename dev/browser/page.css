@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font-family: Pretendard-Regular, sans-serif;
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A list under a pushed screen would otherwise lose its size, mount every row and forget its offset. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

/* In Yoga, `flexShrink` defaults to 0, so an icon keeps its size beside long text. */
svg {
  flex-shrink: 0;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
