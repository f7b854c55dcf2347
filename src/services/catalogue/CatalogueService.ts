import { AppError } from '../../domain/AppError';
import { moveCategory } from '../../domain/catalogue';
import {
  createCategoryFormSchema,
  createProductFormSchema,
  MAX_PRODUCT_COUNT,
  PRODUCT_LIMIT_MESSAGE,
  type ProductForm,
} from '../../domain/catalogueForms';
import { replaceById } from '../../domain/collections';
import { parseInput } from '../../domain/fields';
import type { Category } from '../../domain/product';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { transactAsManager } from '../transactAsManager';
import { stageMissingCategories, stageProducts } from './stageCatalogue';

export class CatalogueService {
  constructor(private readonly context: ServiceContext) {}

  /** Adds a product, or replaces the one with `productId`. */
  saveProduct(form: ProductForm, productId?: string): Promise<void> {
    return transactAsManager(this.context, (transaction) => {
      const { products } = transaction.state;
      if (productId === undefined && products.length >= MAX_PRODUCT_COUNT)
        throw new AppError('invalid_input', PRODUCT_LIMIT_MESSAGE);
      if (productId !== undefined && !products.some(({ id }) => id === productId))
        throw new AppError('not_found', 'This product has been deleted.');
      const fields = parseInput(createProductFormSchema(products, productId), form);
      stageProducts(this.context, transaction, [{ productId, fields }]);
    });
  }

  /** Sales keep their own copy of the name and price. */
  deleteProduct(productId: string): Promise<void> {
    return transactAsManager(this.context, (transaction) => transaction.deleteProduct(productId));
  }

  addCategory(name: string): Promise<void> {
    return transactAsManager(this.context, (transaction) => {
      const schema = createCategoryFormSchema(transaction.state.categories, undefined);
      stageMissingCategories(this.context, transaction, [parseInput(schema, { name }).name]);
    });
  }

  renameCategory(categoryId: string, name: string): Promise<void> {
    return transactAsManager(this.context, (transaction) => {
      const { categories } = transaction.state;
      const renamed = {
        ...requireCategory(categories, categoryId),
        ...parseInput(createCategoryFormSchema(categories, categoryId), { name }),
      };
      transaction.saveRecords({ categories: replaceById(categories, renamed) });
    });
  }

  /** Its products remain, without a category. */
  deleteCategory(categoryId: string): Promise<void> {
    return transactAsManager(this.context, (transaction) => {
      const { categories, products } = transaction.state;
      const updatedAt = getCurrentTimestamp(this.context.clock);
      transaction.saveRecords({ categories: categories.filter(({ id }) => id !== categoryId) });
      transaction.saveProducts(
        products
          .filter((product) => product.categoryId === categoryId)
          .map((product) => ({ ...product, categoryId: null, updatedAt })),
      );
    });
  }

  moveCategory(categoryId: string, targetIndex: number): Promise<void> {
    return transactAsManager(this.context, (transaction) => {
      const { categories } = transaction.state;
      const moved = requireCategory(categories, categoryId);
      transaction.saveRecords({ categories: moveCategory(categories, moved, targetIndex) });
    });
  }
}

function requireCategory(categories: readonly Category[], categoryId: string): Category {
  const category = categories.find(({ id }) => id === categoryId);
  if (!category) throw new AppError('not_found', 'This category has been deleted.');
  return category;
}
