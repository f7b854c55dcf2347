import { SEARCH_DELAY_MS } from './mock/MockCheckouts';
import { BEHAVIOUR_VALUES, DAY_MS } from './mock/MockState';
import { CHECKOUT_DEADLINE_MS, PAYMENT_IDS_DELAY_MS } from './mock/MockTerminal';
import { createOkResponse } from './mock/protocol';
import { DEVICE_IDS } from './mock/SquareMock';
import { getError, getValue } from './resultAssertions';
import { CHECKOUT_REQUEST, createLinkedHarness } from './squareHarness';

const SECOND_CHECKOUT = { idempotencyKey: 'checkout-key-2', paymentId: 'payment-2' };
const DECLINE = { type: 'decline', code: 'INSUFFICIENT_FUNDS' } as const;

describe('approval', () => {
  test('records only the permitted card fields', async () => {
    const { takePayment } = await createLinkedHarness();

    expect((await takePayment({ source: 'chip' })).card).toEqual({
      cardBrand: 'mastercard',
      cardType: 'credit',
      last4: '0042',
      entryMode: 'chip',
      authCode: '731904',
      applicationName: 'MASTERCARD',
      applicationId: 'A0000000041010',
    });
  });

  test.each([
    ['swipe', 'amex', 'swipe'],
    ['contactless', 'visa', 'contactless'],
    ['apple_pay', 'visa', 'wallet'],
    ['interac', 'interac', 'chip'],
    ['keyed_gift_card', 'other', 'other'],
    ['qr_wallet', 'other', 'wallet'],
    ['no_card_details', 'other', 'other'],
  ] as const)('maps %s to brand %s and entry mode %s', async (source, cardBrand, entryMode) => {
    const { takePayment } = await createLinkedHarness();

    expect((await takePayment({ source })).card).toMatchObject({ cardBrand, entryMode });
  });

  test.each([
    ['a tip', { tipMinor: 100 }, 600],
    ['a surcharge', { amountMinor: 508 }, 508],
    ['a partial authorisation', { amountMinor: 300 }, 300],
  ])('reports the amount collected with %s', async (_name, options, expectedMinor) => {
    const { takePayment } = await createLinkedHarness();

    expect((await takePayment(options)).amountMinor).toBe(expectedMinor);
  });

  test('stays processing until the capture is visible', async () => {
    const { playCheckout, readCheckout, clock } = await createLinkedHarness();
    const ref = await playCheckout({ type: 'approve', captureDelayMs: 4_000 });
    expect((await readCheckout(ref)).status).toBe('processing');

    await clock.advanceBy(4_000);
    expect((await readCheckout(ref)).status).toBe('approved');
  });

  test('stays processing while payment_ids is absent', async () => {
    const { playCheckout, readCheckout, clock } = await createLinkedHarness();
    const ref = await playCheckout({ type: 'approve', paymentIds: 'delayed' });
    expect((await readCheckout(ref)).status).toBe('processing');

    await clock.advanceBy(PAYMENT_IDS_DELAY_MS);
    expect((await readCheckout(ref)).status).toBe('approved');
  });

  test('finds the payment when payment_ids never lists it', async () => {
    const { playCheckout, pollCheckout } = await createLinkedHarness();
    const ref = await playCheckout({ type: 'approve', paymentIds: 'only_nonexistent' });

    expect(await pollCheckout(ref)).toMatchObject({ approval: { amountMinor: 500 } });
  });

  test('stays processing when an unreadable payment could cover a shortfall', async () => {
    const { playCheckout, readCheckout } = await createLinkedHarness();
    const ref = await playCheckout({
      type: 'approve',
      amountMinor: 300,
      paymentIds: 'nonexistent_last',
    });

    expect((await readCheckout(ref)).status).toBe('processing');
  });

  test('is unknown when the payment lookup fails', async () => {
    const { playCheckout, service, mock } = await createLinkedHarness();
    const ref = await playCheckout({ type: 'approve' });
    mock.injectFault('getPayment', { type: 'lose_request' });

    expect(getError(await service.getCheckout(ref)).kind).toBe('unknown');
  });

  test('is unknown for a checkout status that Square adds later', async () => {
    const { startCheckout, service, mock } = await createLinkedHarness();
    const ref = await startCheckout();
    const checkout = { ...mock.getRecords().checkouts[0], status: 'SUSPENDED' };
    mock.injectFault('getCheckout', { type: 'respond', response: createOkResponse({ checkout }) });

    expect(getError(await service.getCheckout(ref)).kind).toBe('unknown');
  });
});

