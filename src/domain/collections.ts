export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return createRange(0, Math.ceil(items.length / chunkSize)).map((index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** The integers from `start` up to, and excluding, `end`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: Math.max(0, end - start) }, (_, index) => start + index);
}
