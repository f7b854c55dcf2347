import { sortCategories } from '../../src/domain/catalogue';
import { MAX_CATEGORY_COUNT, MAX_PRODUCT_COUNT } from '../../src/domain/catalogueForms';
import { createRange } from '../../src/domain/collections';
import { createTestShop, type TestShop } from '../support/TestShop';
import { createEmptyShop, createProductForm, importCsv, listCatalogue } from './catalogueSupport';

function listCategoryNames(shop: TestShop) {
  return sortCategories(shop.state.categories).map(({ name }) => name);
}

describe('products', () => {
  test('a saved product survives a restart', async () => {
    const shop = await createEmptyShop();
    const form = createProductForm({ name: ' Bun ', sku: ' 007 ', categoryName: 'Bakery' });

    await shop.services.catalogue.saveProduct(form);
    await shop.restart();

    expect(listCatalogue(shop)).toEqual([{ ...form, name: 'Bun', sku: '007', taxRatePct: 21 }]);
  });

  test('a blank SKU is null, so several products can have none', async () => {
    const shop = await createEmptyShop();

    await shop.services.catalogue.saveProduct(createProductForm({ sku: ' ' }));
    await shop.services.catalogue.saveProduct(createProductForm({ sku: '' }));

    expect(shop.state.products.map(({ sku }) => sku)).toEqual([null, null]);
  });

  test('an open-price product needs no price', async () => {
    const shop = await createEmptyShop();

    await shop.services.catalogue.saveProduct(
      createProductForm({ isOpenPrice: true, priceMinor: null }),
    );

    expect(shop.state.products).toMatchObject([{ isOpenPrice: true, priceMinor: 0 }]);
  });

  test('an edit replaces the product and may keep its SKU', async () => {
    const shop = await createTestShop({ productCount: 1 });
    const { id, sku } = shop.state.products[0]!;

    await shop.services.catalogue.saveProduct(createProductForm({ sku: sku! }), id);

    expect(shop.state.products).toMatchObject([{ id, sku, name: 'Bun' }]);
  });

  test('a SKU is unique without case', async () => {
    const { catalogue } = (await createEmptyShop()).services;
    await catalogue.saveProduct(createProductForm({ sku: 'ab-1' }));

    await expect(catalogue.saveProduct(createProductForm({ sku: 'AB-1 ' }))).rejects.toThrow(
      'Bun already has this SKU.',
    );
  });

  test.each([
    [{ name: ' ' }, 'Enter a name'],
    [{ name: 'n'.repeat(61) }, '60 characters'],
    [{ priceMinor: null }, 'Enter a price'],
    [{ priceMinor: -1 }, 'negative'],
    [{ sku: 's'.repeat(65) }, '64 characters'],
    [{ taxRatePct: '101' }, '0 to 100'],
  ])('%j is refused', async (fields, message) => {
    const { catalogue } = (await createEmptyShop()).services;

    await expect(catalogue.saveProduct(createProductForm(fields))).rejects.toThrow(message);
  });

  test('deleting a product leaves its line in the cart', async () => {
    const shop = await createTestShop({ productCount: 1 });
    const product = shop.state.products[0]!;
    await shop.services.cart.addProduct(product);

    await shop.services.catalogue.deleteProduct(product.id);

    expect(shop.state).toMatchObject({ products: [], cart: { lines: [{ name: product.name }] } });
  });
});

describe('categories', () => {
  test('a new category goes last', async () => {
    const shop = await createTestShop();

    await shop.services.catalogue.addCategory(' Gifts ');

    expect(listCategoryNames(shop).at(-1)).toBe('Gifts');
  });

  test('a name is unique without case', async () => {
    const { catalogue } = (await createTestShop()).services;

    await expect(catalogue.renameCategory('lunch', 'BAKERY')).rejects.toThrow('already have');
  });

  test('renaming keeps the position', async () => {
    const shop = await createTestShop();

    await shop.services.catalogue.renameCategory('bakery', 'Cakes');

    expect(listCategoryNames(shop)).toEqual(['Coffee', 'Cakes', 'Cold drinks', 'Lunch']);
  });

  test('a move survives a restart', async () => {
    const shop = await createTestShop();

    await shop.services.catalogue.moveCategory('lunch', 1);
    await shop.restart();

    expect(listCategoryNames(shop)).toEqual(['Coffee', 'Lunch', 'Bakery', 'Cold drinks']);
  });

  test('deleting a category keeps its products', async () => {
    const shop = await createTestShop({ productCount: 1 });

    await shop.services.catalogue.deleteCategory('coffee');

    expect(shop.state.products).toMatchObject([{ name: 'Espresso', categoryId: null }]);
  });
});

