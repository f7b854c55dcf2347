import type { Unsubscribe } from '../../src/platform/interfaces';

/** A boolean that a test or the dev panel sets, and that reports each change. */
export class ManualSignal {
  private readonly listeners = new Set<(value: boolean) => void>();

  constructor(private value: boolean) {}

  getValue(): boolean {
    return this.value;
  }

  setValue(value: boolean): void {
    if (value === this.value) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener(value);
  }

  subscribe(listener: (value: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}
