.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  overflow: hidden;
  border: 10px solid #0d0f10;
  border-radius: 56px;
  background: light-dark(#fff, #1e2124) padding-box;
  box-shadow:
    0 0 0 2px light-dark(#4a5157, #3c4248),
    0 24px 60px #0003;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }

  &::before,
  &::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 20px;
    pointer-events: none;
  }
  /* Camera cutout */
  &::before {
    top: 11px;
    width: 112px;
    height: 32px;
    background: #000;
  }
  /* Home indicator */
  &::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #fff;
    mix-blend-mode: difference;
  }
}

/* The difference blend keeps it legible over both light and dark screens. */
.phone-status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 54px;
  padding: 0 40px 0 48px;
  color: #fff;
  font: 16px Pretendard-SemiBold;
  mix-blend-mode: difference;
  pointer-events: none;
}
