import { createRequire } from 'node:module';

import { kstDay } from '@kkachi/rules';
import { type Response, Router } from 'express';
import { z } from 'zod';

import type { Asset, Campus, CampusBoard, CampusPost } from './campus';
import { FILES_PER_POST, IMAGE_FOLDER, listPage, postPage, removedPage } from './pages';

export const CAMPUS_PATHS = ['/bbs', IMAGE_FOLDER];

const FONT = createRequire(import.meta.url).resolve('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');

const count = z.coerce.number().int().positive();
const pagingSchema = z.object({ page: count.catch(1), row: count.catch(10) });

const sendAsset = (response: Response, asset: Asset | undefined): unknown =>
  asset ? response.type(asset.contentType).send(asset.bytes) : response.sendStatus(404);

/** Serves a campus at K2Web's addresses. */
export const campusSite = (campus: Campus, now: () => Date): Router => {
  const findBoard = (boardId: string): CampusBoard | undefined => campus.boards.find(({ id }) => id === boardId);
  const findPost = (boardId: string, postId: number): CampusPost | undefined =>
    campus.postsOf(boardId).find(({ id }) => id === postId);

  return Router()
    .get('/robots.txt', (_request, response) => response.type('text').send('User-agent: *\nDisallow: /*/*Mngr\n'))
    .get('/bbs/font.woff2', (_request, response) => response.sendFile(FONT, { dotfiles: 'allow', maxAge: '1d' }))
    .get('/bbs/:site/1/artclList.do', ({ params, query }, response) => {
      const board = findBoard(params.site);
      if (!board) return response.sendStatus(404);
      const { page, row } = pagingSchema.parse(query);
      response.send(
        listPage({ board, posts: campus.postsOf(board.id), number: page, size: row, today: kstDay(now()) }),
      );
    })
    .get('/bbs/:site/1/:post/artclView.do', ({ params }, response) => {
      const board = findBoard(params.site);
      const post = findPost(params.site, Number(params.post));
      response.send(board && post ? postPage(board, post) : removedPage);
    })
    .get('/bbs/:site/1/:file/download.do', async ({ params }, response) => {
      const fileId = Number(params.file);
      const file = findPost(params.site, Math.floor(fileId / FILES_PER_POST))?.files[fileId % FILES_PER_POST];
      const asset = file && (await campus.findAsset(file.asset));
      sendAsset(asset ? response.attachment(file.name) : response, asset);
    })
    .get(`${IMAGE_FOLDER}/:name`, async ({ params }, response) =>
      sendAsset(response, await campus.findAsset(params.name)),
    );
};
