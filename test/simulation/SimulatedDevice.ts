import { AppError } from '../../src/domain/AppError';
import type { Clock, CryptoProvider } from '../../src/platform/interfaces';
import { createServices, startServices, type Services } from '../../src/services/createServices';
import { createSquareTerminalService } from '../../src/terminal/square/SquareTerminalService';
import { seedSquareShop } from '../payments/seedSquareShop';
import { MOCK_CONFIGURATION } from '../square/mock/SquareMock';
import { createTestPlatform } from '../support/createTestPlatform';
import { nodeCrypto } from '../support/nodeCrypto';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedProcess } from './SimulatedProcess';
import { SimulatedStorage } from './SimulatedStorage';
import type { World } from './World';

/** The phone: the real services and Square adapter, over a simulated clock, network and storage. */
export class SimulatedDevice {
  readonly storage;
  readonly network;
  /** How far the device's wall clock is ahead of true time. */
  clockOffsetMs = 0;
  private isOnline = true;
  private platform = createTestPlatform();
  private appProcess: SimulatedProcess | null = null;
  private startedServices: Services | null = null;

  constructor(private readonly world: World) {
    this.storage = new SimulatedStorage(world);
    this.network = new SimulatedNetwork(world);
  }

  /** Null while the app is not running or is still starting. */
  get services() {
    return this.appProcess?.isAlive ? this.startedServices : null;
  }

  installShop() {
    return seedSquareShop(this.createDependencies(new SimulatedProcess(this.world)));
  }

  /** Does nothing while a process is alive. */
  async launchApp() {
    if (this.appProcess?.isAlive) return;
    this.world.logEvent('app: starts');
    const appProcess = new SimulatedProcess(this.world);
    this.appProcess = appProcess;
    this.startedServices = null;
    this.platform = createTestPlatform();
    this.platform.connectivity.setOnline(this.isOnline);
    const services = createServices(this.createDependencies(appProcess));
    try {
      await startServices(services);
      this.startedServices = services;
    } catch (error) {
      appProcess.kill();
      if (!(error instanceof AppError)) this.world.addViolations(0, [String(error)]);
    }
  }

  killApp() {
    this.appProcess?.kill();
  }

  /** Changes only what the device reports. `network.outageUntilMs` decides what gets through. */
  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.platform.connectivity.setOnline(isOnline);
  }

  returnToForeground() {
    this.platform.lifecycle.setForeground(false);
    this.platform.lifecycle.setForeground(true);
  }

  private createDependencies(appProcess: SimulatedProcess) {
    const clock = this.createClock(appProcess);
    const crypto = this.createCrypto();
    const terminalService = createSquareTerminalService({
      configuration: MOCK_CONFIGURATION,
      fetch: this.network.createFetch(appProcess),
      secureStorage: this.storage.openSecureStorage(appProcess),
      authBrowser: this.world.mock.authBrowser,
      crypto,
      clock,
    });
    const keyValueStore = this.storage.openKeyValueStore(appProcess);
    return { ...this.platform, keyValueStore, clock, crypto, terminalService };
  }

  private createClock(appProcess: SimulatedProcess): Clock {
    const { clock } = this.world;
    const originMs = clock.getMonotonicMs();
    return {
      getEpochMs: () => clock.getEpochMs() + this.clockOffsetMs,
      getMonotonicMs: () => clock.getMonotonicMs() - originMs,
      getUtcOffsetMinutes: () => 60,
      startTimer: (delayMs, callback) =>
        clock.startTimer(Math.ceil(delayMs), () => {
          if (appProcess.isAlive) callback();
        }),
    };
  }

  private createCrypto(): CryptoProvider {
    const { random } = this.world;
    return {
      createUuid: () => random.createUuid(),
      getRandomBytes: (byteCount) => new Uint8Array(byteCount).map(() => random.getInteger(0, 255)),
      hashSha256: nodeCrypto.hashSha256,
    };
  }
}
