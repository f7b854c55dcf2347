import { z } from 'zod';

import { businessSchema } from '../../domain/business';
import { timestampSchema } from '../../domain/fields';
import { categorySchema, productSchema } from '../../domain/product';
import { saleSchema } from '../../domain/sale';
import { shiftSchema } from '../../domain/shift';
import { staffSchema } from '../../domain/staff';
import { terminalSchema } from '../../domain/terminal';

// A backup is newline-delimited JSON: a header, one `{ type, record }` line per record, and a trailer.

export const BACKUP_FORMAT = 'tillway-backup';

/** Raise it, and keep reading the earlier versions, when a record's format changes. */
export const BACKUP_VERSION = 1;

/** The part of the header that every version has. */
export const backupSignatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const backupHeaderSchema = backupSignatureSchema.extend({
  createdAt: timestampSchema,
  /** These cannot be derived from the records, because the latest record may have been unreadable. */
  counters: z.object({
    nextSaleId: z.int().positive(),
    nextShiftId: z.int().positive(),
    nextSequenceNo: z.int().nonnegative(),
  }),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

/** Parsing removes the fields that a schema does not list, which keeps credentials out of the file. */
export const BACKUP_RECORD_SCHEMAS = {
  business: businessSchema.omit({ recoveryCredential: true }),
  staff: staffSchema.pick({ id: true, name: true, role: true, active: true }),
  terminal: terminalSchema,
  category: categorySchema,
  product: productSchema,
  shift: shiftSchema,
  sale: saleSchema,
  /** The storage key of a record that could not be read when the backup was made. */
  omission: z.object({ id: z.string() }),
};

export const backupRecordTypeSchema = z.object(BACKUP_RECORD_SCHEMAS).keyof();
export type BackupRecordType = z.infer<typeof backupRecordTypeSchema>;
export type BackupRecord<Type extends BackupRecordType> = z.infer<
  (typeof BACKUP_RECORD_SCHEMAS)[Type]
>;

/** Consecutive records of a backup, by type. */
export type BackupBatch = { [Type in BackupRecordType]: BackupRecord<Type>[] };

export const backupTrailerSchema = z.object({
  type: z.literal('end'),
  counts: z.record(backupRecordTypeSchema, z.int()),
  /** Covers every earlier line. */
  checksum: z.string(),
});
export type BackupTrailer = z.infer<typeof backupTrailerSchema>;
export type BackupCounts = BackupTrailer['counts'];

export function createEmptyBatch(): BackupBatch {
  return {
    business: [],
    staff: [],
    terminal: [],
    category: [],
    product: [],
    shift: [],
    sale: [],
    omission: [],
  };
}

export function createEmptyCounts(): BackupCounts {
  return {
    business: 0,
    staff: 0,
    terminal: 0,
    category: 0,
    product: 0,
    shift: 0,
    sale: 0,
    omission: 0,
  };
}
