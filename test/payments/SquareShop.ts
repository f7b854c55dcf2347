import { MemorySecureStorage } from '../../dev/platform/MemorySecureStorage';
import { SAMPLE_STAFF } from '../../dev/sampleShop/sampleRecords';
import { createAppProcess } from '../../dev/simulator/createAppProcess';
import { getDueMinor } from '../../src/domain/sale';
import { createServices, startServices, type Services } from '../../src/services/createServices';
import type { SquareFetch } from '../../src/terminal/square/squareHttp';
import { createSquareTerminalService } from '../../src/terminal/square/SquareTerminalService';
import type { Behaviours } from '../square/mock/MockState';
import type { TerminalAction } from '../square/mock/MockTerminal';
import { parseRequest, type Operation } from '../square/mock/protocol';
import { MOCK_CONFIGURATION, SquareMock } from '../square/mock/SquareMock';
import { createTestPlatform } from '../support/createTestPlatform';
import { seedSquareShop } from './seedSquareShop';

type Delay = { operation: Operation; requestMs?: number; responseMs?: number };

/** The real services and Square adapter over the Square mock. Customers act only when told. */
export class SquareShop {
  readonly platform = createTestPlatform();
  readonly clock = this.platform.clock;
  readonly secureStorage = new MemorySecureStorage();
  readonly mock;
  services!: Services;
  private readonly delays: Delay[] = [];
  private killProcess = () => {};

  constructor(behaviours: Partial<Behaviours> = {}) {
    this.mock = new SquareMock({ clock: this.clock, behaviours });
    this.mock.terminal.scriptCheckout = () => [{ afterMs: 0, type: 'show' }];
  }

  get state() {
    return this.services.context.store.getState();
  }

  get cart() {
    return this.state.cart!;
  }

  get latestPayment() {
    return this.cart.payments.at(-1)!;
  }

  /** The amounts that the provider has captured. */
  get chargedAmounts() {
    const charges = this.mock.getRecords().payments.filter(({ status }) => status === 'COMPLETED');
    return charges.map(({ total_money }) => total_money.amount);
  }

  createDependencies() {
    const terminalService = createSquareTerminalService({
      ...this.platform,
      configuration: MOCK_CONFIGURATION,
      fetch: this.fetchWithDelay,
      secureStorage: this.secureStorage,
      authBrowser: this.mock.authBrowser,
    });
    return { ...this.platform, terminalService };
  }

  /** Kills the running app, if any, and starts it again. Nobody is signed in afterwards. */
  async restart() {
    this.killProcess();
    const appProcess = createAppProcess(this.createDependencies(), () => ({}));
    this.killProcess = appProcess.kill;
    this.services = createServices(appProcess.dependencies);
    await startServices(this.services);
    await this.clock.advanceBy(0);
  }

  signIn(staffId: (typeof SAMPLE_STAFF)[number]['id']) {
    const { pin } = SAMPLE_STAFF.find(({ id }) => id === staffId)!;
    return this.services.session.signIn(staffId, pin);
  }

  /** Applies to the next request for `delay.operation` that has no delay yet. */
  addDelay(delay: Delay) {
    this.delays.push(delay);
  }

  /** While true, every request is lost, although the device reports a connection. */
  setOutage(isOutage: boolean) {
    this.mock.chooseFault = () => (isOutage ? { type: 'lose_request' } : null);
  }

  moveDeviceClock(offsetMs: number) {
    this.clock.setEpochMs(this.clock.getEpochMs() + offsetMs);
  }

  addAmount(amountMinor: number) {
    return this.services.cart.addCustomAmount({ amountMinor, taxRatePct: 21 });
  }

  /** Starts a sale of 500 and charges `amountMinor` of it to a card. */
  async startCardSale(amountMinor?: number) {
    await this.addAmount(500);
    const payment = await this.services.tender.chargeCard({ amountMinor });
    await this.clock.advanceBy(0);
    return payment;
  }

  /** Acts on the provider's newest checkout, then lets the app poll for `durationMs`. */
  async playAction(action: TerminalAction, durationMs = 1_000) {
    this.mock.terminal.performAction(this.mock.getRecords().checkouts.at(-1)!.id, action);
    await this.clock.advanceBy(durationMs);
  }

  takeCash() {
    const dueMinor = getDueMinor(this.cart);
    return this.services.tender.takeCash({ expectedDueMinor: dueMinor, tenderedMinor: dueMinor });
  }

  attendPayment() {
    return this.services.lookups.paymentTracker.attend(this.latestPayment.id);
  }

  getSale(saleId: string) {
    return this.services.context.database.getSale(saleId);
  }

  private readonly fetchWithDelay: SquareFetch = async (url, init) => {
    const { operation } = parseRequest(url, init);
    const index = this.delays.findIndex((delay) => delay.operation === operation);
    const [delay] = index < 0 ? [] : this.delays.splice(index, 1);
    if (delay?.requestMs) await this.waitFor(delay.requestMs);
    const response = await this.mock.fetch(url, init);
    if (delay?.responseMs) await this.waitFor(delay.responseMs);
    return response;
  };

  private waitFor(durationMs: number) {
    return new Promise<void>((resolve) => this.clock.startTimer(durationMs, resolve));
  }
}

/** A linked shop with two terminals. The manager `maya` is signed in to an open shift. */
export async function createSquareShop(behaviours: Partial<Behaviours> = {}) {
  const shop = new SquareShop(behaviours);
  await seedSquareShop(shop.createDependencies());
  await shop.restart();
  await shop.signIn('maya');
  await shop.services.shifts.openShift(0);
  return shop;
}
