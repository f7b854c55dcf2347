import { selectsWholeDays, type HistoryFilter } from '../../domain/historyFilter';
import type { HistoryRow } from '../../domain/historyRow';
import { getDay, type Day } from '../../domain/timestamp';
import type { Tally } from '../../domain/totals';
import { readCandidatePages, readMatchingRows, readSalesByDay } from '../../storage/historyQueries';
import { requireStaff } from '../access';
import type { ServiceContext } from '../ServiceContext';

/** Enough to fill a tablet's screen twice. */
const MIN_ROW_COUNT = 40;
/** Bounds how long one read can delay a sale. */
const MAX_PAGES_PER_READ = 8;

/** The indexes of the stored pages that are still to be read, newest first. */
export type HistoryCursor = readonly number[];

export interface HistoryResult {
  /** Newest first. */
  rows: HistoryRow[];
  /** Empty if the filter omits some of a day's sales, because the totals would contradict the rows. */
  salesByDay: Record<Day, Tally>;
  /** Null after the last result. */
  nextCursor: HistoryCursor | null;
}

/** Paid and voided sales. Open sales are in `ShopState.activeSales`. */
export class HistoryService {
  constructor(private readonly context: ServiceContext) {}

  /** Once `signal` aborts, it reads no further page and returns the rows found so far. */
  async listSales(
    filter: HistoryFilter,
    { cursor, signal }: { cursor?: HistoryCursor | null; signal?: AbortSignal } = {},
  ): Promise<HistoryResult> {
    const { database, store } = this.context;
    requireStaff(store.getState());
    let pages = cursor ?? (await this.findPages(filter));
    const rows: HistoryRow[] = [];
    // One page usually suffices. The batch grows only while matches are scarce.
    let pageCount = 1;
    while (pages.length > 0 && rows.length < MIN_ROW_COUNT && !signal?.aborted) {
      const batch = pages.slice(0, pageCount);
      rows.push(
        ...(await database.read((jsonStore) => readMatchingRows(jsonStore, filter, batch))),
      );
      pages = pages.slice(pageCount);
      pageCount = Math.min(pageCount * 2, MAX_PAGES_PER_READ);
    }

    const days = selectsWholeDays(filter) ? [...new Set(rows.map(({ at }) => getDay(at)))] : [];
    const salesByDay = await database.read((jsonStore) => readSalesByDay(jsonStore, days));
    return { rows, salesByDay, nextCursor: pages.length > 0 ? pages : null };
  }

  private async findPages(filter: HistoryFilter): Promise<HistoryCursor> {
    const { database, store } = this.context;
    return database.read((jsonStore) =>
      readCandidatePages(jsonStore, filter, store.getState().manifest.nextSequenceNo),
    );
  }
}
