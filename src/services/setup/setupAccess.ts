import { AppError } from '../../domain/AppError';
import type { ShopState } from '../../storage/ShopState';
import { requireManager } from '../access';

/** Setup runs without a PIN, so none of it may be available afterwards. */
export function requireSetupInProgress(state: ShopState): void {
  if (state.business?.setupStep === 'done')
    throw new AppError('forbidden', 'This shop is already set up.');
}

export function requireManagerOrSetup(state: ShopState): void {
  if (state.business?.setupStep === 'done') requireManager(state);
}
