import { randomUUID } from 'node:crypto';

import type { Asset, CampusBoard, CampusPost, PostFields } from '@kkachi/dev/campus/campus.ts';
import { writeCatalogue } from '@kkachi/dev/campus/catalogue.ts';
import { collectBoard, collectChange } from '@kkachi/dev/campus/collected.ts';
import { paragraphs, postPath } from '@kkachi/dev/campus/pages.ts';
import type { DevStack } from '@kkachi/dev/stack/startDevStack.ts';
import { addDays, kstDay } from '@kkachi/rules';
import { syncCatalogue } from '@kkachi/server/collector/schedule/syncCatalogue.ts';

type Draft = {
  title: string;
  /** Plain text. For markup, give `html`. */
  body?: string;
  html?: string;
  daysAgo?: number;
  postedOn?: string;
  pinned?: boolean;
  /** From `plainPoster`, or any bytes. Null is a broken image. */
  posters?: (Asset | null)[];
  files?: ({ name: string } & Partial<Asset>)[];
};

/** Boards and posts for one test. Each call resolves once the real collector has read what it did. */
export const createTestCampus = ({ campus, context, devUrl }: DevStack) => {
  const upload = (asset: Asset | null) => {
    const name = randomUUID();
    if (asset) campus.assets.set(name, asset);
    return name;
  };

  const fieldsOf = ({ body, daysAgo, posters, files, ...fields }: Partial<Draft>): PostFields => ({
    ...fields,
    ...(body !== undefined && { html: paragraphs(body) }),
    ...(daysAgo !== undefined && { postedOn: addDays(kstDay(context.now()), -daysAgo) }),
    ...(posters && { images: posters.map(upload) }),
    ...(files && {
      files: files.map(({ name, bytes = Buffer.from(name), contentType = 'application/octet-stream' }) => ({
        name,
        asset: upload({ bytes, contentType }),
      })),
    }),
  });

  const describe = async (post: CampusPost) => {
    const { rows } = await context.db.$client.query('select id::text from announcements where source_id = $1', [
      post.id,
    ]);
    const change = async (fields: PostFields) => collectChange(context, await campus.change(post, fields));
    return {
      /** The announcement's id. */
      id: rows[0]?.id,
      title: post.title,
      url: devUrl + postPath(post),
      /** Its posters' keys in `stack.campus.assets`. */
      images: post.images,
      edit: (draft: Partial<Draft>) => change(fieldsOf(draft)),
      remove: () => change({ removed: true }),
    };
  };

  /** `posts` are on the board before it is first collected, so they are not news. */
  const addBoard = async ({ posts = [], ...fields }: Partial<CampusBoard> & { posts?: Draft[] } = {}) => {
    const number = campus.boards.length + 1;
    const board: CampusBoard = { id: `board-${number}`, name: `Board ${number}`, category: 'department', ...fields };
    campus.boards.push(board);
    let listed: Promise<void> | undefined;

    /** Within a day, the first draft stands on top. */
    const publishAll = async (drafts: Draft[]) => {
      const published = await Promise.all(
        drafts.toReversed().map((draft) => campus.publish(board.id, { ...fieldsOf(draft), title: draft.title })),
      );
      if (!listed) writeCatalogue(context.settings.BOARDS_FILE, campus.boards, devUrl);
      await (listed ??= syncCatalogue(context));
      if (board.active !== false) await collectBoard(context, board.id);
      return Promise.all(published.reverse().map(describe));
    };

    return {
      ...board,
      posts: await publishAll(posts),
      publishAll,
      publish: async (draft: Draft) => (await publishAll([draft]))[0]!,
    };
  };

  return { addBoard };
};
