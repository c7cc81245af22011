export type NetworkMonitor = {
  /** Calls back soon with the present state, then on each change. Answers with a way to stop. */
  watch: (onChange: (connected: boolean) => void) => () => void;
};
