import { AppError } from '../domain/AppError';

/** A rejection handler for picking or reading a file. */
export function throwReadFailure(cause: unknown): never {
  throw new AppError('storage_failure', 'Couldn’t read that file. Choose it again.', { cause });
}
