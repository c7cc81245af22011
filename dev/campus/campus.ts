import { type KstDay, kstDay } from '@kkachi/rules';
import type { CatalogueEntry } from '@kkachi/server/collector/catalogue/catalogueSchema.ts';

type Listing = Omit<CatalogueEntry, 'id' | 'engine' | 'sourceUrl'>;
export type CampusBoard = { id: string } & Pick<Listing, 'name' | 'category'> & Partial<Listing>;

export type CampusPost = {
  /** Among a day's posts, the highest id stands first. */
  id: number;
  boardId: string;
  title: string;
  html: string;
  postedOn: KstDay;
  pinned: boolean;
  /** Names of assets, shown ahead of the text. */
  images: string[];
  files: { name: string; asset: string }[];
  removed?: boolean;
};

export type PostFields = Partial<Omit<CampusPost, 'id' | 'boardId'>>;
export type Asset = { bytes: Buffer; contentType: string };

/** What a campus holds before anyone changes it. */
type CampusContent = {
  boards: CampusBoard[];
  postsUntil: (today: KstDay) => CampusPost[];
  findAsset: (name: string) => Promise<Asset | undefined>;
};

/** Posts that were published, edited or removed by hand, each as it now stands. */
type ChangeLog = { posts: CampusPost[]; save: (post: CampusPost) => Promise<void> };

export type Campus = {
  boards: CampusBoard[];
  /** Looked up ahead of the content's own. */
  assets: Map<string, Asset>;
  findAsset: CampusContent['findAsset'];
  /** Newest first. */
  postsOf: (boardId: string) => CampusPost[];
  publish: (boardId: string, fields: PostFields & { title: string }) => Promise<CampusPost>;
  change: (post: CampusPost, fields: PostFields) => Promise<CampusPost>;
};

const FIRST_PUBLISHED_ID = 900_000_000;

const noContent: CampusContent = { boards: [], postsUntil: () => [], findAsset: async () => undefined };

type CampusOptions = { now: () => Date; content?: CampusContent; log?: ChangeLog };

export const createCampus = ({ now, content = noContent, log }: CampusOptions): Campus => {
  const changed = new Map(log?.posts.map((post) => [post.id, post]));
  const assets = new Map<string, Asset>();

  const keep = async (post: CampusPost): Promise<CampusPost> => {
    changed.set(post.id, post);
    await log?.save(post);
    return post;
  };

  return {
    boards: [...content.boards],
    assets,
    findAsset: async (name) => assets.get(name) ?? content.findAsset(name),
    postsOf: (boardId) =>
      [...content.postsUntil(kstDay(now())).filter(({ id }) => !changed.has(id)), ...changed.values()]
        .filter((post) => post.boardId === boardId && !post.removed)
        .sort((a, b) => b.postedOn.localeCompare(a.postedOn) || b.id - a.id),
    publish: (boardId, fields) => {
      const blank = { html: '', postedOn: kstDay(now()), pinned: false, images: [], files: [] };
      return keep({ ...blank, ...fields, boardId, id: FIRST_PUBLISHED_ID + changed.size });
    },
    change: (post, fields) => keep({ ...(changed.get(post.id) ?? post), ...fields }),
  };
};
