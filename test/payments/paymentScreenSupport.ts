import { screen } from '@testing-library/react-native';

import type { CheckoutOutcome } from '../../dev/terminal/fakeState';
import { advanceTime, pressButton, renderSignedIn } from '../support/renderApp';
import {
  CARD_PAYMENT_DURATION_MS,
  createTestShop,
  type SampleStaffId,
  type TestShop,
} from '../support/TestShop';

export const DECLINE: CheckoutOutcome = { kind: 'decline', reason: 'Insufficient funds' };

/** Shows Sell with a cart of 5.00. */
export async function renderCart(staffId: SampleStaffId = 'maya') {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await renderSignedIn(shop, staffId);
  return shop;
}

/** Presses Charge and lets `outcome` run for `durationMs`. */
export async function pressCharge(
  shop: TestShop,
  outcome: CheckoutOutcome,
  durationMs = CARD_PAYMENT_DURATION_MS,
) {
  shop.terminal.setNextOutcome(outcome);
  await pressButton(/^Charge/);
  await advanceTime(shop, durationMs);
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

/** Closes the app and returns the state that it stored. */
export async function readStoredState(shop: TestShop) {
  screen.unmount();
  await shop.restart();
  return shop.state;
}
