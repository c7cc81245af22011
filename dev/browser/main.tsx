import './page.css';

import { createRoot } from 'react-dom/client';

import { startPhone } from './phone/startPhone';

const { apiUrl } = (await (await fetch('/addresses.json')).json()) as { apiUrl: string };

createRoot(document.getElementById('root')!).render(await startPhone(apiUrl));
