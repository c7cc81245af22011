import { decodeBuffer } from 'encoding-sniffer';

import type { SourcePage } from './engine';

/** The page's text, in the encoding that its header names or that it declares in its first `declaredWithin` bytes. */
export const decodePage = ({ bytes, contentType }: SourcePage, declaredWithin: number): string =>
  decodeBuffer(bytes, {
    transportLayerEncodingLabel: contentType?.match(/charset\s*=\s*["']?([\w-]+)/i)?.[1],
    maxBytes: declaredWithin,
    defaultEncoding: 'utf-8',
  });
