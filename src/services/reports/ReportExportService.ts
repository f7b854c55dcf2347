import { BYTE_ORDER_MARK, formatCsvRows } from '../../documents/csv';
import {
  createUnreadableSaleRow,
  listTaxRows,
  PAYMENTS_CSV,
  REFUNDS_CSV,
  type CsvShop,
  type LedgerCsv,
} from '../../documents/reportCsv';
import { splitIntoChunks } from '../../domain/collections';
import {
  countDays,
  dayRangeSchema,
  formatDayRange,
  splitByMonth,
  type DayRange,
} from '../../domain/dayRange';
import { parseInput } from '../../domain/fields';
import { listLedgerEntries } from '../../domain/ledger';
import { getDay, type Day } from '../../domain/timestamp';
import { readSales } from '../../storage/loadShop';
import { readDayRecords, readRangeTotals } from '../../storage/reportQueries';
import { requireBusiness } from '../../storage/ShopState';
import { requireManager } from '../access';
import type { DocumentService } from '../DocumentService';
import { assertNotAborted, runLongTask, type LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';

export type ReportCsvKind = 'payments' | 'refunds' | 'tax';

export type ExportResult =
  /** Each unreadable sale is also marked by a row in the file. */
  { status: 'shared'; unreadableSaleCount: number } | { status: 'cancelled' };

interface ExportJob {
  range: DayRange;
  signal: AbortSignal | undefined;
  reportProgress(fraction: number): void;
  appendRows(rows: string[][]): Promise<void>;
  unreadableSaleIds: Set<string>;
}

export const REPORT_CSV_TITLES: Record<ReportCsvKind, string> = {
  payments: 'Payments',
  refunds: 'Refunds',
  tax: 'Tax by rate',
};

/** Bounds both the memory in use and how long a sale at the till can wait for the database. */
const SALES_PER_BATCH = 50;

export class ReportExportService {
  constructor(
    private readonly context: ServiceContext,
    private readonly documents: DocumentService,
  ) {}

  /** Progress is reported after each day. An aborted export shares nothing. */
  async shareCsv(
    kind: ReportCsvKind,
    range: DayRange,
    options: LongTaskOptions = {},
  ): Promise<ExportResult> {
    requireManager(this.context.store.getState());
    const { firstDay, lastDay } = parseInput(dayRangeSchema, range);
    const unreadableSaleIds = new Set<string>();
    try {
      await this.documents.shareFile({
        kind: 'csv',
        title: `${REPORT_CSV_TITLES[kind]}, ${formatDayRange(range)}`,
        fileName: `${kind}-${firstDay === lastDay ? firstDay : `${firstDay}-to-${lastDay}`}.csv`,
        write: (appendText) =>
          runLongTask(this.context, options, async (reportProgress) => {
            const appendRows = (rows: string[][]): Promise<void> => appendText(formatCsvRows(rows));
            const job = {
              range,
              signal: options.signal,
              reportProgress,
              appendRows,
              unreadableSaleIds,
            };
            await appendText(BYTE_ORDER_MARK);
            if (kind === 'tax') await this.writeTaxRows(job);
            else await this.writeLedgerRows(kind === 'payments' ? PAYMENTS_CSV : REFUNDS_CSV, job);
            this.assertCanContinue(job);
          }),
      });
    } catch (error) {
      if (options.signal?.aborted) return { status: 'cancelled' };
      throw error;
    }
    return { status: 'shared', unreadableSaleCount: unreadableSaleIds.size };
  }

  private async writeTaxRows({ range, appendRows }: ExportJob): Promise<void> {
    const totals = await this.context.database.read((jsonStore) =>
      readRangeTotals(jsonStore, range),
    );
    await appendRows(listTaxRows(totals, range, this.getShop().currency));
  }

  private async writeLedgerRows(csv: LedgerCsv, job: ExportJob): Promise<void> {
    const { range } = job;
    await job.appendRows([csv.header]);
    for (const part of splitByMonth(range)) {
      const records = await this.context.database.read((jsonStore) =>
        readDayRecords(jsonStore, part),
      );
      for (const [day, { saleIds }] of records) {
        for (const batch of splitIntoChunks(saleIds.map(String), SALES_PER_BATCH)) {
          this.assertCanContinue(job);
          await this.writeBatch(csv, day, batch, job);
        }
        job.reportProgress(countDays({ ...range, lastDay: day }) / countDays(range));
      }
    }
  }

  /** A sale can have entries on several days. This writes those of `day`. */
  private async writeBatch(
    csv: LedgerCsv,
    day: Day,
    saleIds: string[],
    job: ExportJob,
  ): Promise<void> {
    const sales = await this.context.database.read((jsonStore) => readSales(jsonStore, saleIds));
    const shop = this.getShop();
    const rows = sales
      .flatMap(listLedgerEntries)
      .filter((entry) => getDay(entry.at) === day)
      .map((entry) => csv.createRow(entry, shop))
      .filter((row) => row !== null);
    const readableIds = new Set(sales.map(({ id }) => id));
    for (const saleId of saleIds.filter((id) => !readableIds.has(id))) {
      job.unreadableSaleIds.add(saleId);
      rows.push(createUnreadableSaleRow(csv, day));
    }
    if (rows.length > 0) await job.appendRows(rows);
  }

  /** The app can lock during a long export, and the share sheet must not open over the PIN pad. */
  private assertCanContinue({ signal }: ExportJob): void {
    requireManager(this.context.store.getState());
    assertNotAborted(signal);
  }

  private getShop(): CsvShop {
    const state = this.context.store.getState();
    return { currency: requireBusiness(state).currency, staff: state.staff };
  }
}
