import { createRange } from '../../src/domain/collections';
import { calculateRestoreNumbers } from '../../src/domain/restoreNumbers';
import { MANAGER, SHOP_FORM } from '../setup/freshShop';
import { closeShift, refundAmount } from '../shifts/shiftActions';
import { createPickedFile } from '../support/createTestPlatform';
import { createTestShop, type TestShop } from '../support/TestShop';
import {
  createEmptyDevice,
  listHistory,
  makeBackup,
  relinkAccount,
  replaceWithBackup,
  resealBackup,
  RESTORE_REQUEST,
  restoreBackup,
  reviewBackup,
} from './backupSupport';

const RANGE = { firstDay: '2026-12-01', lastDay: '2027-01-15' };

let backupText: string;

beforeAll(async () => {
  backupText = await makeBackup(await createTestShop({ saleCount: 200 }));
});

async function readAccounts(shop: TestShop) {
  const { reports, shifts } = shop.services;
  const shiftIds = createRange(1, shop.state.manifest.nextShiftId).map(String);
  return {
    history: await listHistory(shop),
    report: await reports.getReport(RANGE),
    topProducts: await reports.listTopProducts(RANGE),
    shiftReports: await Promise.all(shiftIds.map((id) => shifts.getReport(id))),
    products: shop.state.products,
    categories: shop.state.categories,
  };
}

async function createRestoredDevice() {
  const device = await createEmptyDevice();
  await restoreBackup(device, backupText);
  return device;
}

test('a restored shop has identical history, reports, Z-reports and catalogue', async () => {
  const shop = await createTestShop({ saleCount: 700, productCount: 1_200 });
  await refundAmount(shop, await shop.sellByCard(500), 200);
  await shop.clock.advanceBy(10_000);
  const expectedAccounts = await readAccounts(shop);

  await replaceWithBackup(shop, await makeBackup(shop));

  expect(expectedAccounts.history).toHaveLength(701);
  expect(await readAccounts(shop)).toEqual(expectedAccounts);
});

test('only the restoring manager has a PIN', async () => {
  const { session } = (await createRestoredDevice()).services;
  await expect(session.signIn('maya', RESTORE_REQUEST.pin)).resolves.toBeUndefined();
  await expect(session.signIn('tom', '2222')).rejects.toThrow('Ask a manager to set your PIN.');
});

test('Setup continues at the recovery code, with the account unlinked', async () => {
  expect((await createRestoredDevice()).state.business).toMatchObject({
    setupStep: 'recovery_code',
    recoveryCredential: null,
    linkedAt: null,
  });
});

test('the first steps of Setup cannot overwrite a restored shop', async () => {
  const device = await createRestoredDevice();
  device.signIn('maya');
  const { setup } = device.services;
  await expect(setup.saveShop(SHOP_FORM)).rejects.toMatchObject({ code: 'conflict' });
  await expect(setup.saveManager(MANAGER)).rejects.toMatchObject({ code: 'conflict' });
  await expect(setup.renameManager(MANAGER.name)).rejects.toMatchObject({ code: 'conflict' });
});

test('after a relink, a card sale needs no pairing and takes the chosen receipt number', async () => {
  const shop = await createTestShop();
  await replaceWithBackup(shop, backupText);
  await relinkAccount(shop);
  expect(await shop.sellByCard(500)).toMatchObject({ id: '201', status: 'paid', receiptNo: 5001 });
});

test('Z-report numbers skip ahead', async () => {
  const shop = await createTestShop();
  await replaceWithBackup(shop, await makeBackup(shop));
  expect((await closeShift(shop)).closing?.zReportNo).toBe(21);
});

test('the suggested numbers allow for the trade since an old backup', () => {
  const business = { createdAt: '2026-01-01T00:00:00Z', nextReceiptNo: 15_001, nextZReportNo: 101 };
  const backup = {
    business,
    createdAt: '2026-04-11T00:00:00Z',
    counts: { sale: 15_000, shift: 100 },
  };
  expect(calculateRestoreNumbers(backup, Date.parse('2026-05-01T00:00:00Z'))).toEqual({
    suggestedReceiptNo: 26_001,
    nextZReportNo: 181,
  });
});

test('a new shift does not reuse the id, and so the totals, of an unreadable one', async () => {
  const shop = await createTestShop();
  await shop.sellByCash(500);
  await closeShift(shop);
  shop.platform.keyValueStore.values.set('shift/1', '{');
  await replaceWithBackup(shop, await makeBackup(shop));
  expect((await shop.services.shifts.openShift(0)).id).toBe('2');
});

test.each([
  ['a receipt number below the backup’s', { nextReceiptNo: '100' }, /or higher/],
  ['a receipt number that is not whole', { nextReceiptNo: '5,001' }, /whole number/],
  ['a short PIN', { pin: '12' }, /4 to 6 digits/],
  ['a cashier', { managerId: 'tom' }, /Only a manager/],
])('%s is refused before any write', async (_, request, message) => {
  const device = await createEmptyDevice();
  await expect(restoreBackup(device, backupText, request)).rejects.toThrow(message);
  expect(device.platform.keyValueStore.values.size).toBe(0);
});

test('a restore never replaces an existing shop', async () => {
  const shop = await createTestShop();
  const expectedValues = new Map(shop.platform.keyValueStore.values);
  await expect(restoreBackup(shop, backupText)).rejects.toMatchObject({ code: 'conflict' });
  expect(shop.platform.keyValueStore.values).toEqual(expectedValues);
});

test('a file that changes after its review is refused', async () => {
  const device = await createEmptyDevice();
  const review = await reviewBackup(device, backupText);
  const changedText = await resealBackup(backupText.replace('"priceMinor":', '"priceMinor":1'));
  const file = createPickedFile('backup.ndjson', changedText);
  await expect(
    device.services.restore.restoreBackup({ ...review, file }, RESTORE_REQUEST),
  ).rejects.toThrow(/changed after it was checked/);
  expect(device.state.business).toBeNull();
});

test('an interruption at any write leaves no shop, and a retry restores everything', async () => {
  const referenceDevice = await createEmptyDevice();
  const referenceWrites = jest.spyOn(referenceDevice.platform.keyValueStore, 'setMany');
  await restoreBackup(referenceDevice, backupText);
  const listValuesWithoutSalt = ({ platform }: TestShop) =>
    new Map([...platform.keyValueStore.values].filter(([key]) => key !== 'staff'));
  expect(referenceWrites.mock.calls.length).toBeGreaterThan(5);

  for (const failingIndex of createRange(0, referenceWrites.mock.calls.length)) {
    const device = await createEmptyDevice();
    const { keyValueStore } = device.platform;
    const setMany = keyValueStore.setMany.bind(keyValueStore);
    let writeIndex = 0;
    keyValueStore.setMany = (entries) =>
      writeIndex++ === failingIndex ? Promise.reject(new Error('Disk full.')) : setMany(entries);

    await expect(restoreBackup(device, backupText)).rejects.toMatchObject({
      code: 'storage_failure',
    });
    await device.restart();
    expect(device.state.business).toBeNull();
    await restoreBackup(device, backupText);
    expect(listValuesWithoutSalt(device)).toEqual(listValuesWithoutSalt(referenceDevice));
  }
});
