const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park–Miller generator. Equal seeds yield equal sequences. */
export class SeededRandom {
  private state: number;

  /** seed is a non-negative integer. */
  constructor(seed: number) {
    this.state = (seed % (MODULUS - 1)) + 1;
    // The first value is proportional to a small seed, so it is discarded.
    this.nextFloat();
  }

  /** Returns a value between 0 and 1, both exclusive. */
  nextFloat(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** min and max are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFloat() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.nextInteger(0, items.length - 1));
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortValue: this.nextFloat() }))
      .sort((first, second) => first.sortValue - second.sortValue)
      .map(({ item }) => item);
  }
}

/** An index past the end wraps around. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
