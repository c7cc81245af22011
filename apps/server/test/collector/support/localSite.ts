import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type Request, type Response } from 'express';

import { detailPage, listPage, type SitePost } from './k2webPages';

/** `usual` is the page that the site would have sent. */
type Misbehaviour = (response: Response, request: Request, usual: () => string) => unknown;

/** A K2Web site of numbered boards, each listing its posts newest first, that misbehaves on request. */
export const startLocalSite = async () => {
  const boards: Record<number, SitePost[]> = {};
  const requests: { url: string; headers: IncomingHttpHeaders; at: number }[] = [];
  const rules = new Set<{ pattern: RegExp; act: Misbehaviour }>();
  const skin = { pinsOnEveryPage: false };

  const usualPage = ({ path, query }: Request) => {
    const [, board, id] = /^\/bbs\/campus\/(\d+)\/(?:artclList|(\d+)\/artclView)\.do/.exec(path) ?? [];
    const posts = boards[Number(board)];
    if (!posts) return '';
    if (!id) return listPage(Number(board), posts, Number(query.page ?? 1), skin.pinsOnEveryPage);
    return detailPage(
      Number(board),
      posts.find((post) => post.id === Number(id)),
    );
  };

  const server = express()
    .disable('etag')
    .use(async (request, response) => {
      requests.push({ url: request.url, headers: request.headers, at: performance.now() });
      const rule = [...rules].findLast(({ pattern }) => pattern.test(request.hostname + request.url));
      if (rule) return void (await rule.act(response, request, () => usualPage(request)));
      const html = usualPage(request);
      response.status(html ? 200 : 404).send(html);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = (host = 'www.campus.test') => `http://${host}:${(server.address() as AddressInfo).port}`;

  return {
    boards,
    requests,
    skin,
    origin,
    /** Board 1 gets the id `b1`. */
    entry: (board: number, host?: string) => ({
      id: `b${board}`,
      name: `${board}번 게시판`,
      category: 'department',
      engine: 'k2web',
      sourceUrl: `${origin(host)}/bbs/campus/${board}/artclList.do`,
    }),
    /** The pattern is tried on the host name and path together. Answers with a function that mends the site. */
    misbehave: (pattern: RegExp, act: Misbehaviour) => {
      const rule = { pattern, act };
      rules.add(rule);
      return () => rules.delete(rule);
    },
    count: (pattern: RegExp) => requests.filter(({ url }) => pattern.test(url)).length,
    stop: () => server.close().closeAllConnections(),
  };
};
