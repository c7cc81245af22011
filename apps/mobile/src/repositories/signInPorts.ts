export type SignInPorts = object;
