import type { Engine } from '../engine';
import { loadPage } from '../html/loadPage';
import { unescapeTitle } from '../html/readBody';
import { readPost } from '../html/readPost';
import { pageLacks, saysNoPosts, saysRemoved } from '../html/siteMessages';
import { k2webTitle } from './readK2webList';

const SKINS = [
  { title: '.view-title', date: 'dl.write dd', body: '.view-con', files: '.view-file' },
  {
    title: '.viewCont > .title > strong',
    date: '.viewCont .detail li:contains(작성일), .viewCont .detail li:contains(등록일)',
    body: '.viewCont > .txt',
    files: '.viewCont .attachment',
  },
];

export const readK2webDetail: Engine['readDetail'] = (page) => {
  const loaded = loadPage(page);
  const { $ } = loaded;
  // A body pasted from another board brings that board's class names along, so the outermost one tells the skin.
  const body = $(SKINS.map((skin) => skin.body).join()).first();
  const skin = SKINS.find((candidate) => body.is(candidate.body));
  if (!skin) {
    if (saysRemoved($) || saysNoPosts($('#messageForm').text())) return { removed: true };
    throw pageLacks($, 'K2Web post');
  }

  // Where a skin puts a category before the heading, this field holds the title alone.
  const title = unescapeTitle($('input#artclViewTitle').attr('value') ?? '') || k2webTitle($(skin.title).first());
  if (!title.trim()) throw pageLacks($, 'K2Web title');
  // Taken off the page, because a body that leaves an element open swallows the file list.
  const fileLinks = $(skin.files).remove().find('a:not([href*="synapView"])');
  return readPost(loaded, { title, date: $(skin.date).first().text(), body, fileLinks }, page.fetchedAt);
};
