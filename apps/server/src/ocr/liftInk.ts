import { median, range } from 'es-toolkit';

import type { Box, Picture } from './findOutlines';

const groundColour = ({ pixels, width }: Picture, { left, top, right, bottom }: Box): number[] => {
  const rim = [
    ...range(left, right + 1, 3).flatMap((x) => [(top - 1) * width + x, (bottom + 1) * width + x]),
    ...range(top, bottom + 1, 3).flatMap((y) => [y * width + left - 1, y * width + right + 1]),
  ];
  return [0, 1, 2].map((channel) => median(rim.map((at) => pixels[at * 3 + channel]!)));
};

/**
 * Redraws a poster's lettering in black on white, one byte a pixel. Tesseract splits a whole page at one brightness,
 * which loses most of a poster: light on dark beside dark on light, over gradients and badges. Here each word is
 * measured against the colour right around it.
 */
export const liftInk = (picture: Picture, lettering: Box[]): Uint8ClampedArray => {
  const { pixels, width, height } = picture;
  const page = new Uint8ClampedArray(width * height).fill(255);
  const drawn = new Uint8Array(width * height);

  // Outlines come from the top down, so a letter is drawn before the counters inside it, which are then skipped.
  for (const outline of lettering) {
    const { left, top, right, bottom } = outline;
    if (drawn[top * width + left] && drawn[bottom * width + right]) continue;

    const [red, green, blue] = groundColour(picture, outline) as [number, number, number];
    // Weighted as the eye and JPEG weigh them, since compression smears hue and keeps brightness.
    const contrast = (at: number): number =>
      3 * Math.abs(pixels[at * 3]! - red) +
      6 * Math.abs(pixels[at * 3 + 1]! - green) +
      Math.abs(pixels[at * 3 + 2]! - blue);
    const eachPixel = (visit: (at: number) => void): void => {
      for (let y = top; y <= bottom; y++) for (let x = left; x <= right; x++) visit(y * width + x);
    };

    let strongest = 1;
    eachPixel((at) => (strongest = Math.max(strongest, contrast(at))));
    eachPixel((at) => {
      page[at] = Math.min(page[at]!, 255 * (1.5 - (2 * contrast(at)) / strongest));
      drawn[at] = 1;
    });
  }
  return page;
};
