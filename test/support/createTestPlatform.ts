import { ManualConnectivity } from '../../dev/platform/ManualConnectivity';
import { ManualSignal } from '../../dev/platform/ManualSignal';
import { MemoryExportFiles } from '../../dev/platform/MemoryExportFiles';
import { MemoryKeyValueStore } from '../../dev/platform/MemoryKeyValueStore';
import { OutputRecorder } from '../../dev/platform/OutputRecorder';
import type {
  AppLifecycle,
  DevicePlatform,
  FilePicker,
  Haptics,
  PickedFile,
  WakeLock,
} from '../../src/platform/interfaces';
import { ManualClock } from './ManualClock';
import { nodeCrypto } from './nodeCrypto';

class ManualLifecycle implements AppLifecycle {
  private readonly signal = new ManualSignal(true);

  setForeground(isForeground: boolean) {
    this.signal.setValue(isForeground);
  }

  subscribe(listener: (isForeground: boolean) => void) {
    return this.signal.subscribe(listener);
  }
}

class ManualFilePicker implements FilePicker {
  private file: PickedFile | null = null;

  /** Sets what each later `pickFile` returns. Null means that the user cancels. */
  setFile(file: { name: string; content: string | Uint8Array } | null) {
    this.file = file && createPickedFile(file.name, file.content);
  }

  async pickFile(_kind: 'csv' | 'backup') {
    return this.file;
  }
}

class RecordingHaptics implements Haptics {
  readonly played: Parameters<Haptics['playFeedback']>[0][] = [];

  playFeedback(kind: Parameters<Haptics['playFeedback']>[0]) {
    this.played.push(kind);
  }
}

class CountingWakeLock implements WakeLock {
  heldCount = 0;

  acquire() {
    this.heldCount += 1;
    return () => {
      this.heldCount -= 1;
    };
  }
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

/** Pass the `keyValueStore` and `clock` of an earlier platform to simulate a restart. */
export function createTestPlatform(
  options: { keyValueStore?: MemoryKeyValueStore; clock?: ManualClock } = {},
) {
  const exportFiles = new MemoryExportFiles();
  const outputRecorder = new OutputRecorder(exportFiles);
  return {
    keyValueStore: options.keyValueStore ?? new MemoryKeyValueStore(),
    crypto: nodeCrypto,
    clock: options.clock ?? new ManualClock(),
    connectivity: new ManualConnectivity(),
    lifecycle: new ManualLifecycle(),
    exportFiles,
    sharing: outputRecorder,
    printing: outputRecorder,
    filePicker: new ManualFilePicker(),
    haptics: new RecordingHaptics(),
    wakeLock: new CountingWakeLock(),
    deviceInfo: { appVersion: '1.0.0', regionCurrency: 'EUR' as string | null },
  } satisfies DevicePlatform;
}
