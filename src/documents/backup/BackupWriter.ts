import type { CryptoProvider } from '../../platform/interfaces';
import { BackupChecksum } from './BackupChecksum';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  createEmptyCounts,
  type BackupCounts,
  type BackupHeader,
  type BackupRecord,
  type BackupRecordType,
  type BackupTrailer,
} from './backupFormat';

/** Produces the text of a backup. Call `writeHeader` first and `writeTrailer` last. */
export class BackupWriter {
  private readonly counts = createEmptyCounts();
  private readonly checksum: BackupChecksum;

  constructor(
    crypto: CryptoProvider,
    private readonly appendText: (text: string) => Promise<void>,
  ) {
    this.checksum = new BackupChecksum(crypto);
  }

  writeHeader(fields: Pick<BackupHeader, 'createdAt' | 'counters'>): Promise<void> {
    return this.writeLines([{ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...fields }]);
  }

  writeRecords<Type extends BackupRecordType>(
    type: Type,
    records: readonly BackupRecord<Type>[],
  ): Promise<void> {
    this.counts[type] += records.length;
    return this.writeLines(records.map((record) => ({ type, record })));
  }

  async writeTrailer(): Promise<BackupCounts> {
    const { counts } = this;
    const trailer: BackupTrailer = { type: 'end', counts, checksum: await this.checksum.finish() };
    await this.appendText(`${JSON.stringify(trailer)}\n`);
    return counts;
  }

  private async writeLines(values: readonly object[]): Promise<void> {
    if (values.length === 0) return;
    const lines = values.map((value) => JSON.stringify(value));
    for (const line of lines) await this.checksum.addLine(line);
    await this.appendText(`${lines.join('\n')}\n`);
  }
}
