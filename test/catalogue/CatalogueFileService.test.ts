import fc from 'fast-check';

import { createRange } from '../../src/domain/collections';
import { createTestShop, type TestShop } from '../support/TestShop';
import { createEmptyShop, createProductForm, importCsv, listCatalogue } from './catalogueSupport';

async function exportCsv(shop: TestShop) {
  await shop.services.catalogueFiles.exportCatalogue();
  return shop.platform.sharing.items.at(-1)!.content;
}

describe('picking a file', () => {
  async function pickFile(content: string | Uint8Array) {
    const shop = await createEmptyShop();
    shop.platform.filePicker.setFile({ name: 'items.csv', content });
    return shop.services.catalogueFiles.pickFile();
  }

  test('returns its text', async () => {
    expect(await pickFile('Name,Price\nCafé,1')).toMatchObject({ text: 'Name,Price\nCafé,1' });
  });

  test.each([
    ['Windows-1252', Buffer.from('Name,Price\nCafé,1', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFName,Price', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Name,Price', 'utf16le')],
    ['an Excel workbook', Buffer.from('504b0304140006000800', 'hex')],
  ])('refuses %s and names the format to save as', async (_format, bytes) => {
    await expect(pickFile(bytes)).rejects.toThrow('save it as “CSV UTF-8”');
  });

  test('refuses a file over 20 MB', async () => {
    await expect(pickFile(new Uint8Array(20 * 1024 * 1024 + 1))).rejects.toThrow('over 20 MB');
  });

  test('refuses an empty file', async () => {
    await expect(pickFile('\r\n')).rejects.toThrow('empty');
  });
});

describe('importing', () => {
  test('a preview stores nothing', async () => {
    const shop = await createEmptyShop();

    await shop.services.catalogueFiles.previewImport('Name,Price,Category\nBun,1,Bakery');

    expect(shop.state).toMatchObject({ products: [], categories: [] });
  });

  test('a row updates the product with its SKU and keeps the fields without a column', async () => {
    const shop = await createEmptyShop();
    const details = { sku: 'B1', categoryName: 'Bakery', active: false };
    await shop.services.catalogue.saveProduct(createProductForm({ ...details, taxRatePct: '4' }));

    await importCsv(shop, 'Name,Price,SKU\nIced bun,3.10,B1');

    expect(listCatalogue(shop)).toEqual([
      { ...details, name: 'Iced bun', priceMinor: 310, isOpenPrice: false, taxRatePct: 4 },
    ]);
  });

  test('a row without a SKU updates the product with its name', async () => {
    const shop = await createTestShop({ productCount: 1 });

    await importCsv(shop, 'Name,Price\nespresso,2.40');

    expect(listCatalogue(shop)).toMatchObject([{ priceMinor: 240, sku: '1001' }]);
  });

  test('a row with another SKU adds a product of the same name', async () => {
    const shop = await createTestShop({ productCount: 1 });

    await importCsv(shop, 'Name,Price,SKU\nEspresso,2.40,E2');

    expect(listCatalogue(shop).map(({ sku }) => sku)).toEqual(['1001', 'E2']);
  });

  test('a SKU that lost its leading zeros does not add the product again', async () => {
    const shop = await createEmptyShop();
    await importCsv(shop, 'Name,Price,SKU\nBun,1,0071');

    const { skipped } = await importCsv(shop, 'Name,Price,SKU\nBun,1,71');

    expect(skipped).toMatchObject([{ reason: expect.stringContaining('leading zeros') }]);
  });

  test.each([
    ['with SKUs', 'Name,Price,SKU\nBun,1,B1\nBap,2,B2'],
    ['without SKUs', 'Name,Price\nBun,1\nBap,2'],
    ['with one name', 'Name,Price\nBun,1\nBun,2'],
    ['that are identical', 'Name,Price\nBun,1\nBun,1'],
  ])('two products %s are unchanged by a second import', async (_kind, csvText) => {
    const shop = await createEmptyShop();
    await importCsv(shop, csvText);

    const { unchanged } = await importCsv(shop, csvText);

    expect([unchanged.length, shop.state.products.length]).toEqual([2, 2]);
  });

  test('products with one name are told apart by category', async () => {
    const shop = await createEmptyShop();
    await importCsv(shop, 'Name,Price,Category\nLarge,3,Tea\nLarge,4,Coffee');

    const { updated } = await importCsv(shop, 'Name,Price,Category\nLarge,5,Coffee');

    expect(updated).toMatchObject([{ match: { fields: { categoryName: 'Coffee' } } }]);
  });

  test('a category in another case is the same category', async () => {
    const shop = await createEmptyShop();

    await importCsv(shop, 'Name,Price,Category\nBun,1,Bakery\nBap,2,BAKERY');

    expect(shop.state.categories).toMatchObject([{ name: 'Bakery' }]);
  });

  describe('1,200 products', () => {
    const rows = createRange(0, 1_200).map((index) => `Item ${index},1,Shelf ${index % 3}`);
    const csvText = ['Name,Price,Category', ...rows].join('\n');

    test('takes one atomic write', async () => {
      const shop = await createEmptyShop();
      const setMany = jest.spyOn(shop.platform.keyValueStore, 'setMany');

      await importCsv(shop, csvText);

      expect([setMany.mock.calls.length, shop.state.products.length]).toEqual([1, 1_200]);
    });

    test('changes nothing when the write fails', async () => {
      const shop = await createEmptyShop();
      shop.platform.keyValueStore.shouldFailWrites = true;

      await expect(importCsv(shop, csvText)).rejects.toMatchObject({ code: 'storage_failure' });

      expect(shop.state).toMatchObject({ products: [], categories: [] });
    });

    test('reports progress on a slow device', async () => {
      const shop = await createEmptyShop();
      let monotonicMs = 0;
      jest.spyOn(shop.clock, 'getMonotonicMs').mockImplementation(() => (monotonicMs += 100));
      const onProgress = jest.fn();

      const preview = shop.services.catalogueFiles.previewImport(csvText, { onProgress });
      await shop.clock.advanceBy(0);
      await preview;

      expect(onProgress.mock.calls.flat()).toEqual(
        [0, 250, 500, 750, 1_000].map((rowCount) => rowCount / 1_200),
      );
    });
  });
});

