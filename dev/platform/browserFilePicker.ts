import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../../src/platform/interfaces';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    };
  },
};
