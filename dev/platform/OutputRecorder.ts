import type { Printing, Sharing } from '../../src/platform/interfaces';
import type { MemoryExportFiles } from './MemoryExportFiles';

export interface SharedItem {
  kind: 'text' | 'csv' | 'pdf' | 'backup' | 'print';
  title: string;
  fileName: string | null;
  /** For `pdf` and `print`, the HTML that the device would have rendered. */
  content: string;
}

/** Stands in for the share sheet and the print dialog, and records what they were given. */
export class OutputRecorder implements Sharing, Printing {
  /** Oldest first. */
  readonly items: SharedItem[] = [];
  /** While true, sharing and printing reject. */
  shouldFail = false;

  constructor(
    private readonly files: MemoryExportFiles,
    private readonly onRecord?: (item: SharedItem) => void,
  ) {}

  async shareText({ title, text }: Parameters<Sharing['shareText']>[0]): Promise<void> {
    this.recordItem({ kind: 'text', title, fileName: null, content: text });
  }

  async shareFile({ title, uri, kind }: Parameters<Sharing['shareFile']>[0]): Promise<void> {
    this.recordItem({ kind, title, ...this.files.readFile(uri) });
  }

  async printHtml(html: string): Promise<void> {
    this.recordItem({ kind: 'print', title: 'Printed page', fileName: null, content: html });
  }

  async createPdf(html: string, fileName: string): Promise<string> {
    const writer = await this.files.createFile(fileName);
    await writer.appendText(html);
    return writer.close();
  }

  private recordItem(item: SharedItem): void {
    if (this.shouldFail) throw new Error('Simulated sharing failure.');
    this.items.push(item);
    this.onRecord?.(item);
  }
}
