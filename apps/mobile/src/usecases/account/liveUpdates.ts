import type { ApiClient, Hint } from '@kkachi/api';
import { AppState, type AppStateStatus } from 'react-native';

import type { BaseServices } from '../baseServices';
import { openEventStream } from './eventStream';

// Asking after the stream has opened leaves no gap between the two, but a slow stream must not hold the feed up.
const STREAM_PATIENCE_MS = 1_000;

/** `opened` is a launch or a return to the foreground. */
export type ResyncReason = 'opened' | 'reconnected';

export type LiveUpdates = {
  onHint: <Type extends Hint['type']>(type: Type, handler: (hint: Hint & { type: Type }) => void) => void;
  /** Hints may have been missed: ask the server what changed. */
  onResync: (handler: (reason: ResyncReason) => void) => void;
  /** Listens while the app is in the foreground. Answers with a way to stop. A background task never starts it. */
  start: () => () => void;
};

export const createLiveUpdates = ({ ports, connection }: BaseServices, api: ApiClient, token: string): LiveUpdates => {
  const hintHandlers: ((hint: Hint) => void)[] = [];
  const resyncHandlers: ((reason: ResyncReason) => void)[] = [];

  const listen = (firstReason: ResyncReason): (() => void) => {
    let reason = firstReason;
    const resync = (): void => {
      clearTimeout(patience);
      resyncHandlers.forEach((handler) => handler(reason));
      reason = 'reconnected';
    };
    const patience = setTimeout(resync, STREAM_PATIENCE_MS);
    const closeStream = openEventStream({
      url: `${ports.apiUrl}/events`,
      token,
      onOpen: resync,
      onHint: (hint) => hintHandlers.forEach((handler) => handler(hint)),
      // An ordinary request tells an outage from a revoked session, and the app answers each as usual.
      onLost: () => void api('GET /me').catch(() => undefined),
    });
    return () => {
      clearTimeout(patience);
      closeStream();
    };
  };

  return {
    onHint: (type, handler) =>
      void hintHandlers.push((hint) => hint.type === type && handler(hint as Parameters<typeof handler>[0])),
    onResync: (handler) => void resyncHandlers.push(handler),
    start: () => {
      let stopListening = listen('opened');
      let isInBackground = AppState.currentState === 'background';

      const restartListening = (reason: ResyncReason): void => {
        stopListening();
        stopListening = listen(reason);
      };

      // iOS also passes through `inactive` and back for a system prompt or Control Centre, which loses no hint.
      const handleAppStateChange = (state: AppStateStatus): void => {
        if (state === 'background') {
          isInBackground = true;
          stopListening();
        } else if (state === 'active' && isInBackground) {
          isInBackground = false;
          restartListening('opened');
        }
      };

      const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
      const unsubscribeFromConnection = connection.store.subscribe(({ online }) => {
        if (online && !isInBackground) restartListening('reconnected');
      });
      return () => {
        appStateSubscription.remove();
        unsubscribeFromConnection();
        stopListening();
      };
    },
  };
};
