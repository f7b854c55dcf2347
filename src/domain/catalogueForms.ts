import { z } from 'zod';

import { nameSchema, percentTextSchema } from './fields';
import { normaliseSku, type Category, type Product } from './product';
import { formatInteger } from './text';

export const MAX_PRODUCT_COUNT = 50_000;
/** With the name limit, keeps the categories' one record under the size limit of a stored value. */
export const MAX_CATEGORY_COUNT = 500;
/** With the name limit, keeps a chunk of products under the size limit of a stored value. */
const MAX_SKU_LENGTH = 64;
export const MAX_PRICE_MINOR = 99_999_999;

export const PRODUCT_LIMIT_MESSAGE = `You can have ${formatInteger(MAX_PRODUCT_COUNT)} products. Delete some first.`;
export const CATEGORY_LIMIT_MESSAGE = `You can have ${MAX_CATEGORY_COUNT} categories. Delete some first.`;

/** What a spreadsheet makes of a long barcode, such as 5.01E+12. The other digits are lost. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E\+?|E\+)\d+$/i;

/** A product as the manager describes it. An unknown `categoryName` creates that category. */
export interface ProductFields extends Omit<Product, 'id' | 'categoryId' | 'updatedAt'> {
  categoryName: string | null;
}

export interface ProductForm extends Omit<ProductFields, 'priceMinor' | 'sku' | 'taxRatePct'> {
  priceMinor: number | null;
  sku: string;
  taxRatePct: string;
}

export const skuSchema = z
  .string()
  .trim()
  .max(MAX_SKU_LENGTH, `Use ${MAX_SKU_LENGTH} characters or fewer.`)
  .refine(
    (sku) => !SCIENTIFIC_NOTATION_PATTERN.test(sku),
    'A spreadsheet has shortened this number. Enter all its digits, as text.',
  )
  .transform((sku) => (sku === '' ? null : sku));

const priceSchema = z
  .int('Enter a price, or turn on Open price.')
  .nonnegative('A price can’t be negative.')
  .max(MAX_PRICE_MINOR, 'This price is too high.');

/** Names of products and categories are compared without case. */
export function normaliseName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

function indexProductsBySku(products: readonly Product[]): Map<string, Product> {
  const productsBySku = new Map<string, Product>();
  for (const product of products) {
    if (product.sku !== null) productsBySku.set(normaliseSku(product.sku), product);
  }
  return productsBySku;
}

/** `productId` is the product being edited, which may keep its own SKU. */
export function createProductFormSchema(
  products: readonly Product[],
  productId: string | undefined,
): z.ZodType<ProductFields> {
  const productsBySku = indexProductsBySku(products);
  const commonFields = {
    name: nameSchema,
    sku: skuSchema.superRefine((sku, context) => {
      const owner = sku === null ? undefined : productsBySku.get(normaliseSku(sku));
      if (owner && owner.id !== productId) context.addIssue(`${owner.name} already has this SKU.`);
    }),
    categoryName: nameSchema.nullable(),
    taxRatePct: percentTextSchema,
    active: z.boolean(),
  };
  return z.discriminatedUnion('isOpenPrice', [
    z.object({ ...commonFields, isOpenPrice: z.literal(false), priceMinor: priceSchema }),
    z.object({ ...commonFields, isOpenPrice: z.literal(true), priceMinor: z.transform(() => 0) }),
  ]);
}

/** `categoryId` is the category being renamed, which may keep its own name. */
export function createCategoryFormSchema(
  categories: readonly Category[],
  categoryId: string | undefined,
): z.ZodType<{ name: string }> {
  const otherNames = new Set(
    categories.filter(({ id }) => id !== categoryId).map(({ name }) => normaliseName(name)),
  );
  return z.object({
    name: nameSchema.refine(
      (name) => !otherNames.has(normaliseName(name)),
      'You already have a category with this name.',
    ),
  });
}
