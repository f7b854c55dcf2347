import type { Payment } from '../../../src/domain/payment';
import type { Sale } from '../../../src/domain/sale';
import type { Totals } from '../../../src/domain/totals';
import type { CheckoutRecord, PaymentRecord, RefundRecord } from '../../square/mock/records';

// The oracle imports only types from src/, so a defect there cannot also hide itself here.

/** What happened outside the app during a run. Every time is the provider's epoch milliseconds. */
export class Observations {
  /** Each atomic write that took effect, as raw JSON by key. */
  readonly writes: { atMs: number; entries: Record<string, string> }[] = [];
  readonly createRequests: CreateRequest[] = [];
  /** When the provider answered the first page of each search that the app received. */
  readonly searches: { deviceId: string; atMs: number }[] = [];
  /** When the app first received a closure that the provider does not guarantee, by checkout id. */
  readonly closureReportTimesMs = new Map<string, number>();
  /** When the cashier pressed Charge, by the id of the resulting payment. */
  readonly chargePressTimesMs = new Map<string, number>();
  /** The sales on which staff pressed Take cash instead or Abandon. */
  readonly overriddenSaleIds = new Set<string>();
  /** The payments that staff cancelled, abandoned or left for the next customer. */
  readonly leftPaymentIds = new Set<string>();
  attendedPaymentId: string | null = null;
}

export interface CreateRequest {
  paymentId: string;
  sentAtMs: number;
  /** Null if the request never reached the provider. */
  arrivedAtMs: number | null;
  /** True if the app received a 401, which proves that the request had no effect. */
  wasUnauthorised: boolean;
  wasPaymentLeft: boolean;
  wasPaymentAttended: boolean;
}

export interface Snapshot {
  storedValues: ReadonlyMap<string, string>;
  provider: { checkouts: CheckoutRecord[]; payments: PaymentRecord[]; refunds: RefundRecord[] };
}

export interface SaleVersion {
  atMs: number;
  sale: Sale;
}

export interface ObservedReport {
  firstDay: string;
  lastDay: string;
  totals: Totals;
}

export interface Evidence {
  snapshot: Snapshot;
  observations: Observations;
  reports: ObservedReport[];
}

export interface Violation {
  /** From 1 to 6, or 0 for an unexpected error in the app. */
  propertyNo: number;
  message: string;
}

export function parseRecords<Value>(entries: Iterable<[string, string]>, keyPrefix: string) {
  return [...entries]
    .filter(([key, json]) => key.startsWith(keyPrefix) && json !== 'null')
    .map(([, json]) => JSON.parse(json) as Value);
}

export function parseSales({ storedValues }: Snapshot) {
  return parseRecords<Sale>(storedValues, 'sale/');
}

/** Each sale as it was after every write, oldest first. */
export function listSaleHistories({ writes }: Observations) {
  const versionsBySaleId = new Map<string, SaleVersion[]>();
  for (const { atMs, entries } of writes) {
    for (const sale of parseRecords<Sale>(Object.entries(entries), 'sale/')) {
      versionsBySaleId.set(sale.id, [...(versionsBySaleId.get(sale.id) ?? []), { atMs, sale }]);
    }
  }
  return versionsBySaleId.values();
}

/** The provider's captured payments for one of the app's payments. */
export function listCharges({ provider }: Snapshot, payment: Payment) {
  return provider.payments.filter(
    ({ reference_id, status }) => reference_id === payment.id && status === 'COMPLETED',
  );
}

export function findCheckout({ provider }: Snapshot, payment: Payment) {
  return provider.checkouts.find(({ reference_id }) => reference_id === payment.id);
}

export function sumNumbers(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}
