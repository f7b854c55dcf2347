import type { Connectivity, Unsubscribe } from '../../src/platform/interfaces';
import { ManualSignal } from './ManualSignal';

export class ManualConnectivity implements Connectivity {
  private readonly signal = new ManualSignal(true);

  get isOnline(): boolean {
    return this.signal.getValue();
  }

  setOnline(isOnline: boolean): void {
    this.signal.setValue(isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.signal.subscribe(listener);
  }
}
