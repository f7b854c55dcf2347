import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MINUTE_MS } from '../../src/domain/timestamp';
import { advanceTime, pressButton, renderSignedIn } from '../support/renderApp';
import { createTestShop, type TestShop } from '../support/TestShop';
import { getHeading, pressCharge, renderCart } from './paymentScreenSupport';

const WARNING_TITLE = 'The card was charged €5.00 after all';

async function chooseCashInstead() {
  await pressButton('Take cash instead');
  await pressButton('No approval shown');
}

describe('a cashier who takes cash instead', () => {
  let shop: TestShop;

  async function approveOriginalPayment() {
    shop.terminal.completeCheckout();
    await act(async () => shop.setOnline(true));
    await advanceTime(shop, MINUTE_MS);
  }

  beforeEach(async () => {
    shop = await renderCart('tom');
    await pressCharge(shop, { kind: 'drop_network', isHeld: true });
    await chooseCashInstead();
  });

  test('is warned on Cash of a late approval', async () => {
    expect(screen.queryByText(WARNING_TITLE)).toBeNull();
    await approveOriginalPayment();

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  test('hears the warning once', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await approveOriginalPayment();

    expect(announce.mock.calls.filter(([text]) => text.includes(WARNING_TITLE))).toHaveLength(1);
  });

  test('is warned on Sell of a late approval', async () => {
    await pressButton('Back');
    await approveOriginalPayment();

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  test('is warned on Receipt of a late approval', async () => {
    await pressButton('Take €5.00');
    await approveOriginalPayment();

    expect(screen.getByText(/^Tell the customer before they leave/)).toBeOnTheScreen();
  });

  test('is told why the sale refuses cards', async () => {
    await pressButton('Back');
    await approveOriginalPayment();

    expect(screen.getByText(/cash only, so a card can’t be charged twice/)).toBeOnTheScreen();
  });
});

describe('a manager with no shift who takes cash instead', () => {
  beforeEach(async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'drop_network', isHeld: true });
    await shop.database.transact((transaction) =>
      transaction.saveShift({ ...shop.state.openShifts[0]!, status: 'closed' }),
    );
    await renderSignedIn(shop);
    await pressButton('Skip for now');
    await chooseCashInstead();
    await pressButton('Take €5.00');
  });

  test('reaches Open shift from the error in one tap', async () => {
    await pressButton('Open shift');

    expect(getHeading('Start your shift')).toBeOnTheScreen();
  });

  test('returns to Cash without the error once the shift is open', async () => {
    await pressButton('Open shift');
    await pressButton('Open shift');

    expect(getHeading('Cash')).toBeOnTheScreen();
    expect(screen.queryByText('Open a shift first.')).toBeNull();
  });
});
