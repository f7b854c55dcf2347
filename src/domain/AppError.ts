export type AppErrorCode =
  | 'invalid_input'
  | 'forbidden'
  | 'locked_out'
  | 'not_found'
  | 'conflict'
  | 'busy'
  | 'no_open_shift'
  | 'no_terminal'
  | 'terminal_in_use'
  | 'account_unlinked'
  | 'offline'
  | 'provider_error'
  | 'storage_failure'
  | 'unreadable_data';

/** An expected failure. Its `message` is written for the user. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? error.message : 'Something went wrong. Please try again.';
}
