import type { Transport } from '@kkachi/api';
import { createStore, type StoreApi } from 'zustand';

import type { AppPorts } from '../repositories/ports';

const REQUEST_TIMEOUT_MS = 15_000;
const PROBE_INTERVAL_MS = 4_000;
// What a proxy answers when the server behind it is down.
const GATEWAY_FAILURES = [502, 504];

/** No network, or a server that did not answer. */
export class Unreachable extends Error {}

export type Connection = {
  store: StoreApi<{ online: boolean }>;
  transport: Transport;
  close: () => void;
};

/** Sends every request, and from their fate and the network's state knows whether the app is offline. */
export const createConnection = ({ apiUrl, network }: Pick<AppPorts, 'apiUrl' | 'network'>): Connection => {
  const store = createStore(() => ({ online: true }));
  let hasNetwork = true;
  let answers = 0;
  let nextProbe: ReturnType<typeof setTimeout> | undefined;

  const probe = (): void => void transport({ method: 'GET', path: '/health', headers: {} }).catch(() => undefined);

  const report = (online: boolean): void => {
    clearTimeout(nextProbe);
    if (!online && hasNetwork) nextProbe = setTimeout(probe, PROBE_INTERVAL_MS);
    if (online !== store.getState().online) store.setState({ online });
  };

  const transport: Transport = async ({ path, ...request }) => {
    const answersBefore = answers;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(apiUrl + path, { ...request, signal: controller.signal });
      if (GATEWAY_FAILURES.includes(response.status)) throw new Error(`The gateway answered ${response.status}`);
      const text = await response.text();
      answers += 1;
      report(true);
      return { status: response.status, text };
    } catch (cause) {
      // A request that hung through an outage says nothing once a later one has been answered.
      if (answers === answersBefore) report(false);
      throw new Unreachable('The server did not answer', { cause });
    } finally {
      clearTimeout(timer);
    }
  };

  const stopWatching = network.watch((connected) => {
    hasNetwork = connected;
    if (!connected) report(false);
    else if (!store.getState().online) probe();
  });

  return {
    store,
    transport,
    close: () => {
      hasNetwork = false;
      clearTimeout(nextProbe);
      stopWatching();
    },
  };
};
