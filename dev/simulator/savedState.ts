import { createHostStore } from '../platform/createHostPlatform';
import type { FakeTerminalState } from '../terminal/fakeState';

export interface SavedState {
  terminal: FakeTerminalState;
  clockOffsetMs: number;
}

const STATE_KEY = 'simulator';

// A separate database, so that the simulated provider survives "Delete all data" in the app.
const store = createHostStore('tillway-simulator');

export async function loadSavedState(): Promise<SavedState | null> {
  const json = (await store.getMany([STATE_KEY]))[STATE_KEY];
  return json ? (JSON.parse(json) as SavedState) : null;
}

export function saveState(state: SavedState): Promise<void> {
  return store.setMany({ [STATE_KEY]: JSON.stringify(state) });
}

export function clearSavedState(): Promise<void> {
  return store.clear();
}
