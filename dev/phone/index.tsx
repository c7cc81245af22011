// The app on a simulator with its real adapters, except that test logins replace the sign-in providers.
import { name as appName } from '@kkachi/mobile/app.json';
import { App } from '@kkachi/mobile/app/App.tsx';
import { createServices } from '@kkachi/mobile/createServices.ts';
import { registerAlertHandlers } from '@kkachi/mobile/infrastructures/alert/registerAlertHandlers.ts';
import { createPlatformPorts } from '@kkachi/mobile/infrastructures/createPlatformPorts.ts';
import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createTestLogins } from '../logins/createTestLogins';

// The default PORT and WEB_PORT of `npm run dev`. Android reaches them through `adb reverse`.
const API_URL = 'http://127.0.0.1:4000';
const DEV_URL = 'http://127.0.0.1:5173';

const testLogins = createTestLogins(DEV_URL);
const services = createServices({ ...createPlatformPorts({ apiUrl: API_URL, appStoreId: '' }), ...testLogins.ports });

const Root = (): ReactNode => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
    {testLogins.overlay}
  </SafeAreaProvider>
);

registerAlertHandlers(services);
AppRegistry.registerComponent(appName, () => Root);
