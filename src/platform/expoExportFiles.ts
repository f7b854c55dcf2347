import { Directory, File, Paths } from 'expo-file-system';

import type { ExportFiles } from './interfaces';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-print and expo-document-picker choose the last two names. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** Returns the location of `fileName` in the export directory, which it creates if missing. */
export function locateExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const expoExportFiles: ExportFiles = {
  async createFile(fileName) {
    const file = locateExportFile(fileName);
    file.create({ overwrite: true });
    return {
      // Each call opens and closes the file, so an export that fails midway leaks no handle.
      appendText: async (text) => file.write(text, { append: true }),
      close: async () => file.uri,
    };
  },

  async deleteAll() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
