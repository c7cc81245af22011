import { App } from '@kkachi/mobile/app/App.tsx';
import { createServices } from '@kkachi/mobile/createServices.ts';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { alertStandIn } from '../alert';
import { BrowserRefreshControl } from '../BrowserRefreshControl';
import { readingStandIn } from '../reading';
import { signInStandIn } from '../signIn';
import { permissions } from '../system/permissions';
import { device, network } from './device';
import { enableDragScrolling } from './dragScrolling';
import { storage, vault } from './storage';
import { followTextScale } from './textScale';

const hasNotch = new URLSearchParams(location.search).has('notch');
const insets = { top: hasNotch ? 54 : 0, bottom: hasNotch ? 28 : 0, left: 0, right: 0 };

/** Hands the app the browser's ports, as the phone's entry hands it the real ones. */
export const startPhone = async (apiUrl: string): Promise<ReactNode> => {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));
  followTextScale();
  enableDragScrolling();

  const world = { apiUrl, devUrl: location.origin, permissions };
  const [signIn, reading, alert] = [signInStandIn(world), readingStandIn(world), alertStandIn(world)];
  const corePorts = {
    apiUrl,
    device,
    network,
    storage,
    vault,
    RefreshControl: BrowserRefreshControl,
    hasNativeAnimationDriver: false,
  };
  const services = createServices({ ...corePorts, ...signIn.ports, ...reading.ports, ...alert.ports });

  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
        {signIn.overlay}
        {reading.overlay}
        {alert.overlay}
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
};
