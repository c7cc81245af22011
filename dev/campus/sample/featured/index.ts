import { addDays, type KstDay } from '@kkachi/rules';

import type { Asset, CampusPost } from '../../campus';
import { renderPicture } from '../../drawing/picture';
import { paragraphs } from '../../pages';
import { createNoticeDates } from '../noticeDates';
import type { StudentActivity } from './featuredNotice';
import { textOnlyNotices } from './textOnly';
import { posterNotices } from './withPosters';

// Greater than every routine post's id, so featured posts sort first within their day.
const FIRST_ID = 800_000_000;
const IDS_PER_NOTICE = 10;

const notices = [...posterNotices, ...textOnlyNotices].map((notice, index) => ({
  ...notice,
  id: FIRST_ID + index * IDS_PER_NOTICE,
}));

export const returningStudentActivity: ({ boardId: string; sourceId: string } & StudentActivity)[] = notices.flatMap(
  ({ id, boardIds, activity }) => (activity ? { boardId: boardIds[0]!, sourceId: String(id), ...activity } : []),
);

type FeaturedContent = { posts: CampusPost[]; imageRenderers: Record<string, () => Promise<Asset>> };

export const createFeaturedContent = (firstDay: KstDay): FeaturedContent => {
  const imageRenderers: FeaturedContent['imageRenderers'] = {};
  const posts = notices.flatMap(
    ({ id, boardIds, ageInDays, title, renderBody, posters = [], files = {}, pinned = false }) => {
      const postedOn = addDays(firstDay, -ageInDays);
      const dates = createNoticeDates(postedOn);
      const post = {
        title: typeof title === 'string' ? title : title(dates),
        html: renderBody?.(dates).join(paragraphs('')) ?? '',
        postedOn,
        pinned,
        files: Object.entries(files).map(([name, asset]) => ({ name, asset })),
        images: posters.map((drawPoster, index) => {
          const name = `${id}_${index}.png`;
          if (drawPoster) imageRenderers[name] = () => renderPicture(drawPoster(dates), 'png');
          return name;
        }),
      };
      return boardIds.map((boardId, index) => ({ ...post, boardId, id: id + index }));
    },
  );
  return { posts, imageRenderers };
};
