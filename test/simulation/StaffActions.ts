import { SAMPLE_STAFF } from '../../dev/sampleShop/sampleRecords';
import { AppError } from '../../src/domain/AppError';
import { isPaymentBlocking, type Payment } from '../../src/domain/payment';
import { isRefundBlocking } from '../../src/domain/refund';
import {
  findBlockingPayment,
  getDueMinor,
  getOwedMinor,
  isSaleOpen,
  type Sale,
} from '../../src/domain/sale';
import { getClosingFigures } from '../../src/domain/shiftReport';
import type { Services } from '../../src/services/createServices';
import { parseRecords } from './oracle/evidence';
import type { SimulatedDevice } from './SimulatedDevice';
import type { World } from './World';

export type ActionName = {
  [Name in keyof StaffActions]: StaffActions[Name] extends () => unknown ? Name : never;
}[keyof StaffActions];

const REASON = 'Simulated';

/** What staff can do through the services of one process, whether or not a screen offers it. */
export class StaffActions {
  private stopAttending = () => {};

  constructor(
    private readonly world: World,
    private readonly device: SimulatedDevice,
    readonly services: Services,
  ) {}

  get state() {
    return this.services.context.store.getState();
  }

  switchUser() {
    const { id, pin } = this.world.random.pickItem([...SAMPLE_STAFF, SAMPLE_STAFF[0]]);
    return this.services.session.signIn(id, pin);
  }

  signInManager() {
    return this.services.session.signIn(SAMPLE_STAFF[0].id, SAMPLE_STAFF[0].pin);
  }

  lockApp() {
    this.leavePaymentScreen();
    this.services.session.lock();
  }

  returnToForeground() {
    this.device.returnToForeground();
  }

  async relinkAccount() {
    await this.signInManager();
    await this.services.account.relinkAccount();
  }

  enterShift() {
    const [shift] = this.state.openShifts;
    return shift && this.world.random.hasOccurred(0.7)
      ? this.services.shifts.joinShift(shift.id)
      : this.services.shifts.openShift(10_000);
  }

  async closeShift() {
    const { shifts } = this.services;
    const shiftId = this.pickTarget(this.state.openShifts).id;
    const reviewedFigures = getClosingFigures(await shifts.getReport(shiftId));
    await shifts.closeShift({ shiftId, countedCashMinor: 10_000, reviewedFigures });
  }

  moveCash() {
    const direction = this.world.random.pickItem(['in', 'out'] as const);
    const shiftId = this.pickTarget(this.state.openShifts).id;
    return this.services.shifts.recordCashMovement(shiftId, {
      direction,
      amountMinor: 500,
      reason: REASON,
    });
  }

  addItem() {
    const amountMinor = this.world.random.getInteger(100, 5_000);
    return this.services.cart.addCustomAmount({ amountMinor, taxRatePct: 21 });
  }

  chargeCard() {
    return this.startCharge(undefined);
  }

  chargeCardInPart() {
    return this.startCharge(Math.ceil(getDueMinor(this.getCart()) / 2));
  }

  takeCash() {
    const expectedDueMinor = getDueMinor(this.getCart());
    return this.services.tender.takeCash({
      expectedDueMinor,
      tenderedMinor: expectedDueMinor + 50,
    });
  }

  takeCashInPart() {
    const expectedDueMinor = getDueMinor(this.getCart());
    return this.services.tender.takeCash({
      expectedDueMinor,
      tenderedMinor: Math.ceil(expectedDueMinor / 2),
    });
  }

  openPaymentScreen() {
    const { id } = this.getLatestPayment();
    this.stopAttending = this.services.lookups.paymentTracker.attend(id);
    this.world.observations.attendedPaymentId = id;
  }

  leavePaymentScreen() {
    this.stopAttending();
    this.world.observations.attendedPaymentId = null;
  }

  checkNow() {
    return this.services.lookups.paymentTracker.lookUp(this.getLatestPayment());
  }

  retryPayment() {
    return this.services.unresolvedPayments.retryPayment(this.getLatestPayment());
  }

