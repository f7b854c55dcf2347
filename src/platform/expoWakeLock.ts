import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from './interfaces';

let acquisitionCount = 0;

export const expoWakeLock: WakeLock = {
  acquire() {
    // The screen stays on while any tag is active, so each holder has its own.
    acquisitionCount += 1;
    const tag = `tillway-${acquisitionCount}`;
    // Android rejects both calls when the activity is gone. No screen is left to keep on then.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  },
};
