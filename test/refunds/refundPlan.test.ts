import { SeededRandom } from '../../dev/sampleShop/SeededRandom';
import { createRange } from '../../src/domain/collections';
import { groupByTaxRate } from '../../src/domain/pricing';
import {
  listRemainingByTaxRate,
  listReturnableItems,
  sumAmounts,
} from '../../src/domain/refundAmounts';
import { getRefundableMinor } from '../../src/domain/refundPlan';
import { listEffectiveRefunds, listTaxByRate, type Sale } from '../../src/domain/sale';
import { applyRefund, createPaidSale, failRefund, refundAmount, returnItem } from './refundedSales';

const TEN_EUROS = { priceMinor: 1000, taxRatePct: 21 };

const listAmounts = (sale: Sale) => sale.refunds.map(({ amountMinor }) => amountMinor);
const listParts = (sale: Sale) =>
  sale.refunds.map(({ method, amountMinor }) => [method, amountMinor]);

describe('a refund by amount', () => {
  test('reverses tax in proportion', () => {
    const sale = refundAmount(createPaidSale([{ priceMinor: 500, taxRatePct: 21 }]), 200);
    expect(sale.refunds[0]!.amountsByTaxRate).toEqual([
      { taxRatePct: 21, amountMinor: 200, taxMinor: 35 },
    ]);
  });

  test('is spread over the tax rates by what remains at each', () => {
    const sale = createPaidSale([
      { priceMinor: 2000, taxRatePct: 21 },
      { priceMinor: 1000, taxRatePct: 10 },
    ]);
    expect(refundAmount(sale, 300).refunds[0]!.amountsByTaxRate).toEqual([
      { taxRatePct: 21, amountMinor: 200, taxMinor: 35 },
      { taxRatePct: 10, amountMinor: 100, taxMinor: 9 },
    ]);
  });

  test('stores nothing per line', () => {
    expect(refundAmount(createPaidSale([TEN_EUROS, TEN_EUROS]), 300).refunds[0]!.items).toEqual([]);
  });

  test('is rejected above the remaining amount', () => {
    const sale = refundAmount(createPaidSale([{ priceMinor: 500, taxRatePct: 21 }]), 200);
    expect(() => refundAmount(sale, 301)).toThrow('You can refund up to €3.00.');
  });
});

describe('a refund by item', () => {
  test('deducts the item’s share of the sale discount', () => {
    const sale = createPaidSale(
      [
        { priceMinor: 2000, taxRatePct: 21 },
        { priceMinor: 1000, taxRatePct: 10 },
      ],
      { discountMinor: 500 },
    );
    expect(returnItem(sale, 1).refunds[0]!.amountsByTaxRate).toEqual([
      { taxRatePct: 10, amountMinor: 833, taxMinor: 76 },
    ]);
  });

  test('divides what remains of the line by the remaining quantity', () => {
    let sale = createPaidSale([{ priceMinor: 400, taxRatePct: 21, qty: 3, discountMinor: 200 }]);
    for (let count = 0; count < 3; count += 1) sale = returnItem(sale, 0);
    expect(listAmounts(sale)).toEqual([333, 334, 333]);
  });

  test('is rejected once every unit has been returned', () => {
    const sale = createPaidSale([{ priceMinor: 400, taxRatePct: 21, qty: 3, discountMinor: 200 }]);
    expect(() => returnItem(returnItem(sale, 0, 3), 0)).toThrow('nothing left to refund');
  });

  test('is rejected for more units than remain on the line', () => {
    const sale = returnItem(createPaidSale([TEN_EUROS, TEN_EUROS]), 0);
    expect(() => returnItem(sale, 0)).toThrow('more than is left to return');
  });

  test('is rejected for an item that was free', () => {
    const sale = createPaidSale([TEN_EUROS, { priceMinor: 0, taxRatePct: 21 }]);
    expect(() => returnItem(sale, 1)).toThrow('Nothing was paid');
  });

  test('lowers every unit equally after a refund by amount', () => {
    let sale = refundAmount(
      createPaidSale([{ ...TEN_EUROS, priceMinor: 500, qty: 2 }, TEN_EUROS]),
      1000,
    );
    for (const lineIndex of [0, 0, 1]) sale = returnItem(sale, lineIndex);
    expect(listAmounts(sale)).toEqual([1000, 250, 250, 500]);
  });

  test('never exceeds the item’s price after an earlier refund fails', () => {
    const sale = returnItem(refundAmount(createPaidSale([TEN_EUROS, TEN_EUROS]), 1000), 0);
    expect(listAmounts(returnItem(failRefund(sale, 0), 1)).at(-1)).toBe(1000);
  });

  test('releases its items when it fails', () => {
    const sale = failRefund(returnItem(createPaidSale([TEN_EUROS]), 0), 0);
    expect(listReturnableItems(sale)).toMatchObject([{ qty: 1, amountMinor: 1000 }]);
  });
});

