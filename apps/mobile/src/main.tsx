import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from '../app.json';
import { App } from './app/App';
import { createServices } from './createServices';
import { registerAlertHandlers } from './infrastructures/alert/registerAlertHandlers';
import { createPlatformPorts } from './infrastructures/createPlatformPorts';
import { parseSettings } from './infrastructures/settings';
import { createPhoneSignInPorts } from './infrastructures/signIn';

const settings = parseSettings(Config);
const services = createServices({ ...createPlatformPorts(settings), ...createPhoneSignInPorts(settings.providerIds) });

const Root = (): ReactNode => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

registerAlertHandlers(services);
AppRegistry.registerComponent(appName, () => Root);
