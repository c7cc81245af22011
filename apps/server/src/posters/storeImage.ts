import { hash } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';
import { Mutex } from 'es-toolkit';

import type { Queryable } from '../db/database';
import { images, imageSlices } from '../db/schema/images';
import { queueForReading } from '../ocr/queueForReading';
import { drawSlices, drawThumbnail, posterSizeOf, type Slice } from './renditions';

type StoredImage = { imageId: string; width: number; height: number; sliceHeights: number[] };
type Drawn = { width: number; height: number; thumbnail: Buffer; slices: Slice[] };
type Unusable = 'noPoster' | 'damaged';

/** One image is decoded at a time, however many posts are being read, which bounds a worker's memory. */
const decoder = new Mutex();

const draw = async (original: Buffer): Promise<Drawn | Unusable> => {
  await decoder.acquire();
  try {
    const size = await posterSizeOf(original);
    if (!size) return 'noPoster';
    return { ...size, thumbnail: await drawThumbnail(original, size), slices: await drawSlices(original, size) };
  } catch {
    return 'damaged';
  } finally {
    decoder.release();
  }
};

/** Stores an image under the hash of its bytes, so that a poster which many boards repeat is drawn once. */
export const storeImage = async (
  db: Queryable,
  original: Buffer,
  contentType: string,
): Promise<StoredImage | Unusable> => {
  const imageId = hash('sha256', original);
  const [stored] = await db
    .select({ imageId: images.id, width: images.width, height: images.height, sliceHeights: images.sliceHeights })
    .from(images)
    .where(eq(images.id, imageId));
  if (stored) return stored;

  const drawn = await draw(original);
  if (typeof drawn === 'string') return drawn;
  const { width, height, thumbnail, slices } = drawn;
  const sliceHeights = slices.map((slice) => slice.height);
  await db.transaction(async (tx) => {
    await tx
      .insert(images)
      .values({ id: imageId, contentType, width, height, sliceHeights, thumbnail })
      .onConflictDoNothing();
    for (const [position, { content }] of slices.entries()) {
      await tx.insert(imageSlices).values({ imageId, position, content }).onConflictDoNothing();
    }
    await queueForReading(tx, imageId, original);
  });
  return { imageId, width, height, sliceHeights };
};

export const keepCopy = async (db: Queryable, imageId: string, original: Buffer): Promise<void> => {
  await db
    .update(images)
    .set({ original })
    .where(and(eq(images.id, imageId), isNull(images.original)));
};
