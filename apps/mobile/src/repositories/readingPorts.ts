export type ReadingPorts = object;
