import { addDays } from '@kkachi/rules';
import { chunk, orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPlacer } from '../../src/collector/lists/placement';

const walk = fc.record({
  published: fc.nat(12),
  daysLater: fc.nat(1),
  minutesLater: fc.nat(1),
  revealedUnder: fc.option(fc.nat()),
  pagesRead: fc.nat(4),
});

test("the feed keeps the board's order, however walks break off and wherever posts turn up", () => {
  const keepsOrder = (walks) => {
    const board = [];
    const places = new Map();
    let [day, minute] = ['2027-03-10', 10];
    const newPost = (postedOn) => ({ sourceId: String(board.length), postedOn, ordinaryPlace: 0 });

    const finalWalk = { published: 0, daysLater: 0, minutesLater: 1, revealedUnder: null, pagesRead: Infinity };
    for (const { published, daysLater, minutesLater, revealedUnder, pagesRead } of [...walks, finalWalk]) {
      [day, minute] = [addDays(day, daysLater), minute + minutesLater];
      for (let count = 0; count < published; count++) board.unshift(newPost(day));
      const above = revealedUnder !== null && board[revealedUnder % board.length];
      if (above) board.splice(board.indexOf(above) + 1, 0, newPost(above.postedOn));

      const placer = createPlacer();
      for (const posts of chunk(board, 4).slice(0, pagesRead)) {
        const stored = new Map([...places].filter(([id]) => posts.some(({ sourceId }) => sourceId === id)));
        const keysInUse = [...places.values()].map(({ tieKey }) => tieKey);
        const now = new Date(`${day}T12:${minute}:00+09:00`);
        placer({ posts, stored, keysInUse, now }).forEach((place, index) => places.set(posts[index].sourceId, place));
      }
    }

    const byBoard = board.map(({ sourceId }) => places.get(sourceId));
    expect(orderBy(byBoard, ['postedAt', 'tieKey'], ['desc', 'desc'])).toEqual(byBoard);
    expect(new Set(byBoard.map((place) => JSON.stringify(place))).size).toBe(board.length);
  };
  fc.assert(fc.property(fc.array(walk, { maxLength: 8 }), keepsOrder), { seed: 20270310, numRuns: 500 });
});
