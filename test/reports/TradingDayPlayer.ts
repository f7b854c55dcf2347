import { SeededRandom } from '../../dev/sampleShop/SeededRandom';
import { listReturnableItems } from '../../src/domain/refundAmounts';
import type { RefundSelection } from '../../src/domain/refundPlan';
import { getDueMinor, getOwedMinor, isSaleOpen } from '../../src/domain/sale';
import { getClosingFigures, type ShiftReport } from '../../src/domain/shiftReport';
import type { SampleStaffId, TestShop } from '../support/TestShop';
import { completeRefund, setTime } from './reportSupport';

const STAFF_IDS: SampleStaffId[] = ['maya', 'tom', 'aisha'];
const RANDOM_ACTION_COUNT = 10;
/** Longer than the slowest polling interval. */
const LOOKUP_DURATION_MS = 90_000;

/** Plays seeded trading days through the real services. Each day is one shift. */
export class TradingDayPlayer {
  readonly zReportsByShiftId = new Map<string, ShiftReport>();
  private readonly random;
  private readonly saleIds: string[] = [];
  private readonly actions = [
    () => this.sell(() => this.shop.chargeCard()),
    () => this.sell(() => this.shop.takeCash(getDueMinor(this.shop.cart) + 500)),
    () => this.sell(() => this.paySplit()),
    () => this.sell(() => this.voidPartPaidSale()),
    () => this.sell(() => this.takeCashBeforeLateApproval()),
    () => this.refundEarlierSale('complete'),
    () => this.refundEarlierSale('fail'),
    () => this.refundEarlierSale('stay_pending'),
    () => this.repayOwedMoney(),
    () => this.moveCash(),
  ];

  constructor(
    private readonly shop: TestShop,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** Plays every kind of action once, and then a random selection. */
  async playDay(day: string) {
    const { shop, random } = this;
    setTime(shop, `${day}T07:00Z`);
    await this.settleOvernight();
    await this.openShift();
    await this.finishOpenSale();

    const randomActions = Array.from({ length: RANDOM_ACTION_COUNT }, () =>
      random.pickItem(this.actions),
    );
    for (const action of [...this.actions, ...randomActions]) {
      shop.clock.setEpochMs(shop.clock.getEpochMs() + random.getInteger(1, 30) * 60_000);
      shop.signIn('maya');
      await action();
    }
    await this.sell(() => shop.takeCash(this.pickPartMinor()));
    await this.closeShift();
  }

  /** No shift is open yet, so a failure here belongs to the next Z-report. */
  private async settleOvernight() {
    this.shop.terminal.settlePendingRefunds(this.random.pickItem(['completed', 'failed'] as const));
    await this.shop.services.lookups.lookUpAll('all');
  }

  private async openShift() {
    const { shifts } = this.shop.services;
    const { id } = await shifts.openShift(this.random.getInteger(500, 900) * 100);
    for (const staffId of STAFF_IDS) {
      this.shop.signIn(staffId);
      await shifts.joinShift(id);
    }
  }

  private async closeShift() {
    const { shifts } = this.shop.services;
    this.shop.signIn('maya');
    const shiftId = this.shop.state.session!.shiftId!;
    const reviewedFigures = getClosingFigures(await shifts.getReport(shiftId));
    await shifts.closeShift({ shiftId, reviewedFigures, countedCashMinor: 0 });
    this.zReportsByShiftId.set(shiftId, await shifts.getReport(shiftId));
  }

  private async finishOpenSale() {
    const { cart } = this.shop.state;
    if (cart && isSaleOpen(cart)) await this.shop.chargeCard();
  }

  private async sell(pay: () => Promise<unknown>) {
    const { shop, random } = this;
    const { cart } = shop.services;
    shop.signIn(random.pickItem(STAFF_IDS));
    const products = shop.state.products.filter(
      ({ isOpenPrice, active }) => active && !isOpenPrice,
    );
    await shop.addAmount(random.getInteger(300, 3000), random.pickItem([0, 8.875, 21]));
    for (let count = random.getInteger(0, 3); count > 0; count -= 1)
      await cart.addProduct(random.pickItem(products));
    if (random.hasOccurred(0.3)) {
      const line = random.pickItem(shop.cart.lines);
      await cart.updateLine(line.id, { ...line, discount: { kind: 'percent', percent: 15 } });
    }
    if (random.hasOccurred(0.3))
      await cart.setSaleDiscount({ kind: 'amount', amountMinor: random.getInteger(1, 100) });
    this.saleIds.push(shop.cart.id);
    await pay();
  }

  private pickPartMinor() {
    return this.random.getInteger(1, getDueMinor(this.shop.cart) - 1);
  }

  private async paySplit() {
    await this.shop.chargeCard({ kind: 'approve' }, this.pickPartMinor());
    await this.shop.takeCash();
  }

  private async voidPartPaidSale() {
    const { shop } = this;
    if (this.random.hasOccurred(0.5)) await shop.takeCash(this.pickPartMinor());
    else await shop.chargeCard({ kind: 'approve' }, this.pickPartMinor());
    await shop.services.cart.cancelSale();
  }

  private async takeCashBeforeLateApproval() {
    const { shop } = this;
    await shop.chargeCard({ kind: 'hold' });
    shop.setOnline(false);
    await shop.services.unresolvedPayments.takeCashInstead();
    await shop.takeCash();
    shop.terminal.completeCheckout();
    shop.setOnline(true);
    await shop.clock.advanceBy(LOOKUP_DURATION_MS);
  }

  private async refundEarlierSale(nextRefundOutcome: 'complete' | 'fail' | 'stay_pending') {
    const { shop, random } = this;
    const quotes = [];
    for (const saleId of this.saleIds)
      quotes.push({ saleId, ...(await shop.services.refunds.getRefundQuote(saleId)) });
    const { saleId, refundableMinor } = random.pickItem(
      quotes.filter((quote) => quote.refundableMinor > 0),
    );
    shop.terminal.configure({ nextRefundOutcome });
    await completeRefund(shop, saleId, await this.pickSelection(saleId, refundableMinor));
    shop.terminal.configure({ nextRefundOutcome: 'complete' });
  }

  private async pickSelection(saleId: string, refundableMinor: number) {
    const { shop, random } = this;
    const items = listReturnableItems(await shop.database.getSale(saleId)).filter(
      ({ qty, amountMinor }) => amountMinor >= qty && qty > 0,
    );
    const selections: RefundSelection[] = [
      { mode: 'full' },
      { mode: 'amount', amountMinor: random.getInteger(1, refundableMinor) },
    ];
    if (items.length > 0)
      selections.push({ mode: 'items', quantities: { [random.pickItem(items).lineId]: 1 } });
    return random.pickItem(selections);
  }

  private async repayOwedMoney() {
    const { shop } = this;
    for (const sale of shop.state.activeSales) {
      const payment = sale.payments.find((candidate) => getOwedMinor(sale, candidate) > 0);
      if (payment) await shop.services.refunds.repayPayment(sale.id, payment.id);
    }
    await shop.clock.advanceBy(LOOKUP_DURATION_MS);
  }

  private moveCash() {
    return this.shop.services.shifts.recordCashMovement(this.shop.state.session!.shiftId!, {
      direction: this.random.pickItem(['in', 'out', 'out'] as const),
      amountMinor: this.random.getInteger(100, 2000),
      reason: 'Supplier',
    });
  }
}
