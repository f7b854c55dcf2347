import { seedSampleShop, type SampleShopOptions } from '../../dev/sampleShop/seedSampleShop';
import type { SAMPLE_STAFF } from '../../dev/sampleShop/sampleRecords';
import type { CheckoutOutcome } from '../../dev/terminal/fakeState';
import { FakeTerminalService } from '../../dev/terminal/FakeTerminalService';
import { getDueMinor } from '../../src/domain/sale';
import { isShiftMember } from '../../src/domain/shift';
import { createServices, startServices } from '../../src/services/createServices';
import { createTestPlatform } from './createTestPlatform';
import type { ManualClock } from './ManualClock';

export type SampleStaffId = (typeof SAMPLE_STAFF)[number]['id'];

/** Longer than any of the fake's automatic outcomes. */
export const CARD_PAYMENT_DURATION_MS = 6_000;

/** The real services over fakes. */
export class TestShop {
  readonly platform;
  readonly clock;
  readonly terminal;
  readonly dependencies;
  services;
  private stopServices = () => {};

  constructor(clock?: ManualClock) {
    this.platform = createTestPlatform({ clock });
    this.clock = this.platform.clock;
    this.terminal = new FakeTerminalService({ clock: this.clock });
    this.dependencies = { ...this.platform, terminalService: this.terminal };
    this.services = createServices(this.dependencies);
  }

  get state() {
    return this.services.context.store.getState();
  }

  get database() {
    return this.services.context.database;
  }

  /** The sale at the till. */
  get cart() {
    return this.state.cart!;
  }

  get latestPayment() {
    return this.cart.payments.at(-1)!;
  }

  /** Starts new services on the same store. Nobody is signed in afterwards. */
  async restart() {
    this.stop();
    this.services = createServices(this.dependencies);
    this.stopServices = await startServices(this.services);
    await this.clock.advanceBy(0);
  }

  stop() {
    this.stopServices();
  }

  /** Skips the PIN. */
  signIn(staffId: SampleStaffId) {
    const shiftId =
      this.state.openShifts.find((shift) => isShiftMember(shift, staffId))?.id ?? null;
    this.services.context.store.setState({ session: { staffId, shiftId } });
  }

  /** Changes the device's connection and the provider's reachability together. */
  setOnline(isOnline: boolean) {
    this.terminal.setNetworkAvailable(isOnline);
    this.platform.connectivity.setOnline(isOnline);
  }

  addAmount(amountMinor: number, taxRatePct = 21) {
    return this.services.cart.addCustomAmount({ amountMinor, taxRatePct });
  }

  /** Charges the cart and lets `outcome` play out. */
  async chargeCard(outcome: CheckoutOutcome = { kind: 'approve' }, amountMinor?: number) {
    this.terminal.setNextOutcome(outcome);
    await this.services.tender.chargeCard({ amountMinor });
    await this.clock.advanceBy(CARD_PAYMENT_DURATION_MS);
    return this.cart;
  }

  takeCash(tenderedMinor = getDueMinor(this.cart)) {
    return this.services.tender.takeCash({
      expectedDueMinor: getDueMinor(this.cart),
      tenderedMinor,
    });
  }

  async sellByCard(amountMinor: number) {
    await this.addAmount(amountMinor);
    return this.chargeCard();
  }

  async sellByCash(amountMinor: number) {
    await this.addAmount(amountMinor);
    return this.takeCash();
  }
}

/**
 * The sample café, by default with no past sales. The manager `maya` is signed in to shift 1, which
 * has a float of 100.00 and which the cashiers `tom` and `aisha` have joined.
 */
export async function createTestShop(options: SampleShopOptions & { clock?: ManualClock } = {}) {
  const shop = new TestShop(options.clock);
  shop.terminal.configure({ currency: options.currency ?? 'EUR' });
  await seedSampleShop(shop.dependencies, shop.terminal, { saleCount: 0, ...options });
  await shop.restart();
  shop.signIn('maya');
  return shop;
}
