export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

/** Returns value × numerator ÷ denominator, rounded half up. Arguments are non-negative integers. */
export function scaleHalfUp(value: number, numerator: number, denominator: number): number {
  const doubledProduct = 2n * BigInt(value) * BigInt(numerator);
  return Number((doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator)));
}

/**
 * Splits `amount` in proportion to `weights` by largest remainder, with ties to the lowest index.
 * The shares sum to `amount` unless every weight is 0.
 */
export function allocateProportionally(amount: number, weights: readonly number[]): number[] {
  const totalWeight = BigInt(sumBy(weights, (weight) => weight));
  if (amount === 0 || totalWeight === 0n) return weights.map(() => 0);

  const parts = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return {
      index,
      share: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const unallocated = amount - sumBy(parts, (part) => part.share);
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const part of byRemainder.slice(0, unallocated)) part.share += 1;
  return parts.map((part) => part.share);
}
