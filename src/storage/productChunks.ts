import type { Product } from '../domain/product';

/** Keeps a chunk of the largest products under the size limit of one value. */
const PRODUCTS_PER_CHUNK = 500;

export type ProductChunks = (Product[] | null)[];

/**
 * Replaces products that exist and appends the others. A chunk that does not change keeps its
 * identity, so that only changed chunks are written. A null chunk is unreadable and is skipped.
 */
export function upsertProducts(chunks: ProductChunks, products: readonly Product[]): ProductChunks {
  const remainingById = new Map(products.map((product) => [product.id, product]));
  const updatedChunks = chunks.map((chunk) => {
    if (!chunk?.some(({ id }) => remainingById.has(id))) return chunk;
    return chunk.map((product) => {
      const replacement = remainingById.get(product.id);
      remainingById.delete(product.id);
      return replacement ?? product;
    });
  });

  const newProducts = [...remainingById.values()];
  for (let index = 0; newProducts.length > 0; index += 1) {
    const chunk = index < updatedChunks.length ? updatedChunks[index] : [];
    if (!chunk || chunk.length >= PRODUCTS_PER_CHUNK) continue;
    updatedChunks[index] = [...chunk, ...newProducts.splice(0, PRODUCTS_PER_CHUNK - chunk.length)];
  }
  return updatedChunks;
}

export function removeProduct(chunks: ProductChunks, productId: string): ProductChunks {
  return chunks.map((chunk) =>
    chunk?.some(({ id }) => id === productId) ? chunk.filter(({ id }) => id !== productId) : chunk,
  );
}

export function flattenProductChunks(chunks: ProductChunks): Product[] {
  return chunks.flatMap((chunk) => chunk ?? []);
}
