import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { MINUTE_MS } from '../../src/domain/timestamp';
import {
  advanceTime,
  pressButton,
  renderSignedIn,
  selectOption,
  signIn,
} from '../support/renderApp';
import { CARD_PAYMENT_DURATION_MS } from '../support/TestShop';
import {
  DECLINE,
  getHeading,
  pressCharge,
  readStoredState,
  renderCart,
} from './paymentScreenSupport';

afterEach(() => jest.restoreAllMocks());

describe('while a payment is in progress', () => {
  test('ignores the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'hold' });
    const [, handleBackPress] = addListener.mock.calls.at(-1)!;
    const acquireWakeLock = jest.spyOn(shop.platform.wakeLock, 'acquire');

    act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(getHeading('Waiting for card')).toBeOnTheScreen();
    // Sell reopens Payment after a pop, and a new mount would acquire the wake lock again.
    expect(acquireWakeLock).not.toHaveBeenCalled();
  });

  test('holds the wake lock until the screen closes', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'hold' });
    expect(shop.platform.wakeLock.heldCount).toBe(1);

    await pressButton('Cancel');

    expect(shop.platform.wakeLock.heldCount).toBe(0);
  });

  test('does not present a failed lookup as a check', async () => {
    const shop = await renderCart();

    await pressCharge(shop, { kind: 'drop_network', isHeld: true });

    expect(screen.getByText(/last tried/)).toBeOnTheScreen();
  });

  test('returns to the payment after a restart', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'hold' });

    screen.unmount();
    await renderSignedIn(shop);

    expect(getHeading('Waiting for card')).toBeOnTheScreen();
  });

  test('returns to the payment after the idle lock', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'drop_network', isHeld: true });

    await advanceTime(shop, 6 * MINUTE_MS);
    await signIn(shop, 'tom');

    expect(getHeading('Checking with terminal…')).toBeOnTheScreen();
  });
});

describe('after a decline', () => {
  test('announces the reason and plays the error haptic', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const shop = await renderCart();

    await pressCharge(shop, DECLINE);

    expect(announce).toHaveBeenLastCalledWith('Declined. Insufficient funds. Nothing was charged.');
    expect(shop.platform.haptics.played.at(-1)).toBe('error');
  });

  test('opens Cash once the terminal confirms the cancellation', async () => {
    const shop = await renderCart();
    await pressCharge(shop, DECLINE);

    await pressButton('Cash');
    await pressButton('Take €5.00');

    expect((await readStoredState(shop)).cart?.payments).toMatchObject([
      { status: 'declined', resolution: 'final' },
      { method: 'cash' },
    ]);
  });

  test('keeps Cash closed while the cancellation is unconfirmed', async () => {
    const shop = await renderCart();
    shop.terminal.configure({ cancelMode: 'never_finishes' });
    await pressCharge(shop, DECLINE);

    await pressButton('Cash');

    expect(getHeading('Cancelling…')).toBeOnTheScreen();
  });

  test('shows the approval instead of Cash when the cancellation loses to the card', async () => {
    const shop = await renderCart();
    shop.terminal.configure({ cancelMode: 'card_wins' });
    await pressCharge(shop, DECLINE);

    await pressButton('Cash');
    await advanceTime(shop, CARD_PAYMENT_DURATION_MS);

    expect(getHeading('Paid before it was cancelled')).toBeOnTheScreen();
  });

  test('charges once, on the chosen terminal, after Change terminal', async () => {
    const shop = await renderCart();
    await pressCharge(shop, DECLINE);

    await pressButton('Change terminal');
    await selectOption(/Terrace/);
    await advanceTime(shop, CARD_PAYMENT_DURATION_MS);

    expect(shop.terminal.listCharges()).toMatchObject([{ terminalId: 'sample-device-2' }]);
  });

  test('does not charge the chosen terminal when the cancellation is confirmed late', async () => {
    const shop = await renderCart();
    await pressCharge(shop, DECLINE);
    await pressButton('Change terminal');
    shop.terminal.setNetworkAvailable(false);
    await selectOption(/Terrace/);
    expect(getHeading('Checking with terminal…')).toBeOnTheScreen();

    shop.terminal.setNetworkAvailable(true);
    await pressButton('Check now');
    await advanceTime(shop, CARD_PAYMENT_DURATION_MS);

    expect(getHeading('Declined')).toBeOnTheScreen();
    expect(shop.terminal.listCharges()).toEqual([]);
  });
});

