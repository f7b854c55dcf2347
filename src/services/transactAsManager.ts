import type { Transaction } from '../storage/Transaction';
import { requireManager } from './access';
import type { ServiceContext } from './ServiceContext';

/** Checks the role inside the transaction, so that it holds for the state that `work` changes. */
export function transactAsManager<Result>(
  { database }: ServiceContext,
  work: (transaction: Transaction) => Result,
): Promise<Result> {
  return database.transact((transaction) => {
    requireManager(transaction.state);
    return work(transaction);
  });
}
