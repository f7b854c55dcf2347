import { notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setImmediate } from 'node:timers/promises';

import { expoHaptics } from '../../src/platform/expoHaptics';
import { expoWakeLock } from '../../src/platform/expoWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

describe('haptics', () => {
  test.each(['success', 'error'] as const)('plays the %s notification', (kind) => {
    expoHaptics.playFeedback(kind);

    expect(notificationAsync).toHaveBeenLastCalledWith(kind);
  });

  test('plays the selection feedback', () => {
    expoHaptics.playFeedback('selection');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });
});

describe('wake lock', () => {
  const activeTags = new Set<string | undefined>();

  beforeEach(() => {
    activeTags.clear();
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
      await Promise.resolve();
      activeTags.add(tag);
    });
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
      activeTags.delete(tag);
    });
  });

  test('stays active while another holder remains', async () => {
    const releaseFirst = expoWakeLock.acquire();
    expoWakeLock.acquire();

    releaseFirst();
    await setImmediate();

    expect(activeTags.size).toBe(1);
  });

  test('ends when released before the activation finishes', async () => {
    expoWakeLock.acquire()();
    await setImmediate();

    expect(activeTags.size).toBe(0);
  });
});
