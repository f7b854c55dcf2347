import { act, screen } from '@testing-library/react-native';

import {
  DECLINE,
  getHeading,
  pressCharge,
  readStoredState,
  renderCart,
} from '../payments/paymentScreenSupport';
import { advanceTime, pressButton, renderSignedIn } from '../support/renderApp';
import { CARD_PAYMENT_DURATION_MS, createTestShop } from '../support/TestShop';

async function renderTwoEspressos() {
  const shop = await createTestShop();
  await renderSignedIn(shop);
  await pressButton(/^Espresso, €/);
  await pressButton(/^Espresso, €/);
  return shop;
}

describe('an approved card', () => {
  test('passes through waiting and processing to approved', async () => {
    const shop = await renderTwoEspressos();

    await pressCharge(shop, { kind: 'approve' }, 0);
    expect(getHeading('Sending')).toBeOnTheScreen();
    await advanceTime(shop, 1_000);
    expect(getHeading('Waiting for card')).toBeOnTheScreen();
    await advanceTime(shop, 2_000);
    expect(getHeading('Processing')).toBeOnTheScreen();
    await advanceTime(shop, 1_000);
    expect(getHeading('Approved')).toBeOnTheScreen();
  });

  test('pays the sale and leads to a receipt with the brand, last 4 digits and entry mode', async () => {
    const shop = await renderTwoEspressos();
    const card = {
      cardBrand: 'visa',
      cardType: 'debit',
      last4: '0042',
      entryMode: 'chip',
    } as const;

    await pressCharge(shop, { kind: 'approve', card });
    await advanceTime(shop, 2_000);

    expect(screen.getByText('€4.40 paid')).toBeOnTheScreen();
    expect(screen.getByText('Visa debit •••• 0042')).toBeOnTheScreen();
    expect(screen.getByText(/^Chip · Auth/)).toBeOnTheScreen();
    expect((await readStoredState(shop)).cart?.status).toBe('paid');
  });
});

describe('a declined card', () => {
  test('shows the reason and leaves the sale pending', async () => {
    const shop = await renderCart();

    await pressCharge(shop, DECLINE);

    expect(screen.getByText('Insufficient funds. Nothing was charged.')).toBeOnTheScreen();
    expect((await readStoredState(shop)).cart?.status).toBe('pending');
  });

  test('sends the same idempotency key on Retry', async () => {
    const shop = await renderCart();
    await pressCharge(shop, DECLINE);

    await pressButton('Retry');

    const [firstKey, ...laterKeys] = shop.terminal.getReceivedIdempotencyKeys();
    expect(laterKeys).toEqual([firstKey]);
  });
});

test('cancels a waiting payment and makes the cart editable again', async () => {
  const shop = await renderTwoEspressos();
  await pressCharge(shop, { kind: 'hold' });

  await pressButton('Cancel');
  await pressButton(/^Espresso, €/);

  expect(screen.getByRole('button', { name: 'Charge €6.60' })).toBeEnabled();
  expect((await readStoredState(shop)).cart?.payments).toMatchObject([{ status: 'cancelled' }]);
});

test('resolves a payment that lost the network to approved, with no second charge', async () => {
  const shop = await renderCart();
  await pressCharge(shop, { kind: 'drop_network' }, 0);
  act(() => shop.setOnline(false));
  await advanceTime(shop, CARD_PAYMENT_DURATION_MS);
  expect(getHeading('Checking with terminal…')).toBeOnTheScreen();

  act(() => shop.setOnline(true));
  await advanceTime(shop, 0);

  expect(getHeading('Approved')).toBeOnTheScreen();
  expect(shop.terminal.listCharges()).toMatchObject([{ amountMinor: 500 }]);
});

describe('the number of taps from Sell to the receipt', () => {
  test('is 2 for one item paid by card', async () => {
    const shop = await createTestShop();
    await renderSignedIn(shop);

    await pressButton(/^Espresso, €/);
    await pressButton('Charge €2.20');
    await advanceTime(shop, CARD_PAYMENT_DURATION_MS);
    await advanceTime(shop, 2_000);

    expect(screen.getByText('€2.20 paid')).toBeOnTheScreen();
  });

  test('is 3 for one item paid in exact cash', async () => {
    await renderSignedIn(await createTestShop());

    await pressButton(/^Espresso, €/);
    await pressButton('Cash');
    await pressButton('Take €2.20');

    expect(screen.getByText('€2.20 paid')).toBeOnTheScreen();
  });
});
