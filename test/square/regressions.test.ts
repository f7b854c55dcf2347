import { DAY_MS, MINUTE_MS } from './mock/MockState';
import { CHECKOUT_DEADLINE_MS } from './mock/MockTerminal';
import { createErrorResponse } from './mock/protocol';
import { getError, getValue } from './resultAssertions';
import { CHECKOUT_REQUEST, createLinkedHarness } from './squareHarness';

// Each test reproduces a symptom that another Square Terminal integration met in production.

test('does not count a failed payment listed before the completed one', async () => {
  const { takePayment, mock } = await createLinkedHarness();

  const approval = await takePayment({ paymentIds: 'failed_first' });

  const completed = mock.getRecords().payments.find(({ status }) => status === 'COMPLETED');
  expect(approval).toMatchObject({ amountMinor: 500, providerPaymentRef: completed?.id });
});

test('is not blocked by an id in payment_ids that does not exist', async () => {
  const { takePayment } = await createLinkedHarness();

  expect((await takePayment({ paymentIds: 'nonexistent_last' })).amountMinor).toBe(500);
});

test('does not report a cancel request that is unconfirmed for 21 hours as closed', async () => {
  const { startCheckout, readCheckout, service, mock, clock } = await createLinkedHarness();
  mock.terminal.scriptCancel = () => [];
  const ref = await startCheckout();
  await service.cancelCheckout(ref);

  await clock.advanceBy(21 * 60 * MINUTE_MS);

  expect((await readCheckout(ref)).status).toBe('cancelling');
});

test.each([
  ['buyer_cancel', 'buyer'],
  ['time_out', 'timeout'],
] as const)(
  'does not report a checkout ended by %s as safe to charge again',
  async (type, closeReason) => {
    const { playCheckout, readCheckout, mock } = await createLinkedHarness();
    const ref = await playCheckout({ type });
    expect(await readCheckout(ref)).toEqual({
      ref,
      status: 'closed',
      closeReason,
      canTakeMoney: true,
    });

    mock.terminal.performAction(ref, { type: 'approve_late' });
    expect((await readCheckout(ref)).status).toBe('approved');
  },
);

test('keeps a checkout queued while a slow terminal shows nothing for 18 seconds', async () => {
  const { startCheckout, readCheckout, mock, clock } = await createLinkedHarness();
  mock.terminal.scriptCheckout = () => [{ afterMs: 18_000, type: 'show' }];
  const ref = await startCheckout();
  await clock.advanceBy(17_000);
  expect((await readCheckout(ref)).status).toBe('queued');

  await clock.advanceBy(1_000);
  expect((await readCheckout(ref)).status).toBe('waiting');
});

test('reports an offline terminal, which gives no error, as queued until the timeout', async () => {
  const { startCheckout, readCheckout, mock, clock } = await createLinkedHarness();
  mock.devices.setOnline(CHECKOUT_REQUEST.terminalId, false);
  const ref = await startCheckout();
  await clock.advanceBy(CHECKOUT_DEADLINE_MS - 1);
  expect((await readCheckout(ref)).status).toBe('queued');

  await clock.advanceBy(1);
  expect(await readCheckout(ref)).toMatchObject({ status: 'closed', closeReason: 'timeout' });
});

test('does not report an authorisation that is later cancelled as paid', async () => {
  const { playCheckout, pollCheckout, readCheckout, mock } = await createLinkedHarness();
  const ref = await playCheckout({ type: 'authorise' });
  expect((await pollCheckout(ref)).status).toBe('processing');

  mock.terminal.performAction(ref, { type: 'buyer_cancel' });
  expect((await readCheckout(ref)).status).toBe('closed');
});

test('disables tipping, so that a buyer cannot leave the payment at the tip screen', async () => {
  const { startCheckout, mock } = await createLinkedHarness();

  await startCheckout();

  expect(mock.listRequests('createCheckout')[0]?.body).toMatchObject({
    checkout: { device_options: { tip_settings: { allow_tipping: false } } },
  });
});

test('answers during an outage, so that the Payment screen is not blocked', async () => {
  const { startCheckout, service, mock, clock } = await createLinkedHarness();
  const ref = await startCheckout();
  mock.chooseFault = () => ({ type: 'hang_request' });

  const pendingResult = service.cancelCheckout(ref);
  await clock.advanceBy(MINUTE_MS);

  expect(getError(await pendingResult)).toMatchObject({ kind: 'unknown', code: 'unreachable' });
});

test('reports the approval when a cancel after completion fails with BAD_REQUEST', async () => {
  const { playCheckout, service } = await createLinkedHarness();
  const ref = await playCheckout({ type: 'approve' });

  expect(getValue(await service.cancelCheckout(ref)).status).toBe('approved');
});

test('does not retry a 400 response as if it were a network error', async () => {
  const { service, mock } = await createLinkedHarness();

  const result = await service.createCheckout({ ...CHECKOUT_REQUEST, amountMinor: 0 });

  expect(getError(result).kind).toBe('rejected');
  expect(mock.listRequests('createCheckout')).toHaveLength(1);
});

test('still takes payments more than 30 days after linking', async () => {
  const { takePayment, clock } = await createLinkedHarness();
  await clock.advanceBy(31 * DAY_MS);

  expect((await takePayment()).amountMinor).toBe(500);
});

test('does not discard a valid token when a refresh is refused', async () => {
  const { takePayment, mock, clock } = await createLinkedHarness();
  await clock.advanceBy(8 * DAY_MS);
  const response = createErrorResponse(401, 'UNAUTHORIZED', { category: 'AUTHENTICATION_ERROR' });
  mock.injectFault('obtainToken', { type: 'respond', response });

  expect((await takePayment()).amountMinor).toBe(500);
});

test('requests only card payments, because a QR payment can be taken on a cancelled checkout', async () => {
  const { startCheckout, mock } = await createLinkedHarness();

  await startCheckout();

  expect(mock.listRequests('createCheckout')[0]?.body).toMatchObject({
    checkout: { payment_type: 'CARD_PRESENT' },
  });
});
