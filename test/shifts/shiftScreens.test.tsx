import { screen } from '@testing-library/react-native';

import { IDLE_TIMEOUT_MS } from '../../src/domain/pinPolicy';
import { DAY_MS } from '../../src/domain/timestamp';
import {
  advanceTime,
  fillField,
  pressButton,
  queryButton,
  renderSignedIn,
  signIn,
} from '../support/renderApp';
import { createTestShop, type TestShop } from '../support/TestShop';
import { closeShift, createShopWithFloat } from './shiftActions';

async function openFromMenu(buttonName: string | RegExp) {
  await pressButton('Menu');
  await pressButton(buttonName);
}

async function readOpenShift(shop: TestShop) {
  await shop.restart();
  return shop.state.openShifts[0]!;
}

describe('a pay-out from a drawer with €49.00', () => {
  async function submitPayOut(digits: string) {
    const shop = await createShopWithFloat(4900);
    await renderSignedIn(shop);
    await openFromMenu('Cash in / out');
    await fillField('Amount', digits);
    await fillField('Reason', 'Bank deposit');
    await pressButton('Record cash out');
    return shop;
  }

  test('needs no confirmation up to the expected cash', async () => {
    const shop = await submitPayOut('4900');

    expect((await readOpenShift(shop)).cashMovements).toMatchObject([{ amountMinor: 4900 }]);
  });

  test('is not recorded above the expected cash when the confirmation is cancelled', async () => {
    const shop = await submitPayOut('4901');
    await pressButton('Change amount');

    expect((await readOpenShift(shop)).cashMovements).toEqual([]);
  });

  test('is recorded above the expected cash once confirmed', async () => {
    const shop = await submitPayOut('99900');
    await pressButton('Pay out anyway');

    expect((await readOpenShift(shop)).cashMovements).toMatchObject([{ amountMinor: 99900 }]);
  });
});

describe('Close shift', () => {
  async function renderCloseShift(shop: TestShop) {
    await renderSignedIn(shop, 'tom');
    await openFromMenu('Close shift');
    await screen.findByLabelText('Counted cash');
  }

  test('keeps the count through an idle lock', async () => {
    const shop = await createTestShop();
    await renderCloseShift(shop);
    await fillField('Counted cash', '1234');
    await advanceTime(shop, IDLE_TIMEOUT_MS);
    await signIn(shop, 'tom');
    await openFromMenu('Close shift');

    expect(await screen.findByLabelText('Counted cash')).toHaveDisplayValue('€12.34');
  });

  test('does not keep a discarded count', async () => {
    await renderCloseShift(await createTestShop());
    await fillField('Counted cash', '1234');
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton('Close shift');

    expect(await screen.findByLabelText('Counted cash')).toHaveDisplayValue('');
  });

  test('warns about an unpaid cart', async () => {
    const shop = await createTestShop();
    await shop.addAmount(750);
    await renderCloseShift(shop);

    expect(screen.getByText('The cart has €7.50 unpaid')).toBeOnTheScreen();
  });

  test('has no cart warning when the cart is empty', async () => {
    await renderCloseShift(await createTestShop());

    expect(screen.queryByText(/^The cart has/)).toBeNull();
  });

  test('explains a repaid overpayment beside the totals', async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    const sale = await shop.chargeCard({ kind: 'approve', amountMinor: 650 });
    await shop.services.refunds.repayPayment(sale.id, sale.payments[0]!.id);
    shop.services.cart.startNextSale();
    await shop.clock.advanceBy(0);
    await renderCloseShift(shop);

    expect(screen.getByText(/^€1.50 was paid back for overpayments/)).toBeOnTheScreen();
  });

  test('tells a cashier to ask a manager for an overdue backup', async () => {
    const shop = await createTestShop();
    shop.clock.setEpochMs(shop.clock.getEpochMs() + 8 * DAY_MS);
    await renderCloseShift(shop);
    await fillField('Counted cash', '10000');
    await pressButton('Close shift');

    expect(await screen.findByText(/Ask a manager to back up/)).toBeOnTheScreen();
    expect(queryButton('Back up now')).toBeNull();
  });
});

test.each([
  ['Join shift', ['tom']],
  ['Cancel', []],
])('"%s" in the join confirmation stores joinedStaffIds %j', async (buttonName, expectedIds) => {
  const shop = await createShopWithFloat(0);
  await renderSignedIn(shop, 'tom');
  await pressButton(/Join Maya’s shift/);
  await pressButton(buttonName);

  expect((await readOpenShift(shop)).joinedStaffIds).toEqual(expectedIds);
});

describe('the list of closed shifts', () => {
  test('is ordered by Z-report number when a later shift closed first', async () => {
    const shop = await createShopWithFloat(0);
    shop.signIn('tom');
    await shop.services.shifts.openShift(0);
    await closeShift(shop);
    shop.signIn('maya');
    await closeShift(shop, { shiftId: '2' });
    await renderSignedIn(shop);
    await pressButton(/^Skip/);
    await openFromMenu(/^Shifts/);

    const subtitles = await screen.findAllByText(/^Z-report \d/);
    expect(subtitles.map(({ props }) => props.children)).toEqual([
      'Z-report 3 · Maya',
      'Z-report 2 · Tom',
      'Z-report 1 · Maya',
    ]);
  });

  test('shows the closing time', async () => {
    const shop = await createTestShop();
    shop.clock.setEpochMs(Date.parse('2027-01-15T18:10:00Z'));
    await closeShift(shop);
    await renderSignedIn(shop);
    await pressButton(/^Skip/);
    await openFromMenu(/^Shifts/);

    expect(await screen.findByText('Today, 18:10')).toBeOnTheScreen();
  });
});
