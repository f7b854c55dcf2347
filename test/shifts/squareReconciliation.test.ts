import { getClosingFigures } from '../../src/domain/shiftReport';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { createSquareShop, type SquareShop } from '../payments/SquareShop';
import type { TerminalAction } from '../square/mock/MockTerminal';
import { getValue } from '../square/resultAssertions';
import { CHECKOUT_REQUEST } from '../square/squareHarness';

const MATCH = { differences: [], differenceCount: 0, uncheckedReason: null };

async function sellByCard(shop: SquareShop, action: TerminalAction = { type: 'approve' }) {
  await shop.startCardSale();
  await shop.playAction(action, 15_000);
  return shop.cart;
}

/** Advances the clock, because the lookups of the reconciliation can wait for a timer. */
async function closeShift({ services: { shifts }, state, clock }: SquareShop) {
  const shiftId = state.session!.shiftId!;
  const reviewedFigures = getClosingFigures(await shifts.getReport(shiftId));
  const zReport = shifts.closeShift({ shiftId, reviewedFigures, countedCashMinor: 0 });
  await clock.advanceBy(MINUTE_MS);
  return zReport;
}

async function reconcileShift(shop: SquareShop) {
  return (await closeShift(shop)).closing?.reconciliation;
}

describe('reconciliation through the Square adapter', () => {
  test.each<[string, TerminalAction]>([
    ['an approval', { type: 'approve' }],
    ['an approval with a tip', { type: 'approve', tipMinor: 100 }],
    ['a delayed capture', { type: 'approve', captureDelayMs: 4_000 }],
    ['a checkout that omits its payment', { type: 'approve', paymentIds: 'only_nonexistent' }],
    ['a checkout that the buyer cancelled', { type: 'buyer_cancel' }],
  ])('matches %s', async (_, action) => {
    const shop = await createSquareShop();
    await sellByCard(shop, action);

    expect(await reconcileShift(shop)).toEqual(MATCH);
  });

  test('matches when the search index is delayed', async () => {
    const shop = await createSquareShop({ searchVisibility: 'delayed' });
    await sellByCard(shop);

    expect(await reconcileShift(shop)).toEqual(MATCH);
  });

  test('matches a refunded payment', async () => {
    const shop = await createSquareShop();
    const { id: saleId } = await sellByCard(shop);
    await shop.services.refunds.refundSale({
      saleId,
      selection: { mode: 'full' },
      reason: 'Faulty',
      expectedRefundableMinor: 500,
    });
    await shop.clock.advanceBy(MINUTE_MS);

    expect(await closeShift(shop)).toMatchObject({
      totals: { refunds: { amountMinor: 500 } },
      outstandingCount: 0,
      closing: { reconciliation: MATCH },
    });
  });

  test('reports a charge that the app has no record of', async () => {
    const shop = await createSquareShop();
    await sellByCard(shop);
    const { terminalService } = shop.createDependencies();
    getValue(await terminalService.createCheckout({ ...CHECKOUT_REQUEST, amountMinor: 700 }));
    await shop.playAction({ type: 'approve' });

    expect(await reconcileShift(shop)).toMatchObject({
      differences: [{ recordedMinor: null, providerMinor: 700, terminalName: 'Front counter' }],
      uncheckedReason: null,
    });
  });

  test('does not report a match when Square is unreachable', async () => {
    const shop = await createSquareShop();
    await sellByCard(shop);
    shop.setOutage(true);

    expect((await reconcileShift(shop))?.uncheckedReason).toBe('offline');
  });
});
