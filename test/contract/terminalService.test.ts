import { cardDetailsSchema } from '../../src/domain/card';
import type { Checkout } from '../../src/domain/checkout';
import type { TerminalService } from '../../src/terminal/TerminalService';
import { BEHAVIOUR_VALUES, DAY_MS, MINUTE_MS } from '../square/mock/MockState';
import { getError, getValue } from '../square/resultAssertions';
import { CHECKOUT_REQUEST, createRefundRequest } from '../square/squareHarness';
import { createFakeDriver, createSquareDriver, type ProviderDriver } from './providerDrivers';

type Implementation = [name: string, createDriver: () => ProviderDriver];

const IMPLEMENTATIONS: Implementation[] = [
  ['the fake', createFakeDriver],
  ['Square with default behaviours', () => createSquareDriver({})],
  ...Object.entries(BEHAVIOUR_VALUES).flatMap(([name, [, ...otherValues]]) =>
    otherValues.map((value): Implementation => [
      `Square with ${name} ${value}`,
      () => createSquareDriver({ [name]: value }),
    ]),
  ),
];

describe.each(IMPLEMENTATIONS)('%s', (_name, createDriver) => {
  let driver: ProviderDriver;
  let service: TerminalService;
  let accountRef: string;

  beforeEach(async () => {
    driver = createDriver();
    service = driver.service;
    ({ accountRef } = getValue(await service.authoriseAccount({ requiredAccountRef: null })));
  });

  async function startCheckout() {
    return getValue(await service.createCheckout(CHECKOUT_REQUEST)).ref;
  }

  /** Polls twice a second for 8 s and returns every state seen. */
  async function pollCheckout(ref: string) {
    const states: Checkout[] = [];
    for (let pollCount = 0; pollCount < 16; pollCount += 1) {
      states.push(getValue(await service.getCheckout(ref)));
      await driver.clock.advanceBy(500);
    }
    return states;
  }

  async function getSettledState(ref: string) {
    return (await pollCheckout(ref)).at(-1);
  }

  async function startWaitingCheckout() {
    driver.setBuyerAction('waits');
    const ref = await startCheckout();
    await driver.clock.advanceBy(1_000);
    return ref;
  }

  async function takePayment() {
    const state = await getSettledState(await startCheckout());
    if (state?.status !== 'approved') throw new Error(`Expected approved, got ${state?.status}.`);
    return state.approval;
  }

  async function createPairingCode() {
    const locationId = getValue(await service.listLocations())[0]?.id ?? '';
    return getValue(await service.createPairingCode({ locationId, terminalName: 'Counter' }));
  }

  test('is unauthorised after an unlink', async () => {
    await service.unlinkAccount();

    expect(getError(await service.createCheckout(CHECKOUT_REQUEST)).code).toBe('unauthorised');
  });

  test('finds a checkout again after a revocation and a relink', async () => {
    const ref = await startCheckout();
    driver.revokeAccount();
    expect(getError(await service.getCheckout(ref)).code).toBe('unauthorised');

    await service.authoriseAccount({ requiredAccountRef: accountRef });
    expect((await getSettledState(ref))?.status).toBe('approved');
  });

  test('rejects a different account and keeps the link', async () => {
    const ref = await startCheckout();
    driver.signInToOtherAccount();

    const result = await service.authoriseAccount({ requiredAccountRef: accountRef });

    expect(getError(result).code).toBe('different_account');
    expect((await service.getCheckout(ref)).ok).toBe(true);
  });

  test('hides a checkout from another account', async () => {
    const ref = await startCheckout();
    driver.signInToOtherAccount();
    await service.authoriseAccount({ requiredAccountRef: null });

    expect(getError(await service.getCheckout(ref)).code).toBe('not_found');
  });

  test('takes a payment weeks after linking', async () => {
    await driver.clock.advanceBy(20 * DAY_MS);

    expect((await takePayment()).amountMinor).toBe(500);
  });

  test('pairs once the code is entered', async () => {
    const code = await createPairingCode();
    expect(getValue(await service.getPairingStatus(code)).status).toBe('waiting');

    driver.enterPairingCode(code.code);
    await driver.clock.advanceBy(5_000);
    expect(getValue(await service.getPairingStatus(code)).status).toBe('paired');
  });

  test('expires a code at the end of its lifetime', async () => {
    const code = await createPairingCode();

    await driver.clock.advanceBy(code.lifetimeMs);

    expect(getValue(await service.getPairingStatus(code)).status).toBe('expired');
  });

  test('moves from queued through waiting to approved', async () => {
    const statuses = (await pollCheckout(await startCheckout())).map(({ status }) => status);

    const required = [...new Set(statuses)].filter((status) => status !== 'processing');
    expect(required).toEqual(['queued', 'waiting', 'approved']);
  });

  test('reports card details that the app can store', async () => {
    const { card } = await takePayment();

    expect(cardDetailsSchema.parse(card)).toMatchObject({ cardBrand: 'visa', last4: '4242' });
  });

  test('charges once when a key is resent before and after approval', async () => {
    const ref = await startCheckout();
    const refBeforeApproval = await startCheckout();
    await pollCheckout(ref);
    const refAfterApproval = await startCheckout();

    expect([refBeforeApproval, refAfterApproval]).toEqual([ref, ref]);
    expect((await pollCheckout(ref))[0]?.status).toBe('approved');
    expect(driver.countCharges()).toBe(1);
  });

  test('keeps a declined checkout open', async () => {
    driver.setBuyerAction('is_declined');

    expect(await getSettledState(await startCheckout())).toMatchObject({
      status: 'waiting',
      latestDecline: driver.revealsDeclines ? { reason: 'Insufficient funds' } : null,
    });
  });

  test('takes another card on the same checkout after a decline', async () => {
    driver.setBuyerAction('is_declined');
    const ref = await startCheckout();
    await pollCheckout(ref);

    expect(await startCheckout()).toBe(ref);
    driver.completeCheckout(ref);
    expect(await getSettledState(ref)).toMatchObject({ approval: { amountMinor: 500 } });
  });

  test('guarantees a confirmed cancellation', async () => {
    const ref = await startWaitingCheckout();
    await service.cancelCheckout(ref);
    await pollCheckout(ref);

    driver.completeCheckout(ref);

    const expected = { ref, status: 'closed', closeReason: 'seller', canTakeMoney: false };
    expect(getValue(await service.cancelCheckout(ref))).toEqual(expected);
  });

  test.each([
    ['never_finishes', 'cancelling'],
    ['card_wins', 'approved'],
  ] as const)('reports the cancel result %s as %s', async (cancelResult, expectedStatus) => {
    driver.setCancelResult(cancelResult);
    const ref = await startWaitingCheckout();

    await service.cancelCheckout(ref);

    expect((await getSettledState(ref))?.status).toBe(expectedStatus);
  });

  test('returns the approval when asked to cancel a paid checkout', async () => {
    const ref = await startCheckout();
    await driver.clock.advanceBy(MINUTE_MS);

    expect(getValue(await service.cancelCheckout(ref)).status).toBe('approved');
  });

  test('does not guarantee a cancellation by the buyer', async () => {
    driver.setBuyerAction('cancels');

    const state = await getSettledState(await startCheckout());

    expect(state).toMatchObject({ status: 'closed', closeReason: 'buyer', canTakeMoney: true });
  });

  test('can approve a checkout after its timeout', async () => {
    const ref = await startWaitingCheckout();
    await driver.clock.advanceBy(5 * MINUTE_MS);
    expect(await getSettledState(ref)).toMatchObject({
      closeReason: 'timeout',
      canTakeMoney: true,
    });

    driver.completeCheckout(ref);
    expect((await getSettledState(ref))?.status).toBe('approved');
  });

  test('creates nothing while the network is down', async () => {
    driver.setNetworkAvailable(false);

    const error = getError(await service.createCheckout(CHECKOUT_REQUEST));
    await driver.clock.advanceBy(MINUTE_MS);

    expect(error).toMatchObject({ kind: 'unknown', code: 'unreachable' });
    expect(driver.countCharges()).toBe(0);
  });

  test('finds a checkout whose create response was lost', async () => {
    const createdAfter = driver.clock.getEpochMs();
    driver.loseNextCreateResponse();
    expect(getError(await service.createCheckout(CHECKOUT_REQUEST)).kind).toBe('unknown');
    driver.setNetworkAvailable(true);
    await driver.clock.advanceBy(MINUTE_MS);

    const { terminalId, paymentId } = CHECKOUT_REQUEST;
    expect(getValue(await service.listCheckouts({ terminalId, createdAfter }))).toMatchObject([
      { paymentId, status: 'completed', requestedMinor: 500, createdAtMs: createdAfter },
    ]);
  });

  test.each([
    ['another terminal', { terminalId: 'other', createdAfter: 0 }],
    ['a later time', { terminalId: CHECKOUT_REQUEST.terminalId, createdAfter: Date.UTC(2030, 0) }],
  ])('lists no checkout for %s', async (_description, query) => {
    await startCheckout();
    await driver.clock.advanceBy(MINUTE_MS);

    expect(getValue(await service.listCheckouts(query))).toEqual([]);
  });

  test('lists the refunds of a payment', async () => {
    const { providerPaymentRef } = await takePayment();
    const request = createRefundRequest(providerPaymentRef);
    const refund = getValue(await service.refundPayment(request));

    expect(getValue(await service.listPaymentRefunds(providerPaymentRef))).toMatchObject([
      { ...refund, amountMinor: request.amountMinor },
    ]);
  });

  test.each(['completed', 'failed'])(
    'moves a refund from pending to %s',
    async (expectedStatus) => {
      const request = createRefundRequest((await takePayment()).providerPaymentRef);
      if (expectedStatus === 'failed') driver.failNextRefund();
      const { status, providerRefundRef } = getValue(await service.refundPayment(request));
      await driver.clock.advanceBy(MINUTE_MS);

      expect(status).toBe('pending');
      expect(getValue(await service.getRefund(providerRefundRef)).status).toBe(expectedStatus);
    },
  );

  test('refunds once when a key is resent', async () => {
    const { providerPaymentRef } = await takePayment();
    await service.refundPayment(createRefundRequest(providerPaymentRef));
    getValue(await service.refundPayment(createRefundRequest(providerPaymentRef)));

    expect(getValue(await service.getRefundedAmount(providerPaymentRef))).toBe(200);
  });

  test('counts a refund made outside the app against the payment', async () => {
    const { providerPaymentRef } = await takePayment();
    driver.refundOutsideApp(providerPaymentRef, 301);

    const result = await service.refundPayment(createRefundRequest(providerPaymentRef));

    expect(getError(result).code).toBe('refund_amount_invalid');
    expect(getValue(await service.getRefundedAmount(providerPaymentRef))).toBe(301);
  });
});
