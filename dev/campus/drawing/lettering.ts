import { createRequire } from 'node:module';

import { memoize } from 'es-toolkit';
import { type Font, openSync } from 'fontkit';

type Weight = 'Light' | 'Regular' | 'Medium' | 'SemiBold' | 'Bold' | 'ExtraBold' | 'Black';
export type TextStyle = {
  size: number;
  fill: string;
  weight?: Weight;
  align?: 'left' | 'centre' | 'right';
  tracking?: number;
};

const SHIFT = { left: 0, centre: 0.5, right: 1 };

const pretendard = memoize(
  (weight: Weight) =>
    openSync(createRequire(import.meta.url).resolve(`pretendard/dist/public/static/Pretendard-${weight}.otf`)) as Font,
);

/** A line as SVG outlines, so that no font of the machine's takes part. `y` is its baseline. */
export const text = (words: string, x: number, y: number, style: TextStyle): string => {
  const { size, fill, weight = 'Medium', align = 'left', tracking = 0 } = style;
  const font = pretendard(weight);
  const { glyphs, positions } = font.layout(words);
  let pen = 0;
  const outlines = glyphs.map((glyph, index) => {
    const outline = glyph.path.translate(pen, 0).toSVG();
    pen += positions[index]!.xAdvance + tracking * font.unitsPerEm;
    return outline;
  });
  const scale = size / font.unitsPerEm;
  const left = x - pen * scale * SHIFT[align];
  return `<path fill="${fill}" transform="translate(${left} ${y}) scale(${scale} ${-scale})" d="${outlines.join('')}"/>`;
};

export const lines = (rows: string[], x: number, y: number, leading: number, style: TextStyle): string =>
  rows.map((row, index) => text(row, x, y + index * leading, style)).join('');
