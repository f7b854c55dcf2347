import { AppError } from '../../domain/AppError';
import { replaceById } from '../../domain/collections';
import { findPairedTerminal, listPairedTerminals, type Terminal } from '../../domain/terminal';
import { listBlockingPayments } from '../../domain/unresolvedWork';
import type { Transaction } from '../../storage/Transaction';

export function requirePairedTerminal(transaction: Transaction, terminalId: string): Terminal {
  const terminal = findPairedTerminal(transaction.state.terminals, terminalId);
  if (!terminal) throw new AppError('not_found', 'This terminal is no longer paired.');
  return terminal;
}

export function stageTerminal(transaction: Transaction, terminal: Terminal): void {
  const { terminals } = transaction.state;
  const isKnown = terminals.some(({ id }) => id === terminal.id);
  transaction.saveRecords({
    terminals: isKnown ? replaceById(terminals, terminal) : [...terminals, terminal],
  });
}

/** The record stays, because past payments refer to it. */
export function stageUnpair(transaction: Transaction, terminal: Terminal): void {
  const payments = listBlockingPayments(transaction.state.activeSales);
  if (payments.some(({ terminalId }) => terminalId === terminal.id)) {
    throw new AppError(
      'conflict',
      `A payment on ${terminal.name} is still being checked. Settle it first, then try again.`,
    );
  }
  stageTerminal(transaction, { ...terminal, status: 'unpaired' });
  if (transaction.business.defaultTerminalId === terminal.id)
    transaction.updateBusiness({ defaultTerminalId: null });
}

export function stageUnpairAll(transaction: Transaction): void {
  for (const terminal of listPairedTerminals(transaction.state.terminals))
    stageUnpair(transaction, terminal);
}
