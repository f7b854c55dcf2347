import { listAttentionItems } from '../../src/domain/attention';
import { listOpenSales } from '../../src/services/sales/openSales';
import { createUnresolvedPayment, getXReport, refundAmount } from '../shifts/shiftActions';
import { createTestShop } from '../support/TestShop';
import { listHistory, makeBackup, relinkAccount, replaceWithBackup } from './backupSupport';

test('an unresolved payment is abandoned and its sale voided', async () => {
  const shop = await createTestShop();
  await shop.sellByCash(300);
  const { id } = await createUnresolvedPayment(shop, 500);
  await replaceWithBackup(shop, await makeBackup(shop));
  expect((await shop.database.getSale(id)).payments).toMatchObject([
    { abandonment: { staffId: 'maya' } },
  ]);
  expect((await listHistory(shop)).map(({ status }) => status)).toEqual(['voided', 'paid']);
});

test('a payment approved on the old device after the backup is flagged as restored', async () => {
  const shop = await createTestShop();
  await createUnresolvedPayment(shop, 500);
  const backupText = await makeBackup(shop);
  await relinkAccount(shop);
  expect(shop.cart.status).toBe('paid');

  await replaceWithBackup(shop, backupText);
  await relinkAccount(shop);

  expect(listAttentionItems(shop.state.activeSales)).toMatchObject([
    { kind: 'money_owed', amountMinor: 500, payment: { isRestored: true } },
  ]);
});

test('a provisional cancellation is flagged as restored', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'buyer_cancels' });
  await shop.takeCash();
  await replaceWithBackup(shop, await makeBackup(shop));
  expect(shop.state.activeSales[0]?.payments[0]).toMatchObject({
    resolution: 'provisional',
    isRestored: true,
  });
});

test('the cash part of a voided sale stays in the drawer', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.takeCash(200);
  await shop.chargeCard({ kind: 'drop_network' });
  await replaceWithBackup(shop, await makeBackup(shop));
  expect((await getXReport(shop)).drawer.expectedMinor).toBe(10_200);
  expect(listAttentionItems(shop.state.activeSales)).toMatchObject([
    { kind: 'money_owed', amountMinor: 200, payment: { isRestored: true } },
    { kind: 'payment_abandoned', amountMinor: 300 },
  ]);
});

test('a refund that the provider never acknowledged is abandoned, not sent again', async () => {
  const shop = await createTestShop();
  const sale = await shop.sellByCard(500);
  shop.terminal.configure({ nextRefundOutcome: 'lose_response' });
  await refundAmount(shop, sale, 200);
  await shop.clock.advanceBy(0);
  await replaceWithBackup(shop, await makeBackup(shop));
  const refundPayment = jest.spyOn(shop.terminal, 'refundPayment');

  await relinkAccount(shop);

  expect(refundPayment).not.toHaveBeenCalled();
  expect((await shop.database.getSale(sale.id)).refunds).toMatchObject([
    { abandonment: { reason: 'Restored from a backup' } },
  ]);
});

test('a refund that the provider acknowledged is followed to its result', async () => {
  const shop = await createTestShop();
  const sale = await shop.sellByCard(500);
  shop.terminal.configure({ nextRefundOutcome: 'stay_pending' });
  await refundAmount(shop, sale, 200);
  await shop.clock.advanceBy(0);
  await replaceWithBackup(shop, await makeBackup(shop));
  shop.terminal.settlePendingRefunds('completed');

  await relinkAccount(shop);

  expect((await shop.database.getSale(sale.id)).refunds).toMatchObject([
    { status: 'completed', abandonment: null },
  ]);
});

test('the cart returns as an open sale, not at the till', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await replaceWithBackup(shop, await makeBackup(shop));
  expect(shop.state.cart).toBeNull();
  expect(listOpenSales(shop.state)).toMatchObject([{ status: 'draft', totalMinor: 500 }]);
});

test('an emptied cart does not return as an open sale', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.services.cart.setLineQuantity(shop.cart.lines[0]!.id, 0);
  await replaceWithBackup(shop, await makeBackup(shop));
  expect(listOpenSales(shop.state)).toEqual([]);
});
