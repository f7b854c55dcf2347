import { AppError } from '../../domain/AppError';
import { listPairedTerminals } from '../../domain/terminal';
import { requireStaff } from '../access';
import type { ServiceContext } from '../ServiceContext';

export class PairedTerminalService {
  constructor(private readonly context: ServiceContext) {}

  setDefaultTerminal(terminalId: string): Promise<void> {
    return this.context.database.transact((transaction) => {
      requireStaff(transaction.state);
      if (!listPairedTerminals(transaction.state.terminals).some(({ id }) => id === terminalId))
        throw new AppError('not_found', 'This terminal is no longer paired.');
      transaction.updateBusiness({ defaultTerminalId: terminalId });
    });
  }
}
