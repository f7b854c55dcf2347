import { screen } from '@testing-library/react-native';

import { pressButton, pressDigits, queryButton, renderSignedIn } from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

describe('an amount on the keypad that is not yet in the sale', () => {
  beforeEach(async () => {
    const shop = await createTestShop({ productCount: 0 });
    await shop.addAmount(480);
    await renderSignedIn(shop);
    await pressDigits('300');
  });

  test.each(['Charge €4.80', 'Cash'])('disables "%s" and gives the reason', (name) => {
    expect(queryButton(name)).toBeDisabled();
    expect(screen.getByText('Add or delete the €3.00 first')).toBeOnTheScreen();
  });

  test('is charged once it is added', async () => {
    await pressButton('Add to sale');

    expect(queryButton('Charge €7.80')).toBeEnabled();
  });
});

test('an amount on the keypad is reset when another sale comes to the till', async () => {
  const shop = await createTestShop({ productCount: 0 });
  await shop.addAmount(480);
  await shop.services.cart.saveForLater();
  await renderSignedIn(shop);
  await pressDigits('300');
  await pressButton('1 open sale');
  await pressButton(/€4\.80/);

  expect(screen.queryByText(/€3\.00/, { includeHiddenElements: true })).toBeNull();
  expect(queryButton('Charge €4.80')).toBeEnabled();
});
