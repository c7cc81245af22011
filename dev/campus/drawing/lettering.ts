import { createRequire } from 'node:module';

import { memoize } from 'es-toolkit';
import { type Font, openSync } from 'fontkit';

type Weight = 'Light' | 'Regular' | 'Medium' | 'SemiBold' | 'Bold' | 'ExtraBold' | 'Black';
type TextStyle = {
  size: number;
  fill: string;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  /** In ems. */
  letterSpacing?: number;
};

const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

export const resolveFontPath = (weight: Weight): string =>
  createRequire(import.meta.url).resolve(`pretendard/dist/public/static/Pretendard-${weight}.otf`);

const loadFont = memoize((weight: Weight) => openSync(resolveFontPath(weight)) as Font);

/** Draws `text` as SVG outlines, so the result does not depend on system fonts. `y` is the baseline. */
export const drawText = (text: string, x: number, y: number, style: TextStyle): string => {
  const { size, fill, weight = 'Medium', align = 'left', letterSpacing = 0 } = style;
  const font = loadFont(weight);
  const { glyphs, positions } = font.layout(text);
  let advanceWidth = 0;
  const outlines = glyphs.map((glyph, index) => {
    const outline = glyph.path.translate(advanceWidth, 0).toSVG();
    advanceWidth += positions[index]!.xAdvance + letterSpacing * font.unitsPerEm;
    return outline;
  });
  const scale = size / font.unitsPerEm;
  const left = x - advanceWidth * scale * ALIGNMENT_OFFSETS[align];
  return `<path fill="${fill}" transform="translate(${left} ${y}) scale(${scale} ${-scale})" d="${outlines.join('')}"/>`;
};

export const drawLines = (lines: string[], x: number, y: number, lineHeight: number, style: TextStyle): string =>
  lines.map((line, index) => drawText(line, x, y + index * lineHeight, style)).join('');
