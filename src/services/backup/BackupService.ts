import {
  BACKUP_FORMAT,
  BACKUP_RECORD_SCHEMAS,
  createEmptyCounts,
  type BackupCounts,
} from '../../documents/backup/backupFormat';
import { BackupWriter } from '../../documents/backup/BackupWriter';
import { createRange, splitIntoChunks } from '../../domain/collections';
import type { Sale } from '../../domain/sale';
import { getDay, getTimeOfDay, type Timestamp } from '../../domain/timestamp';
import { describeUnreadableKeys } from '../../storage/describeUnreadableKeys';
import { ShopSnapshot } from '../../storage/ShopSnapshot';
import type { ShopState } from '../../storage/ShopState';
import { requireManager } from '../access';
import type { DocumentService } from '../DocumentService';
import { runLongTask, type LongTaskOptions } from '../longTask';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';

export interface BackupResult {
  fileName: string;
  counts: BackupCounts;
  /** Names the unreadable records that the file lacks, such as "2 sales". Empty if there are none. */
  omissions: string;
}

const RECORDS_PER_BATCH = 100;

export class BackupService {
  constructor(
    private readonly context: ServiceContext,
    private readonly documents: DocumentService,
  ) {}

  async shareBackup(options: LongTaskOptions = {}): Promise<BackupResult> {
    const { store, database, clock, crypto } = this.context;
    requireManager(store.getState());
    const createdAt = getCurrentTimestamp(clock);
    const time = getTimeOfDay(createdAt).replace(':', '');
    const fileName = `${BACKUP_FORMAT}-${getDay(createdAt)}-${time}.ndjson`;
    let counts = createEmptyCounts();
    await this.documents.shareFile({
      kind: 'backup',
      title: 'Tillway backup',
      fileName,
      write: (appendText) =>
        runLongTask(this.context, options, async (reportProgress) => {
          const writer = new BackupWriter(crypto, appendText);
          counts = await this.writeShop(writer, createdAt, (fraction) => {
            // The app can lock in the background, and the share sheet must not open over the PIN pad.
            requireManager(store.getState());
            reportProgress(fraction);
          });
        }),
    });
    await database.transact((transaction) =>
      transaction.updateBusiness({ lastBackupAt: createdAt }),
    );
    return { fileName, counts, omissions: describeUnreadableKeys(store.getState().unreadableKeys) };
  }

  private async writeShop(
    writer: BackupWriter,
    createdAt: Timestamp,
    reportProgress: (fraction: number) => void,
  ): Promise<BackupCounts> {
    const snapshot = await ShopSnapshot.capture(this.context.database);
    const { nextSaleId, nextShiftId, nextSequenceNo } = snapshot.state.manifest;
    await writer.writeHeader({ createdAt, counters: { nextSaleId, nextShiftId, nextSequenceNo } });
    await writeWorkingSet(writer, snapshot.state);
    await forEachIdBatch(nextShiftId, async (shiftIds) => {
      await writer.writeRecords('shift', await snapshot.readShifts(shiftIds));
      reportProgress(0);
    });
    await forEachIdBatch(nextSaleId, async (saleIds) => {
      const sales = await snapshot.readSales(saleIds);
      await writer.writeRecords(
        'sale',
        sales.filter((sale) => !isEmptyDraft(sale)),
      );
      reportProgress(Number(saleIds.at(-1)) / nextSaleId);
    });
    // Each read above has added the keys that it could not parse.
    const { unreadableKeys } = this.context.store.getState();
    await writer.writeRecords(
      'omission',
      unreadableKeys.map((id) => ({ id })),
    );
    const counts = await writer.writeTrailer();
    reportProgress(1);
    return counts;
  }
}

async function writeWorkingSet(writer: BackupWriter, state: ShopState): Promise<void> {
  const staff = state.staff.map((member) => BACKUP_RECORD_SCHEMAS.staff.parse(member));
  await writer.writeRecords('business', [BACKUP_RECORD_SCHEMAS.business.parse(state.business)]);
  await writer.writeRecords('staff', staff);
  await writer.writeRecords('terminal', state.terminals);
  await writer.writeRecords('category', state.categories);
  for (const products of splitIntoChunks(state.products, RECORDS_PER_BATCH))
    await writer.writeRecords('product', products);
}

/** Visits the ids from 1 up to, and excluding, `nextId`. */
async function forEachIdBatch(
  nextId: number,
  visit: (ids: string[]) => Promise<void>,
): Promise<void> {
  for (let firstId = 1; firstId < nextId; firstId += RECORDS_PER_BATCH)
    await visit(createRange(firstId, Math.min(nextId, firstId + RECORDS_PER_BATCH)).map(String));
}

/** An emptied cart. A restore has no sale at the till, so it would appear among the open sales. */
function isEmptyDraft({ status, lines }: Sale): boolean {
  return status === 'draft' && lines.length === 0;
}
