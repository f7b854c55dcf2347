import { getLocales } from 'expo-localization';

import appConfig from '../../app.json';
import type { DeviceInfo } from './interfaces';

export function readDeviceInfo(): DeviceInfo {
  return { appVersion: appConfig.expo.version, regionCurrency: getLocales()[0].currencyCode };
}
