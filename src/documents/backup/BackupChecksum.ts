import type { CryptoProvider } from '../../platform/interfaces';

/** Part of the file format: another value gives another checksum. */
const LINES_PER_BLOCK = 200;

/**
 * Chained SHA-256 over blocks of lines, because the platform has no streaming digest. It excludes
 * line ends. It has no key, so it detects damage and edits but does not authenticate the file.
 */
export class BackupChecksum {
  private digest = '';
  private block: string[] = [];

  constructor(private readonly crypto: CryptoProvider) {}

  async addLine(line: string): Promise<void> {
    this.block.push(line);
    if (this.block.length === LINES_PER_BLOCK) await this.hashBlock();
  }

  async finish(): Promise<string> {
    await this.hashBlock();
    return this.digest;
  }

  private async hashBlock(): Promise<void> {
    this.digest = await this.crypto.hashSha256([this.digest, ...this.block].join('\n'));
    this.block = [];
  }
}
