import type { Attachment } from '@kkachi/api';
import type { Headers } from 'undici';

import type { AnnouncementRow } from '../../db/schema/announcements';
import { type Download, recordPosters } from '../../posters/recordPosters';
import type { Collector } from '../collector';
import type { PostContent } from '../engines/engine';
import { isDeclined, Refused } from '../fetcher/fetchErrors';
import type { Urgency } from '../fetcher/siteSlots';
import type { TrackedPost } from './trackedPost';

const MAX_PROBES = 20;
const IMAGE_NAME = /\.(jpe?g|png|gif|webp)$/i;

export type PostFiles = Pick<AnnouncementRow, 'posters' | 'attachments'>;

/** Sites turn a request for a file down with a page as often as with a status. */
const isWebPage = (headers: Headers): boolean =>
  /html/i.test(headers.get('content-type') ?? '') && !headers.has('content-disposition');

/** Asks first as a phone would, with no Referer. */
const downloadImage = async (
  { fetcher }: Collector,
  url: string,
  referer: string,
  urgency: Urgency,
): Promise<Download> => {
  if (url.startsWith('data:')) {
    return { bytes: Buffer.from(await (await fetch(url)).arrayBuffer()), finalUrl: url, needsReferer: true };
  }
  try {
    const plain = await fetcher.get(url, { kind: 'image', urgency });
    if (!isWebPage(plain.headers)) return { bytes: plain.bytes, finalUrl: plain.url, needsReferer: false };
  } catch (error) {
    if (!isDeclined(error)) throw error;
  }
  const referred = await fetcher.get(url, { kind: 'image', urgency, headers: { referer } });
  return { bytes: referred.bytes, finalUrl: referred.url, needsReferer: true };
};

/** Whether a request with no cookie and no Referer yields the file. Null when the site could not say just now. */
const opensPlainly = async ({ fetcher }: Collector, url: string, urgency: Urgency): Promise<boolean | null> => {
  try {
    const { headers } = await fetcher.get(url, { kind: 'probe', urgency });
    return !isWebPage(headers) && headers.get('content-length') !== '0';
  } catch (error) {
    return isDeclined(error) || error instanceof Refused ? false : null;
  }
};

/** Reads a post's images and tries its attachments, each once. `incomplete` means that another try may get more. */
export const fetchFiles = async (
  collector: Collector,
  { row, read }: TrackedPost,
  content: PostContent,
  urgency: Urgency,
): Promise<PostFiles & { incomplete: boolean }> => {
  const download = (url: string): Promise<Download> => downloadImage(collector, url, row.sourceUrl, urgency);
  const attachedImages = content.attachments.filter(({ name }) => IMAGE_NAME.test(name)).map(({ url }) => url);
  const imageUrls = [...content.posterUrls, ...attachedImages];
  const images = await recordPosters({ db: collector.db, download }, imageUrls, row.posters);

  const attachments: Attachment[] = [];
  let unsure = false;
  for (const [index, { name, url }] of content.attachments.entries()) {
    const known = row.attachments.find((file) => file.url === url && (read.failures === 0 || !file.needsOriginal));
    const opens = known ? !known.needsOriginal : index < MAX_PROBES && (await opensPlainly(collector, url, urgency));
    unsure ||= opens === null;
    attachments.push({ name, url, needsOriginal: !opens });
  }
  collector.stopped.throwIfAborted();
  return { posters: images.posters, attachments, incomplete: images.incomplete || unsure };
};