describe.each(BEHAVIOUR_VALUES.declineVisibility)(
  'a decline visible in %s',
  (declineVisibility) => {
    test('leaves the checkout waiting, with the reason if Square reveals it', async () => {
      const { playCheckout, pollCheckout } = await createLinkedHarness({ declineVisibility });

      expect(await pollCheckout(await playCheckout(DECLINE))).toMatchObject({
        status: 'waiting',
        latestDecline: declineVisibility === 'nowhere' ? null : { reason: 'Insufficient funds' },
      });
    });

    test('does not count towards a later approval', async () => {
      const { playCheckout, readCheckout } = await createLinkedHarness({ declineVisibility });
      const ref = await playCheckout(DECLINE, { type: 'approve' });

      expect(await readCheckout(ref)).toMatchObject({ approval: { amountMinor: 500 } });
    });

    test('ends closed when the buyer then cancels', async () => {
      const { playCheckout, readCheckout } = await createLinkedHarness({ declineVisibility });
      const ref = await playCheckout(DECLINE, { type: 'buyer_cancel' });

      expect(await readCheckout(ref)).toMatchObject({ status: 'closed', closeReason: 'buyer' });
    });
  },
);

describe('decline detection', () => {
  test('reports the latest of several declines across pages', async () => {
    const { playCheckout, pollCheckout, mock } = await createLinkedHarness();
    mock.setMaxPageSize(1);
    const ref = await playCheckout(DECLINE, { type: 'decline', code: 'GENERIC_DECLINE' });

    expect(await pollCheckout(ref)).toMatchObject({
      latestDecline: {
        ref: mock.getRecords().payments[1]?.id,
        reason: 'The bank declined the card',
      },
    });
  });

  test('ignores a decline on another terminal', async () => {
    const { playCheckout, startCheckout, pollCheckout } = await createLinkedHarness();
    const ref = await startCheckout({ ...SECOND_CHECKOUT, terminalId: DEVICE_IDS[1] });
    await playCheckout(DECLINE);

    expect(await pollCheckout(ref)).toMatchObject({ latestDecline: null });
  });

  test.each(['hang_request', 'server_error'] as const)(
    'does not affect polling on %s',
    async (type) => {
      const { startCheckout, pollCheckout, mock } = await createLinkedHarness();
      mock.chooseFault = ({ operation }) => (operation === 'listPayments' ? { type } : null);

      expect((await pollCheckout(await startCheckout())).status).toBe('waiting');
      expect(mock.listRequests('listPayments')).toHaveLength(1);
    },
  );

  test('lists payments at most once every 2 seconds', async () => {
    const { startCheckout, pollCheckout, mock } = await createLinkedHarness();

    await pollCheckout(await startCheckout());

    expect(mock.listRequests('listPayments')).toHaveLength(3);
  });
});

describe('cancellation', () => {
  test('closes a queued checkout at once', async () => {
    const { startCheckout, service, mock } = await createLinkedHarness();
    mock.terminal.scriptCheckout = () => [];

    expect(getValue(await service.cancelCheckout(await startCheckout())).status).toBe('closed');
  });

  test('closes the checkout when only the cancel response is lost', async () => {
    const { startCheckout, service, mock, pollCheckout } = await createLinkedHarness();
    const ref = await startCheckout();
    mock.injectFault('cancelCheckout', { type: 'lose_response' });

    expect(getValue(await service.cancelCheckout(ref)).status).toBe('cancelling');
    expect((await pollCheckout(ref)).status).toBe('closed');
  });

  test('is unknown when the cancel request is lost', async () => {
    const { startCheckout, service, mock } = await createLinkedHarness();
    mock.injectFault('cancelCheckout', { type: 'lose_request' });

    expect(getError(await service.cancelCheckout(await startCheckout())).kind).toBe('unknown');
  });

  test('is unknown when a refused cancel cannot be looked up', async () => {
    const { playCheckout, service, mock } = await createLinkedHarness();
    const ref = await playCheckout({ type: 'approve' });
    mock.injectFault('getCheckout', { type: 'lose_request' });

    expect(getError(await service.cancelCheckout(ref)).kind).toBe('unknown');
  });
});

