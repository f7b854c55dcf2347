import { AppError } from '../../domain/AppError';
import {
  CATEGORY_LIMIT_MESSAGE,
  MAX_CATEGORY_COUNT,
  normaliseName,
  type ProductFields,
} from '../../domain/catalogueForms';
import type { Transaction } from '../../storage/Transaction';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';

export interface ProductEdit {
  /** Undefined adds a product. */
  productId: string | undefined;
  fields: ProductFields;
}

/** Stages the products, and any category that they name and the shop lacks. */
export function stageProducts(
  context: ServiceContext,
  transaction: Transaction,
  edits: readonly ProductEdit[],
): void {
  const updatedAt = getCurrentTimestamp(context.clock);
  const categoryNames = edits.flatMap(({ fields }) => fields.categoryName ?? []);
  const categoryIds = stageMissingCategories(context, transaction, categoryNames);
  transaction.saveProducts(
    edits.map(({ productId, fields: { categoryName, ...fields } }) => ({
      ...fields,
      id: productId ?? context.crypto.createUuid(),
      categoryId: categoryIds.get(normaliseName(categoryName ?? '')) ?? null,
      updatedAt,
    })),
  );
}

/** Appends the categories that do not exist. Returns every category's id by normalised name. */
export function stageMissingCategories(
  context: ServiceContext,
  transaction: Transaction,
  names: readonly string[],
): Map<string, string> {
  const categories = [...transaction.state.categories];
  const categoryIds = new Map(categories.map(({ id, name }) => [normaliseName(name), id]));
  let sortIndex = Math.max(-1, ...categories.map((category) => category.sortIndex));

  for (const name of names) {
    if (categoryIds.has(normaliseName(name))) continue;
    if (categories.length >= MAX_CATEGORY_COUNT)
      throw new AppError('invalid_input', CATEGORY_LIMIT_MESSAGE);
    const id = context.crypto.createUuid();
    sortIndex += 1;
    categories.push({ id, name, sortIndex });
    categoryIds.set(normaliseName(name), id);
  }
  if (categories.length > transaction.state.categories.length)
    transaction.saveRecords({ categories });
  return categoryIds;
}
