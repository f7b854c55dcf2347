import { combineProductTallies, type ProductTally } from '../domain/productTotals';

/** Keeps a period's product totals under the size limit of one value when every product sells. */
export const PRODUCT_SHARD_COUNT = 32;

/** A report parses tens of thousands of tallies, and tuples parse about 3 times as fast as objects. */
type StoredTally = [name: string, sequenceNo: number, qty: number, amountMinor: number];

/** Part of the product totals of one day or month, by product key. */
export type ProductShard = Record<string, StoredTally>;

export function getShardIndex(productKey: string): number {
  let sum = 0;
  for (let index = 0; index < productKey.length; index += 1) sum += productKey.charCodeAt(index);
  return sum % PRODUCT_SHARD_COUNT;
}

/** Adds `addend` to `shard` in place. */
export function addToShard(shard: ProductShard, productKey: string, addend: ProductTally): void {
  const storedTally = shard[productKey];
  const sum = storedTally ? combineProductTallies(toTally(storedTally), addend) : addend;
  shard[productKey] = [sum.name, sum.sequenceNo, sum.qty, sum.amountMinor];
}

/** Returns one tally for each product in `shards`. */
export function sumShards(shards: readonly ProductShard[]): ProductTally[] {
  const sums = new Map<string, ProductTally>();
  for (const shard of shards) {
    for (const productKey in shard) {
      const tally = toTally(shard[productKey] as StoredTally);
      const sum = sums.get(productKey);
      sums.set(productKey, sum ? combineProductTallies(sum, tally) : tally);
    }
  }
  return [...sums.values()];
}

function toTally(stored: StoredTally): ProductTally {
  return { name: stored[0], sequenceNo: stored[1], qty: stored[2], amountMinor: stored[3] };
}
