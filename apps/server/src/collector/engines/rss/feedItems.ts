import { attempt, escape } from 'es-toolkit';
import { type AtomFeed, parseFeed, type RssFeed } from 'feedsmith';

import { decodePage } from '../decodePage';
import { type SourcePage, UnreadablePage } from '../engine';
import { assertWithinLimit, countMatches } from '../pageLimits';

export type FeedItem = {
  id?: string;
  link?: string;
  title?: string;
  date?: string;
  html: string;
  files: (string | undefined)[];
};

// Only the XML declaration counts: further on, a post may quote a <meta> of its own.
const DECLARATION_BYTES = 100;
const MARKUP = /<(\/[a-z]+\d?>|(br|img|hr|p)\b)/i;

const preformatted = (escaped: string): string => `<pre>${escaped}</pre>`;

const fromRss = (item: RssFeed.Item<string>): FeedItem => {
  // RSS does not say whether a description is markup or plain text.
  const text = item.content?.encoded ?? item.description ?? '';
  return {
    id: item.guid?.value,
    link: item.link ?? item.guid?.value?.match(/^https?:.*/)?.[0],
    title: item.title,
    date: item.pubDate ?? item.dc?.dates?.[0],
    html: MARKUP.test(text) ? text : preformatted(text.replaceAll('<', '&lt;')),
    files: item.enclosures?.map(({ url }) => url) ?? [],
  };
};

const fromAtom = ({
  id,
  links = [],
  title,
  published,
  updated,
  content,
  summary,
}: AtomFeed.Entry<string>): FeedItem => {
  const { value = '', type = 'text' } = (content?.value ? content : summary) ?? {};
  return {
    id,
    link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    title: title?.value,
    date: published ?? updated,
    html: type.includes('html') ? value : preformatted(escape(value)),
    files: links.filter(({ rel }) => rel === 'enclosure').map(({ href }) => href),
  };
};

/** The items of an RSS or Atom feed, in one shape. */
export const feedItems = (page: SourcePage): FeedItem[] => {
  const xml = decodePage(page, DECLARATION_BYTES);
  assertWithinLimit('tags', countMatches(xml, /</g));
  const root = /<(rss|feed|rdf:RDF)[\s>]/.exec(xml)?.[1];
  if (root && !xml.includes(`</${root}>`)) throw new UnreadablePage('The feed was cut short.');

  const [, parsed] = attempt(() => parseFeed(xml));
  if (!parsed || parsed.format === 'json') throw new UnreadablePage('The page is not an RSS or Atom feed.');
  return (parsed.format === 'atom' ? parsed.feed.entries?.map(fromAtom) : parsed.feed.items?.map(fromRss)) ?? [];
};
