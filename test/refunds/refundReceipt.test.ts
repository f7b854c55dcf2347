import { renderPrintoutText } from '../../src/documents/printoutText';
import { createRefundReceipt } from '../../src/documents/refundReceipt';
import { createBusiness } from '../../src/domain/business';
import type { Sale } from '../../src/domain/sale';
import { createPaidSale, failRefund, returnItem } from './refundedSales';

const business = createBusiness({
  id: 'shop',
  name: 'Corner Shop',
  currency: 'EUR',
  defaultTaxRatePct: 21,
  carryOverLedgerId: 'carry-over',
  createdAt: '2027-01-01T09:00:00.000+00:00',
});
const splitRefundSale = returnItem(
  createPaidSale([{ priceMinor: 1210, taxRatePct: 21, qty: 2 }], { cardMinor: 1000 }),
  0,
);

function renderText(sale: Sale, isCopy = false) {
  return renderPrintoutText(
    createRefundReceipt({ sale, groupId: '0', business, staffName: 'Maya Okafor', isCopy }),
  );
}

test('names the original receipt', () => {
  expect(renderText(splitRefundSale)).toContain('Original sale\nReceipt 1042: 15 Jan 2027, 10:00');
});

test('lists the returned items', () => {
  expect(renderText(splitRefundSale)).toContain('1 × Item 0: €12.10');
});

test('sums the tax of all parts', () => {
  expect(renderText(splitRefundSale)).toContain('21% on €10.00: €2.10');
});

test('says that a card refund is still pending', () => {
  expect(renderText(splitRefundSale)).toContain('Pending');
});

test('omits a part that failed from the total', () => {
  expect(renderText(failRefund(splitRefundSale, 0))).toContain('Total refund: €2.10');
});

test('stamps a copy', () => {
  expect(renderText(splitRefundSale, true)).toContain('REFUND COPY');
});
