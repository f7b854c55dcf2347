import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { appStateLifecycle } from '../../src/platform/appStateLifecycle';
import { createNetInfoConnectivity } from '../../src/platform/netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('connectivity', () => {
  test('disables the reachability probe to a third party', () => {
    createNetInfoConnectivity();

    const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    createNetInfoConnectivity().subscribe(listener);

    const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];
    emitState({ isConnected, isInternetReachable: false } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(isOnline);
  });
});

describe('lifecycle', () => {
  function collectReports(states: AppStateStatus[]) {
    const reports: boolean[] = [];
    appStateLifecycle.subscribe((isForeground) => reports.push(isForeground));
    const emitState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
    states.forEach((state) => emitState(state));
    return reports;
  }

  test('reports a move to the background and back', () => {
    expect(collectReports(['inactive', 'background', 'active'])).toEqual([false, true]);
  });

  test('ignores a system prompt over the app', () => {
    expect(collectReports(['inactive', 'active'])).toEqual([]);
  });
});
