import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './interfaces';

/** Android reads `mimeType`; `UTI` is the iOS equivalent. */
const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

export const expoSharing: Sharing = {
  async shareText({ title, text }) {
    // An email's subject comes from `title` on Android and from `subject` on iOS.
    await Share.share({ title, message: text }, { dialogTitle: title, subject: title });
  },
  shareFile: ({ title, uri, kind }) => shareAsync(uri, { dialogTitle: title, ...FILE_TYPES[kind] }),
};
