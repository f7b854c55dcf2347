import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { createRange } from '../../src/domain/collections';
import { MAX_LINE_COUNT } from '../../src/domain/limits';
import { pressButton, queryButton, renderSignedIn } from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

const mockRenderedIds = new Set<string>();

/** Replaces a module's component with the same one inside a Profiler. */
function mockProfiledModule(name: string) {
  const { createElement, Profiler } = jest.requireActual<typeof import('react')>('react');
  const actual = jest.requireActual<Record<string, ComponentType>>(
    `../../src/screens/sell/${name}`,
  );
  const ProfiledComponent = (props: { product?: { name: string } }) =>
    createElement(
      Profiler,
      { id: props.product?.name ?? name, onRender: (id) => mockRenderedIds.add(id) },
      createElement(actual[name]!, props as object),
    );
  return { [name]: ProfiledComponent };
}

jest.mock('../../src/screens/sell/ProductTile', () => mockProfiledModule('ProductTile'));
jest.mock('../../src/screens/sell/SellHeader', () => mockProfiledModule('SellHeader'));
jest.mock('../../src/screens/sell/CheckoutActions', () => mockProfiledModule('CheckoutActions'));

/** The mocked viewport holds 18 rows of 4 tiles, and FlashList mounts a margin beyond it. */
const MAX_MOUNTED_COUNT = 200;

test('adding a product renders only its tile and the cart', async () => {
  await renderSignedIn(await createTestShop());
  await pressButton(/^Espresso/);
  mockRenderedIds.clear();
  await pressButton(/^Flat white/);

  expect([...mockRenderedIds].sort()).toEqual(['CheckoutActions', 'Flat white']);
});

test('adding a product does not wait for storage', async () => {
  const shop = await createTestShop();
  await renderSignedIn(shop);
  jest.spyOn(shop.platform.keyValueStore, 'setMany').mockReturnValue(new Promise(() => {}));
  await pressButton(/^Espresso/);
  await pressButton(/^Flat white/);

  expect(queryButton('Charge €5.60')).toBeOnTheScreen();
});

test('mounts a bounded number of tiles while scrolling through 10,000 products', async () => {
  await renderSignedIn(await createTestShop({ productCount: 10_000 }));
  const listTiles = () => screen.getAllByLabelText(/, €\d/);
  expect(listTiles().length).toBeLessThan(MAX_MOUNTED_COUNT);

  await act(async () =>
    fireEvent.scroll(listTiles()[0]!, {
      nativeEvent: {
        contentOffset: { x: 0, y: 100_000 },
        contentSize: { width: 400, height: 250_000 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    }),
  );

  expect(screen.getAllByLabelText(/ no\. \d{2,3}, €/).length).toBeGreaterThan(0);
  expect(listTiles().length).toBeLessThan(MAX_MOUNTED_COUNT);
});

test('mounts a bounded number of rows for a cart with the most lines allowed', async () => {
  const shop = await createTestShop();
  await Promise.all(createRange(0, MAX_LINE_COUNT).map(() => shop.addAmount(100)));
  await renderSignedIn(shop);
  await pressButton('Current sale, 500 items');

  expect(screen.getAllByLabelText(/^Add one /).length).toBeLessThan(MAX_MOUNTED_COUNT);
});
