import { formatMoney } from '../../domain/money';
import type { Payment } from '../../domain/payment';
import { getDueMinor, type Sale } from '../../domain/sale';
import { getPaymentStage, type PaymentStage, type StageConditions } from './paymentStage';

export type PaymentAction =
  | 'cancel'
  | 'retry'
  | 'changeTerminal'
  | 'cash'
  | 'backToSale'
  | 'checkNow'
  | 'takeCashInstead'
  | 'serveNextCustomer'
  | 'relink'
  | 'switchUser'
  | 'continue';

export interface PaymentActions {
  primary?: PaymentAction;
  secondary: PaymentAction[];
  exit?: PaymentAction;
}

export interface PaymentView {
  stage: PaymentStage;
  title: string;
  text: string;
  actions: PaymentActions;
}

export interface PaymentViewInput extends StageConditions {
  sale: Sale;
  payment: Payment;
  currency: string;
  isManager: boolean;
  hasOtherTerminal: boolean;
}

const TITLES: Record<PaymentStage, string> = {
  sending: 'Sending',
  not_responding: 'The terminal isn’t responding',
  waiting: 'Waiting for card',
  processing: 'Processing',
  processing_overdue: 'Still processing',
  declined: 'Declined',
  cancelling: 'Cancelling…',
  cancel_overdue: 'Not cancelled yet',
  checking: 'Checking with terminal…',
  unlinked_unresolved: 'Terminal account unlinked',
  write_failed: 'This device can’t save',
  approved: 'Approved',
  approved_after_cancel: 'Paid before it was cancelled',
  overpaid: 'The customer paid too much',
  underpaid: 'Partly approved',
  cancelled_by_cashier: 'Cancelled',
  cancelled_by_customer: 'Cancelled on the terminal',
  expired: 'Time ran out',
  not_delivered: 'It never reached the terminal',
  rejected: 'The terminal can’t take it',
  unlinked: 'Terminal account unlinked',
  relinked: 'Ready for cards again',
};

const MAY_HAVE_PAID = 'The customer may have paid, so don’t charge again.';
const NOTHING_CHARGED = 'Nothing was charged.';

/** Everything that the Payment screen says and offers. */
export function getPaymentView(input: PaymentViewInput): PaymentView {
  const stage = getPaymentStage(input.payment, input);
  return {
    stage,
    title: TITLES[stage],
    text: getText(stage, input),
    actions: getActions(stage, input),
  };
}

export function isActionOffered({ actions }: PaymentView, action: PaymentAction): boolean {
  return [actions.primary, ...actions.secondary, actions.exit].includes(action);
}

function getText(stage: PaymentStage, input: PaymentViewInput): string {
  const { sale, payment, currency } = input;
  const collected = formatMoney(payment.amountMinor, currency);
  const dueMinor = getDueMinor(sale);
  const balance = dueMinor > 0 ? ` ${formatMoney(dueMinor, currency)} is still to pay.` : '';
  const relinkAdvice = input.isManager ? 'Relink the account' : 'Ask a manager to relink it';

  switch (stage) {
    case 'sending':
      return 'The amount is on its way to the terminal.';
    case 'not_responding':
      return 'Check that it’s switched on and connected. You can keep waiting, or cancel.';
    case 'waiting':
      return 'Ask the customer to tap, insert or swipe on the terminal.';
    case 'processing':
      return 'The bank is checking the card. This takes a few seconds.';
    case 'processing_overdue':
      return `The bank is taking longer than usual. ${MAY_HAVE_PAID}`;
    case 'declined':
      return `${payment.declineReason ?? 'The card was declined'}. ${NOTHING_CHARGED}`;
    case 'cancelling':
      return 'Waiting for the terminal to confirm. Don’t take another payment yet.';
    case 'cancel_overdue':
      return 'The terminal hasn’t confirmed, so it can still take a card. Cancel on the terminal itself.';
    case 'checking':
      return payment.status === 'timed_out'
        ? `There’s been no news for 2 minutes. ${MAY_HAVE_PAID}`
        : `The connection dropped after sending. ${MAY_HAVE_PAID}`;
    case 'unlinked_unresolved':
      return `${MAY_HAVE_PAID} ${relinkAdvice} to see the result.`;
    case 'write_failed':
      return `${MAY_HAVE_PAID} Free up some storage and the result will be recorded.`;
    case 'approved':
      return `The payment went through.${balance}`;
    case 'approved_after_cancel':
      return `The card was charged ${collected}, so don’t take that again.${balance}`;
    case 'overpaid':
      return `The card was charged ${collected}. A manager needs to refund ${formatMoney(payment.overpaidMinor, currency)}.${balance}`;
    case 'underpaid':
      return `The card covered only ${collected}.${balance}`;
    case 'cancelled_by_cashier':
      return `The terminal confirmed it. ${NOTHING_CHARGED}`;
    case 'cancelled_by_customer':
      return 'The customer stopped the payment. Try again, or take cash.';
    case 'expired':
      return 'The terminal stopped waiting for a card. Try again, or take cash.';
    case 'not_delivered':
      return 'The connection dropped before the amount arrived. Try again, or take cash.';
    case 'rejected':
      return [payment.rejectionMessage?.replace(/\.?$/, '.'), NOTHING_CHARGED].join(' ').trim();
    case 'unlinked':
      return `${relinkAdvice} to take cards again. Cash still works.`;
    case 'relinked':
      return `The account is linked. ${NOTHING_CHARGED} Try again, or take cash.`;
  }
}

function getActions(stage: PaymentStage, input: PaymentViewInput): PaymentActions {
  const changeTerminal: PaymentAction[] = input.hasOtherTerminal ? ['changeTerminal'] : [];
  const relink = input.isManager ? 'relink' : 'switchUser';

  switch (stage) {
    case 'sending':
    case 'waiting':
      return { secondary: ['cancel'] };
    case 'not_responding':
      return { secondary: [...changeTerminal, 'cancel'] };
    // These two become overdue after a timeout, and then offer the exits.
    case 'processing':
    case 'cancelling':
      return { secondary: [] };
    case 'processing_overdue':
    case 'cancel_overdue':
    case 'checking':
    case 'write_failed':
      return { secondary: ['checkNow', 'takeCashInstead'], exit: 'serveNextCustomer' };
    case 'unlinked_unresolved':
      return { primary: relink, secondary: ['takeCashInstead'], exit: 'serveNextCustomer' };
    case 'unlinked':
      return { primary: relink, secondary: ['cash'], exit: 'backToSale' };
    // This advances by itself. A late press on a button here would press "New sale".
    case 'approved':
      return { secondary: [] };
    case 'approved_after_cancel':
    case 'overpaid':
    case 'underpaid':
      return { primary: 'continue', secondary: [] };
    case 'rejected':
      return input.hasOtherTerminal
        ? { primary: 'changeTerminal', secondary: ['retry', 'cash'], exit: 'backToSale' }
        : { primary: 'retry', secondary: ['cash'], exit: 'backToSale' };
    case 'declined':
    case 'cancelled_by_cashier':
    case 'cancelled_by_customer':
    case 'expired':
    case 'not_delivered':
    case 'relinked':
      return { primary: 'retry', secondary: [...changeTerminal, 'cash'], exit: 'backToSale' };
  }
}
