import { trim } from 'es-toolkit';
import type { DomNode, FormatCallback } from 'html-to-text';

import { percentDecoded, webAddress } from '../addresses';
import { cleanLine } from '../text/cleanText';

/** What the formatters share while one body is read. */
export type BodyReading = { base: string; images: Set<string> };

const LARGEST_ICON_PX = 48;

const readingOf = (builder: Parameters<FormatCallback>[2]): BodyReading =>
  (builder as typeof builder & { metadata: BodyReading }).metadata;

const textOf = (node: DomNode): string =>
  node.type === 'text' ? (node.data ?? '') : (node.children ?? []).map(textOf).join('');
const holdsTable = (node: DomNode): boolean => node.name === 'table' || (node.children ?? []).some(holdsTable);
const bare = (address: string): string => percentDecoded(address).replace(/^https?:\/\/|\/$/g, '');

/** A row of data becomes one line. A row that only frames a text or another table keeps that content's lines. */
const tableRow: FormatCallback = (row, walk, builder) => {
  const cells = row.children.filter((node) => node.type === 'tag');
  const isData = !cells.some(holdsTable) && cells.filter((cell) => textOf(cell).trim()).length > 1;
  builder.openBlock();
  for (const cell of cells) {
    walk([cell], builder);
    if (isData) builder.addInline('|');
  }
  builder.closeBlock({ blockTransform: (text) => (isData ? trim(cleanLine(text), ['|', ' ']) : text) });
};

const link: FormatCallback = (anchor, walk, builder) => {
  const { base, images } = readingOf(builder);
  const href: string = anchor.attribs.href ?? '';
  const contact = /^(?:mailto|tel):([^?]+)/i.exec(href)?.[1];
  const target = contact ? percentDecoded(contact) : webAddress(href, base);
  const label = cleanLine(textOf(anchor));
  // An address runs on into the words beside it unless spaces set it apart.
  if (target && !contact && bare(label) === bare(target)) return builder.addInline(` ${target} `);

  walk(anchor.children, builder);
  const goesOn = (anchor as DomNode & { next?: DomNode }).next?.attribs?.href === href;
  if (!target || goesOn || images.has(target) || label.includes(target)) return;
  builder.addInline(label ? ` (${target})` : ` ${target} `);
};

const isIcon = ({ width, height, style = '' }: Record<string, string | undefined>): boolean =>
  Object.entries({ width, height }).some(([side, attribute = '']) => {
    const size = new RegExp(`(?:^|;)\\s*${side}\\s*:([^;]+)`, 'i').exec(style)?.[1] ?? attribute;
    return /^[\d.]+(px|pt)?$/.test(size.trim()) && parseFloat(size) <= LARGEST_ICON_PX;
  });

const poster: FormatCallback = ({ attribs }, _walk, builder) => {
  const { base, images } = readingOf(builder);
  const source: string = (attribs['data-src'] || attribs.src || '').trim();
  const address = /^data:image\//i.test(source) ? source.replace(/[^!-~]/g, '') : webAddress(source, base);
  if (address && !isIcon(attribs)) images.add(address);
};

const embed: FormatCallback = ({ attribs }, _walk, builder) =>
  builder.addInline(` ${webAddress(attribs.src, readingOf(builder).base) ?? ''} `);

/** Editors write a blank line as a paragraph that holds one break, which would otherwise count as empty. */
const lineBreak: FormatCallback = (_element, _walk, builder) => {
  builder.addInline('\u00a0');
  builder.addLineBreak();
};

/** As in a browser, a break at the end of a block starts no further line. */
const ownLines: FormatCallback = (block, walk, builder) => {
  builder.openBlock();
  walk(block.children, builder);
  builder.closeBlock({ blockTransform: (text) => (text.endsWith('\n') ? text.slice(0, -1) : text) });
};

export const bodyFormatters = { tableRow, link, poster, embed, lineBreak, ownLines };
