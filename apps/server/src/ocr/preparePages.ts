import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { findHeadlines, findLettering, heightOf, widthOf } from './findLettering';
import type { Box, Picture } from './findOutlines';
import { liftInk } from './liftInk';

const READING_WIDTH = 1400;
const MAX_READING_PIXELS = 14_000_000;
const MAX_INPUT_PIXELS = 100_000_000;
const BODY_TYPE_HEIGHT = 60;
const SMALLER = 0.68;
// Faint edges find pale letters, and bold ones free letters from the ornaments that they touch.
const EDGE_CONTRAST = { faint: 28, bold: 52 };

const toPage = (image: Sharp): Promise<Buffer> =>
  image.toColourspace('b-w').removeAlpha().png({ compressionLevel: 1 }).toBuffer();

/** Tesseract expects one size of type, and cuts a much larger line into rows of nonsense. */
const shrinkHeadline = async (ink: Sharp, line: Box): Promise<OverlayOptions> => {
  const { left, top } = line;
  const [width, height] = [widthOf(line), heightOf(line)];
  const narrowed = Math.ceil((width * BODY_TYPE_HEIGHT) / height);
  const shrunk = ink
    .clone()
    .extract({ left, top, width, height })
    .resize(narrowed, BODY_TYPE_HEIGHT)
    .extend({ top: height - BODY_TYPE_HEIGHT, right: width - narrowed, background: 'white' });
  return { input: await toPage(shrunk), left, top };
};

const inkPage = async (picture: Picture, contrast: number): Promise<Buffer> => {
  const lettering = findLettering(picture, contrast);
  const ink = sharp(liftInk(picture, lettering), {
    raw: { width: picture.width, height: picture.height, channels: 1 },
  });
  return toPage(ink.composite(await Promise.all(findHeadlines(lettering).map((line) => shrinkHeadline(ink, line)))));
};

/** Several renderings of a poster, the most legible first. Each fails in its own way, so they check one another. */
export async function* preparePages(image: Uint8Array): AsyncGenerator<Buffer> {
  const source = sharp(image, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS }).flatten({
    background: 'white',
  });
  const fitted = source.resize(READING_WIDTH, MAX_READING_PIXELS / READING_WIDTH, { fit: 'inside' });
  const { data, info } = await fitted
    .clone()
    .blur(0.9)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const picture = { pixels: data, width: info.width, height: info.height };

  yield inkPage(picture, EDGE_CONTRAST.faint);
  yield toPage(sharp(await inkPage(picture, EDGE_CONTRAST.bold)).resize(Math.ceil(info.width * SMALLER)));
  yield toPage(fitted.greyscale());
}
