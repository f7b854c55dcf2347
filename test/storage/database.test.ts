import { createRange } from '../../src/domain/collections';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;

const getValues = () => shop.platform.keyValueStore.values;

function readDerivedData() {
  const entries = [...getValues()].filter(([key]) => key.startsWith('derived/'));
  return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)]));
}

function truncateValue(key: string) {
  const truncatedText = getValues().get(key)!.slice(0, -10);
  getValues().set(key, truncatedText);
  return truncatedText;
}

function updateManifest(fields: object) {
  getValues().set(
    'manifest',
    JSON.stringify({ ...JSON.parse(getValues().get('manifest')!), ...fields }),
  );
}

beforeEach(async () => {
  shop = await createTestShop({ saleCount: 250 });
});

describe('commits', () => {
  test('a payment, its derived data and its counters share one write', async () => {
    await shop.addAmount(500);
    const setMany = jest.spyOn(shop.platform.keyValueStore, 'setMany');

    await shop.takeCash();

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      expect.arrayContaining([
        'sale/251',
        'business',
        'manifest',
        'derived/history/1',
        'derived/day/2027-01-15',
      ]),
    ]);
  });

  test('a failed write leaves the working set unchanged', async () => {
    await shop.addAmount(500);
    const previousState = shop.state;
    shop.platform.keyValueStore.shouldFailWrites = true;

    await expect(shop.takeCash()).rejects.toMatchObject({ code: 'storage_failure' });

    expect(shop.state).toEqual({ ...previousState, hasWriteFailure: true });
  });

  test('a deleted draft stays deleted when its removal fails', async () => {
    await shop.addAmount(500);
    jest
      .spyOn(shop.platform.keyValueStore, 'removeMany')
      .mockRejectedValue(new Error('Disk error.'));

    await shop.services.cart.cancelSale();

    await expect(shop.database.getSale('251')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('saving one product rewrites only its chunk', async () => {
    shop = await createTestShop({ productCount: 1_200 });
    const setMany = jest.spyOn(shop.platform.keyValueStore, 'setMany');

    await shop.database.transact((transaction) =>
      transaction.saveProducts([{ ...shop.state.products[700]!, name: 'Renamed' }]),
    );

    expect(Object.keys(setMany.mock.calls[0]![0])).toEqual(['products/1']);
  });
});

describe('start-up', () => {
  test('reads no sales history', async () => {
    const getMany = jest.spyOn(shop.platform.keyValueStore, 'getMany');

    await shop.restart();

    expect(getMany.mock.calls.flat(2).filter((key) => /^(sale|derived)\//.test(key))).toEqual([]);
  });

  test('refuses a store from a newer version', async () => {
    updateManifest({ storageVersion: 2 });

    await expect(shop.restart()).rejects.toThrow('newer version');
  });
});

describe('derived data', () => {
  /** Closes sales out of id order, with a void, a split and a late approval. */
  async function tradeIrregularly() {
    await shop.services.cart.addProduct(shop.state.products[0]!);
    const savedSaleId = shop.cart.id;
    await shop.services.cart.saveForLater();
    for (const index of createRange(0, 3)) await shop.sellByCard(100 + index);
    await shop.addAmount(900);
    await shop.takeCash(300);
    await shop.services.cart.cancelSale();
    await shop.services.cart.resumeSale(savedSaleId);
    await shop.chargeCard({ kind: 'buyer_cancels' });
    await shop.takeCash();
    shop.terminal.completeCheckout();
    await shop.clock.advanceBy(MINUTE_MS);
  }

  test('incremental updates equal a rebuild from the sales', async () => {
    await tradeIrregularly();
    const incrementalData = readDerivedData();
    for (const key of Object.keys(incrementalData)) getValues().delete(key);
    updateManifest({ derivedDataVersion: 0 });

    await shop.restart();

    expect(readDerivedData()).toEqual(incrementalData);
  });

  test('a truncated value is rebuilt, and the sale that met it is counted once', async () => {
    const saleCount = readDerivedData()['derived/month/2027-01'].sales.count;
    truncateValue('derived/month/2027-01');

    await shop.sellByCash(500);

    expect(readDerivedData()['derived/month/2027-01'].sales.count).toBe(saleCount + 1);
  });

  test('truncated values whose only sale is unreadable do not stop the next sale', async () => {
    shop = await createTestShop({ saleCount: 0 });
    await shop.sellByCash(500);
    ['sale/1', 'derived/day/2027-01-15', 'derived/month/2027-01'].forEach(truncateValue);

    await shop.sellByCash(300);

    expect(readDerivedData()['derived/month/2027-01'].sales).toEqual({
      count: 1,
      amountMinor: 300,
    });
  });
});

describe('an unreadable record', () => {
  test.each(['business', 'manifest', 'staff'])(
    'under key %s stops start-up and is kept',
    async (key) => {
      const truncatedText = truncateValue(key);

      await expect(shop.restart()).rejects.toMatchObject({ code: 'unreadable_data' });

      expect(getValues().get(key)).toBe(truncatedText);
    },
  );

  test('of an open sale is reported and kept while selling continues', async () => {
    await shop.addAmount(500);
    const truncatedText = truncateValue('sale/251');
    await shop.restart();
    shop.signIn('tom');

    await shop.sellByCash(200);

    expect(shop.state.unreadableKeys).toEqual(['sale/251']);
    expect(getValues().get('sale/251')).toBe(truncatedText);
  });

  test('that a rebuild left out of the totals is reported again after a restart', async () => {
    truncateValue('sale/7');
    updateManifest({ derivedDataVersion: null });
    await shop.restart();

    await shop.restart();

    expect(shop.state.unreadableKeys).toEqual(['sale/7']);
  });

  test('of products is kept when another product is added', async () => {
    const product = { ...shop.state.products[0]!, id: 'new-product' };
    const truncatedText = truncateValue('products/0');
    await shop.restart();

    await shop.database.transact((transaction) => transaction.saveProducts([product]));

    expect(getValues().get('products/0')).toBe(truncatedText);
  });

  test('of categories refuses a write that would replace it', async () => {
    truncateValue('categories');
    await shop.restart();

    const write = shop.database.transact((transaction) =>
      transaction.saveRecords({ categories: [] }),
    );

    await expect(write).rejects.toMatchObject({ code: 'unreadable_data' });
  });
});

test('createShop refuses a store that already holds a shop', async () => {
  const creation = shop.database.createShop(async () => ({
    ...shop.state,
    business: shop.state.business!,
  }));

  await expect(creation).rejects.toThrow('already has a shop');
});