describe('limits', () => {
  /** JSON escapes a control character as six bytes, the most for any character. */
  function createLargestText(index: number, length: number) {
    return String(index).padEnd(length, '\u0001');
  }

  async function createShopWithLargestRecords() {
    const shop = await createEmptyShop();
    const rows = createRange(0, MAX_CATEGORY_COUNT).map((index) => {
      const name = createLargestText(index, 60);
      return [name, '999999.99', createLargestText(index, 64), name, '99.999'].join();
    });
    await importCsv(shop, ['Name,Price,SKU,Category,Tax', ...rows].join('\n'));
    return shop;
  }

  test('the largest products and categories fit in values of 512 KB', async () => {
    const shop = await createShopWithLargestRecords();
    const values = [...shop.platform.keyValueStore.values.values()];

    expect(shop.state.products).toHaveLength(500);
    expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(512_000);
  });

  test('a category beyond the limit is refused', async () => {
    const shop = await createShopWithLargestRecords();

    await expect(shop.services.catalogue.addCategory('Extra')).rejects.toThrow('500 categories');
  });

  test('an import skips a row whose category is beyond the limit', async () => {
    const shop = await createShopWithLargestRecords();

    const { skipped } = await importCsv(shop, 'Name,Price,Category\nBun,1,Extra');

    expect(skipped).toMatchObject([{ reason: expect.stringContaining('500 categories') }]);
  });

  test('a product beyond the limit is refused', async () => {
    const { catalogue } = (await createTestShop({ productCount: MAX_PRODUCT_COUNT })).services;

    await expect(catalogue.saveProduct(createProductForm())).rejects.toThrow('50,000 products');
  });

  test('an import skips the rows beyond the product limit', async () => {
    const shop = await createTestShop({ productCount: MAX_PRODUCT_COUNT - 1 });

    expect(await importCsv(shop, 'Name,Price\nBun,1\nBap,2')).toMatchObject({
      added: [{ rowNo: 2 }],
      skipped: [{ rowNo: 3, reason: expect.stringContaining('50,000 products') }],
    });
  });
});

test.each<[string, (services: TestShop['services']) => Promise<unknown>]>([
  ['saveProduct', ({ catalogue }) => catalogue.saveProduct(createProductForm())],
  ['deleteProduct', ({ catalogue }) => catalogue.deleteProduct('1')],
  ['addCategory', ({ catalogue }) => catalogue.addCategory('Gifts')],
  ['renameCategory', ({ catalogue }) => catalogue.renameCategory('lunch', 'Dinner')],
  ['deleteCategory', ({ catalogue }) => catalogue.deleteCategory('lunch')],
  ['moveCategory', ({ catalogue }) => catalogue.moveCategory('lunch', 0)],
  ['exportCatalogue', ({ catalogueFiles }) => catalogueFiles.exportCatalogue()],
  ['pickFile', ({ catalogueFiles }) => catalogueFiles.pickFile()],
  ['previewImport', ({ catalogueFiles }) => catalogueFiles.previewImport('Name,Price')],
  [
    'commitImport',
    ({ catalogueFiles }) => catalogueFiles.commitImport({ rows: [], rowErrors: [] }),
  ],
])('%s refuses a cashier', async (_name, callService) => {
  const shop = await createTestShop();
  shop.signIn('tom');

  await expect(callService(shop.services)).rejects.toMatchObject({ code: 'forbidden' });
});
