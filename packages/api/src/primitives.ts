import { z } from 'zod';

export type Route = {
  /** One sentence for the API reference. */
  summary: string;
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the route answers 204. */
  reply?: z.ZodType;
};

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'must be an ISO 8601 time with seconds and an offset, such as 2027-03-10T09:00:00+09:00',
});

/** Text that PostgreSQL can store unchanged. */
export const textSchema = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'must not hold NUL or half of a surrogate pair');

export const userIdSchema = z.uuid().brand<'UserId'>();
export type UserId = z.infer<typeof userIdSchema>;

export const boardIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9_-]{0,63}$/, 'must be a board id of letters, digits, "-" and "_"')
  .brand<'BoardId'>();
export type BoardId = z.infer<typeof boardIdSchema>;

/** Ids count up in order of arrival, which is what "new" and "mark all read" go by. */
export const announcementIdSchema = z
  .string()
  .regex(/^[1-9]\d{0,14}$/, 'must be an announcement id of up to 15 digits')
  .brand<'AnnouncementId'>();
export type AnnouncementId = z.infer<typeof announcementIdSchema>;

export const listOf = <Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> =>
  z.object({ items: z.array(item) });
