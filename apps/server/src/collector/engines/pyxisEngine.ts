import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { attachmentsAt, withParameters } from './addresses';
import { readBoardDate } from './boardDate';
import { decodePage } from './decodePage';
import { type Engine, type SourcePage, UnreadablePage } from './engine';
import { mendHtml } from './html/loadPage';
import { readBody, unescapeTitle } from './html/readBody';
import { postsOfRows } from './listRows';
import { assertWithinLimit, countMatches } from './pageLimits';
import { excerpt } from './text/cleanText';

const ROWS_PER_PAGE = 20;
const NOTICE_BOARD_PAGE = '/library-guide/bulletins/notice';
const NOTICE_BOARD_API = '/pyxis-api/1/bulletin-boards/1/bulletins';

const envelopeSchema = z.object({
  success: z.boolean(),
  code: z.string().nullish(),
  message: z.string().nullish(),
  data: z.unknown().optional(),
});
const bulletinSchema = z.object({ title: z.string().transform(unescapeTitle), dateCreated: z.string() });
const listSchema = z.object({
  list: z.array(
    bulletinSchema.extend({ id: z.union([z.int(), z.string().regex(/^\w+$/)]), isPrivate: z.boolean().nullish() }),
  ),
});
const detailSchema = bulletinSchema.extend({
  content: z.string().nullable(),
  attachments: z
    .array(z.object({ logicalName: z.string().nullish(), originalImageUrl: z.string().nullish() }))
    .nullish(),
});

/** Null when Pyxis answers that there is no such record. */
const readAnswer = <Data>(page: SourcePage, schema: z.ZodType<Data>): Data | null => {
  const text = decodePage(page, 0);
  assertWithinLimit('JSON values', countMatches(text, /[,[{]/g));
  const answer = envelopeSchema.safeParse(attempt(() => JSON.parse(text))[1]).data;
  if (!answer) throw new UnreadablePage(`The page is not a Pyxis answer. It reads ${excerpt(text)}.`);
  if (!answer.success) throw new UnreadablePage(`Pyxis refused: ${excerpt(answer.message ?? text)}.`);
  if (answer.code === 'success.noRecord') return null;
  const { data, error } = schema.safeParse(answer.data);
  if (error)
    throw new UnreadablePage(
      `The Pyxis answer has no readable ${['data', ...(error.issues[0]?.path ?? [])].join('.')}.`,
    );
  return data;
};

const readDetail: Engine['readDetail'] = (page) => {
  const bulletin = readAnswer(page, detailSchema);
  if (!bulletin) return { removed: true };
  const files = bulletin.attachments?.map(({ logicalName, originalImageUrl }) => ({
    name: logicalName,
    link: originalImageUrl?.replace(/^\/attachments\//, '/pyxis-api$&'),
  }));
  return {
    title: bulletin.title,
    postedOn: readBoardDate(bulletin.dateCreated, page.fetchedAt)?.postedOn ?? null,
    ...readBody(mendHtml(bulletin.content ?? ''), page.url),
    attachments: attachmentsAt(files ?? [], page.url),
  };
};

const below = ({ origin, pathname }: URL, id: string | number): string =>
  `${origin}${pathname.replace(/\/$/, '')}/${id}`;

/** A Pyxis board has a page for people and a JSON address. Given only one, the other is that of the notice board. */
export const pyxisEngine = (sourceUrl: string, apiUrl?: string): Engine => {
  const sourceIsApi = sourceUrl.includes('/pyxis-api/');
  const api = new URL(apiUrl ?? (sourceIsApi ? sourceUrl : NOTICE_BOARD_API), sourceUrl);
  const boardPage = new URL(sourceIsApi ? NOTICE_BOARD_PAGE : sourceUrl, sourceUrl);
  return {
    listUrl: (page) =>
      withParameters(api.href, { offset: String((page - 1) * ROWS_PER_PAGE), max: String(ROWS_PER_PAGE) }),
    readList: (page) => {
      const rows = (readAnswer(page, listSchema)?.list ?? [])
        .filter((bulletin) => !bulletin.isPrivate)
        .map(({ id, title, dateCreated }) => ({
          link: { sourceId: String(id), url: below(boardPage, id) },
          title,
          date: dateCreated,
          pinned: false,
        }));
      return postsOfRows(rows, page.fetchedAt);
    },
    detailUrl: ({ sourceId }) => below(api, sourceId).replace(/bulletin-boards\/(\d+)\/bulletins/, 'bulletins/$1'),
    readDetail,
  };
};
