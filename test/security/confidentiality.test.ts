import { inspect } from 'node:util';

import { createReceipt } from '../../src/documents/receipt';
import { SquareShop } from '../payments/SquareShop';
import { TOKEN_PREFIX } from '../square/mock/MockOAuth';
import { createErrorResponse } from '../square/mock/protocol';
import { DEVICE_IDS } from '../square/mock/SquareMock';

const SQUARE_ORIGIN = 'https://connect.squareup.com';
const PIN = '739154';
const TODAY = { firstDay: '2027-01-15', lastDay: '2027-01-15' };

const shop = new SquareShop();
const errors: unknown[] = [];
const states: unknown[] = [];
const consoleSpies = (['debug', 'log', 'info', 'warn', 'error'] as const).map((method) =>
  jest.spyOn(console, method),
);
const globalFetch = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected fetch.'));
const setMany = jest.spyOn(shop.platform.keyValueStore, 'setMany');
const openAuthSession = jest.spyOn(shop.mock.authBrowser, 'openAuthSession');

/** Includes the message, stack and cause of each error. */
function serialiseValue(value: unknown) {
  return inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
}

async function setUpShop() {
  await shop.restart();
  const { setup, account, pairing, session, shifts, context } = shop.services;
  context.store.subscribe((state) => states.push(state));
  await setup.saveShop({ name: 'Corner Café', currency: 'EUR', defaultTaxRatePct: '21' });
  await setup.saveManager({ name: 'Maya', pin: PIN });
  await setup.issueRecoveryCode();
  await setup.acknowledgeRecoveryCode();
  await account.linkAccount();
  const attempt = await pairing.startPairing();
  shop.mock.devices.enterPairingCode(attempt.pairingCode.code, DEVICE_IDS[0]);
  pairing.watchPairing(attempt, () => undefined);
  await shop.clock.advanceBy(0);
  await setup.finishSetup();
  await session.signIn(shop.state.staff[0]!.id, PIN);
  await shifts.openShift(0);
}

/** Square refuses one checkout and one refund lookup, each with an error that quotes the token. */
async function sellWithErrors() {
  const { tender, refunds } = shop.services;
  const detail = `Bad request: ${[...shop.secureStorage.values.values()].join()}`;
  const fault = {
    type: 'respond',
    response: createErrorResponse(400, 'BAD_REQUEST', { detail }),
  } as const;
  shop.mock.injectFault('createCheckout', fault);
  await shop.startCardSale();
  shop.mock.oauth.expireAccessTokens();
  await tender.chargeCard();
  await shop.clock.advanceBy(0);
  await shop.playAction({ type: 'approve' });
  shop.mock.injectFault('getPayment', fault);
  errors.push(...Object.values((await refunds.getRefundQuote(shop.cart.id)).errors));
}

async function shareDocuments() {
  const { documents, reportExports, backup } = shop.services;
  const business = shop.state.business!;
  const receipt = createReceipt({ sale: shop.cart, business, staffName: 'Maya', isCopy: false });
  for (const format of ['text', 'pdf', 'print'] as const)
    await documents.sharePrintout(receipt, format);
  await reportExports.shareCsv('payments', TODAY);
  await backup.shareBackup();
}

beforeAll(async () => {
  await setUpShop();
  await sellWithErrors();
  await shareDocuments();
});

describe('a sale, from Setup to its receipt, export and backup,', () => {
  test('is paid after a refusal and a token refresh', () => {
    expect(shop.cart.payments).toMatchObject([{ closeReason: 'rejected' }, { status: 'approved' }]);
    expect(shop.mock.listRequests('obtainToken')).toHaveLength(2);
  });

  test('contacts only Square, over HTTPS', () => {
    const urls = [
      ...shop.mock.requests.map(({ url }) => url),
      ...openAuthSession.mock.calls.map(([url]) => new URL(url)),
    ];

    expect(new Set(urls.map(({ origin }) => origin))).toEqual(new Set([SQUARE_ORIGIN]));
    expect(globalFetch).not.toHaveBeenCalled();
  });

  test('keeps its tokens in secure storage', () => {
    expect(serialiseValue(shop.secureStorage.values)).toContain(TOKEN_PREFIX);
  });

  test('puts no token in a URL', () => {
    expect(shop.mock.requests.map(({ url }) => url.href).join()).not.toContain(TOKEN_PREFIX);
  });

  test('writes no token to the key-value store', () => {
    expect(serialiseValue(setMany.mock.calls)).toContain('Corner Café');
    expect(serialiseValue(setMany.mock.calls)).not.toContain(TOKEN_PREFIX);
  });

  test('gives no token to the screens', () => {
    expect(serialiseValue(states)).toContain('Square refused the request');
    expect(serialiseValue(states)).not.toContain(TOKEN_PREFIX);
  });

  test('logs nothing', () => {
    expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('puts no token in an error', () => {
    expect(errors).toHaveLength(1);
    expect(serialiseValue(errors)).not.toContain(TOKEN_PREFIX);
  });

  test('puts no token in anything that it shares', () => {
    const { items } = shop.platform.sharing;

    expect(items.map(({ kind }) => kind)).toEqual(['text', 'pdf', 'print', 'csv', 'backup']);
    expect(serialiseValue(items)).not.toContain(TOKEN_PREFIX);
  });

  test('puts no PIN hash in anything that it shares', () => {
    expect(serialiseValue(shop.platform.sharing.items)).not.toContain(shop.state.staff[0]!.pinHash);
  });

  test('never stores the PIN itself', () => {
    expect(serialiseValue(setMany.mock.calls)).not.toContain(`"${PIN}"`);
  });
});
