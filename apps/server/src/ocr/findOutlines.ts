import { median, range } from 'es-toolkit';

/** Three bytes a pixel. */
export type Picture = { pixels: Uint8Array; width: number; height: number };

export type Box = { left: number; top: number; right: number; bottom: number };

/** A connected run of sharp colour change: the edge of a letter, a word, a frame or an ornament. */
export type Outline = Box & { size: number; hollow: boolean };

const UNVISITED_EDGE = -1;
const GRAIN_SAMPLE_STEP = 997;
const GRAIN_MARGIN = 1.5;

const markEdges = ({ pixels, width, height }: Picture, contrast: number): Int32Array => {
  const row = width * 3;
  const squaredSlope = (at: number): number => {
    const across = pixels[at + 3]! - pixels[at - 3]!;
    const down = pixels[at + row]! - pixels[at - row]!;
    return across * across + down * down;
  };
  // Most of a poster is plain ground, so the usual slope is its grain.
  const grain = Math.sqrt(median(range(row, pixels.length - row, GRAIN_SAMPLE_STEP).map(squaredSlope)));
  const threshold = (contrast + GRAIN_MARGIN * grain) ** 2;

  const marks = new Int32Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * row + 3; at < (y + 1) * row - 3; at++) {
      if (squaredSlope(at) > threshold) marks[Math.floor(at / 3)] = UNVISITED_EDGE;
    }
  }
  return marks;
};

export const findOutlines = (picture: Picture, contrast: number): Outline[] => {
  const { width, height } = picture;
  const marks = markEdges(picture, contrast);
  const steps = [-1, 1, -width, width];
  const outlines: Outline[] = [];

  for (let seed = marks.indexOf(UNVISITED_EDGE); seed >= 0; seed = marks.indexOf(UNVISITED_EDGE, seed)) {
    const id = outlines.length + 1;
    const pending = [seed];
    let [left, top, right, bottom, size] = [width, height, 0, 0, 0];
    marks[seed] = id;
    for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
      const x = at % width;
      const y = (at - x) / width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
      size++;
      for (const step of steps) {
        if (marks[at + step] !== UNVISITED_EDGE) continue;
        marks[at + step] = id;
        pending.push(at + step);
      }
    }
    const middleRow = Math.round((top + bottom) / 2) * width;
    const margin = Math.round((right - left) / 6);
    const hollow = !marks.subarray(middleRow + left + margin, middleRow + right - margin).includes(id);
    outlines.push({ left, top, right, bottom, size, hollow });
  }
  return outlines;
};
