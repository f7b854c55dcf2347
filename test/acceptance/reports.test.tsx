import { fireEvent, screen } from '@testing-library/react-native';

import { parseCsv, setTime } from '../reports/reportSupport';
import { pressButton, renderSignedIn, selectOption } from '../support/renderApp';
import { createTestShop, type TestShop } from '../support/TestShop';

async function openReports(shop: TestShop) {
  shop.services.cart.startNextSale();
  await shop.clock.advanceBy(0);
  await renderSignedIn(shop);
  await pressButton('Menu');
  await pressButton(/^Reports/);
  await screen.findByText(/^Net sales · /);
}

/** One sale of 12.00 at 10:00 on 15 January, and one of 5.00 at 10:00 today, 16 January. */
async function createTwoDayShop() {
  const shop = await createTestShop();
  await shop.sellByCash(1200);
  setTime(shop, '2027-01-16T10:00Z');
  await shop.sellByCash(500);
  return shop;
}

test('exporting today’s report shares a CSV file with one row per payment', async () => {
  const shop = await createTestShop();
  await shop.sellByCard(500);
  await shop.addAmount(2350);
  await shop.chargeCard({ kind: 'approve' }, 1500);
  await shop.takeCash(1000);
  await openReports(shop);

  await pressButton('Export CSV');
  await pressButton(/^Payments/);

  const { items } = shop.platform.sharing;
  expect(items).toMatchObject([{ kind: 'csv', fileName: 'payments-2027-01-15.csv' }]);
  expect(parseCsv(items[0]!.content)).toMatchObject([
    { Receipt: '1', Method: 'Card', Amount: '5.00' },
    { Receipt: '2', Method: 'Card', Amount: '15.00' },
    { Receipt: '2', Method: 'Cash', Amount: '8.50' },
  ]);
});

test('tapping a bar shows its hour and amount', async () => {
  const shop = await createTestShop();
  await shop.sellByCash(1200);
  setTime(shop, '2027-01-15T12:00Z');
  await shop.sellByCash(500);
  await openReports(shop);

  await pressButton(/^12:00/);
  expect(screen.getByText('12:00 · €5.00 · 1 sale')).toBeOnTheScreen();
});

test('one tap in the calendar and Apply report on that day', async () => {
  await openReports(await createTwoDayShop());

  await selectOption('Choose dates');
  fireEvent.press(screen.getByLabelText('Friday 15 January 2027'));
  await pressButton('Apply');
  expect(await screen.findByText('10:00 · €12.00 · 1 sale')).toBeOnTheScreen();
});

test('the Yesterday shortcut reports on the previous day', async () => {
  await openReports(await createTwoDayShop());

  await selectOption('Choose dates');
  await selectOption('Yesterday');
  expect(await screen.findByText(/15 Jan 2027/)).toBeOnTheScreen();
});

test.each([
  ['Last week', '4 – 10 Jan 2027'],
  ['Last month', '1 – 31 Dec 2026'],
])('the shortcut %s reports on %s', async (shortcut, rangeLabel) => {
  await openReports(await createTwoDayShop());

  await selectOption('Choose dates');
  await selectOption(shortcut);
  expect(await screen.findByText(new RegExp(rangeLabel))).toBeOnTheScreen();
});

test('the calendar disables future days', async () => {
  await openReports(await createTwoDayShop());

  await selectOption('Choose dates');
  expect(screen.getByLabelText('Sunday 17 January 2027')).toBeDisabled();
});

test('the previous figures stay on screen while the next period loads', async () => {
  const shop = await createTwoDayShop();
  await openReports(shop);
  jest.spyOn(shop.platform.keyValueStore, 'getMany').mockReturnValue(new Promise(() => {}));

  await selectOption('Week');
  expect(screen.getByLabelText('Updating')).toBeOnTheScreen();
  expect(screen.getByText('10:00 · €5.00 · 1 sale')).toBeOnTheScreen();
});
