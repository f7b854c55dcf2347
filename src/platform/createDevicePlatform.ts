import { appStateLifecycle } from './appStateLifecycle';
import { createAsyncStorageStore } from './asyncStorageStore';
import { expoCrypto } from './expoCrypto';
import { expoExportFiles } from './expoExportFiles';
import { expoFilePicker } from './expoFilePicker';
import { expoHaptics } from './expoHaptics';
import { expoPrinting } from './expoPrinting';
import { expoSharing } from './expoSharing';
import { expoWakeLock } from './expoWakeLock';
import type { DevicePlatform } from './interfaces';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { readDeviceInfo } from './readDeviceInfo';
import { systemClock } from './systemClock';

/** Changing this name makes every installed copy start with an empty shop. */
const DATABASE_NAME = 'tillway';

export function createDevicePlatform(): DevicePlatform {
  return {
    keyValueStore: createAsyncStorageStore(DATABASE_NAME),
    crypto: expoCrypto,
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    lifecycle: appStateLifecycle,
    exportFiles: expoExportFiles,
    sharing: expoSharing,
    printing: expoPrinting,
    filePicker: expoFilePicker,
    haptics: expoHaptics,
    wakeLock: expoWakeLock,
    deviceInfo: readDeviceInfo(),
  };
}
