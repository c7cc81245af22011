import type { Poster } from '@kkachi/api';

import type { StoredPoster } from '../db/schema/images';

export const presentPoster = (
  { imageId, sourceUrl, copied, width, height, sliceHeights = [], text }: StoredPoster,
  publicUrl: string,
): Poster => {
  const imageUrl = `${publicUrl}/images/${imageId}`;
  return {
    url: copied ? imageUrl : sourceUrl,
    thumbnailUrl: `${imageUrl}/thumbnail`,
    width,
    height,
    slices: sliceHeights.map((sliceHeight, position) => ({
      url: `${imageUrl}/slices/${position}`,
      height: sliceHeight,
    })),
    text,
  };
};
