import { AppError } from '../../domain/AppError';
import type { Transaction } from '../../storage/Transaction';

/** An account takes one currency, so a change also ends the link. Relinking compares them again. */
export function stageCurrency(transaction: Transaction, currency: string): void {
  const { business } = transaction;
  if (currency === business.currency) return;
  if (business.isCurrencyLocked)
    throw new AppError('conflict', 'The currency can’t be changed after the first sale.');
  transaction.updateBusiness({ currency, linkedAt: null });
}
