import { HEARTBEAT_INTERVAL_MS, type Hint, hintSchema } from '@kkachi/api';
import EventSource from 'react-native-sse';

const SILENCE_LIMIT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5_000;
const LONGEST_RETRY_MS = 30_000;

type StreamOptions = {
  url: string;
  token: string;
  onOpen: () => void;
  onHint: (hint: Hint) => void;
  onLost: () => void;
};

/** Holds `GET /events` open, reconnecting by itself. Answers with a way to close it. */
export const openEventStream = ({ url, token, onOpen, onHint, onLost }: StreamOptions): (() => void) => {
  let source: EventSource<'heartbeat'> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const close = (): void => {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  };

  // The library reopens a stream that ended in order, but not one that broke or went silent.
  const retry = (): void => {
    close();
    // Spread out, so that a restarted server is not met by every phone at once.
    timer = setTimeout(connect, Math.min(1_000 * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random()));
    onLost();
  };

  const expectHeartbeat = (): void => {
    clearTimeout(timer);
    timer = setTimeout(retry, SILENCE_LIMIT_MS);
  };

  const connect = (): void => {
    source = new EventSource<'heartbeat'>(url, {
      headers: { authorization: `Bearer ${token}` },
      timeoutBeforeConnection: 0,
      pollingInterval: 500 + Math.random() * 2_000,
      lineEndingCharacter: '\n',
    });
    source.addEventListener('open', () => {
      failures = 0;
      onOpen();
    });
    source.addEventListener('heartbeat', expectHeartbeat);
    source.addEventListener('message', ({ data }) => {
      // A later server may send kinds of hint that this version does not know.
      const hint = hintSchema.safeParse(JSON.parse(data ?? 'null')).data;
      if (hint) onHint(hint);
    });
    source.addEventListener('error', () => {
      // The library arms its own retry right after this event, so closing has to come later.
      clearTimeout(timer);
      timer = setTimeout(retry, 0);
    });
    expectHeartbeat();
  };

  connect();
  return close;
};
