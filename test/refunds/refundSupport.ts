import { listAttentionItems } from '../../src/domain/attention';
import type { Sale } from '../../src/domain/sale';
import type { SaleRefundRequest } from '../../src/services/refunds/RefundService';
import type { TestShop } from '../support/TestShop';

/** By default, refunds 200 of a sale that has no earlier refund. */
export function refundSale(shop: TestShop, sale: Sale, overrides: Partial<SaleRefundRequest> = {}) {
  return shop.services.refunds.refundSale({
    saleId: sale.id,
    selection: { mode: 'amount', amountMinor: 200 },
    reason: 'Wrong order',
    expectedRefundableMinor: sale.totalMinor,
    ...overrides,
  });
}

export function listAttentionKinds(shop: TestShop) {
  return listAttentionItems(shop.state.activeSales).map(({ kind }) => kind);
}
