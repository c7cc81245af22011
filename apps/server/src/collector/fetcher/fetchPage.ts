import type { Validators } from '../../db/schema/collector';
import type { Collector } from '../collector';
import type { SourcePage } from '../engines/engine';
import { HttpError } from './fetchErrors';
import type { Urgency } from './siteSlots';

export type FetchedPage = SourcePage & { validators: Validators };

/** Answers null when the site says that the page is as it was when it gave `validators`. */
export const fetchPage = async (
  { fetcher, now }: Collector,
  address: string,
  { urgency, validators = {} }: { urgency: Urgency; validators?: Validators },
): Promise<FetchedPage | null> => {
  const { url, status, headers, bytes } = await fetcher.get(address, {
    kind: 'page',
    urgency,
    // Left alone, fetch adds "no-cache" to a conditional request, and many servers then never answer 304.
    headers: { ...validators, 'cache-control': 'max-age=0' },
  });
  if (status === 304) {
    if (Object.keys(validators).length === 0) throw new HttpError(status, url);
    return null;
  }

  const etag = headers.get('etag');
  const modified = headers.get('last-modified') ?? '';
  // Last-Modified counts whole seconds, so it would hide a second change within the second of this answer.
  const settled = Date.parse(modified) < Date.parse(headers.get('date') ?? '');
  return {
    url,
    bytes,
    contentType: headers.get('content-type') ?? undefined,
    fetchedAt: now(),
    validators: { ...(etag && { 'if-none-match': etag }), ...(settled && { 'if-modified-since': modified }) },
  };
};
