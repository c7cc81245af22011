import './page.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { DesktopLayout } from './panel/DesktopLayout';

// The desktop layout loads this same page in a phone-sized iframe, where the query does not match.
const desktopQuery = matchMedia('(min-width: 840px) and (min-height: 500px)');
desktopQuery.addEventListener('change', () => location.reload());

const loadPage = async (): Promise<ReactNode> => {
  if (desktopQuery.matches) return <DesktopLayout />;

  // A dynamic import, so the page around the iframe does not load the app's modules too.
  const { startPhone } = await import('./phone/startPhone');
  const { apiUrl } = (await (await fetch('/addresses.json')).json()) as { apiUrl: string };
  return startPhone(apiUrl);
};

void loadPage().then((page) => createRoot(document.getElementById('root')!).render(page));
