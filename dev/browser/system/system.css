.system {
  color-scheme: light dark;
  --line: light-dark(#d5d6da, #45464a);
  box-sizing: border-box;
  padding: 0;
  border: 0;
  background: light-dark(#f2f2f7, #232326);
  color: light-dark(#111, #f5f5f7);
  font-size: 16px;
  line-height: 1.4;

  &::backdrop {
    background: #0006;
  }
  form {
    outline: 0;
  }
  h2 {
    margin: 0;
    padding: 20px 18px;
    font: inherit;
    font-family: Pretendard-SemiBold;
    text-align: center;
  }
  section {
    margin: 0 16px;
    border-radius: 12px;
    background: light-dark(#fff, #323236);
  }
  p {
    margin: 0;
    padding: 14px 16px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 12px 16px;
  }
  label + label {
    border-top: 1px solid var(--line);
  }
  footer {
    display: flex;
  }
  button {
    flex: 1;
    min-height: 48px;
    border: 0;
    background: none;
    color: light-dark(#0a5fd0, #7db8ff);
    font: inherit;
    cursor: pointer;
  }
  button:last-child {
    font-family: Pretendard-SemiBold;
  }
  button:active {
    opacity: 0.5;
  }
}

.system-alert {
  width: 272px;
  border-radius: 14px;
  footer {
    border-top: 1px solid var(--line);
  }
  button + button {
    border-left: 1px solid var(--line);
  }
}

.system-sheet {
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  border-radius: 16px 16px 0 0;
  footer {
    gap: 10px;
    padding: 16px 16px 36px;
  }
  button {
    border-radius: 12px;
    background: light-dark(#fff, #323236);
  }
}

.switch {
  appearance: none;
  flex: none;
  width: 46px;
  height: 28px;
  margin: 0;
  border-radius: 14px;
  cursor: pointer;
  background: radial-gradient(circle, #fff 11px, transparent 12px) left / 28px no-repeat #8a939b;
  transition: background 150ms;
  &:checked {
    background-color: #1f9d55;
    background-position: right;
  }
}
