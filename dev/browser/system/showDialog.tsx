import './system.css';

import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

/** The system speaks the browser's language, whatever the app is set to. */
export const say = (korean: string, english: string): string =>
  navigator.language.startsWith('ko') ? korean : english;

/** Shows a piece of the system over the app, and answers with the value of the button that closed it. */
export const showDialog = (shape: 'alert' | 'sheet', title: string, content: ReactNode): Promise<string> => {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = `system system-${shape}`;
  dialog.ariaLabel = title;
  const root = createRoot(dialog);
  flushSync(() =>
    root.render(
      <form method="dialog" tabIndex={-1}>
        <h2>{title}</h2>
        {content}
      </form>,
    ),
  );
  dialog.showModal();

  return new Promise((resolve) =>
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve(dialog.returnValue);
    }),
  );
};
