import sharp from 'sharp';

import type { Asset } from '../campus';

export type Picture = { width: number; height: number; ground: string; parts: (string | string[])[] };

export const paint = async ({ width, height, ground, parts }: Picture, format: 'png' | 'jpeg'): Promise<Asset> => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${parts.flat().join('')}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).flatten({ background: ground }).toFormat(format).toBuffer();
  return { bytes, contentType: `image/${format}` };
};
