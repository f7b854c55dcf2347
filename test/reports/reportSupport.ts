import Papa from 'papaparse';

import type { DayRange } from '../../src/domain/dayRange';
import type { RefundSelection } from '../../src/domain/refundPlan';
import type { ReportCsvKind } from '../../src/services/reports/ReportExportService';
import type { TestShop } from '../support/TestShop';

export function createSingleDayRange(day: string): DayRange {
  return { firstDay: day, lastDay: day };
}

/** Also signs the manager in again, because a jump of the clock locks the app. */
export function setTime(shop: TestShop, isoTime: string) {
  shop.clock.setEpochMs(Date.parse(isoTime));
  shop.signIn('maya');
}

/** Also waits for the provider to settle a card refund. */
export async function completeRefund(
  shop: TestShop,
  saleId: string,
  selection: RefundSelection,
  reason = 'Faulty',
) {
  const { refunds } = shop.services;
  const { refundableMinor } = await refunds.getRefundQuote(saleId);
  await refunds.refundSale({ saleId, selection, reason, expectedRefundableMinor: refundableMinor });
  await shop.clock.advanceBy(10_000);
}

export function parseCsv(csvText: string) {
  const { data, errors } = Papa.parse<Record<string, string>>(csvText, {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

export async function exportCsvRows(shop: TestShop, kind: ReportCsvKind, range: DayRange) {
  await shop.services.reportExports.shareCsv(kind, range);
  return parseCsv(shop.platform.sharing.items.at(-1)!.content);
}
