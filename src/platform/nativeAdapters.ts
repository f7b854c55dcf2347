import { appStateLifecycle } from './appStateLifecycle';
import { expoCrypto } from './expoCrypto';
import { expoExportFiles } from './expoExportFiles';
import { expoFilePicker } from './expoFilePicker';
import { expoHaptics } from './expoHaptics';
import { expoPrinting } from './expoPrinting';
import { expoSharing } from './expoSharing';
import { expoWakeLock } from './expoWakeLock';
import type { DevicePlatform } from './interfaces';

/** The capabilities that need no configuration and that the dev entry does not simulate. */
export type NativeAdapters = Omit<
  DevicePlatform,
  'keyValueStore' | 'clock' | 'connectivity' | 'deviceInfo'
>;

export const nativeAdapters: NativeAdapters = {
  crypto: expoCrypto,
  lifecycle: appStateLifecycle,
  exportFiles: expoExportFiles,
  sharing: expoSharing,
  printing: expoPrinting,
  filePicker: expoFilePicker,
  haptics: expoHaptics,
  wakeLock: expoWakeLock,
};
