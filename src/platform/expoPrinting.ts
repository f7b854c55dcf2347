import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { locateExportFile } from './expoExportFiles';
import type { Printing } from './interfaces';

/** iOS rejects with this code when the user closes the dialog without printing. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const expoPrinting: Printing = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async createPdf(html, fileName) {
    // expo-print names its output with a UUID, which the recipient would see.
    const { uri } = await printToFileAsync({ html });
    const destination = locateExportFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
