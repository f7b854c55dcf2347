import { BackupChecksum } from '../../src/documents/backup/BackupChecksum';
import { EMPTY_HISTORY_FILTER } from '../../src/domain/historyFilter';
import type { HistoryRow } from '../../src/domain/historyRow';
import type { RestoreRequest } from '../../src/services/backup/RestoreService';
import type { HistoryCursor } from '../../src/services/history/HistoryService';
import { createPickedFile } from '../support/createTestPlatform';
import { nodeCrypto } from '../support/nodeCrypto';
import { TestShop } from '../support/TestShop';

export const RESTORE_REQUEST = { managerId: 'maya', pin: '4821', nextReceiptNo: '5001' };

export async function makeBackup(shop: TestShop) {
  await shop.services.backup.shareBackup();
  return shop.platform.sharing.items.at(-1)!.content;
}

export async function createEmptyDevice() {
  const shop = new TestShop();
  await shop.restart();
  return shop;
}

export function reviewBackup(shop: TestShop, content: string | Uint8Array) {
  return shop.services.restore.reviewBackup(createPickedFile('backup.ndjson', content));
}

export async function restoreBackup(
  shop: TestShop,
  text: string,
  request: Partial<RestoreRequest> = {},
) {
  const review = await reviewBackup(shop, text);
  await shop.services.restore.restoreBackup(review, { ...RESTORE_REQUEST, ...request });
}

/** Empties the shop's store and restores `text` into it. The provider keeps its records. */
export async function replaceWithBackup(shop: TestShop, text: string) {
  await shop.database.deleteShop();
  await shop.restart();
  await restoreBackup(shop, text);
  shop.signIn('maya');
  const { setup } = shop.services;
  await setup.issueRecoveryCode();
  await setup.acknowledgeRecoveryCode();
  await setup.finishSetup();
}

export async function relinkAccount(shop: TestShop) {
  shop.setOnline(true);
  await shop.services.account.relinkAccount();
  await shop.clock.advanceBy(10_000);
}

export async function listHistory(shop: TestShop) {
  const rows: HistoryRow[] = [];
  let cursor: HistoryCursor | null = null;
  do {
    const result = await shop.services.history.listSales(EMPTY_HISTORY_FILTER, { cursor });
    rows.push(...result.rows);
    cursor = result.nextCursor;
  } while (cursor);
  return rows;
}

export function splitLines(text: string) {
  return text.trimEnd().split('\n');
}

/** Recalculates the checksum after an edit, so that only another check can refuse the file. */
export async function resealBackup(text: string) {
  const lines = splitLines(text);
  const trailer = JSON.parse(lines.pop()!);
  const checksum = new BackupChecksum(nodeCrypto);
  for (const line of lines) await checksum.addLine(line);
  return [...lines, JSON.stringify({ ...trailer, checksum: await checksum.finish() })].join('\n');
}
