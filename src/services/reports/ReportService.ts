import { dayRangeSchema, type DayRange } from '../../domain/dayRange';
import { parseInput } from '../../domain/fields';
import type { ProductTally } from '../../domain/productTotals';
import { compareNet, type Report } from '../../domain/report';
import { getBaseline, getPeriodRange, type ReportPeriod } from '../../domain/reportPeriod';
import { getDay } from '../../domain/timestamp';
import { getNetMinor } from '../../domain/totals';
import { listSaleIds } from '../../storage/keys';
import {
  PRODUCT_SHARD_INDEXES,
  readBaselineNetMinor,
  readProductShard,
  readRangeTotals,
  readSalePeriods,
} from '../../storage/reportQueries';
import { requireManager } from '../access';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';

const TOP_PRODUCT_COUNT = 10;

/** Reads totals that each commit keeps up to date, and never the sales themselves. */
export class ReportService {
  constructor(private readonly context: ServiceContext) {}

  async getReport(period: ReportPeriod): Promise<Report> {
    const { store, database, clock } = this.context;
    requireManager(store.getState());
    const now = getCurrentTimestamp(clock);
    const range = parseInput(dayRangeSchema, getPeriodRange(period, getDay(now)));
    const baseline = getBaseline(period, now);
    return database.read(async (jsonStore) => {
      const totals = await readRangeTotals(jsonStore, range);
      const previousNetMinor = await readBaselineNetMinor(jsonStore, baseline);
      return {
        period,
        range,
        totals,
        comparison: compareNet(getNetMinor(totals), previousNetMinor, baseline),
        hasUnreadableSales: listSaleIds(store.getState().unreadableKeys).length > 0,
      };
    });
  }

  /**
   * The best sellers by amount, after discounts and before refunds. The cost grows with the number
   * of different products sold, so it reads one shard at a time and is not part of `getReport`.
   */
  async listTopProducts(range: DayRange): Promise<ProductTally[]> {
    const { store, database } = this.context;
    requireManager(store.getState());
    parseInput(dayRangeSchema, range);
    const periods = await database.read((jsonStore) => readSalePeriods(jsonStore, range));
    let topProducts: ProductTally[] = [];
    for (const shardIndex of PRODUCT_SHARD_INDEXES) {
      const tallies = await database.read((jsonStore) =>
        readProductShard(jsonStore, periods, shardIndex),
      );
      topProducts = [...topProducts, ...tallies]
        .sort((a, b) => b.amountMinor - a.amountMinor || b.qty - a.qty)
        .slice(0, TOP_PRODUCT_COUNT);
    }
    return topProducts;
  }
}
