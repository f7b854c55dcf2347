import { getOwedOnOriginalMinor } from '../../src/domain/sale';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;

function getOwedMinorAtTill() {
  return getOwedOnOriginalMinor(shop.cart, shop.state.activeSales);
}

async function approveOriginalPayment() {
  shop.terminal.completeCheckout();
  shop.setOnline(true);
  await shop.clock.advanceBy(MINUTE_MS);
}

beforeEach(async () => {
  shop = await createTestShop();
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'drop_network', isHeld: true });
  await shop.services.unresolvedPayments.takeCashInstead();
});

describe('the amount owed on the original of a cash-only sale', () => {
  test('is zero while the card payment is unresolved', () => {
    expect(getOwedMinorAtTill()).toBe(0);
  });

  test('is the card amount after a late approval', async () => {
    await approveOriginalPayment();

    expect(getOwedMinorAtTill()).toBe(500);
  });

  test('does not apply to the next sale', async () => {
    await approveOriginalPayment();
    await shop.takeCash();
    await shop.sellByCash(200);

    expect(getOwedMinorAtTill()).toBe(0);
  });
});
