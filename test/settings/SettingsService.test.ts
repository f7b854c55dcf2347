import { createRejection } from '../../dev/terminal/fakeResults';
import { createTestShop } from '../support/TestShop';

test('business details survive a restart', async () => {
  const shop = await createTestShop();
  await shop.services.settings.saveBusinessDetails({
    name: ' Quay Café ',
    address: '1 Quay',
    taxId: '',
  });
  await shop.restart();
  expect(shop.state.business).toMatchObject({ name: 'Quay Café', address: '1 Quay', taxId: '' });
});

test('rejects a receipt footer over 200 characters', async () => {
  const shop = await createTestShop();
  await expect(shop.services.settings.saveReceiptFooter('x'.repeat(201))).rejects.toThrow(
    '200 characters',
  );
});

describe('currency', () => {
  test('a change keeps the digits of each price', async () => {
    const shop = await createTestShop();
    const { products } = shop.state;
    await shop.services.settings.changeCurrency('JPY');
    await shop.restart();
    expect(shop.state.business!.currency).toBe('JPY');
    expect(shop.state.products).toEqual(products);
  });

  test('a change ends the link, and a relink reports the mismatch', async () => {
    const shop = await createTestShop();
    await shop.services.settings.changeCurrency('JPY');
    expect(shop.state.business!.linkedAt).toBeNull();
    expect(await shop.services.account.relinkAccount()).toMatchObject({
      kind: 'currency_mismatch',
    });
  });

  test('is locked by a paid sale', async () => {
    const shop = await createTestShop();
    await shop.sellByCash(500);
    await expect(shop.services.settings.changeCurrency('JPY')).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('is locked by a declined attempt', async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'decline', reason: 'Insufficient funds' });
    await expect(shop.services.settings.changeCurrency('JPY')).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

describe('tax rates', () => {
  test('are kept in descending order', async () => {
    const shop = await createTestShop();
    await shop.services.settings.addTaxRate(13.5);
    expect(shop.state.business!.taxRatesPct).toEqual([21, 13.5, 10, 0]);
  });

  test.each([10, -1, 100.5, 1.2345])('adding %d is rejected', async (ratePct) => {
    const shop = await createTestShop();
    await expect(shop.services.settings.addTaxRate(ratePct)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('the default cannot be removed', async () => {
    const shop = await createTestShop();
    await expect(shop.services.settings.removeTaxRate(10)).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('products keep a rate that is removed', async () => {
    const shop = await createTestShop();
    await shop.services.settings.setDefaultTaxRate(21);
    await shop.services.settings.removeTaxRate(10);
    expect(shop.state.business!.taxRatesPct).toEqual([21, 0]);
    expect(shop.state.products.map(({ taxRatePct }) => taxRatePct)).toContain(10);
  });
});

describe('deleting all data', () => {
  test('clears the store, the credentials and the exports', async () => {
    const shop = await createTestShop();
    await (await shop.platform.exportFiles.createFile('payments.csv')).close();
    await shop.services.settings.deleteAllData('delete ');
    expect(shop.platform.keyValueStore.values.size).toBe(0);
    expect(shop.terminal.isAccountLinked()).toBe(false);
    expect(shop.platform.exportFiles.contents.size).toBe(0);
  });

  test('requires the confirmation word', async () => {
    const shop = await createTestShop();
    await expect(shop.services.settings.deleteAllData('yes')).rejects.toMatchObject({
      code: 'invalid_input',
    });
    expect(shop.state.business).not.toBeNull();
  });

  test('keeps the shop if the credentials cannot be deleted', async () => {
    const shop = await createTestShop();
    jest.spyOn(shop.terminal, 'unlinkAccount').mockResolvedValue(createRejection('refused'));
    await expect(shop.services.settings.deleteAllData('DELETE')).rejects.toMatchObject({
      code: 'provider_error',
    });
    expect(shop.state.business).not.toBeNull();
  });
});
