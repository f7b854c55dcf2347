import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { appStateLifecycle } from '../../src/platform/appStateLifecycle';
import { createAsyncStorageStore } from '../../src/platform/asyncStorageStore';
import { expoCrypto } from '../../src/platform/expoCrypto';
import { expoExportFiles } from '../../src/platform/expoExportFiles';
import { expoFilePicker } from '../../src/platform/expoFilePicker';
import { expoHaptics } from '../../src/platform/expoHaptics';
import { expoPrinting } from '../../src/platform/expoPrinting';
import { expoSharing } from '../../src/platform/expoSharing';
import { expoWakeLock } from '../../src/platform/expoWakeLock';
import type { DevicePlatform, KeyValueStore } from '../../src/platform/interfaces';
import { browserFilePicker } from './browserFilePicker';
import { MemoryExportFiles } from './MemoryExportFiles';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { OutputRecorder, type SharedItem } from './OutputRecorder';

/** The capabilities that the dev entry takes from the phone or browser and does not simulate. */
export type HostPlatform = Omit<
  DevicePlatform,
  'keyValueStore' | 'clock' | 'connectivity' | 'deviceInfo'
>;

export function createHostStore(databaseName: string): KeyValueStore {
  // Expo Go lacks the native module of AsyncStorage 3.
  return isRunningInExpoGo() ? new MemoryKeyValueStore() : createAsyncStorageStore(databaseName);
}

/** A browser has no share sheet, so there `onShare` receives what is shared or printed. */
export function createHostPlatform(onShare: (item: SharedItem) => void): HostPlatform {
  const phonePlatform: HostPlatform = {
    crypto: expoCrypto,
    lifecycle: appStateLifecycle,
    exportFiles: expoExportFiles,
    sharing: expoSharing,
    printing: expoPrinting,
    filePicker: expoFilePicker,
    haptics: expoHaptics,
    wakeLock: expoWakeLock,
  };
  if (Platform.OS !== 'web') return phonePlatform;

  const exportFiles = new MemoryExportFiles();
  const recorder = new OutputRecorder(exportFiles, onShare);
  return {
    ...phonePlatform,
    exportFiles,
    sharing: recorder,
    printing: recorder,
    filePicker: browserFilePicker,
    haptics: { playFeedback: () => undefined },
  };
}
