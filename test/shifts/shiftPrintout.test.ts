import { renderPrintoutText } from '../../src/documents/printoutText';
import { createShiftReportPrintout } from '../../src/documents/shiftReport';
import type { ShiftReport } from '../../src/domain/shiftReport';
import { createTestShop } from '../support/TestShop';
import { closeShift, createUnresolvedPayment, getXReport, refundAmount } from './shiftActions';

function renderLines(report: ShiftReport) {
  return renderPrintoutText(createShiftReportPrintout(report)).split('\n');
}

describe('the shift printout', () => {
  test('states the sales, tax and drawer of a closed shift', async () => {
    const shop = await createTestShop();
    await shop.addAmount(1210);
    await shop.chargeCard({ kind: 'approve', card: { cardBrand: 'visa' } });
    await refundAmount(shop, await shop.sellByCash(500), 200);

    expect(renderLines(await closeShift(shop, { countedCashMinor: 10250 }))).toEqual(
      expect.arrayContaining([
        '*** Z-REPORT 1 ***',
        'Joined by Tom Byrne, Aisha Khan',
        'First receipt: 1',
        'Last receipt: 2',
        'Before discounts: €17.10',
        'Gross (2 sales): €17.10',
        'Refunds (1): −€2.00',
        'Net sales: €15.10',
        'Visa (1): €12.10',
        'Maya Okafor (2): €17.10',
        'Tax at 21%: €2.62',
        'Expected cash: €103.00',
        'Difference (short): −€0.50',
        'Matches the terminal',
      ]),
    );
  });

  test('says that a cash-only shift had no card payments', async () => {
    const shop = await createTestShop();
    await shop.sellByCash(500);

    expect(renderLines(await closeShift(shop))).toEqual(
      expect.arrayContaining(['No card payments', 'The terminal has none for this shift.']),
    );
  });

  test('adds up the tax of several rates', async () => {
    const shop = await createTestShop();
    await shop.addAmount(1210, 21);
    await shop.addAmount(1100, 10);
    await shop.takeCash();

    expect(renderLines(await getXReport(shop))).toContain('Total tax: €3.10');
  });

  test('accounts for a sale that one shift began and the next finished', async () => {
    const shop = await createTestShop();
    await shop.addAmount(1000);
    await shop.takeCash(400);
    const firstReport = await closeShift(shop);
    await shop.services.shifts.openShift(0);
    await shop.chargeCard();

    expect(renderLines(firstReport)).toContain('For sales not finished here: €4.00');
    expect(renderLines(await closeShift(shop))).toContain('Taken in another shift: €4.00');
  });

  test('says that an X-report can still change', async () => {
    const lines = renderLines(await getXReport(await createTestShop()));

    expect(lines.at(-1)).toBe('The shift is still open. These figures can change.');
  });

  test('names what was unresolved and unchecked', async () => {
    const shop = await createTestShop();
    await createUnresolvedPayment(shop, 870);

    expect(renderLines(await closeShift(shop))).toEqual(
      expect.arrayContaining([
        'Card payment being checked: €8.70',
        'Couldn’t check with the terminal',
      ]),
    );
  });
});
