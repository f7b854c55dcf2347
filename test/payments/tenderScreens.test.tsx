import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, pressButton, pressDigits, selectOption } from '../support/renderApp';
import { getHeading, pressCharge, readStoredState, renderCart } from './paymentScreenSupport';

afterEach(() => jest.restoreAllMocks());

async function takeCash(digits: string) {
  await pressButton('Cash');
  await pressDigits(digits);
  await pressButton(/^Take/);
}

describe('Cash', () => {
  test('records the change for a quick amount', async () => {
    const shop = await renderCart();
    await pressButton('Cash');

    await selectOption('€20');
    await pressButton('Take €20.00');

    expect((await readStoredState(shop)).cart?.payments).toMatchObject([
      { amountMinor: 500, tenderedMinor: 2000, changeMinor: 1500 },
    ]);
  });

  test('offers less than the amount due as a part payment', async () => {
    await renderCart();
    await pressButton('Cash');

    await pressDigits('200');
    await pressButton('Take €2.00 as part payment');

    expect(getHeading('Split payment')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Charge €3.00' })).toBeEnabled();
  });

  test('is replaced by the receipt, with a warning, after a late approval', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'buyer_cancels' });
    await pressButton('Cash');

    shop.terminal.completeCheckout();
    await advanceTime(shop, 20_000);

    expect(screen.getByText('€5.00 paid')).toBeOnTheScreen();
    expect(screen.getByText('The card went through after all')).toBeOnTheScreen();
  });
});

describe('Split', () => {
  test('pays one sale with cash and two cards', async () => {
    const shop = await renderCart();
    await takeCash('100');

    await selectOption('Half');
    await pressCharge(shop, { kind: 'approve' });
    await advanceTime(shop, 2_000);
    await pressCharge(shop, { kind: 'approve' });

    expect((await readStoredState(shop)).cart).toMatchObject({
      status: 'paid',
      payments: [{ amountMinor: 100 }, { amountMinor: 200 }, { amountMinor: 200 }],
    });
  });

  test('sends no second charge when Retry finds that the part was paid', async () => {
    const shop = await renderCart();
    await takeCash('100');
    await selectOption('Half');
    await pressCharge(shop, { kind: 'buyer_cancels' });
    shop.terminal.completeCheckout();

    await pressButton('Retry');

    expect(getHeading('Approved')).toBeOnTheScreen();
    expect(shop.terminal.getReceivedIdempotencyKeys()).toHaveLength(1);
  });

  test('shows the change from a cash part', async () => {
    await renderCart();
    await takeCash('100');

    await selectOption('Half');
    await takeCash('500');

    expect(screen.getByText('Give €3.00 change')).toBeOnTheScreen();
  });

  test('refuses an amount above the remainder', async () => {
    await renderCart();
    await takeCash('100');

    await pressDigits('401');

    expect(screen.getByText('Enter an amount up to €4.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Charge €4.01' })).toBeDisabled();
  });

  test('asks for the rest when the card covers less than requested', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'approve', amountMinor: 300 });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Charge €2.00' })).toBeEnabled();
  });
});

describe('Receipt', () => {
  test('shares the receipt as text', async () => {
    const shop = await renderCart();
    await takeCash('');

    await pressButton('Text');

    expect(shop.platform.sharing.items).toMatchObject([
      { kind: 'text', content: expect.stringContaining('Total: €5.00') },
    ]);
  });

  test('reports an overpayment', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'approve', amountMinor: 550 });

    await pressButton('Continue');

    expect(screen.getByText('The customer overpaid by €0.50')).toBeOnTheScreen();
  });

  test('returns to an empty till on New sale', async () => {
    const shop = await renderCart();
    await takeCash('');

    await pressButton('New sale');

    expect(getHeading('Sell')).toBeOnTheScreen();
    expect((await readStoredState(shop)).cart).toBeNull();
  });

  test('returns to Sell on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderCart();
    await takeCash('');
    const [, handleBackPress] = addListener.mock.calls.at(-1)!;

    await act(async () => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(getHeading('Sell')).toBeOnTheScreen();
  });
});
