import { getClosingFigures } from '../../src/domain/shiftReport';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { createServices, startServices } from '../../src/services/createServices';
import { seedSquareShop } from '../payments/seedSquareShop';
import type { TerminalAction } from '../square/mock/MockTerminal';
import { createHarness } from '../square/squareHarness';
import { createTestPlatform } from '../support/createTestPlatform';

const MATCH = { differences: [], differenceCount: 0, uncheckedReason: null };

/** The real services and the Square adapter on the mock, with a manager in an open shift. */
async function createSquareShop(behaviours?: Parameters<typeof createHarness>[0]) {
  const harness = createHarness(behaviours);
  const { clock, mock, service: terminalService } = harness;
  const dependencies = { ...createTestPlatform({ clock }), terminalService };
  await seedSquareShop(dependencies);
  const services = createServices(dependencies);
  await startServices(services);
  const { store } = services.context;
  store.setState({ session: { staffId: 'maya', shiftId: null } });
  const { id: shiftId } = await services.shifts.openShift(0);

  async function sellByCard(amountMinor: number, action: TerminalAction = { type: 'approve' }) {
    mock.terminal.scriptCheckout = () => [
      { afterMs: 0, type: 'show' },
      { afterMs: 1_000, ...action },
    ];
    await services.cart.addCustomAmount({ amountMinor, taxRatePct: 21 });
    await services.tender.chargeCard({});
    await clock.advanceBy(15_000);
    mock.terminal.scriptCheckout = () => [{ afterMs: 0, type: 'show' }];
    return store.getState().cart!;
  }

  async function closeShift() {
    const reviewedFigures = getClosingFigures(await services.shifts.getReport(shiftId));
    const zReport = services.shifts.closeShift({ shiftId, reviewedFigures, countedCashMinor: 0 });
    await clock.advanceBy(MINUTE_MS);
    return zReport;
  }

  const reconcile = async () => (await closeShift()).closing?.reconciliation;
  return { ...harness, services, sellByCard, closeShift, reconcile };
}

describe('reconciliation through the Square adapter', () => {
  it.each<[string, TerminalAction]>([
    ['an approval', { type: 'approve' }],
    ['an approval with a tip', { type: 'approve', tipMinor: 100 }],
    ['a delayed capture', { type: 'approve', captureDelayMs: 4_000 }],
    ['a checkout that omits its payment', { type: 'approve', paymentIds: 'only_nonexistent' }],
    ['a checkout that the buyer cancelled', { type: 'buyer_cancel' }],
  ])('matches %s', async (_, action) => {
    const shop = await createSquareShop();
    await shop.sellByCard(500, action);

    expect(await shop.reconcile()).toEqual(MATCH);
  });

  it('matches while the search lags behind the checkouts', async () => {
    const shop = await createSquareShop({ searchVisibility: 'delayed' });
    await shop.sellByCard(500);

    expect(await shop.reconcile()).toEqual(MATCH);
  });

  it('matches a refunded payment', async () => {
    const shop = await createSquareShop();
    const { id: saleId } = await shop.sellByCard(500);
    await shop.services.refunds.refundSale({
      saleId,
      selection: { mode: 'full' },
      reason: 'Faulty',
      expectedRefundableMinor: 500,
    });
    await shop.clock.advanceBy(MINUTE_MS);

    expect(await shop.closeShift()).toMatchObject({
      totals: { refunds: { amountMinor: 500 } },
      outstandingCount: 0,
      closing: { reconciliation: MATCH },
    });
  });

  it('reports a charge that the app has no record of', async () => {
    const shop = await createSquareShop();
    await shop.sellByCard(700);
    await shop.takePayment();

    expect(await shop.reconcile()).toMatchObject({
      differences: [{ recordedMinor: null, providerMinor: 500, terminalName: 'Front counter' }],
      uncheckedReason: null,
    });
  });

  it('does not claim a match when Square is unreachable', async () => {
    const shop = await createSquareShop();
    await shop.sellByCard(500);
    shop.mock.chooseFault = () => ({ type: 'lose_request' });

    expect((await shop.reconcile())?.uncheckedReason).toBe('offline');
  });
});
