import { AppError } from './AppError';
import { getRefundableMinor, type ExternalRefunds } from './refundPlan';
import type { Sale } from './sale';

/** In characters of JSON. With 500 lines, the sale still fits the size limit of one stored value. */
const MAX_REFUNDS_LENGTH = 160_000;
/** Partial refunds stop earlier, which leaves capacity to refund the rest in full. */
const MAX_PARTIAL_REFUNDS_LENGTH = 80_000;

/** Throws if `sale`, which includes its new refunds, holds more refunds than can be stored. */
export function assertRefundCapacity(sale: Sale, externalRefunds: ExternalRefunds): void {
  const refundsLength = JSON.stringify(sale.refunds).length;
  if (refundsLength > MAX_REFUNDS_LENGTH) {
    throw new AppError(
      'conflict',
      'This sale can’t hold any more refunds. Refund the customer another way.',
    );
  }
  const isPartial =
    sale.refunds.at(-1)?.purpose === 'sale' && getRefundableMinor(sale, externalRefunds) > 0;
  if (isPartial && refundsLength > MAX_PARTIAL_REFUNDS_LENGTH) {
    throw new AppError(
      'conflict',
      'This sale has too many separate refunds. You can still refund the rest in full.',
    );
  }
}
