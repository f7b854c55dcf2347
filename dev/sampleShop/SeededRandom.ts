import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

const FRACTION_RESOLUTION = 1_000_000;

/** The same seed always gives the same sequence. */
export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first outputs of nearby seeds are correlated.
    this.generator.unsafeJump?.();
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  hasOccurred(probability: number): boolean {
    return this.getInteger(0, FRACTION_RESOLUTION - 1) < probability * FRACTION_RESOLUTION;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('pickItem requires a non-empty list.');
    return item;
  }

  createUuid(): string {
    const createHex = (length: number): string =>
      this.getInteger(0, 16 ** length - 1)
        .toString(16)
        .padStart(length, '0');
    return `${createHex(8)}-${createHex(4)}-4${createHex(3)}-8${createHex(3)}-${createHex(6)}${createHex(6)}`;
  }
}
