import type { Engine } from '../engine';
import { k2webListUrl } from './k2webAddresses';
import { readK2webDetail } from './readK2webDetail';
import { readK2webList } from './readK2webList';

export const k2webEngine = (sourceUrl: string): Engine => ({
  listUrl: (page, previous) => k2webListUrl(sourceUrl, page, previous),
  readList: readK2webList,
  detailUrl: (post) => post.url,
  readDetail: readK2webDetail,
});
