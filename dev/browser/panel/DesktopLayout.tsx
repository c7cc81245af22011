import './panel.css';

import { Magpie } from '@kkachi/mobile/app/components/Magpie.tsx';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { CampusControls } from './CampusControls';
import { PhoneControls } from './PhoneControls';
import { PhoneFrame } from './PhoneFrame';
import { ServerControls } from './ServerControls';

// The dev server is on loopback, so it is reachable even when the browser reports no network.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export const DesktopLayout = (): ReactNode => {
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = (): void => setLaunchCount((count) => count + 1);

  return (
    <QueryClientProvider client={queryClient}>
      <div className="desktop">
        <PhoneFrame key={launchCount} />
        <aside className="panel" aria-label="Development panel">
          <header>
            <Magpie size={44} />
            <hgroup>
              <h1>Kkachi 까치</h1>
              <p>Any sign-in button opens a test login.</p>
            </hgroup>
          </header>
          <CampusControls />
          <PhoneControls onRestartApp={restartApp} />
          <ServerControls onMinVersionChange={restartApp} />
        </aside>
      </div>
    </QueryClientProvider>
  );
};
