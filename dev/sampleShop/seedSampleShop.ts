import type { Business } from '../../src/domain/business';
import { cardDetailsSchema } from '../../src/domain/card';
import type { Sale } from '../../src/domain/sale';
import type { AppDependencies } from '../../src/services/AppDependencies';
import { getCurrentTimestamp } from '../../src/services/ServiceContext';
import { Database } from '../../src/storage/Database';
import type { FakeCharge } from '../terminal/FakeTerminalControls';
import type { FakeTerminalService } from '../terminal/FakeTerminalService';
import { createSampleProducts, SAMPLE_CATEGORIES } from './sampleCatalogue';
import {
  createSampleBusiness,
  createSampleStaff,
  createSampleTerminals,
  SAMPLE_STAFF,
} from './sampleRecords';
import { SampleSaleFactory } from './SampleSaleFactory';
import { createTradingDays } from './sampleSchedule';
import { createSampleShift } from './sampleShift';
import { SeededRandom } from './SeededRandom';

export interface SampleShopOptions {
  saleCount?: number;
  salesPerDay?: number;
  productCount?: number;
  currency?: string;
  appearance?: Business['appearance'];
  seed?: number;
  /** Awaited after each day, so that the caller can let the screen update. */
  onProgress?: (fraction: number) => void | Promise<void>;
}

const DEFAULT_SALE_COUNT = 1_800;
const CAFE_SALES_PER_DAY = 42;
const LARGE_SHOP_SALES_PER_DAY = 150;

/** Writes a café with past shifts and one open shift into an empty store. */
export async function seedSampleShop(
  { keyValueStore, clock, crypto }: Pick<AppDependencies, 'keyValueStore' | 'clock' | 'crypto'>,
  fakeTerminal: FakeTerminalService,
  options: SampleShopOptions = {},
): Promise<void> {
  const {
    saleCount = DEFAULT_SALE_COUNT,
    productCount,
    currency = 'EUR',
    appearance = 'dark',
    seed = 1,
  } = options;
  const salesPerDay =
    options.salesPerDay ??
    (saleCount > DEFAULT_SALE_COUNT ? LARGE_SHOP_SALES_PER_DAY : CAFE_SALES_PER_DAY);
  const random = new SeededRandom(seed);
  const now = getCurrentTimestamp(clock);
  const tradingDays = createTradingDays({ saleCount, salesPerDay, clock }, random);
  const createdAt = tradingDays[0]?.openedAt ?? now;
  const business = await createSampleBusiness(crypto, currency, createdAt);
  const staff = await createSampleStaff(crypto);
  const terminals = createSampleTerminals(createdAt, now);
  const products = createSampleProducts({ productCount, currency, updatedAt: createdAt }, random);
  const saleFactory = new SampleSaleFactory(random, products, terminals);

  await new Database(keyValueStore).createShop(async (writer) => {
    await writer.addProducts(products);
    for (const [index, day] of tradingDays.entries()) {
      const shiftId = String(index + 1);
      const sales = day.saleTimes.map((at) =>
        saleFactory.createSale({ at, shiftId, staffId: random.pickItem(SAMPLE_STAFF).id }),
      );
      await writer.addSales(sales);
      await writer.addShifts([createSampleShift(shiftId, day, sales, { business, staff })]);
      // Closing today's shift reconciles these with the provider.
      if (day.closedAt === null) fakeTerminal.registerPastCharges(sales.flatMap(listCharges));
      await options.onProgress?.((index + 1) / tradingDays.length);
    }
    return {
      business: {
        ...business,
        appearance,
        isCurrencyLocked: saleCount > 0,
        nextReceiptNo: saleFactory.nextReceiptNo,
        nextZReportNo: tradingDays.length,
      },
      staff,
      terminals,
      categories: productCount === 0 ? [] : SAMPLE_CATEGORIES,
    };
  });
}

function listCharges(sale: Sale): FakeCharge[] {
  return sale.payments.flatMap((payment) => {
    const {
      id: paymentId,
      checkoutRef,
      providerPaymentRef,
      deviceId: terminalId,
      amountMinor,
      idempotencyKey,
    } = payment;
    if (!checkoutRef || !providerPaymentRef || !terminalId) return [];
    const card = cardDetailsSchema.parse(payment);
    const createdAtMs = Date.parse(payment.createdAt);
    return {
      paymentId,
      checkoutRef,
      providerPaymentRef,
      terminalId,
      amountMinor,
      idempotencyKey,
      card,
      createdAtMs,
    };
  });
}
