import './page.css';

import { createRoot } from 'react-dom/client';

import { DesktopLayout } from './panel/DesktopLayout';
import { startPhone } from './phone/startPhone';

// The desktop layout loads this same page in a phone-sized iframe, where the query does not match.
const desktopQuery = matchMedia('(min-width: 840px) and (min-height: 500px)');
desktopQuery.addEventListener('change', () => location.reload());

const root = createRoot(document.getElementById('root')!);
if (desktopQuery.matches) {
  root.render(<DesktopLayout />);
} else {
  const { apiUrl } = (await (await fetch('/addresses.json')).json()) as { apiUrl: string };
  root.render(await startPhone(apiUrl));
}
