import { AppError } from '../../domain/AppError';
import { getProviderPaymentRef, type Payment } from '../../domain/payment';
import { getExternalRefundMinor, type ExternalRefunds } from '../../domain/refundPlan';
import type { Sale } from '../../domain/sale';
import { requireBusiness } from '../../storage/ShopState';
import { callProvider, convertTerminalError } from '../callProvider';
import type { ServiceContext } from '../ServiceContext';

/** What the provider allows for the card payments of one sale. */
export interface CardRefundLimits {
  externalRefunds: ExternalRefunds;
  /** Why a card payment cannot be refunded at present, keyed by payment id. */
  errors: Record<string, AppError>;
}

/** A failed lookup is returned, not thrown, so that the sale's cash can still be refunded. */
export async function readCardRefundLimits(
  context: ServiceContext,
  sale: Sale,
): Promise<CardRefundLimits> {
  const limits: CardRefundLimits = { externalRefunds: {}, errors: {} };
  for (const payment of sale.payments) {
    if (payment.method !== 'card' || payment.status !== 'approved') continue;
    const result = await readReportedMinor(context, payment);
    if (result instanceof AppError) limits.errors[payment.id] = result;
    else limits.externalRefunds[payment.id] = getExternalRefundMinor(sale, payment, result);
  }
  return limits;
}

async function readReportedMinor(
  context: ServiceContext,
  payment: Payment,
): Promise<number | AppError> {
  const state = context.store.getState();
  const business = requireBusiness(state);
  if (business.linkedAt === null) {
    return new AppError(
      'account_unlinked',
      'Your terminal account isn’t linked. Link it in Settings to refund a card.',
    );
  }
  if (business.accountRef !== payment.accountRef) {
    return new AppError(
      'account_unlinked',
      'This card was charged through a different terminal account. Refund it from that account.',
    );
  }
  if (!state.isOnline)
    return new AppError('offline', 'You’re offline. Reconnect to refund a card.');

  const result = await callProvider(context, (terminalService) =>
    terminalService.getRefundedAmount(getProviderPaymentRef(payment)),
  );
  return result.ok ? result.value : convertTerminalError(result.error);
}
