import { type KstDay, kstDay } from '@kkachi/rules';
import { memoize } from 'es-toolkit';

import type { DevNotes } from '../../stack/devNotes';
import { type Campus, type CampusPost, createCampus } from '../campus';
import { sampleBoards } from './boards';
import { documentRenderers } from './documents';
import { createFeaturedContent } from './featured';
import { createRoutinePosts } from './routinePosts';

/** Posts are dated relative to the first run against this database, which `notes` records. */
export const openSampleCampus = async (notes: DevNotes, now: () => Date = () => new Date()): Promise<Campus> => {
  const [firstDay = kstDay(now())] = await notes.read<KstDay>('firstDay');
  await notes.write('firstDay', '', firstDay);
  const featured = createFeaturedContent(firstDay);
  const assetRenderers = new Map(Object.entries({ ...documentRenderers, ...featured.imageRenderers }));

  return createCampus({
    now,
    content: {
      boards: sampleBoards,
      postsUntil: memoize((today: KstDay) => [...featured.posts, ...createRoutinePosts(firstDay, today)]),
      findAsset: memoize(async (name: string) => assetRenderers.get(name)?.()),
    },
    log: { posts: await notes.read<CampusPost>('post'), save: (post) => notes.write('post', post.id, post) },
  });
};
