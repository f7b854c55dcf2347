import { z } from 'zod';

import type { Business } from './business';
import { DAY_MS, getAgeMs, type Timestamp } from './timestamp';

/** The old device may have issued numbers after the backup, so a restore skips ahead. */
export interface RestoreNumbers {
  suggestedReceiptNo: number;
  nextZReportNo: number;
}

interface BackupActivity {
  business: Pick<Business, 'createdAt' | 'nextReceiptNo' | 'nextZReportNo'>;
  createdAt: Timestamp;
  counts: { sale: number; shift: number };
}

const RECEIPT_NO_STEP = 1_000;
const Z_REPORT_NO_STEP = 10;
/** Allows for trade since the backup at this multiple of the shop's average rate. */
const RATE_MULTIPLIER = 3;
const MAX_RECEIPT_NO = 999_999_999;

export function calculateRestoreNumbers(backup: BackupActivity, nowMs: number): RestoreNumbers {
  const { business, counts, createdAt } = backup;
  const tradingMs = Math.max(DAY_MS, getAgeMs(business.createdAt, Date.parse(createdAt)));
  const growthRatio = (RATE_MULTIPLIER * Math.max(0, getAgeMs(createdAt, nowMs))) / tradingMs;
  const skipAhead = (nextNo: number, recordCount: number, step: number): number =>
    (Math.ceil((nextNo + recordCount * growthRatio) / step) + 1) * step + 1;
  return {
    suggestedReceiptNo: skipAhead(business.nextReceiptNo, counts.sale, RECEIPT_NO_STEP),
    nextZReportNo: skipAhead(business.nextZReportNo, counts.shift, Z_REPORT_NO_STEP),
  };
}

/** Parses the typed number. `minimumReceiptNo` is the backup's next receipt number. */
export function createReceiptNoSchema(minimumReceiptNo: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, 'Enter a whole number.')
    .transform(Number)
    .pipe(
      z
        .number()
        .min(
          minimumReceiptNo,
          `Enter ${minimumReceiptNo} or higher. Lower numbers are already used.`,
        )
        .max(MAX_RECEIPT_NO, 'That number is too large.'),
    );
}
