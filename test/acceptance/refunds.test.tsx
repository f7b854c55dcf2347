import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  pressButton,
  renderSignedIn,
  selectOption,
} from '../support/renderApp';
import { createTestShop, type SampleStaffId } from '../support/TestShop';

async function openFirstReceipt() {
  await pressButton('Menu');
  await pressButton(/Sales history/);
  await pressButton(/#1 ·/);
}

async function openCardSale(staffId: SampleStaffId) {
  const shop = await createTestShop();
  const sale = await shop.sellByCard(500);
  shop.services.cart.startNextSale();
  await shop.clock.advanceBy(0);
  await renderSignedIn(shop, staffId);
  await openFirstReceipt();
  return { shop, sale };
}

async function enterRefundAmount(digits: string) {
  await pressButton('Refund');
  await selectOption('Amount');
  await fillField('Amount to refund', digits);
  await selectOption('Wrong order');
}

test('a refund of 2.00 leaves a sale of 5.00 partially refunded, and 3.01 is then rejected', async () => {
  const { shop, sale } = await openCardSale('maya');
  await enterRefundAmount('200');
  await pressButton('Refund €2.00');
  await pressButton('Confirm refund');
  await advanceTime(shop, 10_000);
  expect(await screen.findByText('Refund complete')).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByText('Part refunded')).toBeOnTheScreen();

  await enterRefundAmount('301');
  expect(screen.getByRole('alert', { name: 'You can refund up to €3.00.' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refund' })).toBeDisabled();
  expect(await shop.database.getSale(sale.id)).toMatchObject({
    status: 'partially_refunded',
    refunds: [{ amountMinor: 200, status: 'completed' }],
  });
});

test('a cashier who presses Refund is refused', async () => {
  await openCardSale('tom');
  await pressButton('Refund');
  expect(await screen.findByText('Managers only')).toBeOnTheScreen();
});

test('a receipt shared from the history is marked as a copy', async () => {
  const { shop } = await openCardSale('tom');
  await pressButton('Text');
  expect(shop.platform.sharing.items).toMatchObject([{ content: expect.stringContaining('COPY') }]);
});

test('a manager sees an overpayment on the Sell screen', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'approve', amountMinor: 650 });
  shop.services.cart.startNextSale();
  await shop.clock.advanceBy(0);
  await renderSignedIn(shop);
  expect(await screen.findByText('1 customer is owed money')).toBeOnTheScreen();
});

test('with two drawers open, a cash refund comes from the one that the manager chooses', async () => {
  const shop = await createTestShop();
  const sale = await shop.sellByCash(500);
  shop.services.cart.startNextSale();
  const shiftId = await shop.database.transact((transaction) => {
    const id = transaction.takeShiftId();
    transaction.saveShift({ ...shop.state.openShifts[0]!, id, staffId: 'tom', joinedStaffIds: [] });
    return id;
  });
  await renderSignedIn(shop);
  await openFirstReceipt();
  await enterRefundAmount('200');
  await pressButton(/Pay the cash from/);
  await selectOption(/Tom.*drawer/);
  await pressButton('Refund €2.00');
  await pressButton('Confirm refund');
  await screen.findByText('Refund complete');
  expect((await shop.database.getSale(sale.id)).refunds).toMatchObject([{ ledgerId: shiftId }]);
});
