import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a uniformly distributed number from `min`, inclusive, to `max`, exclusive. */
export type Random = (min: number, max: number) => number;

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return (min, max) => min + (max - min) * uniformFloat64(generator);
}

export function shuffleItems<Item>(items: Item[], getRandom: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom(0, 1) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
