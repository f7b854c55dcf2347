import type { Clock } from '../../../src/platform/interfaces';
import { createErrorResponse, type MockResponse } from './protocol';
import type { CheckoutRecord, LocationRecord, PaymentRecord, RefundRecord } from './records';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Behaviours that Square does not document. The first value of each is the default. */
export const BEHAVIOUR_VALUES = {
  replayResponse: ['current', 'original'],
  declineVisibility: ['list_payments', 'payment_ids', 'nowhere'],
  busyDevice: ['stays_pending', 'rejects'],
  searchVisibility: ['immediate', 'delayed'],
  previousAccessToken: ['valid', 'invalid'],
} as const;

export type Behaviours = {
  -readonly [Name in keyof typeof BEHAVIOUR_VALUES]: (typeof BEHAVIOUR_VALUES)[Name][number];
};

export interface MockDevice {
  locationId: string;
  /** An offline device accepts checkouts and never shows them. */
  isOnline: boolean;
}

type MockClock = Pick<Clock, 'getEpochMs' | 'getMonotonicMs'>;

/** The records and the time that every part of the mock shares. */
export class MockState {
  readonly locations: LocationRecord[] = [];
  readonly devices = new Map<string, MockDevice>();
  readonly checkouts = new Map<string, CheckoutRecord>();
  readonly payments = new Map<string, PaymentRecord>();
  readonly refunds = new Map<string, RefundRecord>();
  readonly behaviours: Behaviours;
  maxPageSize = 100;

  private readonly epochAtOriginMs: number;
  private readonly events: { dueAtMs: number; run: () => void }[] = [];
  private runningEventAtMs: number | null = null;
  private readonly replays = new Map<string, { bodyJson: string; replay: () => MockResponse }>();
  private idCount = 0;

  constructor(
    private readonly clock: MockClock,
    behaviours: Partial<Behaviours> = {},
  ) {
    this.epochAtOriginMs = clock.getEpochMs() - clock.getMonotonicMs();
    this.behaviours = {
      replayResponse: 'current',
      declineVisibility: 'list_payments',
      busyDevice: 'stays_pending',
      searchVisibility: 'immediate',
      previousAccessToken: 'valid',
      ...behaviours,
    };
  }

  /** Follows monotonic time, so that a change of the device's wall clock does not move Square's. */
  getNowMs(): number {
    return this.runningEventAtMs ?? this.epochAtOriginMs + this.clock.getMonotonicMs();
  }

  getTimestamp(offsetMs = 0): string {
    return new Date(this.getNowMs() + offsetMs).toISOString();
  }

  getAgeMs(record: { created_at: string }): number {
    return this.getNowMs() - Date.parse(record.created_at);
  }

  createId(prefix: string): string {
    this.idCount += 1;
    return `${prefix}${String(this.idCount).padStart(6, '0')}`;
  }

  /** The mock starts no timers. An event runs, at its own time, when the mock is next used. */
  scheduleEvent(delayMs: number, run: () => void): void {
    const dueAtMs = this.getNowMs() + delayMs;
    const index = this.events.findLastIndex((event) => event.dueAtMs <= dueAtMs) + 1;
    this.events.splice(index, 0, { dueAtMs, run });
  }

  runDueEvents(): void {
    if (this.runningEventAtMs !== null) return;
    const nowMs = this.getNowMs();
    for (let event = this.events[0]; event && event.dueAtMs <= nowMs; event = this.events[0]) {
      this.events.shift();
      this.runningEventAtMs = event.dueAtMs;
      event.run();
      this.runningEventAtMs = null;
    }
  }

  findLocation(locationId: string | undefined, merchantId: string): LocationRecord | undefined {
    return this.locations.find(
      ({ id, merchant_id }) => id === locationId && merchant_id === merchantId,
    );
  }

  /** Hides the records of other merchants. */
  findRecord<Item extends { location_id: string }>(
    records: Map<string, Item>,
    id: string,
    merchantId: string,
  ): Item | undefined {
    const record = records.get(id);
    return record && this.findLocation(record.location_id, merchantId) ? record : undefined;
  }

  /** Runs `create` once per key. A rejected request does not consume its key. */
  runIdempotently(
    keyScope: string,
    body: { idempotency_key: string },
    create: () => MockResponse,
  ): MockResponse {
    const key = `${keyScope}:${body.idempotency_key}`;
    const bodyJson = JSON.stringify(body);
    const earlier = this.replays.get(key);
    if (earlier) {
      const isSameBody = earlier.bodyJson === bodyJson;
      return isSameBody ? earlier.replay() : createErrorResponse(400, 'IDEMPOTENCY_KEY_REUSED');
    }

    // `response` refers to the live record, so it is current whenever it is serialised.
    const response = create();
    if (response.status !== 200) return response;
    const originalJson = JSON.stringify(response);
    const replay = (): MockResponse =>
      this.behaviours.replayResponse === 'original' ? JSON.parse(originalJson) : response;
    this.replays.set(key, { bodyJson, replay });
    return response;
  }
}
