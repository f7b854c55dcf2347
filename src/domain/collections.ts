export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return createRange(0, Math.ceil(items.length / chunkSize)).map((index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** The integers from `start` up to, and excluding, `end`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: Math.max(0, end - start) }, (_, index) => start + index);
}

/** Returns `items` with `replacement` instead of the item that has its id. */
export function replaceById<Item extends { id: string }>(
  items: readonly Item[],
  replacement: Item,
): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

/** Returns `ids` with `id` present or absent according to `isMember`. */
export function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  if (ids.includes(id) === isMember) return ids;
  return isMember ? [...ids, id] : ids.filter((otherId) => otherId !== id);
}
