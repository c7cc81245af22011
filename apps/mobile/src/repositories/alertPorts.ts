export type AlertPorts = object;
