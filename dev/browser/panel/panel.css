/* The colors mirror the app's palette. */
.desktop {
  --card: light-dark(#fff, #2b2f33);
  --divider: light-dark(#e6e9eb, #3d4348);
  --secondary-text: light-dark(#59616a, #a3abb2);
  --accent: light-dark(#007c78, #45cfc6);
  --on-accent: light-dark(#fff, #08201f);
  --accent-tint: light-dark(#e6f6f5, #163836);
  --destructive: light-dark(#d42a3f, #ff8794);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: min(56px, 3vw);
  background: light-dark(#e8edef, #16181a);
  color: light-dark(#16191c, #f2f4f5);
  font-size: 14px;
  line-height: 20px;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  box-sizing: border-box;
  width: 360px;
  max-height: 100%;
  padding: 12px 0;
  overflow-y: auto;
  scrollbar-width: thin;

  header {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  h1 {
    margin: 0;
    font: 18px/24px Pretendard-Bold;
  }
  h2 {
    margin: 0 16px 6px;
    color: var(--secondary-text);
    font: 13px/18px Pretendard-SemiBold;
  }
  p,
  small {
    display: block;
    flex: 1;
    margin: 0;
    color: var(--secondary-text);
    font-size: 13px;
    line-height: 18px;
  }
  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }
  label[for] {
    flex: 0 0 40px;
    align-self: start;
    color: var(--secondary-text);
    line-height: 32px;
  }
  select,
  textarea,
  input:not(.switch) {
    flex: 1;
    min-width: 0;
    padding: 6px 4px;
    border: 0;
    border-radius: 6px;
    background: var(--card);
    color: inherit;
    font: inherit;
    text-overflow: ellipsis;
  }
  select {
    padding-left: 0;
    cursor: pointer;
  }
  textarea {
    field-sizing: fixed;
    resize: vertical;
    scrollbar-width: thin;
  }
  a,
  button {
    flex: none;
    padding: 6px 12px;
    border: 0;
    border-radius: 8px;
    background: var(--accent-tint);
    color: var(--accent);
    font: 13px/20px Pretendard-SemiBold;
    text-decoration: none;
    cursor: pointer;

    &:hover {
      filter: brightness(0.96);
    }
    &:active,
    &:disabled {
      opacity: 0.6;
    }
  }
  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 1px;
  }
  .switch:checked {
    background-color: light-dark(#007c78, #00a39d);
  }
  .panel-primary {
    background: var(--accent);
    color: var(--on-accent);
  }
  .panel-destructive,
  .panel-error {
    background: none;
    color: var(--destructive);
  }
}

.panel-card {
  padding: 2px 16px;
  border-radius: 14px;
  background: var(--card);
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
  padding: 6px 0;
  border-top: 1px solid var(--divider);

  .panel-card > &:first-child {
    border-top: 0;
  }
}
