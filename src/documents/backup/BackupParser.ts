import { z } from 'zod';

import type { AppError } from '../../domain/AppError';
import { parseJson } from '../../domain/json';
import { formatInteger } from '../../domain/text';
import type { CryptoProvider } from '../../platform/interfaces';
import { BackupChecksum } from './BackupChecksum';
import {
  createEditedFileError,
  createForeignFileError,
  createNewerVersionError,
  createTruncatedFileError,
} from './backupErrors';
import {
  BACKUP_FORMAT,
  BACKUP_RECORD_SCHEMAS,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupRecordTypeSchema,
  backupSignatureSchema,
  backupTrailerSchema,
  createEmptyBatch,
  createEmptyCounts,
  type BackupBatch,
  type BackupHeader,
  type BackupTrailer,
} from './backupFormat';

export type BackupEnvelope = BackupHeader & Pick<BackupTrailer, 'counts' | 'checksum'>;

/** Far above the largest record. It bounds the memory that a file without line ends can use. */
const MAX_LINE_LENGTH = 2_000_000;

const bodyLineSchema = z.discriminatedUnion('type', [
  z.object({ type: backupRecordTypeSchema, record: z.unknown() }),
  backupTrailerSchema,
]);

/** Validates the text of a backup as it arrives. No record is trustworthy until `finish` resolves. */
export class BackupParser {
  private readonly counts = createEmptyCounts();
  private readonly checksum: BackupChecksum;
  private header: BackupHeader | null = null;
  private trailer: BackupTrailer | null = null;
  private partialLine = '';
  private lineNumber = 0;

  constructor(crypto: CryptoProvider) {
    this.checksum = new BackupChecksum(crypto);
  }

  /** Returns the records of the lines that `text` completes. */
  async parseText(text: string): Promise<BackupBatch> {
    const lines = (this.partialLine + text).split('\n');
    this.partialLine = lines.pop() ?? '';
    const batch = createEmptyBatch();
    for (const line of lines) await this.parseLine(line.trim(), batch);
    if (this.partialLine.length > MAX_LINE_LENGTH) {
      throw this.header ? createEditedFileError('a line is too long') : createForeignFileError();
    }
    return batch;
  }

  async finish(): Promise<BackupEnvelope> {
    await this.parseUnterminatedLine();
    const { header, trailer, counts } = this;
    if (!header) throw createForeignFileError();
    if (!trailer) throw createTruncatedFileError();
    if (backupRecordTypeSchema.options.some((type) => counts[type] !== trailer.counts[type]))
      throw createEditedFileError('records have been added or removed');
    if (trailer.checksum !== (await this.checksum.finish()))
      throw createEditedFileError('its contents have changed since it was made');
    return { ...header, counts, checksum: trailer.checksum };
  }

  /** A last line without a line end is whole only if it is valid JSON. */
  private async parseUnterminatedLine(): Promise<void> {
    const line = this.partialLine.trim();
    const isBackup = this.header !== null || line.includes(`"${BACKUP_FORMAT}"`);
    if (isBackup && !this.trailer && parseJson(line) === undefined)
      throw createTruncatedFileError();
    await this.parseLine(line, createEmptyBatch());
  }

  private async parseLine(line: string, batch: BackupBatch): Promise<void> {
    this.lineNumber += 1;
    if (line === '') return;
    if (this.trailer) throw createEditedFileError('something has been added after its end');
    if (!this.header) {
      this.header = this.parseHeader(parseJson(line));
      return this.checksum.addLine(line);
    }
    const entry = this.parseValue(bodyLineSchema, parseJson(line));
    if (entry.type === 'end') {
      this.trailer = entry;
      return;
    }
    const records: unknown[] = batch[entry.type];
    records.push(this.parseValue<unknown>(BACKUP_RECORD_SCHEMAS[entry.type], entry.record));
    this.counts[entry.type] += 1;
    return this.checksum.addLine(line);
  }

  private parseHeader(value: unknown): BackupHeader {
    const signature = backupSignatureSchema.safeParse(value);
    if (!signature.success) throw createForeignFileError();
    if (signature.data.version > BACKUP_VERSION) throw createNewerVersionError();
    return this.parseValue(backupHeaderSchema, value);
  }

  private parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
    const result = schema.safeParse(value);
    if (!result.success) throw this.createLineError();
    return result.data;
  }

  private createLineError(): AppError {
    return createEditedFileError(`line ${formatInteger(this.lineNumber)} can’t be read`);
  }
}
