import { renderPrintoutHtml } from '../../src/documents/printoutHtml';
import { renderPrintoutText } from '../../src/documents/printoutText';
import { createReceipt } from '../../src/documents/receipt';
import { createRefund } from '../../src/domain/refund';
import type { Sale } from '../../src/domain/sale';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await createTestShop();
});

function createPrintout(sale: Sale, isCopy = false) {
  return createReceipt({ sale, business: shop.state.business!, staffName: 'Maya Okafor', isCopy });
}

function renderText(sale: Sale, isCopy = false) {
  return renderPrintoutText(createPrintout(sale, isCopy));
}

async function createRefundedSale(status: 'completed' | 'failed'): Promise<Sale> {
  const sale = await shop.sellByCash(500);
  const refund = createRefund(sale.payments[0]!, {
    id: 'refund-1',
    groupId: 'group-1',
    idempotencyKey: 'key-1',
    purpose: 'sale',
    amountMinor: 200,
    reason: 'Faulty',
    staffId: 'maya',
    ledgerId: 'shift-1',
    createdAt: sale.createdAt,
  });
  return { ...sale, refunds: [{ ...refund, status }] };
}

test('lists the card’s brand, last 4 digits, entry mode, auth code and chip application', async () => {
  await shop.addAmount(500);
  const sale = await shop.chargeCard({
    kind: 'approve',
    card: {
      cardBrand: 'visa',
      cardType: 'debit',
      last4: '0042',
      entryMode: 'chip',
      authCode: 'A1B2C3',
      applicationName: 'VISA DEBIT',
      applicationId: 'A0000000031010',
    },
  });

  expect(renderText(sale)).toContain(
    [
      'Visa debit •••• 0042: €5.00',
      '  Entry: Chip',
      '  Auth code: A1B2C3',
      '  Application: VISA DEBIT',
      '  AID: A0000000031010',
    ].join('\n'),
  );
});

test('lists the cash received and the change', async () => {
  await shop.addAmount(1340);
  expect(renderText(await shop.takeCash(2000))).toContain(
    'Cash: €13.40\n  Received: €20.00\n  Change: €6.60',
  );
});

test('omits a card attempt that took no money', async () => {
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'busy' });
  expect(renderText(await shop.takeCash())).not.toContain('Entry');
});

test('lists tax by rate after the sale discount', async () => {
  await shop.addAmount(2420, 21);
  await shop.addAmount(2200, 10);
  await shop.services.cart.setSaleDiscount({ kind: 'percent', percent: 50 });

  const text = renderText(await shop.takeCash());

  expect(text).toContain('Subtotal: €46.20\nDiscount (50%): −€23.10\nTotal: €23.10');
  expect(text).toContain('21% on €10.00: €2.10\n10% on €10.00: €1.00');
});

test('ends with the shop’s footer', async () => {
  expect(renderText(await shop.sellByCash(500))).toMatch(/Thank you\. See you again soon!$/);
});

test('stamps a copy and lists its refunds', async () => {
  const text = renderText(await createRefundedSale('completed'), true);
  expect(text).toContain('*** COPY ***');
  expect(text).toContain('Refunded in cash: −€2.00');
});

test('omits a failed refund from a copy', async () => {
  expect(renderText(await createRefundedSale('failed'), true)).not.toContain('Refund');
});

test('escapes an item name in HTML', async () => {
  await shop.services.cart.addCustomAmount({ amountMinor: 500, taxRatePct: 0, name: '<b>Tea</b>' });
  const html = renderPrintoutHtml(createPrintout(await shop.takeCash()));
  expect(html).toContain('&lt;b&gt;Tea&lt;/b&gt;');
});
