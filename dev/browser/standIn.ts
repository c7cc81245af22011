import type { ReactNode } from 'react';

export type PermissionName = 'photos' | 'notifications';
export type PermissionStatus = 'undecided' | 'granted' | 'denied';

/** A phone's permission prompts. A refusal lasts until it is changed in the stand-in for system settings. */
export type SystemPermissions = {
  status: (name: PermissionName) => PermissionStatus;
  /** Prompts only while undecided. */
  request: (name: PermissionName) => Promise<PermissionStatus>;
};

/** Makes some of the app's ports for the browser. `overlay` is what they draw over the app, as a system would. */
export type StandIn<Ports> = (world: { apiUrl: string; devUrl: string; permissions: SystemPermissions }) => {
  ports: Ports;
  overlay?: ReactNode;
};
