import { version } from '@kkachi/mobile/package.json';
import type { Device } from '@kkachi/mobile/repositories/device.ts';
import type { NetworkMonitor } from '@kkachi/mobile/repositories/networkMonitor.ts';

import { showShareSheet, showStorePage, showSystemSettings } from '../system/sheets';
import { systemSettings } from '../system/systemSettings';

const STORE_URL = 'https://store.example.com/kkachi';

export const device: Device = {
  platform: 'ios',
  appVersion: version,
  storeUrl: STORE_URL,
  locale: navigator.language,
  openUrl: async (url) => (url === STORE_URL ? showStorePage() : void open(url, '_blank', 'noopener')),
  openSettings: async () => showSystemSettings(),
  share: showShareSheet,
  applyTheme: (theme) => {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};

export const network: NetworkMonitor = {
  watch: (onChange) => {
    const report = (): void => onChange(navigator.onLine && !systemSettings.getState().offline);
    const watching = new AbortController();
    for (const event of ['online', 'offline']) addEventListener(event, report, { signal: watching.signal });
    const unsubscribe = systemSettings.subscribe((now, before) => now.offline !== before.offline && report());
    queueMicrotask(report);
    return () => {
      watching.abort();
      unsubscribe();
    };
  },
};
