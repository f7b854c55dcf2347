import type { HistoryRow } from '../../domain/historyRow';
import type { Sale } from '../../domain/sale';
import { getDay, type Day } from '../../domain/timestamp';
import type { Tally } from '../../domain/totals';
import type { HistoryResult } from '../../services/history/HistoryService';

interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type HistoryListItem = { key: string } & (
  | { kind: 'openHeader'; saleCount: number }
  | ({ kind: 'openSale'; sale: Sale } & CardPosition)
  | { kind: 'dayHeader'; day: Day; sales: Tally | undefined }
  | ({ kind: 'closedSale'; row: HistoryRow } & CardPosition)
);

export function listOpenSaleItems(sales: readonly Sale[]): HistoryListItem[] {
  if (sales.length === 0) return [];
  return [
    { kind: 'openHeader', key: 'open', saleCount: sales.length },
    ...sales.map((sale, index): HistoryListItem => {
      const position = { isFirst: index === 0, isLast: index === sales.length - 1 };
      return { kind: 'openSale', key: `open/${sale.id}`, sale, ...position };
    }),
  ];
}

/** A clock change can repeat a day. Each sequence of its rows has a header; the first has totals. */
export function listDayItems(results: readonly HistoryResult[]): HistoryListItem[] {
  const rows = results.flatMap((result) => result.rows);
  const days = rows.map(({ at }) => getDay(at));
  const unlistedTotals = new Map(results.flatMap((result) => Object.entries(result.salesByDay)));
  const items: HistoryListItem[] = [];
  rows.forEach((row, index) => {
    const day = getDay(row.at);
    const isFirst = days[index - 1] !== day;
    const isLast = days[index + 1] !== day;
    if (isFirst) {
      items.push({
        kind: 'dayHeader',
        key: `day/${row.saleId}`,
        day,
        sales: unlistedTotals.get(day),
      });
      unlistedTotals.delete(day);
    }
    items.push({ kind: 'closedSale', key: `closed/${row.saleId}`, row, isFirst, isLast });
  });
  return items;
}
