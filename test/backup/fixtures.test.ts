import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getNetMinor } from '../../src/domain/totals';
import { TestShop } from '../support/TestShop';
import { createEmptyDevice, listHistory, restoreBackup } from './backupSupport';

// Both fixtures hold the same shop. Installed apps have data in these formats, so a change to a
// record needs a migration, never a change to a fixture.

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}

async function openStorageFixture() {
  const shop = new TestShop();
  await shop.platform.keyValueStore.setMany(JSON.parse(readFixture('storage-v1.json')));
  shop.setOnline(false);
  await shop.restart();
  shop.signIn('maya');
  return shop;
}

async function openBackupFixture() {
  const shop = await createEmptyDevice();
  await restoreBackup(shop, readFixture('backup-v1.ndjson'));
  shop.signIn('maya');
  return shop;
}

describe.each([
  ['storage version 1', openStorageFixture],
  ['backup version 1', openBackupFixture],
])('%s', (_, openFixture) => {
  test('has its card, cash, split, refunded and voided sales', async () => {
    const rows = (await listHistory(await openFixture())).reverse().slice(0, 5);
    expect(rows.map((row) => [row.status, row.totalMinor, row.cards.length, row.hasCash])).toEqual([
      ['partially_refunded', 1210, 1, false],
      ['paid', 605, 0, true],
      ['paid', 2200, 1, true],
      ['refunded', 363, 0, true],
      ['voided', 400, 0, false],
    ]);
  });

  test('has its report', async () => {
    const { reports } = (await openFixture()).services;
    const { totals } = await reports.getReport({ firstDay: '2027-01-15', lastDay: '2027-01-15' });
    expect(totals.sales).toEqual({ count: 4, amountMinor: 4378 });
    expect(getNetMinor(totals)).toBe(3773);
  });

  test('has the Z-report of its closed shift', async () => {
    expect(await (await openFixture()).services.shifts.getReport('1')).toMatchObject({
      drawer: { expectedMinor: 11_305 },
      closing: { zReportNo: 1, countedMinor: 11_255, differenceMinor: -50 },
    });
  });

  test('has its open shift', async () => {
    expect(await (await openFixture()).services.shifts.getReport('2')).toMatchObject({
      drawer: { takenMinor: 363, refundedMinor: 363, expectedMinor: 5_000 },
      closing: null,
    });
  });

  test('has its catalogue and its draft', async () => {
    const { products, activeSales } = (await openFixture()).state;
    expect(products).toHaveLength(20);
    expect(activeSales.filter(({ status }) => status === 'draft')).toMatchObject([
      { lines: [{ name: 'Espresso', qty: 1 }] },
    ]);
  });
});

test('storage version 1 returns to its unresolved payment', async () => {
  expect((await openStorageFixture()).latestPayment).toMatchObject({
    amountMinor: 900,
    status: 'unknown',
    resolution: 'unresolved',
  });
});

test('storage version 1 accepts its manager’s PIN', async () => {
  const { session } = (await openStorageFixture()).services;
  await expect(session.signIn('maya', '1234')).resolves.toBeUndefined();
});

test('backup version 1 voids its unresolved sale', async () => {
  expect((await listHistory(await openBackupFixture()))[0]).toMatchObject({
    status: 'voided',
    totalMinor: 900,
  });
});
