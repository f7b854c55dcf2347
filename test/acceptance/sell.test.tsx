import { screen } from '@testing-library/react-native';

import { pressButton, renderSignedIn } from '../support/renderApp';
import { createTestShop, type SampleStaffId } from '../support/TestShop';

async function renderSaleWithNoTerminal(staffId: SampleStaffId) {
  const shop = await createTestShop();
  await shop.database.transact((transaction) => transaction.saveRecords({ terminals: [] }));
  await renderSignedIn(shop, staffId);
  await pressButton(/^Espresso/);
}

describe('with no paired terminal', () => {
  test('disables Charge with "Pair a terminal"', async () => {
    await renderSaleWithNoTerminal('tom');

    expect(screen.getByRole('button', { name: 'Charge €2.20' })).toBeDisabled();
    expect(screen.getByText('Pair a terminal')).toBeOnTheScreen();
  });

  test('keeps Cash enabled', async () => {
    await renderSaleWithNoTerminal('tom');

    expect(screen.getByRole('button', { name: 'Cash' })).toBeEnabled();
  });

  test('takes a manager from the reason to the pairing screen', async () => {
    await renderSaleWithNoTerminal('maya');
    await pressButton('Pair a terminal');

    expect(screen.getByRole('heading', { name: /^Pair/ })).toBeOnTheScreen();
  });
});
