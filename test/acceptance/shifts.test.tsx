import { screen } from '@testing-library/react-native';

import { closeShift } from '../shifts/shiftActions';
import { fillField, pressButton, pressDigits, renderSignedIn } from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

test('closes a shift with correct totals and difference, and shares its Z-report', async () => {
  const shop = await createTestShop();
  for (const amountMinor of [500, 750, 1200]) await shop.sellByCard(amountMinor);
  await shop.sellByCash(900);
  await renderSignedIn(shop, 'tom');

  await pressButton('New sale');
  await pressButton('Menu');
  await pressButton('Close shift');
  await fillField('Counted cash', '10850');

  expect(screen.getByText('€24.50')).toBeOnTheScreen();
  expect(screen.getByText('€9.00')).toBeOnTheScreen();
  expect(screen.getByText('€109.00')).toBeOnTheScreen();
  expect(screen.getByText('−€0.50')).toBeOnTheScreen();
  expect(await screen.findByText('Matches the terminal')).toBeOnTheScreen();

  await pressButton('Close shift');
  await pressButton('Close anyway');
  await pressButton('Text');

  expect(shop.platform.sharing.items).toMatchObject([{ kind: 'text', title: 'Z-report 1' }]);
  expect(shop.platform.sharing.items[0]?.content.split('\n')).toEqual(
    expect.arrayContaining(['Card (3): €24.50', 'Cash (1): €9.00', 'Difference (short): −€0.50']),
  );
});

test('asks a user with no shift for a float before selling', async () => {
  const shop = await createTestShop();
  await closeShift(shop);
  await renderSignedIn(shop, 'tom');

  await pressDigits('5000');
  await pressButton('Open shift');

  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  await shop.restart();
  expect(shop.state.openShifts).toMatchObject([{ staffId: 'tom', openingCashMinor: 5000 }]);
});
