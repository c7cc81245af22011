import { type CheerioAPI, loadBuffer } from 'cheerio';

import type { SourcePage } from './engine';

export const loadPage = ({ bytes, contentType }: SourcePage): CheerioAPI =>
  loadBuffer(bytes, {
    encoding: {
      transportLayerEncodingLabel: contentType?.match(/charset=["']?([\w-]+)/i)?.[1],
      defaultEncoding: 'utf-8',
    },
  });
