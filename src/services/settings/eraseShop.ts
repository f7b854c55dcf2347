import { unwrapResult } from '../callProvider';
import type { ServiceContext } from '../ServiceContext';

/** The records go last, so that a failure leaves a shop from which to try again. */
export async function eraseShop(context: ServiceContext): Promise<void> {
  await context.exportFiles.deleteAll();
  unwrapResult(await context.terminalService.unlinkAccount());
  await context.database.deleteShop();
}
