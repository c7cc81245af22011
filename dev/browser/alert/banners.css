.banners,
.banners-tab {
  color-scheme: light dark;
  --glass: light-dark(#f4f4f6, #3a3a3e);
  position: fixed;
  top: 0;
  z-index: 10000;
  color: light-dark(#111, #f5f5f7);
  font: 14px/1.35 Pretendard-Regular;
}

.banners {
  inset-inline: 0;
  display: grid;
  gap: 6px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 0 8px 24px;
  overflow-y: auto;
  pointer-events: none;

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  article,
  footer button {
    border-radius: 20px;
    background: var(--glass);
    box-shadow: 0 4px 18px #0004;
    pointer-events: auto;
  }
  article {
    display: flex;
  }
  article > :first-child {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 10px;
    padding: 12px 0 12px 12px;
    text-align: start;
    overflow-wrap: anywhere;
  }
  article > :last-child {
    width: 44px;
    font-size: 20px;
  }
  span {
    flex: 1;
  }
  b {
    display: block;
    font: inherit;
    font-family: Pretendard-SemiBold;
  }
  footer {
    display: flex;
    justify-content: center;
    gap: 6px;
  }
  footer button {
    padding: 7px 14px;
  }
}

.banners-tab {
  left: 50%;
  translate: -50%;
  padding: 3px 12px;
  border: 0;
  border-radius: 0 0 12px 12px;
  background: var(--glass);
  box-shadow: 0 1px 6px #0004;
  font-size: 12px;
  cursor: pointer;
}
