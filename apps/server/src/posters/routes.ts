import { ApiError } from '@kkachi/api';
import { and, eq } from 'drizzle-orm';
import { type RequestParamHandler, type Response, Router } from 'express';

import type { Context } from '../context';
import { images, imageSlices } from '../db/schema/images';
import { RENDITION_TYPE } from './renditions';

const noSuchImage = (): ApiError => new ApiError(404, 'not_found', 'There is no such image');

const matching =
  (pattern: RegExp): RequestParamHandler =>
  (_request, _response, next, value: string) =>
    next(pattern.test(value) ? undefined : noSuchImage());

const sendImage = (response: Response, content: Buffer | null | undefined, contentType = RENDITION_TYPE): void => {
  if (!content) throw noSuchImage();
  response
    .type(contentType)
    .set({
      // An address names its content. The limit is how long a shared cache may outlast a takedown.
      'Cache-Control': 'public, max-age=31536000, s-maxage=86400, immutable',
      'Access-Control-Allow-Origin': '*',
      'Cross-Origin-Resource-Policy': 'cross-origin',
      'X-Content-Type-Options': 'nosniff',
    })
    .send(content);
};

/** Serves only what the collector recorded. It takes no address and fetches nothing, so it is no proxy. */
export const imageRouter = ({ db }: Context): Router =>
  Router()
    .param('id', matching(/^[\da-f]{64}$/))
    .param('position', matching(/^(0|[1-9]\d{0,3})$/))
    .get('/images/:id', async ({ params }, response) => {
      const [image] = await db
        .select({ content: images.original, contentType: images.contentType })
        .from(images)
        .where(eq(images.id, params.id));
      sendImage(response, image?.content, image?.contentType);
    })
    .get('/images/:id/thumbnail', async ({ params }, response) => {
      const [image] = await db.select({ content: images.thumbnail }).from(images).where(eq(images.id, params.id));
      sendImage(response, image?.content);
    })
    .get('/images/:id/slices/:position', async ({ params }, response) => {
      const [slice] = await db
        .select({ content: imageSlices.content })
        .from(imageSlices)
        .where(and(eq(imageSlices.imageId, params.id), eq(imageSlices.position, Number(params.position))));
      sendImage(response, slice?.content);
    });
