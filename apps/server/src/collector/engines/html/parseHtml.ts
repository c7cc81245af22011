import { type CheerioAPI, load } from 'cheerio';
import type { ParentNode } from 'domhandler';
import { sumBy } from 'es-toolkit';
import { adapter } from 'parse5-htmlparser2-tree-adapter';

import { UnreadablePage } from '../engine';
import { assertWithinLimit, countMatches } from '../pageLimits';

// Parsing time grows with the square of the depth.
const MAX_DEPTH = 1000;
const HTML_AND_BODY_DEPTH = 2;
const INLINE_IMAGE_URL = /(?<==["'])data:image\/[^"'<>&]+(?=["'])/gi;

const isList = (node: ParentNode): boolean => adapter.isElementNode(node) && ['ul', 'ol'].includes(node.name);

/** The tokenizer spends 32 bytes on each character of an attribute, so `data:` URLs bypass it as short placeholders. */
const extractInlineImages = (html: string): { markup: string; urlsByPlaceholder: Map<string, string> } => {
  const urlsByPlaceholder = new Map<string, string>();
  const markup = html.replace(INLINE_IMAGE_URL, (url) => {
    const placeholder = `data:image/${urlsByPlaceholder.size}`;
    urlsByPlaceholder.set(placeholder, url);
    return placeholder;
  });
  return { markup, urlsByPlaceholder };
};

/** Parses as a browser would. Throws `UnreadablePage` as soon as the document exceeds a limit. */
export const parseHtml = (html: string): { $: CheerioAPI; hasUnclosedElements: boolean } => {
  const { markup, urlsByPlaceholder } = extractInlineImages(html);
  assertWithinLimit('tags', countMatches(markup, /</g));
  for (const [segment] of markup.matchAll(/[^<]+/g)) assertWithinLimit('characters between two tags', segment.length);

  let depth = 0;
  let listDepth = 0;
  const totals = { elementCount: 0, attributeCount: 0, attributeBytes: 0, textLength: 0, lineCount: 0 };
  const countText = (text: string): void => {
    totals.textLength += text.length;
    totals.lineCount += countMatches(text, /\n/g);
    assertWithinLimit('characters of text', totals.textLength);
    assertWithinLimit('lines of text', totals.lineCount);
  };
  const treeAdapter: typeof adapter = {
    ...adapter,
    // Also called for each copy of an unclosed formatting element, so the totals can exceed the source's size.
    createElement: (tagName, namespace, attributes) => {
      for (const attribute of attributes) attribute.value = urlsByPlaceholder.get(attribute.value) ?? attribute.value;
      totals.attributeCount += attributes.length;
      // Measuring in bytes also flattens each value, which the tokenizer built by concatenation.
      totals.attributeBytes += sumBy(attributes, ({ value }) => Buffer.byteLength(value));
      assertWithinLimit('elements', ++totals.elementCount);
      assertWithinLimit('attributes', totals.attributeCount);
      assertWithinLimit('bytes of attribute values', totals.attributeBytes);
      return adapter.createElement(tagName, namespace, attributes);
    },
    insertText: (parent, text) => {
      countText(text);
      adapter.insertText(parent, text);
    },
    insertTextBefore: (parent, text, sibling) => {
      countText(text);
      adapter.insertTextBefore(parent, text, sibling);
    },
    onItemPush: (node) => {
      if (isList(node)) assertWithinLimit('levels of nested lists', ++listDepth);
      if (++depth > MAX_DEPTH) throw new UnreadablePage(`The page is nested over ${MAX_DEPTH} elements deep.`);
    },
    onItemPop: (node) => {
      if (isList(node)) listDepth--;
      depth--;
    },
  };
  const $ = load(markup, { treeAdapter });
  return { $, hasUnclosedElements: depth > HTML_AND_BODY_DEPTH };
};
