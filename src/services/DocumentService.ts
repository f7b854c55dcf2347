import type { Printout } from '../documents/printout';
import { renderPrintoutHtml } from '../documents/printoutHtml';
import { renderPrintoutText } from '../documents/printoutText';
import { AppError } from '../domain/AppError';
import type { ServiceContext } from './ServiceContext';

export type PrintoutFormat = 'text' | 'pdf' | 'print';

export interface FileExport {
  title: string;
  fileName: string;
  kind: 'csv' | 'backup';
  /** Produces the content in pieces, so that a large file is never held in memory. */
  write(appendText: (text: string) => Promise<void>): Promise<void>;
}

/** Hands documents to the system's share sheet and print dialog. */
export class DocumentService {
  constructor(private readonly context: ServiceContext) {}

  sharePrintout(printout: Printout, format: PrintoutFormat): Promise<void> {
    const { sharing, printing } = this.context;
    const { title } = printout;
    const failureMessage =
      format === 'print' ? 'Couldn’t print. Try again.' : 'Couldn’t share this. Try again.';
    return runWithErrorMessage(failureMessage, async () => {
      if (format === 'text')
        return sharing.shareText({ title, text: renderPrintoutText(printout) });
      const html = renderPrintoutHtml(printout);
      if (format === 'print') return printing.printHtml(html);
      const uri = await printing.createPdf(html, `${title.toLowerCase().replace(/\W+/g, '-')}.pdf`);
      return sharing.shareFile({ title, uri, kind: 'pdf' });
    });
  }

  shareFile(file: FileExport): Promise<void> {
    const { exportFiles, sharing, idleLock } = this.context;
    return runWithErrorMessage(
      'Couldn’t create the file. Check that this device has free space, then try again.',
      async () => {
        const writer = await exportFiles.createFile(file.fileName);
        let uri: string;
        try {
          await file.write((text) => {
            // The user waits for a long export without touching the screen.
            idleLock.recordActivity();
            return writer.appendText(text);
          });
        } finally {
          uri = await writer.close();
        }
        await idleLock.deferUntil(sharing.shareFile({ title: file.title, uri, kind: file.kind }));
      },
    );
  }
}

async function runWithErrorMessage(message: string, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('storage_failure', message, { cause });
  }
}
