import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from './interfaces';

/** Android's document providers disagree on a CSV file's type, and a backup has no type. */
const MIME_TYPES = {
  csv: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
  backup: ['*/*'],
};

function readFileRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const expoFilePicker: FilePicker = {
  async pickFile(kind) {
    // A copy in the cache is seekable, unlike a stream from a cloud provider.
    const result = await getDocumentAsync({ type: MIME_TYPES[kind], copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: async (offset, byteCount) => readFileRange(file, offset, byteCount),
    };
  },
};
