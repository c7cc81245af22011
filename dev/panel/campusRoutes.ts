import { announcements } from '@kkachi/server/db/schema/announcements.ts';
import { and, eq, not } from 'drizzle-orm';
import { Router } from 'express';

import type { CampusPost } from '../campus/campus';
import { collectBoard, collectChange } from '../campus/collected';
import { listPath, paragraphs } from '../campus/pages';
import type { DevStack } from '../stack/startDevStack';
import { type PanelBoard, type PanelPost, postDraftSchema } from './contract';

/** Each write changes the campus site and then runs the collector, which is the only writer of announcements. */
export const createCampusRoutes = ({ campus, context }: DevStack): Router => {
  const listActiveBoards = (): PanelBoard[] =>
    campus.boards
      .filter(({ active }) => active !== false)
      .map(({ id, name }) => ({ id, name, listPath: listPath(id) }));

  const listCollectedPosts = async (boardId: string): Promise<PanelPost[]> => {
    const rows = await context.db
      .select({ sourceId: announcements.sourceId, body: announcements.body })
      .from(announcements)
      .where(and(eq(announcements.boardId, boardId), not(announcements.bodyPending)));
    const bodiesById = new Map(rows.map(({ sourceId, body }) => [Number(sourceId), body]));
    return campus
      .postsOf(boardId)
      .filter(({ id }) => bodiesById.has(id))
      .map(({ id, title }) => ({ id, title, body: bodiesById.get(id)! }));
  };

  const getPost = ({ boardId, postId }: { boardId: string; postId: string }): CampusPost => {
    const post = campus.postsOf(boardId).find(({ id }) => id === Number(postId));
    if (!post) throw new Error(`Board "${boardId}" has no post ${postId}.`);
    return post;
  };

  return Router()
    .get('/boards', (_request, response) => response.json(listActiveBoards()))
    .get('/boards/:boardId/posts', async ({ params }, response) =>
      response.json(await listCollectedPosts(params.boardId)),
    )
    .post('/boards/:boardId/posts', async (request, response) => {
      const { title, body } = postDraftSchema.parse(request.body);
      const post = await campus.publish(request.params.boardId, { title, html: paragraphs(body) });
      await collectBoard(context, post.boardId);
      response.json({ id: post.id });
    })
    .put('/boards/:boardId/posts/:postId', async (request, response) => {
      const { title, body } = postDraftSchema.parse(request.body);
      const post = getPost(request.params);
      const collected = (await listCollectedPosts(post.boardId)).find(({ id }) => id === post.id);
      // An unchanged body keeps its HTML, so editing only the title preserves tables and links.
      const html = body === collected?.body ? post.html : paragraphs(body);
      await collectChange(context, await campus.change(post, { title, html }));
      response.json({ id: post.id });
    })
    .delete('/boards/:boardId/posts/:postId', async ({ params }, response) => {
      const post = getPost(params);
      await collectChange(context, await campus.change(post, { removed: true }));
      response.json({ id: post.id });
    });
};
