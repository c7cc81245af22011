import type { Attachment } from '@kkachi/api';
import type { Headers } from 'undici';

import type { AnnouncementRow } from '../../db/schema/announcements';
import type { Collector } from '../collector';
import type { PostContent } from '../engines/engine';
import { isDeclined, Refused } from '../fetcher/fetchErrors';
import type { Urgency } from '../fetcher/siteSlots';
import type { TrackedPost } from './trackedPost';

const MAX_PROBES = 20;

export type PostFiles = Pick<AnnouncementRow, 'posters' | 'attachments'>;

/** Sites turn a request for a file down with a page as often as with a status. */
const isWebPage = (headers: Headers): boolean =>
  /html/i.test(headers.get('content-type') ?? '') && !headers.has('content-disposition');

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
  const attachments: Attachment[] = [];
  let unsure = false;
  for (const [index, { name, url }] of content.attachments.entries()) {
    const known = row.attachments.find((file) => file.url === url && (read.failures === 0 || !file.needsOriginal));
    const opens = known ? !known.needsOriginal : index < MAX_PROBES && (await opensPlainly(collector, url, urgency));
    unsure ||= opens === null;
    attachments.push({ name, url, needsOriginal: !opens });
  }
  collector.stopped.throwIfAborted();
  return { posters: row.posters, attachments, incomplete: unsure };
};
