import type { AuthBrowser, Clock, CryptoProvider, SecureStorage } from '../../platform/interfaces';
import type { TerminalResult, TerminalService } from '../TerminalService';
import { CredentialStore } from './CredentialStore';
import { authoriseAccount } from './squareAuthorisation';
import { SquareCheckouts } from './SquareCheckouts';
import type { SquareConfiguration } from './squareConfiguration';
import {
  createPairingCode,
  getPairingStatus,
  getTerminalStatus,
  listLocations,
} from './squareDevices';
import { createRejection } from './squareErrors';
import type { SquareFetch } from './squareHttp';
import { getRefund, getRefundedAmount, listPaymentRefunds, refundPayment } from './squareRefunds';
import { SquareSession } from './SquareSession';

interface SquareDependencies {
  configuration: SquareConfiguration | null;
  fetch: SquareFetch;
  secureStorage: SecureStorage;
  crypto: CryptoProvider;
  clock: Clock;
  authBrowser: AuthBrowser;
}

async function rejectAsNotConfigured(): Promise<TerminalResult<never>> {
  return createRejection('not_configured');
}

function createUnconfiguredService(secureStorage: SecureStorage): TerminalService {
  return {
    isConfigured: false,
    authoriseAccount: rejectAsNotConfigured,
    // "Delete all data" must also remove the tokens that an earlier, configured build stored.
    unlinkAccount: () => new CredentialStore(secureStorage).saveCredentials(null),
    listLocations: rejectAsNotConfigured,
    createPairingCode: rejectAsNotConfigured,
    getPairingStatus: rejectAsNotConfigured,
    getTerminalStatus: rejectAsNotConfigured,
    createCheckout: rejectAsNotConfigured,
    getCheckout: rejectAsNotConfigured,
    cancelCheckout: rejectAsNotConfigured,
    listCheckouts: rejectAsNotConfigured,
    refundPayment: rejectAsNotConfigured,
    getRefund: rejectAsNotConfigured,
    listPaymentRefunds: rejectAsNotConfigured,
    getRefundedAmount: rejectAsNotConfigured,
  };
}

export function createSquareTerminalService(dependencies: SquareDependencies): TerminalService {
  const { configuration, secureStorage, crypto, clock, authBrowser } = dependencies;
  if (!configuration) return createUnconfiguredService(secureStorage);

  const { sandboxDeviceId } = configuration;
  const session = new SquareSession({ ...dependencies, configuration });
  const checkouts = new SquareCheckouts(session, clock);
  return {
    isConfigured: true,
    authoriseAccount: ({ requiredAccountRef }) =>
      authoriseAccount({ configuration, crypto, authBrowser }, session, requiredAccountRef),
    unlinkAccount: () => session.replaceCredentials(null),
    listLocations: () => listLocations(session),
    createPairingCode: (request) =>
      createPairingCode(session, { ...request, idempotencyKey: crypto.createUuid() }),
    getPairingStatus: async ({ ref }) =>
      sandboxDeviceId
        ? { ok: true, value: { status: 'paired', deviceId: sandboxDeviceId } }
        : getPairingStatus(session, ref),
    getTerminalStatus: (terminalId) => getTerminalStatus(session, terminalId),
    createCheckout: (request) => checkouts.createCheckout(request),
    getCheckout: (ref) => checkouts.getCheckout(ref),
    cancelCheckout: (ref) => checkouts.cancelCheckout(ref),
    listCheckouts: (query) => checkouts.listCheckouts(query),
    refundPayment: (request) => refundPayment(session, request),
    getRefund: (providerRefundRef) => getRefund(session, providerRefundRef),
    listPaymentRefunds: (providerPaymentRef) => listPaymentRefunds(session, providerPaymentRef),
    getRefundedAmount: (providerPaymentRef) => getRefundedAmount(session, providerPaymentRef),
  };
}
