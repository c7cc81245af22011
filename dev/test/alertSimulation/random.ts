import fc from 'fast-check';

// More values than a 30-day simulation draws.
const SAMPLE_COUNT = 50_000;

export const createRandom = (seed: number) => {
  const samples = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: SAMPLE_COUNT });

  /** Returns an integer from 0 up to but excluding `limit`. */
  const drawInteger = (limit: number) => {
    const sample = samples.pop();
    if (sample === undefined) throw new Error(`Seed ${seed} needs more than SAMPLE_COUNT (${SAMPLE_COUNT}) values`);
    return sample % limit;
  };

  return {
    drawInteger,
    drawBoolean: (probability: number) => drawInteger(1_000) < probability * 1_000,
    pickItem: <Item>(items: readonly Item[]) => items[drawInteger(items.length)],
    pickWeightedItem: <Item>(entries: [weight: number, item: Item][]) => {
      const items = entries.flatMap(([weight, item]) => Array<Item>(weight).fill(item));
      return items[drawInteger(items.length)];
    },
  };
};

export type Random = ReturnType<typeof createRandom>;
