import { once } from 'es-toolkit';

import { systemSettings } from '../system/systemSettings';

const makeScalable = ({ style }: { style: CSSStyleDeclaration }): void => {
  for (const property of ['font-size', 'line-height']) {
    const size = style.getPropertyValue(property);
    if (size.endsWith('px')) style.setProperty(property, `calc(${size} * var(--text-scale))`);
  }
};

const makePageScalable = (): void => {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  rules.filter((rule) => rule instanceof CSSStyleRule).forEach(makeScalable);
  document.querySelectorAll<HTMLElement>('[style*="font-size"], [style*="line-height"]').forEach(makeScalable);
};

const keepPageScalable = once(() => {
  makePageScalable();
  new MutationObserver(makePageScalable).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
});

/** Grows type and line heights and nothing else, as a phone's text size setting does. */
export const followTextScale = (): void => {
  const apply = (): void => {
    const { textScale } = systemSettings.getState();
    document.documentElement.style.setProperty('--text-scale', String(textScale));
    if (textScale !== 1) keepPageScalable();
  };
  apply();
  systemSettings.subscribe(apply);
};
