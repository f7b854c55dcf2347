import { DAY_MS, MINUTE_MS } from '../square/mock/MockState';
import { DEVICE_IDS } from '../square/mock/SquareMock';
import type { SimulatedDevice } from './SimulatedDevice';
import type { World } from './World';

const ENVIRONMENT_FAULTS = [
  [3, 'outage'],
  [4, 'expired_token'],
  [1, 'revoked_token'],
  [2, 'clock_forward'],
  [2, 'clock_backward'],
  [1, 'storage_full'],
  [1, 'terminal_offline'],
  [1, 'kill_while_idle'],
] as const;
const FAULT_PROBABILITY = 0.12;
const CLOCK_JUMP_LIMITS_MS = [10 * MINUTE_MS, DAY_MS, 7 * DAY_MS, 90 * DAY_MS];

/** Possibly starts a fault that belongs to no single request or write. */
export function injectEnvironmentFault(world: World, device: SimulatedDevice) {
  const { random, mock, clock } = world;
  const fault = world.drawFault(FAULT_PROBABILITY, ENVIRONMENT_FAULTS, 'environment');
  const durationMs = random.getInteger(1_000, random.pickItem([20_000, MINUTE_MS, 20 * MINUTE_MS]));
  switch (fault) {
    case 'outage':
      device.network.outageUntilMs = world.nowMs + durationMs;
      // The device can also report a connection while the provider is unreachable.
      if (random.hasOccurred(0.5)) device.setOnline(false);
      clock.startTimer(durationMs, () => device.setOnline(true));
      break;
    case 'expired_token':
      mock.oauth.expireAccessTokens();
      break;
    case 'revoked_token':
      mock.oauth.revokeAuthorisations();
      break;
    case 'clock_forward':
    case 'clock_backward': {
      const jumpMs = random.getInteger(MINUTE_MS, random.pickItem(CLOCK_JUMP_LIMITS_MS));
      device.clockOffsetMs += fault === 'clock_forward' ? jumpMs : -jumpMs;
      world.logEvent(
        `device: the clock is ${(device.clockOffsetMs / DAY_MS).toFixed(3)} days ahead`,
      );
      break;
    }
    case 'storage_full':
      device.storage.fullUntilMs = world.nowMs + Math.min(durationMs, MINUTE_MS);
      break;
    case 'terminal_offline': {
      const deviceId = random.pickItem(DEVICE_IDS);
      mock.devices.setOnline(deviceId, false);
      clock.startTimer(durationMs, () => mock.devices.setOnline(deviceId, true));
      break;
    }
    case 'kill_while_idle':
      device.killApp();
      break;
    case null:
      break;
  }
}

export function stopFaults(world: World, device: SimulatedDevice) {
  world.logEvent('The faults stop.');
  world.faultRate = 0;
  device.network.outageUntilMs = 0;
  device.storage.fullUntilMs = 0;
  device.setOnline(true);
}