describe('a second checkout on a busy terminal', () => {
  test('stays queued until the first ends, if Square queues it', async () => {
    const harness = await createLinkedHarness({ busyDevice: 'stays_pending' });
    const firstRef = await harness.startCheckout();
    const secondRef = await harness.startCheckout(SECOND_CHECKOUT);
    expect((await harness.readCheckout(secondRef)).status).toBe('queued');

    harness.mock.terminal.performAction(firstRef, { type: 'approve' });
    expect((await harness.readCheckout(secondRef)).status).toBe('waiting');
  });

  test('is rejected as busy, if Square refuses it', async () => {
    const { startCheckout, service } = await createLinkedHarness({ busyDevice: 'rejects' });
    await startCheckout();

    const result = await service.createCheckout({ ...CHECKOUT_REQUEST, ...SECOND_CHECKOUT });

    expect(getError(result)).toMatchObject({ kind: 'rejected', code: 'terminal_busy' });
  });
});

describe('creation and search', () => {
  const query = { terminalId: CHECKOUT_REQUEST.terminalId, createdAfter: 0 };

  test('is unknown when a key is reused with another amount', async () => {
    const { startCheckout, service } = await createLinkedHarness();
    await startCheckout();

    const result = await service.createCheckout({ ...CHECKOUT_REQUEST, amountMinor: 501 });

    expect(getError(result).kind).toBe('unknown');
  });

  test('explains a currency that the location does not use', async () => {
    const { service } = await createLinkedHarness();

    const result = await service.createCheckout({ ...CHECKOUT_REQUEST, currency: 'GBP' });

    expect(getError(result).message).toContain('different currency');
  });

  test('reads every page of checkouts older than a day', async () => {
    const { startCheckout, service, mock, clock } = await createLinkedHarness();
    mock.setMaxPageSize(2);
    const paymentIds = ['a', 'b', 'c', 'd', 'e'];
    for (const paymentId of paymentIds)
      await startCheckout({ paymentId, idempotencyKey: paymentId });
    await clock.advanceBy(2 * DAY_MS);

    const summaries = getValue(await service.listCheckouts(query));

    expect(summaries.map(({ paymentId }) => paymentId)).toEqual(paymentIds);
  });

  test('returns no partial list when a later page fails', async () => {
    const { startCheckout, service, mock } = await createLinkedHarness();
    mock.setMaxPageSize(1);
    await startCheckout();
    await startCheckout(SECOND_CHECKOUT);
    mock.chooseFault = () =>
      mock.listRequests('searchCheckouts').length === 2 ? { type: 'lose_request' } : null;

    expect(getError(await service.listCheckouts(query)).kind).toBe('unknown');
  });

  test('lists a new checkout once the search index has it', async () => {
    const { startCheckout, service, clock } = await createLinkedHarness({
      searchVisibility: 'delayed',
    });
    await startCheckout();
    expect(getValue(await service.listCheckouts(query))).toHaveLength(0);

    await clock.advanceBy(SEARCH_DELAY_MS);
    expect(getValue(await service.listCheckouts(query))).toHaveLength(1);
  });

  test('reports not_found after the 30 days of retention', async () => {
    const { startCheckout, service, clock } = await createLinkedHarness();
    const ref = await startCheckout();
    await clock.advanceBy(30 * DAY_MS + CHECKOUT_DEADLINE_MS);

    expect(getError(await service.getCheckout(ref)).code).toBe('not_found');
  });
});
