import { SLICE_MAX_SIDE, THUMBNAIL_MAX_TALLNESS } from '@kkachi/api';
import { range } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

type Size = { width: number; height: number };
export type Slice = { height: number; content: Buffer };

export const RENDITION_TYPE = 'image/webp';

const THUMBNAIL_MAX_BYTES = 30_000;
const THUMBNAIL_PIXELS = 360 * 480;
/** A phone holds all of a poster's slices at once, at four bytes a pixel. */
const SLICED_MAX_PIXELS = 24e6;

const MIN_SHORT_SIDE = 80;
const MIN_LONG_SIDE = 200;
/** An A1 sheet at 300 dpi, for a file that is decoded a few rows at a time. */
const MAX_STREAMED_PIXELS = 72e6;
/** An A3 sheet at 300 dpi, for a file that must be held in memory whole. */
const MAX_BUFFERED_PIXELS = 18e6;

// Each image is read once, so a cache would only hold on to memory.
sharp.cache(false);

const open = (original: Buffer): Sharp =>
  sharp(original, { autoOrient: true, failOn: 'truncated' }).flatten({ background: 'white' });

/** The size as shown, from the header alone. Null for an icon, a spacer, or an image too large to decode safely. */
export const posterSizeOf = async (original: Buffer): Promise<Size | null> => {
  const header = await sharp(original, { limitInputPixels: false }).metadata();
  const { width, height } = header.autoOrient;
  const streams = ['jpeg', 'png'].includes(header.format) && !header.isProgressive;
  const tooSmall = Math.min(width, height) < MIN_SHORT_SIDE || Math.max(width, height) < MIN_LONG_SIDE;
  const tooLarge = width * height > (streams ? MAX_STREAMED_PIXELS : MAX_BUFFERED_PIXELS);
  return tooSmall || tooLarge ? null : { width, height };
};

export const drawThumbnail = async (original: Buffer, size: Size, pixels = THUMBNAIL_PIXELS): Promise<Buffer> => {
  const shownHeight = Math.min(size.height, size.width * THUMBNAIL_MAX_TALLNESS);
  const scale = Math.min(1, Math.sqrt(pixels / (size.width * shownHeight)));
  const thumbnail = await open(original)
    .resize(Math.round(size.width * scale), Math.round(shownHeight * scale), { position: 'top' })
    .webp({ quality: 72 })
    .toBuffer();
  if (thumbnail.length <= THUMBNAIL_MAX_BYTES) return thumbnail;
  return drawThumbnail(original, size, (0.9 * pixels * THUMBNAIL_MAX_BYTES) / thumbnail.length);
};

export const drawSlices = async (original: Buffer, size: Size): Promise<Slice[]> => {
  if (size.height <= SLICE_MAX_SIDE) return [];
  const width = Math.min(
    size.width,
    SLICE_MAX_SIDE,
    Math.floor(Math.sqrt((SLICED_MAX_PIXELS * size.width) / size.height)),
  );
  const fullHeight = Math.round((size.height * width) / size.width);
  const evenHeight = Math.ceil(fullHeight / Math.ceil(fullHeight / SLICE_MAX_SIDE));

  const slices: Slice[] = [];
  for (const top of range(0, fullHeight, evenHeight)) {
    const height = Math.min(evenHeight, fullHeight - top);
    const content = await open(original)
      .resize(width, fullHeight, { fit: 'fill' })
      .extract({ left: 0, top, width, height })
      .webp({ quality: 88, effort: 2 })
      .toBuffer();
    slices.push({ height, content });
  }
  return slices;
};
