import type { ComponentType, RefObject } from 'react';

/** A failure that the student can put right. */
export class AlbumRefusal extends Error {
  readonly reason: 'denied' | 'diskFull';

  constructor(reason: AlbumRefusal['reason']) {
    super(`The album refused: ${reason}`);
    this.reason = reason;
  }
}

/** A file on its way into temporary storage. */
export type AlbumDownload = {
  /** May never settle, as when iOS waits to resume an interrupted download. */
  finished: Promise<{ status: number; firstBytes: Uint8Array }>;
  addToAlbum: (fileName: string) => Promise<void>;
  /** Stops the download and removes whatever it wrote. It never rejects. */
  discard: () => Promise<void>;
};

export type Album = {
  /** Asks for the least permission that lets the app add a photo. */
  requestAccess: () => Promise<boolean>;
  download: (url: string, onProgress: () => void) => AlbumDownload;
};

export type WebPageHandle = { goBack: () => void };

export type WebPageProps = {
  ref: RefObject<WebPageHandle | null>;
  url: string;
  label: string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onNavigate: (page: { url: string; canGoBack: boolean }) => void;
  /** With the HTTP status, when the site answered at all. */
  onFailure: (status?: number) => void;
  /** For what a web view cannot show: a file, a new window, a phone number or an e-mail address. */
  onHandOver: (url: string) => void;
};

export type ReadingPorts = { album: Album; WebPage: ComponentType<WebPageProps> };
