import { AppError } from '../../domain/AppError';
import type { CryptoProvider, PickedFile } from '../../platform/interfaces';
import { throwReadFailure } from '../fileErrors';
import type { BackupBatch } from './backupFormat';
import { BackupParser, type BackupEnvelope } from './BackupParser';

/** About 150 sales. */
const CHUNK_BYTE_COUNT = 256 * 1024;

/** Passes each chunk's records to `onBatch`, with the fraction of the file read so far. */
export async function readBackup(
  file: PickedFile,
  crypto: CryptoProvider,
  onBatch: (batch: BackupBatch, fraction: number) => void | Promise<void>,
): Promise<BackupEnvelope> {
  if (file.sizeBytes === 0)
    throw new AppError('invalid_input', 'This file is empty. Copy or download the backup again.');
  const decoder = new TextDecoder();
  const parser = new BackupParser(crypto);
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTE_COUNT) {
    const bytes = await file.readBytes(offset, CHUNK_BYTE_COUNT).catch(throwReadFailure);
    const fraction = (offset + bytes.length) / file.sizeBytes;
    await onBatch(
      await parser.parseText(decoder.decode(bytes, { stream: fraction < 1 })),
      fraction,
    );
  }
  return parser.finish();
}
