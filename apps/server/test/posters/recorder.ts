import { afterAll, beforeAll, vi } from 'vitest';

import type { StoredPoster } from '../../src/db/schema/images';
import { presentPoster } from '../../src/posters/presentPoster';
import { type Download, recordPosters } from '../../src/posters/recordPosters';
import { startTestServer, type TestServer } from '../support/testServer';

type Site = Record<string, Buffer | Error | ({ bytes: Buffer } & Partial<Download>)>;

export let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** Records every image of `site`, in order. `apiPosters` is their API representation. */
export const recordSite = async (site: Site, known: StoredPoster[] = []) => {
  const download = vi.fn(async (url: string) => {
    const response = site[url]!;
    if (response instanceof Error) throw response;
    return { finalUrl: url, needsReferer: false, ...(Buffer.isBuffer(response) ? { bytes: response } : response) };
  });
  const result = await recordPosters({ db: server.db, download }, Object.keys(site), known);
  return { ...result, download, apiPosters: result.posters.map((poster) => presentPoster(poster, server.url)) };
};

export const fetchBytes = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());