describe('after the checkout has closed', () => {
  test('shows a notice on Sell when the checkout expired while the app was locked', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'hold' });
    await advanceTime(shop, 6 * MINUTE_MS);

    await signIn(shop, 'maya');

    expect(await screen.findByText('The last card payment didn’t go through.')).toBeOnTheScreen();
  });

  test('sends a new idempotency key on Retry', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'buyer_cancels' });

    await pressButton('Retry');

    expect(new Set(shop.terminal.getReceivedIdempotencyKeys()).size).toBe(2);
  });

  test('shows no error when Retry finds that the card was approved', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'buyer_cancels' });
    shop.terminal.completeCheckout();

    await pressButton('Retry');

    expect(getHeading('Approved')).toBeOnTheScreen();
    expect(screen.queryByText('This sale is already paid.')).toBeNull();
  });

  test('offers another terminal when the first is busy', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'busy' });
    expect(screen.getByText(/busy/)).toBeOnTheScreen();

    await pressButton('Change terminal');
    await selectOption(/Terrace/);
    await advanceTime(shop, 1_000);

    expect(getHeading('Waiting for card')).toBeOnTheScreen();
  });
});

describe('exits from an unresolved payment', () => {
  test('unblocks the till when a cancellation never finishes', async () => {
    const shop = await renderCart();
    shop.terminal.configure({ cancelMode: 'never_finishes' });
    await pressCharge(shop, { kind: 'hold' });
    await pressButton('Cancel');
    await advanceTime(shop, 20_000);

    await pressButton('Serve next customer');
    await pressButton('It’s clear');

    expect(getHeading('Sell')).toBeOnTheScreen();
    expect(await readStoredState(shop)).toMatchObject({
      cart: null,
      activeSales: [{ status: 'pending' }],
    });
  });

  test('takes cash on a copy of the sale while the outcome is unknown', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'drop_network', isHeld: true });

    await pressButton('Take cash instead');
    await pressButton('No approval shown');
    await pressButton('Take €5.00');

    expect(await readStoredState(shop)).toMatchObject({
      cart: { status: 'paid', originalSaleId: '1' },
      activeSales: [{ status: 'voided' }],
    });
  });

  test('withdraws the cash confirmation when the card is approved', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'drop_network' });
    await pressButton('Take cash instead');

    shop.terminal.setNetworkAvailable(true);
    await advanceTime(shop, 30_000);

    expect(screen.queryByRole('button', { name: 'No approval shown' })).toBeNull();
  });

  test('withdraws the cash confirmation when the checkout is found open', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'drop_network', isHeld: true });
    await pressButton('Take cash instead');

    shop.terminal.setNetworkAvailable(true);
    await advanceTime(shop, 30_000);

    expect(screen.queryByRole('button', { name: 'No approval shown' })).toBeNull();
  });

  test('lets a cashier hand over to a manager when the account is unlinked', async () => {
    const shop = await renderCart('tom');
    await pressCharge(shop, { kind: 'hold' });
    shop.terminal.revokeAccount();
    await advanceTime(shop, 1_000);

    await pressButton('Switch user');
    await signIn(shop, 'maya');

    expect(screen.getByRole('button', { name: 'Relink account' })).toBeOnTheScreen();
  });

  test('records the approval once storage recovers from a failed write', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'approve' }, 1_000);
    shop.platform.keyValueStore.shouldFailWrites = true;
    await advanceTime(shop, CARD_PAYMENT_DURATION_MS);
    expect(getHeading('This device can’t save')).toBeOnTheScreen();

    shop.platform.keyValueStore.shouldFailWrites = false;
    await pressButton('Check now');

    expect(getHeading('Approved')).toBeOnTheScreen();
  });
});
