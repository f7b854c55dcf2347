import { addCartItem, createDraftSale, editCart } from '../../src/domain/cart';
import { createRange } from '../../src/domain/collections';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;
const addEspresso = () => shop.services.cart.addProduct(shop.state.products[0]!);
const getFirstLineId = () => shop.cart.lines[0]!.id;

beforeEach(async () => {
  shop = await createTestShop();
});

describe('editing', () => {
  test('an edit is visible before its write finishes', async () => {
    const write = addEspresso();

    expect(shop.cart.totalMinor).toBe(220);
    await write;
  });

  test('quick additions of one product share a line', async () => {
    await Promise.all([addEspresso(), addEspresso(), addEspresso()]);

    expect(shop.cart.lines).toMatchObject([{ name: 'Espresso', qty: 3 }]);
  });

  test('the cart survives a restart', async () => {
    await Promise.all([addEspresso(), shop.addAmount(100)]);

    await shop.restart();

    expect(shop.cart).toMatchObject({ status: 'draft', totalMinor: 320 });
  });

  test('a percentage discount is recomputed when its base changes', async () => {
    await addEspresso();
    await shop.services.cart.setSaleDiscount({ kind: 'percent', percent: 10 });

    await addEspresso();

    expect(shop.cart.discountMinor).toBe(44);
  });

  test('a line discount shrinks to its base when the quantity falls', async () => {
    await Promise.all([addEspresso(), addEspresso()]);
    await shop.services.cart.updateLine(getFirstLineId(), {
      ...shop.cart.lines[0]!,
      discount: { kind: 'amount', amountMinor: 300 },
    });

    await shop.services.cart.setLineQuantity(getFirstLineId(), 1);

    expect(shop.cart.lines[0]?.lineDiscountMinor).toBe(220);
  });

  test('removing the last line clears the cart', async () => {
    await addEspresso();

    await shop.services.cart.setLineQuantity(getFirstLineId(), 0);

    expect(shop.state.cart).toBeNull();
  });

  test('an open-price product needs a price', async () => {
    const product = { ...shop.state.products[0]!, isOpenPrice: true };

    await expect(shop.services.cart.addProduct(product)).rejects.toThrow('Enter a price');
  });

  test('an edit whose write failed is stored with the payment', async () => {
    await shop.addAmount(500);
    shop.platform.keyValueStore.shouldFailWrites = true;
    await expect(shop.addAmount(200)).rejects.toThrow('Couldn’t save');
    shop.platform.keyValueStore.shouldFailWrites = false;

    const { id } = await shop.takeCash();

    expect(await shop.database.getSale(id)).toMatchObject({ status: 'paid', totalMinor: 700 });
  });

  test('a part-paid sale refuses edits', async () => {
    await shop.addAmount(500);
    await shop.takeCash(200);

    await expect(addEspresso()).rejects.toThrow('part paid');
  });

  test('a locked app refuses edits', async () => {
    shop.services.session.lock();

    await expect(addEspresso()).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('limits', () => {
  test('a quantity above 9,999 is refused', async () => {
    await addEspresso();

    await expect(shop.services.cart.setLineQuantity(getFirstLineId(), 10_000)).rejects.toThrow(
      '1 to 9,999',
    );
  });

  test('a total above the maximum is refused', async () => {
    await shop.addAmount(9_999_999_999);

    await expect(shop.addAmount(1)).rejects.toThrow('too large');
  });

  test('a 501st line is refused', () => {
    const item = { productId: null, name: 'Item', unitPriceMinor: 1, taxRatePct: 0 };
    const sale = addCartItem(createDraftSale({ id: '1', staffId: 'tom', createdAt: '' }), item);
    const fullSale = editCart(sale, { lines: createRange(0, 500).map(() => sale.lines[0]!) });

    expect(() => addCartItem(fullSale, item)).toThrow('up to 500 lines');
  });
});

describe('open sales', () => {
  test('Save for later keeps the draft and empties the till', async () => {
    await addEspresso();

    await shop.services.cart.saveForLater();

    expect(shop.state).toMatchObject({
      cart: null,
      activeSales: [{ status: 'draft', totalMinor: 220 }],
    });
  });

  test('resuming a sale keeps the one that was at the till', async () => {
    await shop.addAmount(100);
    const savedSaleId = shop.cart.id;
    await shop.services.cart.saveForLater();
    await shop.addAmount(200);

    await shop.services.cart.resumeSale(savedSaleId);

    expect(shop.state).toMatchObject({
      cart: { totalMinor: 100 },
      activeSales: [{ totalMinor: 100 }, { totalMinor: 200 }],
    });
  });
});

describe('cancelling', () => {
  test('a draft is deleted', async () => {
    await addEspresso();
    const { id } = shop.cart;

    await shop.services.cart.cancelSale();

    await expect(shop.database.getSale(id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a sale with a payment attempt is voided and kept', async () => {
    await addEspresso();
    const { id } = await shop.chargeCard({ kind: 'busy' });

    await shop.services.cart.cancelSale();

    expect(await shop.database.getSale(id)).toMatchObject({ status: 'voided', receiptNo: null });
  });

  test('the cash of a part-paid sale is recorded as a cash refund', async () => {
    await shop.addAmount(500);
    const { id } = await shop.takeCash(200);

    await shop.services.cart.cancelSale();

    expect((await shop.database.getSale(id)).refunds).toMatchObject([
      {
        method: 'cash',
        purpose: 'repayment',
        amountMinor: 200,
        status: 'completed',
        ledgerId: '1',
      },
    ]);
  });

  test('a sale with card money on it stays active until a manager refunds it', async () => {
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'approve' }, 300);

    await shop.services.cart.cancelSale();

    expect(shop.state.activeSales).toMatchObject([{ status: 'voided', refunds: [] }]);
  });

  test('a cashier cannot void another open sale', async () => {
    await addEspresso();
    shop.signIn('tom');

    await expect(shop.services.cart.voidOpenSale(shop.cart.id)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
