import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../support/renderApp';
import { CARD_PAYMENT_DURATION_MS, type TestShop } from '../support/TestShop';
import { getHeading, pressCharge, renderCart } from './paymentScreenSupport';

describe('after the account is revoked', () => {
  async function relinkAccount(shop: TestShop) {
    await pressButton('Relink account');
    expect(getHeading('Link account')).toBeOnTheScreen();
    await pressButton('Relink account');
    await advanceTime(shop, 0);
  }

  test('shows the approval of a payment in progress once the account is relinked', async () => {
    const shop = await renderCart();
    await pressCharge(shop, { kind: 'approve' }, 1_000);
    shop.terminal.revokeAccount();
    await advanceTime(shop, CARD_PAYMENT_DURATION_MS);

    await relinkAccount(shop);

    expect(getHeading('Approved')).toBeOnTheScreen();
  });

  test('offers to retry a refused charge once the account is relinked', async () => {
    const shop = await renderCart();
    shop.terminal.revokeAccount();
    await pressCharge(shop, { kind: 'approve' });

    await relinkAccount(shop);
    expect(getHeading('Ready for cards again')).toBeOnTheScreen();
    await pressButton('Retry');
    await advanceTime(shop, CARD_PAYMENT_DURATION_MS);

    expect(shop.terminal.listCharges()).toHaveLength(1);
  });

  test('enables Charge on Sell once the account is relinked', async () => {
    const shop = await renderCart();
    shop.terminal.revokeAccount();
    await pressCharge(shop, { kind: 'approve' });
    await pressButton('Back to sale');

    await pressButton(/^Relink/);
    await pressButton('Relink account');

    expect(screen.getByRole('button', { name: 'Charge €5.00' })).toBeEnabled();
  });
});
