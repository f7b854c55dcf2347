import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './interfaces';

export function createNetInfoConnectivity(): Connectivity {
  // By default NetInfo probes a Google address, and the app contacts only the payment provider.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An undetermined state (null) counts as online, so that it never blocks a card payment.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
