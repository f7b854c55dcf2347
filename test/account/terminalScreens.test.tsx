import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/timestamp';
import {
  advanceTime,
  fillField,
  pressButton,
  queryButton,
  renderSignedIn,
} from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

async function openTerminals() {
  await pressButton('Menu');
  await pressButton(/^Settings/);
  await pressButton(/^Terminals/);
}

async function createShopWithNoTerminal() {
  const shop = await createTestShop();
  await shop.database.transact((transaction) => transaction.saveRecords({ terminals: [] }));
  return shop;
}

describe('the terminal editor', () => {
  beforeEach(async () => {
    await renderSignedIn(await createTestShop());
    await openTerminals();
  });

  test('shows the refusal of a duplicate name', async () => {
    await pressButton(/^Terrace/);
    await fillField('Terminal name', 'Front counter');
    await pressButton('Save');

    expect(screen.getByText('Another terminal has that name.')).toBeOnTheScreen();
  });

  test('names the next default before the default terminal is unpaired', async () => {
    await pressButton(/^Front counter/);
    await pressButton('Unpair terminal');

    expect(screen.getByText('Terrace becomes the default on this till.')).toBeOnTheScreen();
  });
});

test('a newly paired terminal shows the refusal of a duplicate name', async () => {
  const shop = await createTestShop();
  await renderSignedIn(shop);
  await openTerminals();
  await pressButton('Pair another terminal');
  await screen.findByText('Type this code on your terminal');
  await advanceTime(shop, MINUTE_MS);
  await fillField('Terminal name', 'Terrace');
  await pressButton('Done');

  expect(screen.getByText('Another terminal has that name.')).toBeOnTheScreen();
});

describe('"No terminal" on Sell', () => {
  test('opens pairing for a manager', async () => {
    await renderSignedIn(await createShopWithNoTerminal());
    await pressButton('No terminal');

    expect(screen.getByRole('heading', { name: /^Pair/ })).toBeOnTheScreen();
  });

  test('refers a cashier to a manager', async () => {
    await renderSignedIn(await createShopWithNoTerminal(), 'tom');
    await pressButton('No terminal');

    expect(screen.getByText(/A manager can pair one/)).toBeOnTheScreen();
  });
});

describe('"Pair a terminal" with no linked account opens LinkAccount', () => {
  beforeEach(async () => {
    const shop = await createShopWithNoTerminal();
    await shop.database.transact((transaction) =>
      transaction.updateBusiness({ linkedAt: null, accountRef: null, locationId: null }),
    );
    await renderSignedIn(shop);
  });

  test.each([
    ['Sell', () => pressButton(/^Espresso/)],
    ['Terminals', openTerminals],
  ])('from %s', async (_screenName, showButton) => {
    await showButton();
    await pressButton('Pair a terminal');

    expect(screen.queryByText('Link your account first')).toBeNull();
    expect(queryButton('Link terminal account')).toBeOnTheScreen();
  });
});
