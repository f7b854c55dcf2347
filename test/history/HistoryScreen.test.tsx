import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, renderSignedIn } from '../support/renderApp';
import { createTestShop, type TestShop } from '../support/TestShop';

const ROW_SUBTITLE = /^#\d+ · /;

async function openHistory(shop: TestShop) {
  await renderSignedIn(shop);
  await pressButton('Menu');
  await pressButton(/Sales history/);
}

test('the number of mounted rows stays bounded while scrolling', async () => {
  await openHistory(await createTestShop({ saleCount: 600 }));
  await screen.findByText(/^#600 · /);
  await act(async () => {
    fireEvent.scroll(screen.getByTestId('history-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 6_000 },
        contentSize: { width: 400, height: 10_000 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });
  });
  expect(screen.queryByText(/^#600 · /)).toBeNull();
  expect(screen.getAllByText(ROW_SUBTITLE).length).toBeLessThan(60);
});

test('a search finds the oldest receipt', async () => {
  await openHistory(await createTestShop({ saleCount: 600 }));
  await fillField('Receipt number or last 4 digits', '1');
  expect(await screen.findByText(/^#1 · /)).toBeOnTheScreen();
});

test('voiding a draft removes it from the list', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.services.cart.saveForLater();
  await openHistory(shop);
  await pressButton(/Saved/);
  await pressButton('Void');
  await pressButton('Void sale');
  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});

test('a card’s last 4 digits cannot wrap away from their mask', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'approve', card: { cardBrand: 'visa', last4: '7745' } });
  shop.services.cart.startNextSale();
  await shop.clock.advanceBy(0);
  await openHistory(shop);
  expect(await screen.findByText(/7745/)).toHaveTextContent('Visa ••••\u00A07745', {
    normalizer: (text) => text,
  });
});

test('a voided sale’s row names the card that was charged', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'approve', card: { cardBrand: 'visa', last4: '7745' } }, 200);
  await shop.services.cart.cancelSale();
  await openHistory(shop);
  expect(await screen.findByRole('button', { name: /7745/ })).toHaveTextContent(/Voided/);
});
