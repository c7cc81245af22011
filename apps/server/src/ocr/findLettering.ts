import { type Box, findOutlines, type Outline, type Picture } from './findOutlines';

// In pixels, on a picture of the width at which posters are read.
const SPECK_SIZE = 24;
const TALLEST_LETTER = 280;
const HEADLINE_HEIGHT = 72;
const BADGE = { width: 90, height: 30 };
const RULE = { length: 150, thickness: 11 };

export const widthOf = (box: Box): number => box.right - box.left + 1;
export const heightOf = (box: Box): number => box.bottom - box.top + 1;

const holds = (outer: Box, inner: Box): boolean =>
  inner.left > outer.left && inner.right < outer.right && inner.top > outer.top && inner.bottom < outer.bottom;

const isFrame = (outline: Outline, all: Outline[]): boolean => {
  const [width, height] = [widthOf(outline), heightOf(outline)];
  if (!outline.hollow || width < BADGE.width || height < BADGE.height) return false;
  // A large ㅇ or ㅂ holds only its own counters, and a badge holds words.
  const held = all.filter((other) => holds(outline, other));
  return (
    held.length > 3 || (width > 1.6 * height && held.some((other) => !other.hollow && heightOf(other) > height / 3))
  );
};

const isRule = (outline: Outline): boolean => {
  const length = Math.max(widthOf(outline), heightOf(outline));
  return (
    length > RULE.length &&
    outline.size < length * RULE.thickness &&
    Math.min(widthOf(outline), heightOf(outline)) < length / 12
  );
};

/** The outlines that may be letters, from the top down. */
export const findLettering = (picture: Picture, contrast: number): Box[] =>
  findOutlines(picture, contrast)
    .filter((outline) => outline.size > SPECK_SIZE && heightOf(outline) <= TALLEST_LETTER && !isRule(outline))
    .filter((outline, _, all) => !isFrame(outline, all));

const continues = (line: Box, piece: Box): boolean => {
  const height = heightOf(line);
  const overlap = Math.min(line.bottom, piece.bottom) - Math.max(line.top, piece.top);
  const gap = Math.max(piece.left - line.right, line.left - piece.right);
  return overlap > heightOf(piece) / 4 && gap < height && Math.max(widthOf(piece), heightOf(piece)) > height / 3;
};

/** Lines of very large type. A tall shape or two with no line to them is more likely an icon. */
export const findHeadlines = (lettering: Box[]): Box[] => {
  const isTall = (piece: Box): boolean => heightOf(piece) >= HEADLINE_HEIGHT;
  const loose = new Set(lettering);
  return lettering.filter(isTall).flatMap((seed) => {
    if (!loose.delete(seed)) return [];
    const line = { ...seed };
    let tallPieces = 1;
    for (let remaining = Infinity; loose.size < remaining;) {
      remaining = loose.size;
      for (const piece of loose) {
        if (!continues(line, piece)) continue;
        loose.delete(piece);
        if (isTall(piece)) tallPieces++;
        line.left = Math.min(line.left, piece.left);
        line.top = Math.min(line.top, piece.top);
        line.right = Math.max(line.right, piece.right);
        line.bottom = Math.max(line.bottom, piece.bottom);
      }
    }
    return tallPieces > 2 && heightOf(line) <= TALLEST_LETTER ? [line] : [];
  });
};
