import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { createAsyncStorageStore } from '../../src/platform/asyncStorageStore';
import type { KeyValueStore } from '../../src/platform/interfaces';
import { nativeAdapters, type NativeAdapters } from '../../src/platform/nativeAdapters';
import { browserFilePicker } from './browserFilePicker';
import { MemoryExportFiles } from './MemoryExportFiles';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { OutputRecorder, type SharedItem } from './OutputRecorder';

export function createHostStore(databaseName: string): KeyValueStore {
  // Expo Go lacks the native module of AsyncStorage 3.
  return isRunningInExpoGo() ? new MemoryKeyValueStore() : createAsyncStorageStore(databaseName);
}

/** A browser has no share sheet, so there `onShare` receives what is shared or printed. */
export function createHostPlatform(onShare: (item: SharedItem) => void): NativeAdapters {
  if (Platform.OS !== 'web') return nativeAdapters;

  const exportFiles = new MemoryExportFiles();
  const recorder = new OutputRecorder(exportFiles, onShare);
  return {
    ...nativeAdapters,
    exportFiles,
    sharing: recorder,
    printing: recorder,
    filePicker: browserFilePicker,
    haptics: { playFeedback: () => undefined },
  };
}
