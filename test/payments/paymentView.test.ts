import { createDraftSale } from '../../src/domain/cart';
import { createCardPayment, paymentSchema, type Payment } from '../../src/domain/payment';
import type { Sale } from '../../src/domain/sale';
import { findDisplayedPayment } from '../../src/screens/payment/paymentStage';
import { getPaymentView, type PaymentViewInput } from '../../src/screens/payment/paymentView';

const CREATED_AT = '2027-01-15T10:00:00.000+00:00';
const APPROVED = { status: 'approved', resolution: 'final' } as const;
const CLOSED = { status: 'cancelled', resolution: 'final' } as const;

function createPayment(fields: Partial<Payment>): Payment {
  const origin = {
    id: 'payment-1',
    idempotencyKey: 'key-1',
    saleId: '1',
    saleRevision: 1,
    staffId: 'maya',
    shiftId: 'shift-1',
    createdAt: CREATED_AT,
  };
  const destination = { terminalId: 'terminal-1', deviceId: 'device-1', accountRef: 'account-1' };
  return { ...createCardPayment(origin, 500, destination), ...fields };
}

function createSale(payments: Payment[]): Sale {
  const draft = createDraftSale({ id: '1', staffId: 'maya', createdAt: CREATED_AT });
  return { ...draft, status: 'pending', totalMinor: 500, payments };
}

function getView(
  fields: Partial<Payment>,
  elapsedMs = 0,
  overrides: Partial<PaymentViewInput> = {},
) {
  const payment = createPayment(fields);
  return getPaymentView({
    sale: createSale([payment]),
    payment,
    currency: 'EUR',
    nowMs: Date.parse(CREATED_AT) + elapsedMs,
    linkedAt: CREATED_AT,
    isManager: true,
    hasWriteFailure: false,
    hasOtherTerminal: true,
    ...overrides,
  });
}

function listActions(...args: Parameters<typeof getView>) {
  const { primary, secondary, exit } = getView(...args).actions;
  return [primary, ...secondary, exit].filter(Boolean);
}

test.each<[string, Partial<Payment>, number]>([
  ['sending', { status: 'sent' }, 14_999],
  ['not_responding', { status: 'sent' }, 15_000],
  ['waiting', { status: 'waiting' }, 100_000],
  ['processing', { status: 'processing' }, 29_999],
  ['processing', { status: 'processing', isCancelRequested: true }, 0],
  ['processing_overdue', { status: 'processing' }, 30_000],
  ['declined', { status: 'declined' }, 0],
  ['declined', { ...CLOSED, status: 'declined', closeReason: 'timeout' }, 0],
  ['cancelling', { status: 'declined', isCancelRequested: true }, 14_999],
  ['cancel_overdue', { status: 'waiting', isCancelRequested: true }, 15_000],
  ['cancel_overdue', { status: 'waiting', isCancelRequested: true }, -3_600_000],
  ['checking', { status: 'unknown', isCancelRequested: true }, 0],
  ['checking', { status: 'timed_out' }, 0],
  ['approved', APPROVED, 0],
  ['approved_after_cancel', { ...APPROVED, isCancelRequested: true }, 0],
  ['overpaid', { ...APPROVED, amountMinor: 550, overpaidMinor: 50 }, 0],
  ['underpaid', { ...APPROVED, amountMinor: 300 }, 0],
  ['cancelled_by_cashier', { ...CLOSED, closeReason: 'seller' }, 0],
  ['cancelled_by_customer', { ...CLOSED, closeReason: 'buyer' }, 0],
  ['expired', { ...CLOSED, closeReason: 'timeout' }, 0],
  ['not_delivered', { ...CLOSED, closeReason: 'not_created' }, 0],
  ['rejected', { ...CLOSED, closeReason: 'rejected' }, 0],
])('selects stage %s for %j after %d ms', (expectedStage, fields, elapsedMs) => {
  expect(getView(fields, elapsedMs).stage).toBe(expectedStage);
});

describe.each(paymentSchema.shape.status.exclude(['approved']).options)(
  'a payment with status %s',
  (status) => {
    test.each([true, false])(
      'offers an action within 30 s (isCancelRequested %s)',
      (isCancelRequested) => {
        expect(listActions({ status, isCancelRequested }, 30_000)).not.toEqual([]);
      },
    );
  },
);

test('offers no action while the card is processing', () => {
  expect(listActions({ status: 'processing' })).toEqual([]);
});

test('offers no new charge while the outcome is unknown', () => {
  expect(listActions({ status: 'unknown' })).toEqual([
    'checkNow',
    'takeCashInstead',
    'serveNextCustomer',
  ]);
});

test('omits Change terminal when no other terminal is paired', () => {
  const actions = listActions({ status: 'declined' }, 0, { hasOtherTerminal: false });
  expect(actions).toEqual(['retry', 'cash', 'backToSale']);
});

test('shows the provider’s text for a rejection', () => {
  const view = getView({ ...CLOSED, closeReason: 'rejected', rejectionMessage: 'Terminal busy' });
  expect(view.text).toBe('Terminal busy. Nothing was charged.');
});

test('states the remainder after a partial approval', () => {
  const view = getView({ ...APPROVED, amountMinor: 300 });
  expect(view.text).toBe('The card covered only €3.00. €2.00 is still to pay.');
});

test('tells a cashier to ask a manager when the account is unlinked', () => {
  const view = getView({ status: 'unknown' }, 0, { linkedAt: null, isManager: false });
  expect(view.text).toContain('Ask a manager');
  expect(view.actions.primary).toBe('switchUser');
});

test('does not show a stale status after a failed write', () => {
  expect(getView({ status: 'waiting' }, 0, { hasWriteFailure: true }).stage).toBe('write_failed');
});

test('shows an approval even when the account is unlinked', () => {
  expect(getView(APPROVED, 0, { linkedAt: null }).stage).toBe('approved');
});

test('displays an earlier payment that blocks the sale in preference to the latest', () => {
  const blockingPayment = createPayment({ status: 'processing' });
  const sale = createSale([blockingPayment, createPayment({ ...CLOSED, id: 'payment-2' })]);
  expect(findDisplayedPayment(sale)).toBe(blockingPayment);
});
