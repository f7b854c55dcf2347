import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  queryButton,
  renderSignedIn,
  selectOption,
} from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

function listPaymentHeadings() {
  return screen.queryAllByRole('heading', { name: 'Payment', includeHiddenElements: true });
}

test('opens Payment once when the terminal rejects the charge at once', async () => {
  const shop = await createTestShop();
  shop.terminal.setNextOutcome({ kind: 'busy' });
  await renderSignedIn(shop);
  await pressButton(/^Espresso/);
  await pressButton('Charge €2.20');
  await advanceTime(shop, 0);

  expect(queryButton('Change terminal')).toBeOnTheScreen();
  expect(listPaymentHeadings()).toHaveLength(1);
});

test('returns to Payment after a restart during a card payment', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'hold' });
  await renderSignedIn(shop);

  expect(listPaymentHeadings()).toHaveLength(1);
});

test('returns to Receipt after a restart with a paid cart', async () => {
  const shop = await createTestShop();
  await shop.sellByCash(500);
  await renderSignedIn(shop);
  await pressButton('New sale');

  expect(screen.getByText('Add an item to start a sale')).toBeOnTheScreen();
});

test('charges the terminal that was chosen in the header', async () => {
  const shop = await createTestShop();
  await renderSignedIn(shop, 'tom');
  await pressButton('Terminal: Front counter, online');
  await selectOption(/Terrace/);
  await pressButton(/^Espresso/);
  await pressButton('Charge €2.20');

  await shop.restart();
  expect(shop.latestPayment.terminalId).toBe('terminal-2');
});

test('offers another terminal when an earlier payment holds the default one', async () => {
  const shop = await createTestShop();
  shop.terminal.configure({ cancelMode: 'never_finishes' });
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'hold' });
  await shop.services.unresolvedPayments.serveNextCustomer();
  await renderSignedIn(shop);
  await pressButton(/^Espresso/);
  await pressButton('Charge €2.20');
  expect(screen.getByText(/^Front counter may still be showing/)).toBeOnTheScreen();
  await selectOption(/Terrace/);
  await advanceTime(shop, 0);

  await shop.restart();
  expect(shop.latestPayment).toMatchObject({ terminalId: 'terminal-2', amountMinor: 220 });
});

test('completes a sale whose total is zero without a payment', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.services.cart.setSaleDiscount({ kind: 'percent', percent: 100 });
  const saleId = shop.cart.id;
  await renderSignedIn(shop);
  await pressButton('Complete sale');
  await pressButton('New sale');

  await shop.restart();
  expect(await shop.database.getSale(saleId)).toMatchObject({ status: 'paid', payments: [] });
});

test.each(['Charge €2.20', 'Cash'])(
  '"%s" asks a manager with no shift to open one',
  async (name) => {
    const shop = await createTestShop();
    await shop.database.transact((transaction) =>
      transaction.saveShift({ ...shop.state.openShifts[0]!, status: 'closed' }),
    );
    await renderSignedIn(shop);
    await pressButton('Skip for now');
    await pressButton(/^Espresso/);
    await pressButton(name);

    expect(queryButton('Open shift')).toBeOnTheScreen();
  },
);