  async cancelPayment() {
    const payment = this.getLatestPayment();
    await this.services.unresolvedPayments.cancelPayment(payment);
    this.recordLeaving([payment]);
  }

  async serveNextCustomer() {
    const { payments } = this.getCart();
    await this.services.unresolvedPayments.serveNextCustomer();
    this.recordLeaving(payments);
    this.leavePaymentScreen();
  }

  async takeCashInstead() {
    const { id, payments } = this.getCart();
    this.world.observations.overriddenSaleIds.add(id);
    await this.services.unresolvedPayments.takeCashInstead();
    this.recordLeaving(payments);
    this.leavePaymentScreen();
  }

  async abandonPayment() {
    const { id, payments } = this.pickTarget(this.state.activeSales.filter(findBlockingPayment));
    await this.signInManager();
    this.world.observations.overriddenSaleIds.add(id);
    await this.services.unresolvedPayments.abandonPayment(id, REASON);
    this.recordLeaving(payments.filter(isPaymentBlocking));
  }

  saveForLater() {
    return this.services.cart.saveForLater();
  }

  resumeSale() {
    return this.services.cart.resumeSale(this.pickOpenSale().id);
  }

  cancelSale() {
    return this.services.cart.cancelSale();
  }

  voidOpenSale() {
    return this.services.cart.voidOpenSale(this.pickOpenSale().id);
  }

  async refundSale() {
    const { random } = this.world;
    const sales = parseRecords<Sale>(this.device.storage.keyValueStore.values, 'sale/');
    const saleId = this.pickTarget(sales.filter(({ paidAt }) => paidAt !== null)).id;
    await this.signInManager();
    const { refundableMinor } = await this.services.refunds.getRefundQuote(saleId);
    // Equal amounts make refunds indistinguishable, and the last amount is over the limit.
    const amountMinor = random.pickItem([100, 100, refundableMinor, refundableMinor + 1]);
    const request = {
      saleId,
      selection: { mode: 'amount', amountMinor } as const,
      reason: REASON,
      expectedRefundableMinor: refundableMinor,
      firstMethod: random.pickItem(['card', 'cash'] as const),
    };
    const pressCount = random.pickItem([1, 1, 2]);
    await Promise.all(
      Array.from({ length: pressCount }, () => this.services.refunds.refundSale(request)),
    );
  }

  async repayPayment() {
    const { saleId, id } = this.pickTarget(
      this.state.activeSales.flatMap((sale) =>
        sale.payments.filter((payment) => getOwedMinor(sale, payment) > 0),
      ),
    );
    await this.signInManager();
    await this.services.refunds.repayPayment(saleId, id);
  }

  async abandonRefund() {
    const sale = this.pickTarget(
      this.state.activeSales.filter(({ refunds }) => refunds.some(isRefundBlocking)),
    );
    await this.signInManager();
    await this.services.refunds.abandonRefund(
      sale.id,
      sale.refunds.find(isRefundBlocking)!.id,
      REASON,
    );
  }

  private async startCharge(amountMinor: number | undefined) {
    const { random, observations, nowMs } = this.world;
    const terminalId = random.pickItem(this.state.terminals).id;
    const payment = await this.services.tender.chargeCard({ amountMinor, terminalId });
    observations.chargePressTimesMs.set(payment.id, nowMs);
    if (random.hasOccurred(0.7)) this.openPaymentScreen();
  }

  private recordLeaving(payments: Payment[]) {
    for (const { id } of payments) this.world.observations.leftPaymentIds.add(id);
  }

  private getCart() {
    return this.pickTarget(this.state.cart ? [this.state.cart] : []);
  }

  private getLatestPayment() {
    return this.pickTarget(
      this.getCart()
        .payments.filter(({ method }) => method === 'card')
        .slice(-1),
    );
  }

  private pickOpenSale() {
    return this.pickTarget(this.state.activeSales.filter(isSaleOpen));
  }

  private pickTarget<Item>(candidates: readonly Item[]) {
    if (candidates.length === 0) throw new AppError('not_found', 'The action has no target.');
    return this.world.random.pickItem(candidates);
  }
}
