import type { AppErrorCode } from './AppError';
import type { Business } from './business';
import { MAX_CARD_AMOUNT_MINOR } from './limits';
import { formatMoney } from './money';
import { getDueMinor, isSaleCashOnly, type Sale } from './sale';
import { listPairedTerminals, type Terminal } from './terminal';

export const NO_CONNECTION_MESSAGE = 'No connection to terminal service';

export interface ChargeConditions {
  sale: Sale | null;
  /** Defaults to the amount due. */
  amountMinor?: number;
  business: Business;
  terminals: readonly Terminal[];
  isOnline: boolean;
  isManager: boolean;
}

export interface ChargeRefusal {
  code: AppErrorCode;
  message: string;
}

/** Returns the first reason why a card cannot be charged, or null if it can. */
export function findChargeRefusal(conditions: ChargeConditions): ChargeRefusal | null {
  const { sale, business, terminals, isOnline, isManager } = conditions;
  if (!sale || sale.lines.length === 0)
    return { code: 'invalid_input', message: 'Add an item to start a sale' };
  if (listPairedTerminals(terminals).length === 0)
    return { code: 'no_terminal', message: 'Pair a terminal' };
  if (business.linkedAt === null) {
    const message = isManager
      ? 'Relink your terminal account'
      : 'Ask a manager to relink the terminal account';
    return { code: 'account_unlinked', message };
  }
  if (!isOnline) return { code: 'offline', message: NO_CONNECTION_MESSAGE };

  const amountMinor = conditions.amountMinor ?? getDueMinor(sale);
  if (amountMinor < 1) return { code: 'invalid_input', message: 'Nothing to charge to a card' };
  if (amountMinor > MAX_CARD_AMOUNT_MINOR) {
    const limit = formatMoney(MAX_CARD_AMOUNT_MINOR, business.currency);
    return { code: 'invalid_input', message: `A card can be charged up to ${limit}` };
  }
  if (isSaleCashOnly(sale))
    return {
      code: 'conflict',
      message: 'This sale is cash only, so a card can’t be charged twice',
    };
  return null;
}
