import type { Cheerio } from 'cheerio';
import type { AnyNode, Element } from 'domhandler';

import { attachmentsAt } from '../addresses';
import { readBoardDate } from '../boardDate';
import type { PostContent } from '../engine';
import type { LoadedPage } from './loadPage';
import { readBody } from './readBody';

type PostParts = { title: string; date: string; body: Cheerio<AnyNode>; fileLinks: Cheerio<Element> };

/** Makes a post of the parts that an engine found on its page. */
export const readPost = (
  { $, base }: LoadedPage,
  { title, date, body, fileLinks }: PostParts,
  now: Date,
): PostContent => {
  const attachments = attachmentsAt(
    fileLinks.toArray().map((anchor) => ({ link: anchor.attribs.href, name: $(anchor).text() })),
    base,
  );
  // Some skins list the files inside the body, whose text need not spell out their addresses.
  fileLinks.removeAttr('href');
  return {
    title,
    postedOn: readBoardDate(date, now)?.postedOn ?? null,
    ...readBody(body.html() ?? '', base),
    attachments,
  };
};
