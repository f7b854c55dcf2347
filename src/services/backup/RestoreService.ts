import { createEditedFileError } from '../../documents/backup/backupErrors';
import {
  BackupInspector,
  listBackupManagers,
  type BackupOverview,
} from '../../documents/backup/BackupInspector';
import type { BackupEnvelope } from '../../documents/backup/BackupParser';
import { readBackup } from '../../documents/backup/readBackup';
import { throwReadFailure } from '../../documents/fileErrors';
import { AppError } from '../../domain/AppError';
import { parseInput } from '../../domain/fields';
import { pinSchema } from '../../domain/pinPolicy';
import {
  calculateRestoreNumbers,
  createReceiptNoSchema,
  type RestoreNumbers,
} from '../../domain/restoreNumbers';
import type { Credential } from '../../domain/staff';
import type { Timestamp } from '../../domain/timestamp';
import type { PickedFile } from '../../platform/interfaces';
import { describeUnreadableKeys } from '../../storage/describeUnreadableKeys';
import type { CompleteShopRecords } from '../../storage/ShopWriter';
import { createCredential } from '../credentials';
import { runLongTask, type LongTaskOptions } from '../longTask';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { restoreSale, type SaleRestoration } from './restoreSale';

/** A backup that passed every check. */
export interface BackupReview extends BackupEnvelope, BackupOverview, RestoreNumbers {
  file: PickedFile;
  /** Names the records that were unreadable when the backup was made. Empty if there were none. */
  omissions: string;
}

export interface RestoreRequest {
  managerId: string;
  pin: string;
  /** As typed. */
  nextReceiptNo: string;
}

const ABANDONMENT_REASON = 'Restored from a backup';
const NO_CREDENTIAL: Credential = {
  pinHash: null,
  pinSalt: '',
  pinLength: 0,
  failedTries: 0,
  lockedUntil: null,
};

/** Restores into a device that has no shop. It reads the file twice: to validate, then to write. */
export class RestoreService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null> {
    return this.context.filePicker.pickFile('backup').catch(throwReadFailure);
  }

  /** Validates the whole file and writes nothing. */
  reviewBackup(file: PickedFile, options: LongTaskOptions = {}): Promise<BackupReview> {
    const { crypto, clock } = this.context;
    return runLongTask(this.context, options, async (reportProgress) => {
      const inspector = new BackupInspector();
      const envelope = await readBackup(file, crypto, (batch, fraction) => {
        inspector.addBatch(batch);
        reportProgress(fraction);
      });
      const backup = { ...envelope, ...inspector.finish() };
      return {
        ...backup,
        ...calculateRestoreNumbers(backup, clock.getEpochMs()),
        file,
        omissions: describeUnreadableKeys(backup.omittedKeys),
      };
    });
  }

  /** Once the manager has signed in, Setup continues with a new recovery code and the relink. */
  async restoreBackup(
    review: BackupReview,
    request: RestoreRequest,
    options: LongTaskOptions = {},
  ): Promise<void> {
    const { database, crypto, clock, exportFiles } = this.context;
    const now = getCurrentTimestamp(clock);
    const records = await this.createShopRecords(review, request, now);
    const restoration = createSaleRestoration(review, request.managerId, now);
    await runLongTask(this.context, options, (reportProgress) =>
      database.createShop(async (writer) => {
        writer.reserveIds(review.counters);
        const { checksum } = await readBackup(review.file, crypto, async (batch, fraction) => {
          await writer.addProducts(batch.product);
          await writer.addShifts(batch.shift);
          await writer.addSales(batch.sale.map((sale) => restoreSale(sale, restoration)));
          reportProgress(fraction);
        });
        if (checksum !== review.checksum)
          throw createEditedFileError('it changed after it was checked');
        return records;
      }),
    );
    // The picker's copy is in the cache, which the system also clears, so a failure is harmless.
    await exportFiles.deleteAll().catch(() => undefined);
  }

  private async createShopRecords(
    review: BackupReview,
    { managerId, pin, nextReceiptNo }: RestoreRequest,
    now: Timestamp,
  ): Promise<CompleteShopRecords> {
    const { business, staff, terminals, categories } = review;
    if (!listBackupManagers(review).some(({ id }) => id === managerId))
      throw new AppError('forbidden', 'Only a manager can restore a backup.');
    const credential = await createCredential(this.context.crypto, parseInput(pinSchema, pin));
    return {
      business: {
        ...business,
        nextReceiptNo: parseInput(createReceiptNoSchema(business.nextReceiptNo), nextReceiptNo),
        nextZReportNo: review.nextZReportNo,
        setupStep: 'recovery_code',
        recoveryCredential: null,
        linkedAt: null,
        lastBackupAt: review.createdAt,
        restoredAt: now,
      },
      staff: staff.map((member) => ({
        ...member,
        ...(member.id === managerId ? credential : NO_CREDENTIAL),
      })),
      terminals,
      categories,
    };
  }
}

function createSaleRestoration(
  review: BackupReview,
  staffId: string,
  at: Timestamp,
): SaleRestoration {
  let { nextSequenceNo } = review.counters;
  return {
    abandonment: { at, staffId, reason: ABANDONMENT_REASON },
    takeSequenceNo: () => nextSequenceNo++,
    createPosting: (shiftId) => ({
      at,
      ledgerId:
        review.openShiftIds.find((id) => id === shiftId) ?? review.business.carryOverLedgerId,
    }),
  };
}
