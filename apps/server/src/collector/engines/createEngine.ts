import { hash } from 'node:crypto';

import type { BoardSource } from '../catalogue/catalogueSchema';
import type { Engine, ListedPost, PostContent } from './engine';
import { k2webEngine } from './k2web/k2webEngine';
import { pyxisEngine } from './pyxisEngine';
import { readWithinLimits } from './readWithinLimits';
import { rssEngine } from './rss/rssEngine';
import { selectorsEngine } from './selectorsEngine';
import { cleanLine, cleanLines } from './text/cleanText';
import { maskStudentNumbers } from './text/maskStudentNumbers';

/** A longer id, such as a feed's whole link, might not fit the database's index. */
const LONGEST_ID = 500;

const engineFor = (source: BoardSource): Engine => {
  switch (source.engine) {
    case 'k2web':
      return k2webEngine(source.sourceUrl);
    case 'rss':
      return rssEngine(source.sourceUrl);
    case 'pyxis':
      return pyxisEngine(source.sourceUrl, source.apiUrl);
    case 'selectors':
      return selectorsEngine(source.sourceUrl, source.selectors);
  }
};

const storableLine = (text: string): string => maskStudentNumbers(cleanLine(text));

const storableContent = (content: PostContent): PostContent => ({
  ...content,
  title: storableLine(content.title),
  body: maskStudentNumbers(cleanLines(content.body)),
  attachments: content.attachments.map(({ name, url }) => ({ name: storableLine(name), url })),
});

const storablePost = ({ content, ...post }: ListedPost): ListedPost => ({
  ...post,
  sourceId: post.sourceId.length > LONGEST_ID ? hash('sha256', post.sourceId) : cleanLine(post.sourceId),
  title: storableLine(post.title),
  ...(content && { content: storableContent(content) }),
});

/** The board's reader. Whatever the engine, its text comes out clean and masked, and within a time limit. */
export const createEngine = (source: BoardSource): Engine => {
  const engine = engineFor(source);
  return {
    ...engine,
    readList: (page) => readWithinLimits(() => engine.readList(page).map(storablePost)),
    readDetail: (page) =>
      readWithinLimits(() => {
        const detail = engine.readDetail(page);
        return 'removed' in detail ? detail : storableContent(detail);
      }),
  };
};
