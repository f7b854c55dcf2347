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
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(getFirstName(name)) }));
  await pressDigits(pin);
  await advanceTime(shop, 0);
}

/** Presses a button once it appears, and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export async function pressDigits(digits: string) {
  for (const digit of digits) await pressButton(digit);
}

export function advanceTime(shop: TestShop, durationMs: number) {
  return act(() => shop.clock.advanceBy(durationMs));
}
