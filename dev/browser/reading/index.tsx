import type { ReadingPorts } from '@kkachi/mobile/repositories/readingPorts.ts';

import type { StandIn } from '../standIn';
import { createBrowserAlbum } from './browserAlbum';
import { BrowserWebPage } from './BrowserWebPage';

export const readingStandIn: StandIn<ReadingPorts> = ({ permissions }) => ({
  ports: { album: createBrowserAlbum(permissions), WebPage: BrowserWebPage },
});