describe('a split sale', () => {
  const sale = createPaidSale([TEN_EUROS], { cardMinor: 600 });

  test('refunds the card first', () => {
    expect(listParts(refundAmount(sale, 700))).toEqual([
      ['card', 600],
      ['cash', 100],
    ]);
  });

  test('refunds cash first on request', () => {
    expect(listParts(refundAmount(sale, 700, { firstMethod: 'cash' }))).toEqual([
      ['cash', 400],
      ['card', 300],
    ]);
  });

  test('excludes what was refunded outside the app', () => {
    const refundedSale = applyRefund(sale, { mode: 'full' }, { externalRefunds: { card: 250 } });
    expect(listParts(refundedSale)).toEqual([
      ['card', 350],
      ['cash', 400],
    ]);
  });
});

describe('over random refunds and failures', () => {
  function createRandomSale(random: SeededRandom) {
    const maxPriceMinor = random.pickItem([3, 50, 99_999]);
    const lines = createRange(0, random.getInteger(1, 6)).map(() => ({
      priceMinor: random.getInteger(1, maxPriceMinor),
      qty: random.getInteger(1, 5),
      taxRatePct: random.pickItem([0, 8.875, 21, 100]),
    }));
    return createPaidSale(lines, {
      discountMinor: random.getInteger(0, lines[0]!.priceMinor - 1),
      cardMinor: random.getInteger(0, 2 * maxPriceMinor),
    });
  }

  function applyRandomStep(sale: Sale, random: SeededRandom) {
    if (sale.refunds.length > 0 && random.hasOccurred(0.2))
      return failRefund(sale, random.getInteger(0, sale.refunds.length - 1));
    if (getRefundableMinor(sale) === 0) return sale;
    const items = listReturnableItems(sale).filter(
      ({ qty, amountMinor }) => qty > 0 && amountMinor >= qty,
    );
    if (items.length === 0 || random.hasOccurred(0.3))
      return refundAmount(sale, random.getInteger(1, Math.ceil(getRefundableMinor(sale) / 2)));
    const { lineId, qty } = random.pickItem(items);
    return applyRefund(sale, {
      mode: 'items',
      quantities: { [lineId]: random.getInteger(1, qty) },
    });
  }

  const histories = createRange(0, 400).map((seed) => {
    const random = new SeededRandom(seed);
    const states = [createRandomSale(random)];
    while (states.length < 12) states.push(applyRandomStep(states.at(-1)!, random));
    return states;
  });

  test('amounts and tax never exceed what remains at a rate', () => {
    const remainders = histories.flat().flatMap(listRemainingByTaxRate);
    expect(
      remainders.filter(({ amountMinor, taxMinor }) => taxMinor < 0 || amountMinor < taxMinor),
    ).toEqual([]);
  });

  test('no payment is refunded more than it paid', () => {
    const overRefundedPayments = histories
      .flat()
      .flatMap((sale) =>
        sale.payments.filter(
          ({ id, amountMinor }) =>
            sumAmounts(
              listEffectiveRefunds(sale, 'sale').filter(({ paymentId }) => paymentId === id),
            ) > amountMinor,
        ),
      );
    expect(overRefundedPayments).toEqual([]);
  });

  test('the amounts by tax rate of each refund sum to its amount', () => {
    const refunds = histories.flatMap((states) => states.at(-1)!.refunds);
    expect(
      refunds.filter((refund) => sumAmounts(refund.amountsByTaxRate) !== refund.amountMinor),
    ).toEqual([]);
  });

  test('refunding everything returns exactly the sale’s tax by rate', () => {
    for (const states of histories) {
      const lastState = states.at(-1)!;
      const sale =
        getRefundableMinor(lastState) > 0 ? applyRefund(lastState, { mode: 'full' }) : lastState;
      const refunded = listEffectiveRefunds(sale, 'sale').flatMap(
        (refund) => refund.amountsByTaxRate,
      );
      const expected = listTaxByRate(sale).filter(({ amountMinor }) => amountMinor > 0);
      expect(groupByTaxRate(refunded).filter(({ amountMinor }) => amountMinor > 0)).toEqual(
        expected,
      );
    }
  });
});
