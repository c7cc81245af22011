import { hash } from 'node:crypto';

import { posterFormatOf } from '@kkachi/api';
import { eq } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import { isDeclined, Refused } from '../collector/fetcher/fetchErrors';
import type { Queryable } from '../db/database';
import { ignoredImages, type StoredPoster } from '../db/schema/images';
import { keepCopy, storeImage } from './storeImage';

export type Download = { bytes: Buffer; finalUrl: string; needsReferer: boolean };
type Recorder = { db: Queryable; download: (url: string) => Promise<Download> };

const MAX_IMAGES_PER_POST = 60;

/**
 * Both systems block cleartext HTTP, an image view sends no Referer, and react-native-fs on Android fails on a
 * relative, chained or 303 redirect.
 */
const canPhoneLoad = (url: string, { finalUrl, needsReferer }: Download): boolean =>
  !needsReferer && url.startsWith('https:') && new URL(url).href === new URL(finalUrl).href;

const recordPoster = async ({ db, download }: Recorder, url: string): Promise<StoredPoster | 'skip' | 'retry'> => {
  const addressHash = hash('sha256', url);
  if (await db.$count(ignoredImages, eq(ignoredImages.addressHash, addressHash))) return 'skip';

  const file = await download(url).catch((error): 'skip' | 'retry' =>
    isDeclined(error) || error instanceof Refused ? 'skip' : 'retry',
  );
  if (file === 'skip' || file === 'retry') return file;
  const format = posterFormatOf(file.bytes);
  if (!format) return 'skip';

  const image = await storeImage(db, file.bytes, format.contentType);
  if (image === 'noPoster') await db.insert(ignoredImages).values({ addressHash }).onConflictDoNothing();
  if (typeof image === 'string') return 'skip';

  const copied = !canPhoneLoad(url, file);
  if (copied) await keepCopy(db, image.imageId, file.bytes);
  return { ...image, sourceUrl: url.startsWith('data:') ? '' : url, copied, text: null };
};

/**
 * Turns the images of a post into its posters, in order, fetching only those that `known` lacks. A bad image is left
 * out. `incomplete` means that a site could not answer just now, so another try may get more.
 */
export const recordPosters = async (
  recorder: Recorder,
  urls: string[],
  known: StoredPoster[],
): Promise<{ posters: StoredPoster[]; incomplete: boolean }> => {
  const outcomes = [];
  for (const url of uniq(urls).slice(0, MAX_IMAGES_PER_POST)) {
    outcomes.push(known.find(({ sourceUrl }) => sourceUrl === url) ?? (await recordPoster(recorder, url)));
  }
  const posters = outcomes.filter((outcome) => typeof outcome !== 'string');
  return { posters: uniqBy(posters, ({ imageId }) => imageId), incomplete: outcomes.includes('retry') };
};
