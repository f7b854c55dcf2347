import { AppError } from '../domain/AppError';
import { NO_CONNECTION_MESSAGE } from '../domain/chargeAvailability';
import type { TerminalError, TerminalResult, TerminalService } from '../terminal/TerminalService';
import type { ServiceContext } from './ServiceContext';

/** Makes a provider call, and marks the account unlinked if the provider no longer accepts it. */
export async function callProvider<Value>(
  context: ServiceContext,
  call: (terminalService: TerminalService) => Promise<TerminalResult<Value>>,
): Promise<TerminalResult<Value>> {
  const linkedAt = context.store.getState().business?.linkedAt;
  const result = await call(context.terminalService);
  if (!result.ok && result.error.code === 'unauthorised' && linkedAt) {
    await context.database
      .transact((transaction) => {
        // A response to a request made before a relink says nothing about the new link.
        if (transaction.business.linkedAt === linkedAt)
          transaction.updateBusiness({ linkedAt: null });
      })
      // If this write fails, the next call is refused in the same way and repeats it.
      .catch(() => undefined);
  }
  return result;
}

export function convertTerminalError(error: TerminalError): AppError {
  if (error.code === 'unreachable') return new AppError('offline', NO_CONNECTION_MESSAGE);
  return new AppError(
    error.code === 'unauthorised' ? 'account_unlinked' : 'provider_error',
    error.message,
  );
}

/** Returns the value of `result`, or throws its error as an `AppError`. */
export function unwrapResult<Value>(result: TerminalResult<Value>): Value {
  if (!result.ok) throw convertTerminalError(result.error);
  return result.value;
}
