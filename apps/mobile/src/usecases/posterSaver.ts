import { posterFormatOf } from '@kkachi/api';
import { createStore, type StoreApi } from 'zustand';

import { meansGone } from '../entities/addresses';
import { type Album, AlbumRefusal } from '../repositories/readingPorts';
import type { BaseServices } from './baseServices';

const STALLED_AFTER_MS = 15_000;
// A small poster is in the album before the second half of a double tap.
const CONFIRMED_FOR_MS = 2_000;

type SaveOutcome = AlbumRefusal['reason'] | 'saved' | 'offline' | 'gone' | 'notImage' | 'stalled' | 'failed';

export type SaveStatus = 'saving' | 'saved' | undefined;

type PosterSaver = {
  store: StoreApi<Record<string, SaveStatus>>;
  /** Answers with nothing while that poster is being saved, or has only just been. */
  save: (url: string) => Promise<SaveOutcome | undefined>;
};

const downloadToAlbum = async (album: Album, url: string): Promise<SaveOutcome> => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let restartTimer!: () => void;
  const stalled = new Promise<'stalled'>((resolve) => {
    restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => resolve('stalled'), STALLED_AFTER_MS);
    };
  });

  const download = album.download(url, restartTimer);
  restartTimer();
  try {
    const reply = await Promise.race([download.finished, stalled]);
    if (reply === 'stalled') return reply;
    if (reply.status !== 200) return meansGone(reply.status) ? 'gone' : 'failed';
    const format = posterFormatOf(reply.firstBytes);
    if (!format) return 'notImage';
    await download.addToAlbum(`kkachi-${Date.now()}.${format.extension}`);
    return 'saved';
  } finally {
    clearTimeout(timer);
    await download.discard();
  }
};

export const createPosterSaver = ({ ports: { album }, connection }: BaseServices): PosterSaver => {
  const store: PosterSaver['store'] = createStore(() => ({}));
  const isOffline = (): boolean => !connection.store.getState().online;

  const attempt = async (url: string): Promise<SaveOutcome> => {
    if (isOffline()) return 'offline';
    try {
      return (await album.requestAccess()) ? await downloadToAlbum(album, url) : 'denied';
    } catch (error) {
      if (error instanceof AlbumRefusal) return error.reason;
      return isOffline() ? 'offline' : 'failed';
    }
  };

  return {
    store,
    save: async (url) => {
      if (store.getState()[url]) return undefined;
      store.setState({ [url]: 'saving' });
      const outcome = await attempt(url);
      store.setState({ [url]: outcome === 'saved' ? outcome : undefined });
      if (outcome === 'saved') setTimeout(() => store.setState({ [url]: undefined }), CONFIRMED_FOR_MS);
      return outcome;
    },
  };
};
