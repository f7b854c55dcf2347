import { DAY_MS } from './mock/MockState';
import { getError, getValue } from './resultAssertions';
import { createLinkedHarness, createRefundRequest } from './squareHarness';

async function createPaidHarness() {
  const harness = await createLinkedHarness();
  const { providerPaymentRef } = await harness.takePayment();
  const sendRefund = (overrides: Parameters<typeof createRefundRequest>[1] = {}) =>
    harness.service.refundPayment(createRefundRequest(providerPaymentRef, overrides));
  return { ...harness, providerPaymentRef, sendRefund };
}

test.each([
  ['COMPLETED', 'completed', 200],
  ['PENDING', 'pending', 200],
  ['REJECTED', 'failed', 0],
  ['FAILED', 'failed', 0],
] as const)(
  'reports a %s refund as %s, with %i refunded',
  async (status, expectedStatus, expectedMinor) => {
    const { sendRefund, service, mock, providerPaymentRef } = await createPaidHarness();
    const { providerRefundRef } = getValue(await sendRefund());

    mock.payments.setRefundStatus(providerRefundRef, status);

    expect(getValue(await service.getRefund(providerRefundRef)).status).toBe(expectedStatus);
    expect(getValue(await service.getRefundedAmount(providerPaymentRef))).toBe(expectedMinor);
  },
);

test('reports the failed refund that accompanies an error', async () => {
  const { sendRefund, mock } = await createPaidHarness();
  mock.payments.scriptRefund = () => 'decline_immediately';

  expect(getValue(await sendRefund()).status).toBe('failed');
});

test('rejects a refund above the amount of the payment', async () => {
  const { sendRefund } = await createPaidHarness();

  expect(getError(await sendRefund({ amountMinor: 501 }))).toMatchObject({
    kind: 'rejected',
    code: 'refund_amount_invalid',
  });
});

test('explains the refusal of a 21st refund', async () => {
  const { sendRefund } = await createPaidHarness();
  for (let index = 0; index < 20; index += 1) {
    getValue(await sendRefund({ amountMinor: 1, idempotencyKey: `key-${index}` }));
  }

  expect(getError(await sendRefund())).toMatchObject({
    kind: 'rejected',
    message: expect.stringContaining('too many refunds'),
  });
});

test('rejects a refund of a payment older than a year', async () => {
  const { sendRefund, service, clock } = await createPaidHarness();
  await clock.advanceBy(366 * DAY_MS);
  await service.authoriseAccount({ requiredAccountRef: null });

  expect(getError(await sendRefund()).code).toBe('refund_too_old');
});

test('rejects a refund that needs the card to be present', async () => {
  const { service, takePayment } = await createLinkedHarness();
  const { providerPaymentRef } = await takePayment({ source: 'interac' });

  const result = await service.refundPayment(createRefundRequest(providerPaymentRef));

  expect(getError(result).code).toBe('refund_needs_card');
});

test('shortens a long reason to the 192 characters that Square accepts', async () => {
  const { sendRefund, mock } = await createPaidHarness();

  await sendRefund({ reason: '☕'.repeat(300) });

  expect(mock.getRecords().refunds[0]?.reason).toBe('☕'.repeat(192));
});

test.each(['lose_request', 'lose_response'] as const)(
  'refunds once when resent after %s',
  async (type) => {
    const { sendRefund, mock } = await createPaidHarness();
    mock.injectFault('refundPayment', { type });

    expect(getError(await sendRefund()).kind).toBe('unknown');
    expect(getValue(await sendRefund()).status).toBe('pending');
    expect(mock.getRecords().refunds).toHaveLength(1);
  },
);

test('is unknown when a key is reused with another amount', async () => {
  const { sendRefund } = await createPaidHarness();
  await sendRefund();

  expect(getError(await sendRefund({ amountMinor: 100 })).kind).toBe('unknown');
});

test('does not send an empty payment id, which would list every payment', async () => {
  const { service, mock } = await createLinkedHarness();

  expect(getError(await service.getRefundedAmount('')).code).toBe('not_found');
  expect(mock.listRequests('listPayments')).toEqual([]);
});
