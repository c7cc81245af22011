import { range } from 'es-toolkit';

import { drawText } from './lettering';

export const drawRect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius: number = 0,
): string => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawCircle = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const strokeEllipse = (
  x: number,
  y: number,
  [radiusX, radiusY]: [number, number],
  color: string,
  width: number,
): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export const fillPath = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;

export const strokePath = (path: string, color: string, width: number, dashArray: string = 'none'): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashArray}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawGroup = (transform: string, ...elements: (string | string[])[]): string =>
  `<g transform="${transform}">${elements.flat().join('')}</g>`;

export const drawGrid = (
  columnCount: number,
  rowCount: number,
  drawCell: (column: number, row: number) => string,
): string[] =>
  range(columnCount * rowCount).map((index) => drawCell(index % columnCount, Math.floor(index / columnCount)));

/** Draws one line for each label and value in `fields`. */
export const drawFields = (
  fields: Record<string, string>,
  x: number,
  y: number,
  valueColor: string,
  labelColor: string = valueColor,
): string[] =>
  Object.entries(fields).flatMap(([label, value], index) => [
    drawText(label, x, y + index * 64, { size: 36, fill: labelColor, weight: 'Bold' }),
    drawText(value, x + 170, y + index * 64, { size: 36, fill: valueColor }),
  ]);
