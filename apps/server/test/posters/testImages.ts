import { createCipheriv } from 'node:crypto';

import sharp from 'sharp';

export const createSolidImage = (width: number, height: number, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Deterministic random pixels: the worst case for compression. */
export const createNoiseImage = (width: number, height: number) => {
  const pixels = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(width * height * 3),
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } });
};

/** One horizontal band of `bandHeight` pixels per entry of `colors`, from top to bottom. */
export const createBandedPng = async (width: number, bandHeight: number, colors: string[]) =>
  sharp(await Promise.all(colors.map((color) => createSolidImage(width, bandHeight, color).png().toBuffer())), {
    join: { across: 1 },
  })
    .png()
    .toBuffer();

const COLOR_NAMES = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/** Thresholds the mean of each RGB channel and returns the matching entry of `COLOR_NAMES`. */
export const getDominantColor = async (image: Buffer) => {
  const { channels } = await sharp(image).stats();
  return COLOR_NAMES[channels.slice(0, 3).reduce((bits, { mean }) => bits * 2 + Number(mean > 127), 0)];
};
