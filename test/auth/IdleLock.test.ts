import { MINUTE_MS } from '../../src/domain/timestamp';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  shop.services.context.idleLock.start();
});

/** While a device sleeps, only its wall clock advances. */
function shiftWallClock(offsetMs: number) {
  shop.clock.setEpochMs(shop.clock.getEpochMs() + offsetMs);
}

test('locks after exactly five idle minutes', async () => {
  await shop.clock.advanceBy(5 * MINUTE_MS - 1);
  expect(shop.state.session).not.toBeNull();
  await shop.clock.advanceBy(1);
  expect(shop.state.session).toBeNull();
});

test('activity restarts the timeout', async () => {
  await shop.clock.advanceBy(4 * MINUTE_MS);
  shop.services.context.idleLock.recordActivity();
  await shop.clock.advanceBy(5 * MINUTE_MS - 1);
  expect(shop.state.session).not.toBeNull();
  await shop.clock.advanceBy(1);
  expect(shop.state.session).toBeNull();
});

test('adds time asleep to time in the foreground', async () => {
  shop.platform.lifecycle.setForeground(false);
  shiftWallClock(3 * MINUTE_MS);
  shop.platform.lifecycle.setForeground(true);
  await shop.clock.advanceBy(2 * MINUTE_MS);
  expect(shop.state.session).toBeNull();
});

test('input after the timeout locks instead of extending the session', () => {
  shiftWallClock(5 * MINUTE_MS);
  shop.services.context.idleLock.recordActivity();
  expect(shop.state.session).toBeNull();
});

test('setting the wall clock back does not delay the lock', async () => {
  shiftWallClock(-60 * MINUTE_MS);
  await shop.clock.advanceBy(5 * MINUTE_MS);
  expect(shop.state.session).toBeNull();
});

test('each sign-in gets a full timeout', async () => {
  await shop.clock.advanceBy(9 * MINUTE_MS);
  shop.signIn('tom');
  await shop.clock.advanceBy(4 * MINUTE_MS);
  expect(shop.state.session?.staffId).toBe('tom');
});

test('does not lock while an export makes progress', async () => {
  await shop.services.documents.shareFile({
    title: 'Sales',
    fileName: 'sales.csv',
    kind: 'csv',
    async write(appendText) {
      for (let index = 0; index < 3; index += 1) {
        await shop.clock.advanceBy(4 * MINUTE_MS);
        await appendText('row\n');
      }
    },
  });
  expect(shop.state.session).not.toBeNull();
});

describe('while a file’s share sheet is open', () => {
  let closeShareSheet: () => void;

  beforeEach(async () => {
    jest
      .spyOn(shop.platform.sharing, 'shareFile')
      .mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
    void shop.services.catalogueFiles.exportCatalogue();
    await shop.clock.advanceBy(0);
    await shop.clock.advanceBy(6 * MINUTE_MS);
  });

  test('the timeout does not lock', () => {
    expect(shop.state.session).not.toBeNull();
  });

  test('closing the sheet after the timeout locks', async () => {
    closeShareSheet();
    await shop.clock.advanceBy(0);
    expect(shop.state.session).toBeNull();
  });

  test('input to the app after the timeout locks', () => {
    shop.services.context.idleLock.recordActivity();
    expect(shop.state.session).toBeNull();
  });
});
