import type { Asset } from './campus';
import { drawLines } from './drawing/lettering';
import { renderPicture } from './drawing/picture';

type PlainPoster = { lines?: string[]; width?: number; height?: number; format?: 'png' | 'jpeg' };

export const plainPoster = ({
  lines: rows = ['포스터'],
  width = 900,
  height = 1200,
  format = 'png',
}: PlainPoster = {}): Promise<Asset> => {
  const size = width / 22;
  return renderPicture(
    {
      width,
      height,
      background: '#FFF4D6',
      elements: [drawLines(rows, size, size * 3, size * 2, { size, fill: '#16191C' })],
    },
    format,
  );
};
