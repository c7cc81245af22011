import sharp from 'sharp';

import type { Asset } from '../campus';

/** `elements` are SVG fragments, in paint order. */
export type Picture = { width: number; height: number; background: string; elements: (string | string[])[] };

export const PORTRAIT = { width: 1080, height: 1440 };

export const renderPicture = async (
  { width, height, background, elements }: Picture,
  format: 'png' | 'jpeg',
): Promise<Asset> => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements.flat().join('')}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).flatten({ background }).toFormat(format).toBuffer();
  return { bytes, contentType: `image/${format}` };
};
