import { AppError } from '../domain/AppError';
import type { ServiceContext } from './ServiceContext';

export function assertTillIdle({ tillMutex }: ServiceContext): void {
  if (tillMutex.isLocked())
    throw new AppError('busy', 'One moment. The last step is still being saved.');
}

/**
 * Runs an operation that pays or replaces the cart. Until it ends, edits and other such operations
 * are refused rather than queued, so a second press does nothing and the amount cannot change.
 */
export async function runTillOperation<Result>(
  context: ServiceContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  assertTillIdle(context);
  return context.tillMutex.runExclusive(operation);
}
