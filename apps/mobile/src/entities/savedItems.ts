import type { Announcement } from '@kkachi/api';
import { endOfKstDay, type KstDay, kstDay } from '@kkachi/rules';
import { isEqual } from 'es-toolkit';

/** The fields that exist only while an announcement is saved. */
export type SavedFields = Pick<Announcement, 'ownDeadlineAt' | 'applied'>;
export type SaveState = SavedFields & Pick<Announcement, 'saved'>;

export const UNSAVED: SaveState = { saved: false, ownDeadlineAt: null, applied: false };

/** Replaces, prepends or removes `item`, according to `item.saved`. */
export const applySavedItem = (items: Announcement[], item: Announcement): Announcement[] => {
  if (!item.saved) return items.filter(({ id }) => id !== item.id);
  if (!items.some(({ id }) => id === item.id)) return [item, ...items];
  return items.map((existing) => (existing.id === item.id ? item : existing));
};

/** Sending only these keeps a stale device from overwriting a field that another device set. */
export const getChangedFields = (previous: SavedFields, next: SavedFields): Partial<SavedFields> => ({
  ...(next.ownDeadlineAt !== previous.ownDeadlineAt && { ownDeadlineAt: next.ownDeadlineAt }),
  ...(next.applied !== previous.applied && { applied: next.applied }),
});

/** Structural sharing by id, so an item that only changed index is neither re-rendered nor stored again. */
export const reuseUnchangedItems = (previous: Announcement[] = [], next: Announcement[]): Announcement[] => {
  const previousById = new Map(previous.map((item) => [item.id, item]));
  return next.map((item) => (isEqual(previousById.get(item.id), item) ? previousById.get(item.id)! : item));
};

/** The end of `day`, unless the announcement itself closes that day: its closing time must not be lost. */
export const createOwnDeadline = (day: KstDay, statedDeadlineAt: string | null): string =>
  statedDeadlineAt !== null && kstDay(statedDeadlineAt) === day ? statedDeadlineAt : endOfKstDay(day).toISOString();
