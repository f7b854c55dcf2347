import type { Sale } from '../../src/domain/sale';
import { getClosingFigures } from '../../src/domain/shiftReport';
import { refundSale } from '../refunds/refundSupport';
import { createTestShop, type TestShop } from '../support/TestShop';

function getShiftId(shop: TestShop) {
  return shop.state.session!.shiftId!;
}

export function getXReport(shop: TestShop) {
  return shop.services.shifts.getReport(getShiftId(shop));
}

/** Closes with the current figures. By default the count is exact. */
export async function closeShift(
  shop: TestShop,
  options: { countedCashMinor?: number; shiftId?: string } = {},
) {
  const { shifts } = shop.services;
  const { shiftId = getShiftId(shop) } = options;
  const reviewedFigures = getClosingFigures(await shifts.getReport(shiftId));
  const { countedCashMinor = reviewedFigures.expectedCashMinor } = options;
  return shifts.closeShift({ shiftId, countedCashMinor, reviewedFigures });
}

/** `maya` is alone in shift 2, which has the given float. Shift 1 is closed as Z-report 1. */
export async function createShopWithFloat(openingCashMinor: number) {
  const shop = await createTestShop();
  await closeShift(shop);
  await shop.services.shifts.openShift(openingCashMinor);
  return shop;
}

export function refundAmount(shop: TestShop, sale: Sale, amountMinor: number) {
  return refundSale(shop, sale, { selection: { mode: 'amount', amountMinor } });
}

/** Leaves the shop offline, with a card payment that the provider approves but cannot report. */
export async function createUnresolvedPayment(shop: TestShop, amountMinor: number) {
  await shop.addAmount(amountMinor);
  return shop.chargeCard({ kind: 'drop_network' });
}
