import { createAsyncStorageStore } from './asyncStorageStore';
import type { DevicePlatform } from './interfaces';
import { nativeAdapters } from './nativeAdapters';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { readDeviceInfo } from './readDeviceInfo';
import { systemClock } from './systemClock';

/** Changing this name makes every installed copy start with an empty shop. */
const DATABASE_NAME = 'tillway';

export function createDevicePlatform(): DevicePlatform {
  return {
    ...nativeAdapters,
    keyValueStore: createAsyncStorageStore(DATABASE_NAME),
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    deviceInfo: readDeviceInfo(),
  };
}
