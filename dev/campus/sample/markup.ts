import { escape } from 'es-toolkit';

export const renderLink = (path: string): string =>
  `<p><a href="https://example.com/${path}">https://example.com/${path}</a></p>`;

const renderRow = (cells: string[]): string => `<tr>${cells.map((cell) => `<td>${escape(cell)}</td>`).join('')}</tr>`;

export const renderTable = (rows: string[][]): string =>
  `<table><tbody>${rows.map(renderRow).join('')}</tbody></table>`;