describe('exporting', () => {
  test('a name never becomes a formula', async () => {
    const shop = await createEmptyShop();
    await shop.services.catalogue.saveProduct(createProductForm({ name: '=1+1', sku: '007' }));

    expect(await exportCsv(shop)).toContain(`"'=1+1",2.50,EUR,007,,21%,Yes`);
  });

  const awkwardText = fc
    .array(
      fc.oneof(
        fc.constantFrom(...`'"=+-@,;|\t 07é寿🥐`),
        fc.constantFrom('Total', 'Name', 'Price', 'variable', 'sep=', '="1"', '-1.5', 'Regular'),
      ),
      { minLength: 1, maxLength: 6 },
    )
    .map((parts) => parts.join('').trim())
    .filter((text) => text !== '');
  const productForms = fc.uniqueArray(
    fc.record({
      name: fc.oneof(awkwardText, fc.constant('Bun')),
      priceMinor: fc.oneof(fc.nat(20_000), fc.nat(99_999_999)),
      isOpenPrice: fc.boolean(),
      sku: fc.oneof(awkwardText, fc.constant('')),
      categoryName: fc.option(awkwardText),
      taxRatePct: fc.oneof(fc.nat(1_000), fc.nat(100_000)).map((rate) => String(rate / 1_000)),
      active: fc.boolean(),
    }),
    { comparator: (a, b) => a.sku !== '' && a.sku.toLowerCase() === b.sku.toLowerCase() },
  );

  test.each(['JPY', 'EUR', 'BHD'])('then importing gives the same catalogue in %s', (currency) =>
    fc.assert(
      fc.asyncProperty(productForms, async (forms) => {
        const sourceShop = await createEmptyShop(currency);
        const targetShop = await createEmptyShop(currency);
        for (const form of forms) await sourceShop.services.catalogue.saveProduct(form);
        const csvText = await exportCsv(sourceShop);

        await importCsv(targetShop, csvText);

        expect(listCatalogue(targetShop)).toEqual(listCatalogue(sourceShop));
        expect((await importCsv(sourceShop, csvText)).unchanged).toHaveLength(forms.length);
      }),
      { seed: 20270115, numRuns: 100 },
    ),
  );
});
