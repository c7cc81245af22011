export type Device = {
  platform: 'ios' | 'android';
  appVersion: string;
  /** The app's page in this platform's store. */
  storeUrl: string;
  /** The system's language tag, such as `ko-KR`. */
  locale: string;
  /** Hands an address to the system. Rejects when nothing can open it. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system's settings. */
  openSettings: () => Promise<void>;
  share: (content: { title: string; message: string }) => Promise<void>;
  /** Makes the system's own parts, such as the keyboard, follow the app's theme. */
  applyTheme: (theme: 'system' | 'light' | 'dark') => void;
};
