import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { AlertPorts } from './alertPorts';
import type { Device } from './device';
import type { NetworkMonitor } from './networkMonitor';
import type { ReadingPorts } from './readingPorts';
import type { SignInPorts } from './signInPorts';
import type { KeyValueStorage, SecretVault } from './storage';

/** Everything that the app takes from the world. Each entry point hands in its own. */
export type AppPorts = SignInPorts &
  ReadingPorts &
  AlertPorts & {
    apiUrl: string;
    device: Device;
    network: NetworkMonitor;
    storage: KeyValueStorage;
    vault: SecretVault;
    RefreshControl: ComponentType<RefreshControlProps>;
    /** Defaults to true. */
    hasNativeAnimationDriver?: boolean;
  };
