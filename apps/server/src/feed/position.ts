import { ApiError, instantSchema } from '@kkachi/api';

/** A place in a list that runs by time, then by `tieKey`, then by `id`. */
export type Position = { time: string; tieKey: number; id: number };

/** Every part has a fixed width, so that the texts sort as the positions do. */
export const writePosition = ({ time, tieKey, id }: Position): string =>
  `${time}_${String(tieKey).padStart(16, '0')}_${String(id).padStart(15, '0')}`;

export const readPosition = (cursor: string): Position => {
  const [, time = '', tieKey, id] = /^(?!0000)(.{23}Z)_(\d{16})_(\d{15})$/.exec(cursor) ?? [];
  if (!instantSchema.safeParse(time).success) {
    throw new ApiError(400, 'invalid_request', 'query.cursor: must be a nextCursor or a sortKey from this API');
  }
  return { time, tieKey: Number(tieKey), id: Number(id) };
};
