import './phoneFrame.css';

import { kstTime } from '@kkachi/rules';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { systemSettings } from '../system/systemSettings';

const CLOCK_INTERVAL_MS = 1000;
const SIGNAL_PATH = 'M0 9h3v4H0zM5 7h3v6H5zM10 4h3v9h-3zM15 1h3v12h-3z';
const AIRPLANE_PATH =
  'M18 7q0-1.3-3-1.3h-3L7.5 0h-2l2.2 5.7H4.5L3 3.7H1.5L2.5 7l-1 3.3H3l1.5-2h3.2L5.5 14h2L12 8.3h3q3 0 3-1.3z';

const StatusBar = (): ReactNode => {
  const isOffline = useStore(systemSettings, ({ offline }) => offline);
  const [time, setTime] = useState(() => kstTime(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setTime(kstTime(new Date())), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="phone-status-bar" aria-hidden>
      <time>{time}</time>
      <svg width="52" height="14" fill="currentColor">
        <path d={isOffline ? AIRPLANE_PATH : SIGNAL_PATH} />
        <rect x="26" y="1" width="23" height="12" rx="4" />
        <rect x="50" y="5" width="2" height="4" rx="1" />
      </svg>
    </div>
  );
};

/** An iframe gives the app its own viewport, so its modals and window dimensions are phone-sized. */
export const PhoneFrame = (): ReactNode => (
  <main className="phone">
    <iframe title="Kkachi" src="/?notch" />
    <StatusBar />
  </main>
);
