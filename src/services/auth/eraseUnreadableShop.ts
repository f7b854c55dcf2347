import { AppError, hasErrorCode } from '../../domain/AppError';
import { deleteConfirmationSchema } from '../../domain/businessForms';
import { parseInput } from '../../domain/fields';
import type { ServiceContext } from '../ServiceContext';
import { eraseShop } from '../settings/eraseShop';

/** Needs no manager, because nobody can sign in. It therefore refuses any shop that may still open. */
export async function eraseUnreadableShop(
  context: ServiceContext,
  confirmationText: string,
): Promise<void> {
  parseInput(deleteConfirmationSchema, confirmationText);
  // A loaded shop is not reopened, because that would discard its session.
  const isLoaded = context.store.getState().business !== null;
  if (isLoaded || !(await isShopUnreadable(context)))
    throw new AppError('conflict', 'This shop can be opened, so nothing was erased.');
  await eraseShop(context);
}

async function isShopUnreadable({ database }: ServiceContext): Promise<boolean> {
  try {
    await database.open();
    return false;
  } catch (error) {
    if (hasErrorCode(error, 'unreadable_data')) return true;
    throw error;
  }
}
