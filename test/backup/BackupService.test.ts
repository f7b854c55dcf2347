import { IDLE_TIMEOUT_MS } from '../../src/domain/pinPolicy';
import { createUnresolvedPayment } from '../shifts/shiftActions';
import { createTestShop, type TestShop } from '../support/TestShop';
import { createEmptyDevice, makeBackup, reviewBackup, splitLines } from './backupSupport';

/** Runs `callback` before each piece of the file is written. */
function interceptAppends(shop: TestShop, callback: () => Promise<void>) {
  const { exportFiles } = shop.platform;
  const createFile = exportFiles.createFile.bind(exportFiles);
  exportFiles.createFile = async (fileName) => {
    const writer = await createFile(fileName);
    return { ...writer, appendText: (text) => callback().then(() => writer.appendText(text)) };
  };
}

test('the file begins with its version and ends with its record counts', async () => {
  const lines = splitLines(await makeBackup(await createTestShop({ saleCount: 30 })));
  expect(JSON.parse(lines[0]!)).toMatchObject({ format: 'tillway-backup', version: 1 });
  expect(JSON.parse(lines.at(-1)!).counts).toMatchObject({ sale: 30, product: 20, staff: 3 });
});

test('the file holds no PIN hash, salt or recovery credential', async () => {
  const shop = await createTestShop({ saleCount: 30 });
  const text = await makeBackup(shop);
  for (const { pinHash, pinSalt } of [
    ...shop.state.staff,
    shop.state.business!.recoveryCredential!,
  ]) {
    expect(text).not.toContain(pinHash);
    expect(text).not.toContain(pinSalt);
  }
  expect(text).not.toMatch(/"pin[A-Z]|recoveryCredential|token/);
});

test('a cashier is refused', async () => {
  const shop = await createTestShop();
  shop.signIn('tom');
  await expect(shop.services.backup.shareBackup()).rejects.toMatchObject({ code: 'forbidden' });
  expect(shop.platform.exportFiles.contents.size).toBe(0);
});

test('the time of the backup is stored', async () => {
  const shop = await createTestShop();
  await makeBackup(shop);
  await shop.restart();
  expect(Date.parse(shop.state.business!.lastBackupAt!)).toBe(shop.clock.getEpochMs());
});

test('a backup that could not be shared is not recorded', async () => {
  const shop = await createTestShop();
  const { lastBackupAt } = shop.state.business!;
  shop.platform.sharing.shouldFail = true;
  await expect(makeBackup(shop)).rejects.toMatchObject({ code: 'storage_failure' });
  expect(shop.state.business!.lastBackupAt).toBe(lastBackupAt);
});

test('an approval that commits during the backup is wholly absent from the file', async () => {
  const shop = await createTestShop();
  const { id } = await createUnresolvedPayment(shop, 500);
  interceptAppends(shop, async () => {
    shop.setOnline(true);
    await shop.clock.advanceBy(10_000);
  });

  const review = await reviewBackup(await createEmptyDevice(), await makeBackup(shop));

  expect(await shop.database.getSale(id)).toMatchObject({
    status: 'paid',
    receiptNo: review.business.nextReceiptNo,
  });
  expect(review).toMatchObject({ unresolvedPaymentCount: 1, counters: { nextSequenceNo: 0 } });
});

test('unreadable records are named to the manager and again at the restore', async () => {
  const shop = await createTestShop({ saleCount: 100 });
  for (const key of ['sale/3', 'sale/70', 'shift/1'])
    shop.platform.keyValueStore.values.set(key, '{');

  const result = await shop.services.backup.shareBackup();
  const review = await reviewBackup(
    await createEmptyDevice(),
    shop.platform.sharing.items[0]!.content,
  );

  expect(result).toMatchObject({ omissions: '1 shift, 2 sales', counts: { sale: 98 } });
  expect(review.omissions).toBe('1 shift, 2 sales');
});

test('progress rises to 1 in batches', async () => {
  const shop = await createTestShop({ saleCount: 399 });
  const fractions: number[] = [];
  await shop.services.backup.shareBackup({ onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 399 / 400, 1]);
});

test('the wake lock is held only while the file is written', async () => {
  const shop = await createTestShop();
  const heldCounts = new Set<number>();
  await shop.services.backup.shareBackup({
    onProgress: () => heldCounts.add(shop.platform.wakeLock.heldCount),
  });
  expect([...heldCounts, shop.platform.wakeLock.heldCount]).toEqual([1, 0]);
});

test('a backup that exceeds the idle timeout does not lock the app', async () => {
  const shop = await createTestShop();
  interceptAppends(shop, () => shop.clock.advanceBy(IDLE_TIMEOUT_MS / 2));
  await makeBackup(shop);
  expect(shop.state.session).not.toBeNull();
});

test('nothing is shared once the app has locked', async () => {
  const shop = await createTestShop();
  interceptAppends(shop, async () => shop.services.session.lock());
  await expect(makeBackup(shop)).rejects.toMatchObject({ code: 'forbidden' });
  expect(shop.platform.sharing.items).toEqual([]);
});

test('nothing is shared after an abort', async () => {
  const shop = await createTestShop({ saleCount: 30 });
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(shop.services.backup.shareBackup(options)).rejects.toThrow();
  expect(shop.platform.sharing.items).toEqual([]);
});
