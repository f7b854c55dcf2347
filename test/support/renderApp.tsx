import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SAMPLE_STAFF } from '../../dev/sampleShop/sampleRecords';
import { App } from '../../src/App';
import { getFirstName } from '../../src/domain/text';
import type { SampleStaffId, TestShop } from './TestShop';

/**
 * Starts the app on the shop's store and fakes. The app has its own services, so arrange data
 * through `shop.services` first, and call `shop.restart()` afterwards to inspect what was stored.
 */
export async function renderApp(shop: TestShop) {
  shop.stop();
  render(<App dependencies={shop.dependencies} />);
  await advanceTime(shop, 0);
}

export async function renderSignedIn(shop: TestShop, staffId: SampleStaffId = 'maya') {
  await renderApp(shop);
  await signIn(shop, staffId);
}

export async function signIn(shop: TestShop, staffId: SampleStaffId) {
  const { name, pin } = SAMPLE_STAFF.find(({ id }) => id === staffId)!;
  await selectOption(new RegExp(getFirstName(name)));
  await pressDigits(pin);
  await advanceTime(shop, 0);
}

/** Presses an element once it appears, and lets the promises that it starts settle. */
async function pressElement(role: 'button' | 'radio', name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(element);
    await waitForFrame();
  });
  // `act` renders as it ends, and a FlashList that mounts then sets its state on the next frame.
  await act(waitForFrame);
}

function waitForFrame() {
  return new Promise<void>((resolve) => requestAnimationFrame(() => resolve()));
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export function selectOption(name: string | RegExp) {
  return pressElement('radio', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export async function pressDigits(digits: string) {
  for (const digit of digits) await pressButton(digit);
}

export function advanceTime(shop: TestShop, durationMs: number) {
  return act(() => shop.clock.advanceBy(durationMs));
}
