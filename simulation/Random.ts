const UINT32_RANGE = 2 ** 32;
/** 2^32 divided by the golden ratio: the increment of a Weyl sequence. */
const WEYL_INCREMENT = 0x9e3779b9;

function hashInteger(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
  return (hash ^ (hash >>> 15)) >>> 0;
}

/** Seeded SplitMix32 generator with the distributions that simulation needs. */
export class Random {
  private state: number;

  constructor(seed = 1) {
    this.state = hashInteger(seed) | 0;
  }

  /** Uniform in [0, 1). */
  next(): number {
    return this.nextSeed() / UINT32_RANGE;
  }

  /** 32 random bits, for example to seed an independent generator. */
  nextSeed(): number {
    this.state = (this.state + WEYL_INCREMENT) | 0;
    return hashInteger(this.state);
  }

  uniform(min: number, max: number): number {
    return min + (max - min) * this.next();
  }

  logUniform(min: number, max: number): number {
    return min * (max / min) ** this.next();
  }

  /** `min` and `max` are both included. */
  integer(min: number, max: number): number {
    return Math.floor(this.uniform(min, max + 1));
  }

  /** Standard normal, by the polar method. */
  gaussian(): number {
    for (;;) {
      const x = 2 * this.next() - 1;
      const y = 2 * this.next() - 1;
      const radiusSquared = x * x + y * y;
      if (radiusSquared > 0 && radiusSquared < 1) {
        return x * Math.sqrt((-2 * Math.log(radiusSquared)) / radiusSquared);
      }
    }
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.integer(0, items.length - 1)];
  }

  /** Picks an item with a probability in proportion to its weight. */
  pickWeighted<Item>(entries: readonly [weight: number, item: Item][]): Item {
    let remainder =
      this.next() * entries.reduce((sum, [weight]) => sum + weight, 0);
    const entry = entries.find(([weight]) => (remainder -= weight) < 0);
    return (entry ?? entries[0])[1];
  }
}
