import { createStore, type StoreApi } from 'zustand/vanilla';

import { splitIntoChunks } from '../../src/domain/collections';
import { MAX_BATCH_KEY_COUNT, type KeyValueStore } from '../../src/platform/interfaces';
import { readDeviceInfo } from '../../src/platform/readDeviceInfo';
import type { AppDependencies } from '../../src/services/AppDependencies';
import { createHostPlatform, createHostStore } from '../platform/createHostPlatform';
import { ManualConnectivity } from '../platform/ManualConnectivity';
import { MemoryKeyValueStore } from '../platform/MemoryKeyValueStore';
import { OffsetClock } from '../platform/OffsetClock';
import type { SharedItem } from '../platform/OutputRecorder';
import { seedSampleShop } from '../sampleShop/seedSampleShop';
import { createFakeState, type FakeSettings, type FakeTerminalState } from '../terminal/fakeState';
import { FakeTerminalService } from '../terminal/FakeTerminalService';
import { createAppProcess, type AppProcess, type StorageFaults } from './createAppProcess';
import type { LaunchOptions } from './launchOptions';
import { clearSavedState, loadSavedState, saveState, type SavedState } from './savedState';

declare global {
  /** The handle through which Playwright tests control the simulator. */
  var tillwayDev: Simulator;
}

type ResetOptions = Omit<LaunchOptions, 'time' | 'panel'>;

interface SimulatorStatus {
  /** Null during a reset, and after one that failed. */
  appProcess: AppProcess | null;
  /** Shown while `appProcess` is null. */
  message: string;
  terminalSettings: FakeSettings;
  isAccountLinked: boolean;
  sharedItems: SharedItem[];
}

/** Owns the fakes that the dev entry injects, and starts, kills and resets the app. */
export class Simulator {
  readonly terminal: FakeTerminalService;
  /** The app's database, without the simulated faults. */
  readonly store: KeyValueStore = createHostStore('tillway-dev');
  readonly status: StoreApi<SimulatorStatus>;
  /** Settles when the latest start or reset has finished. */
  ready: Promise<void> = Promise.resolve();

  private readonly clock: OffsetClock;
  private readonly connectivity = new ManualConnectivity();
  private readonly hostPlatform = createHostPlatform((item) =>
    this.status.setState({ sharedItems: [...this.getSharedItems(), item] }),
  );
  private terminalState: FakeTerminalState;
  private storageFaults: StorageFaults = {};

  constructor(savedState: SavedState) {
    this.clock = new OffsetClock(savedState.clockOffsetMs);
    this.terminalState = savedState.terminal;
    this.terminal = new FakeTerminalService({
      clock: this.clock,
      initialState: savedState.terminal,
      onStateChange: (state) => {
        this.terminalState = state;
        this.publishState();
      },
    });
    this.status = createStore<SimulatorStatus>(() => ({
      appProcess: null,
      message: '',
      terminalSettings: this.terminal.getSettings(),
      isAccountLinked: this.terminal.isAccountLinked(),
      sharedItems: [],
    }));
  }

  /** Oldest first. Always empty on a phone, which uses its real share sheet. */
  getSharedItems(): SharedItem[] {
    return this.status.getState().sharedItems;
  }

  setOnline(isOnline: boolean): void {
    this.terminal.setNetworkAvailable(isOnline);
  }

  /** Replaces the previous faults. Pass `{}` to clear them. */
  setStorageFaults(faults: StorageFaults): void {
    this.storageFaults = faults;
  }

  advanceClock(durationMs: number): void {
    this.clock.advanceBy(durationMs);
    this.publishState();
  }

  /** Kills the app and starts it again on the same data. Does nothing during a reset. */
  restart(): void {
    const { appProcess } = this.status.getState();
    if (!appProcess) return;
    appProcess.kill();
    this.startApp();
  }

  startApp(): void {
    const dependencies = this.createDependencies(this.store);
    this.status.setState({ appProcess: createAppProcess(dependencies, () => this.storageFaults) });
    this.publishState();
  }

  /** Replaces all data with a fresh install or, by default, the sample shop. */
  reset(options: ResetOptions = {}): Promise<void> {
    const runReset = () => this.replaceData(options);
    this.ready = this.ready.then(runReset, runReset);
    this.ready.catch((error: unknown) => {
      this.status.setState({ message: `The reset failed. ${String(error)}` });
      console.error(error);
    });
    return this.ready;
  }

  private async replaceData({ shop, ...options }: ResetOptions): Promise<void> {
    const currency = options.currency ?? this.terminal.getSettings().currency;
    this.status.getState().appProcess?.kill();
    this.status.setState({ appProcess: null, message: 'Preparing the shop…', sharedItems: [] });
    await clearSavedState();
    await this.store.clear();
    this.terminal.resetState();
    this.terminal.configure({ currency });
    if (shop !== 'fresh') await this.seedShop({ ...options, currency });
    this.startApp();
  }

  /** Seeds in memory and then copies, which needs far fewer database transactions. */
  private async seedShop(options: Omit<ResetOptions, 'shop'>): Promise<void> {
    const memoryStore = new MemoryKeyValueStore();
    await seedSampleShop(this.createDependencies(memoryStore), this.terminal, {
      ...options,
      onProgress: (fraction) => {
        this.showProgress('Ringing up sample sales', fraction);
        // Lets the progress text paint.
        return new Promise((resolve) => setTimeout(resolve));
      },
    });
    const batches = splitIntoChunks([...memoryStore.values], MAX_BATCH_KEY_COUNT);
    for (const [index, batch] of batches.entries()) {
      this.showProgress('Saving the shop', index / batches.length);
      await this.store.setMany(Object.fromEntries(batch));
    }
  }

  private showProgress(label: string, fraction: number): void {
    this.status.setState({ message: `${label}… ${Math.round(fraction * 100)}%` });
  }

  private createDependencies(keyValueStore: KeyValueStore): AppDependencies {
    return {
      ...this.hostPlatform,
      keyValueStore,
      clock: this.clock,
      connectivity: this.connectivity,
      deviceInfo: { ...readDeviceInfo(), regionCurrency: this.terminal.getSettings().currency },
      terminalService: this.terminal,
    };
  }

  private publishState(): void {
    // With no saved state, a reset that a reload interrupts starts again.
    if (!this.status.getState().appProcess) return;
    const terminalSettings = this.terminal.getSettings();
    this.status.setState({ terminalSettings, isAccountLinked: this.terminal.isAccountLinked() });
    this.connectivity.setOnline(terminalSettings.isNetworkAvailable);
    const savedState = { terminal: this.terminalState, clockOffsetMs: this.clock.epochOffsetMs };
    saveState(savedState).catch(console.error);
  }
}

/** Resumes the previous run, unless there is none or `options` describes another shop. */
export async function startSimulator(options: LaunchOptions): Promise<Simulator> {
  const { time, panel: _panel, ...resetOptions } = options;
  const shouldResume = !time && Object.keys(resetOptions).length === 0;
  const savedState = shouldResume ? await loadSavedState() : null;
  const simulator = new Simulator(
    savedState ?? {
      terminal: createFakeState(),
      clockOffsetMs: time ? time.getTime() - Date.now() : 0,
    },
  );
  if (savedState) simulator.startApp();
  else void simulator.reset(resetOptions);
  globalThis.tillwayDev = simulator;
  return simulator;
}
