import { AppError } from '../../domain/AppError';
import { isSignInRequired } from '../../domain/business';
import type { ShopState } from '../../storage/ShopState';
import { requireManager } from '../access';

/** A new shop's Setup runs without a PIN, so none of it may be available afterwards. */
export function requireSetupInProgress(state: ShopState): void {
  if (state.business?.setupStep === 'done')
    throw new AppError('forbidden', 'This shop is already set up.');
  requireManagerOrSetup(state);
}

export function requireManagerOrSetup(state: ShopState): void {
  if (isSignInRequired(state.business)) requireManager(state);
}
