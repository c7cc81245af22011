import type { Asset } from './campus';
import { lines } from './drawing/lettering';
import { paint } from './drawing/picture';

type PlainPoster = { lines?: string[]; width?: number; height?: number; format?: 'png' | 'jpeg' };

export const plainPoster = ({
  lines: rows = ['포스터'],
  width = 900,
  height = 1200,
  format = 'png',
}: PlainPoster = {}): Promise<Asset> => {
  const size = width / 22;
  return paint(
    { width, height, ground: '#FFF4D6', parts: [lines(rows, size, size * 3, size * 2, { size, fill: '#16191C' })] },
    format,
  );
};
