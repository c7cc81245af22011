import type { Poster } from '@kkachi/api';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../../stores/useServices';

export type PosterLoad = {
  pieces: Poster['slices'];
  status: 'loading' | 'loaded' | 'failed';
  attempt: number;
  onPieceLoad: () => void;
  onPieceError: () => void;
  retry: () => void;
};

/** Follows the loading of a poster's slices, or of its one original, and tries again when a connection returns. */
export const usePosterLoad = (poster: Poster, { onlyTop = false } = {}): PosterLoad => {
  const { connection } = useServices();
  const [{ attempt, loaded, failed }, setState] = useState({ attempt: 0, loaded: 0, failed: false });

  const actions = useMemo(
    () => ({
      onPieceLoad: () => setState((state) => ({ ...state, loaded: state.loaded + 1 })),
      onPieceError: () => setState((state) => ({ ...state, failed: true })),
      retry: () =>
        setState((state) => (state.failed ? { attempt: state.attempt + 1, loaded: 0, failed: false } : state)),
    }),
    [],
  );
  useEffect(() => connection.store.subscribe(({ online }) => online && actions.retry()), [connection, actions]);

  const pieces = poster.slices.length > 0 ? poster.slices.slice(0, onlyTop ? 1 : undefined) : [poster];
  const progress = loaded < pieces.length ? 'loading' : 'loaded';
  return { ...actions, pieces, attempt, status: failed ? 'failed' : progress };
};
