import { FakeTerminalService } from '../../dev/terminal/FakeTerminalService';
import type { TerminalService } from '../../src/terminal/TerminalService';
import type { Behaviours } from '../square/mock/MockState';
import type { TerminalScript } from '../square/mock/MockTerminal';
import { createHarness } from '../square/squareHarness';
import { ManualClock } from '../support/ManualClock';

type BuyerAction = 'pays' | 'is_declined' | 'waits' | 'cancels';
type CancelResult = 'confirm' | 'never_finishes' | 'card_wins';

/** Sets up the same situations on the fake and on the Square mock. */
export interface ProviderDriver {
  service: TerminalService;
  clock: ManualClock;
  revealsDeclines: boolean;
  setBuyerAction(action: BuyerAction): void;
  setCancelResult(result: CancelResult): void;
  completeCheckout(ref: string): void;
  enterPairingCode(code: string): void;
  loseNextCreateResponse(): void;
  setNetworkAvailable(isAvailable: boolean): void;
  revokeAccount(): void;
  signInToOtherAccount(): void;
  failNextRefund(): void;
  refundOutsideApp(providerPaymentRef: string, amountMinor: number): void;
  countCharges(): number;
}

export function createFakeDriver(): ProviderDriver {
  const clock = new ManualClock();
  const fake = new FakeTerminalService({ clock });
  fake.configure({ pairingMode: 'hold' });
  const outcomes = {
    pays: { kind: 'approve' },
    is_declined: { kind: 'decline', reason: 'Insufficient funds' },
    waits: { kind: 'hold' },
    cancels: { kind: 'buyer_cancels' },
  } as const;
  return {
    service: fake,
    clock,
    revealsDeclines: true,
    setBuyerAction: (action) => fake.setNextOutcome(outcomes[action]),
    setCancelResult: (cancelMode) => fake.configure({ cancelMode }),
    completeCheckout: (ref) => fake.completeCheckout(ref),
    enterPairingCode: () => fake.configure({ pairingMode: 'auto_pair' }),
    loseNextCreateResponse: () => fake.setNextOutcome({ kind: 'drop_network' }),
    setNetworkAvailable: (isAvailable) => fake.setNetworkAvailable(isAvailable),
    revokeAccount: () => fake.revokeAccount(),
    signInToOtherAccount: () => fake.configure({ accountRef: 'other-account' }),
    failNextRefund: () => fake.configure({ nextRefundOutcome: 'fail' }),
    refundOutsideApp: (ref, amountMinor) => fake.refundOutsideApp(ref, amountMinor),
    countCharges: () => fake.listCharges().length,
  };
}

const BUYER_SCRIPTS: Record<BuyerAction, TerminalScript> = {
  pays: [{ afterMs: 3_000, type: 'approve' }],
  is_declined: [{ afterMs: 2_000, type: 'decline', code: 'INSUFFICIENT_FUNDS' }],
  waits: [],
  cancels: [{ afterMs: 2_000, type: 'buyer_cancel' }],
};

const CANCEL_SCRIPTS: Record<CancelResult, TerminalScript> = {
  confirm: [{ afterMs: 500, type: 'confirm_cancel' }],
  never_finishes: [],
  card_wins: [{ afterMs: 500, type: 'approve' }],
};

export function createSquareDriver(behaviours: Partial<Behaviours>): ProviderDriver {
  const { service, clock, mock } = createHarness(behaviours);
  const setBuyerAction = (action: BuyerAction) => {
    mock.terminal.scriptCheckout = () => [{ afterMs: 500, type: 'show' }, ...BUYER_SCRIPTS[action]];
  };
  setBuyerAction('pays');
  return {
    service,
    clock,
    revealsDeclines: behaviours.declineVisibility !== 'nowhere',
    setBuyerAction,
    setCancelResult: (result) => {
      mock.terminal.scriptCancel = () => CANCEL_SCRIPTS[result];
    },
    completeCheckout: (ref) => mock.terminal.performAction(ref, { type: 'approve_late' }),
    enterPairingCode: (code) => mock.devices.enterPairingCode(code, 'SERIAL_NEW'),
    loseNextCreateResponse: () => mock.injectFault('createCheckout', { type: 'lose_response' }),
    setNetworkAvailable: (isAvailable) => {
      mock.chooseFault = () => (isAvailable ? null : { type: 'lose_request' });
    },
    revokeAccount: () => mock.oauth.revokeAuthorisations(),
    signInToOtherAccount: () => {
      mock.oauth.signedInMerchantId = 'MERCHANT_OTHER';
    },
    failNextRefund: () => {
      mock.payments.scriptRefund = () => ({ afterMs: 2_000, status: 'FAILED' });
    },
    refundOutsideApp: (ref, amountMinor) => mock.payments.refundOutsideApp(ref, amountMinor),
    countCharges: () =>
      mock.getRecords().payments.filter(({ status }) => status === 'COMPLETED').length,
  };
}
