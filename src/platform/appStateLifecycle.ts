import { AppState } from 'react-native';

import type { AppLifecycle } from './interfaces';

export const appStateLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under a system prompt or Control Centre, while the app still runs.
      if (state !== 'active' && state !== 'background') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
