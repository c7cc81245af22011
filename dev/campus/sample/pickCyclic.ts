export const pickCyclic = <Item>(items: readonly Item[], index: number): Item => items[index % items.length]!;
