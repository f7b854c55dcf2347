import { AppError } from '../../domain/AppError';
import { nameSchema, parseInput } from '../../domain/fields';
import { findPairedTerminal, listPairedTerminals, type Terminal } from '../../domain/terminal';
import { normaliseSearchText } from '../../domain/text';
import { requireManager, requireStaff } from '../access';
import { callProvider, unwrapResult } from '../callProvider';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { requireManagerOrSetup } from '../setup/setupAccess';
import { requirePairedTerminal, stageTerminal, stageUnpair } from './terminalChanges';

export class PairedTerminalService {
  constructor(private readonly context: ServiceContext) {}

  setDefaultTerminal(terminalId: string): Promise<void> {
    return this.context.database.transact((transaction) => {
      requireStaff(transaction.state);
      requirePairedTerminal(transaction, terminalId);
      transaction.updateBusiness({ defaultTerminalId: terminalId });
    });
  }

  renameTerminal(terminalId: string, name: string): Promise<void> {
    return this.context.database.transact((transaction) => {
      requireManagerOrSetup(transaction.state);
      const terminal = requirePairedTerminal(transaction, terminalId);
      const renamedTerminal = { ...terminal, name: parseInput(nameSchema, name) };
      const isNameTaken = listPairedTerminals(transaction.state.terminals).some(
        (other) =>
          other !== terminal && normaliseSearchText(other.name) === normaliseSearchText(name),
      );
      if (isNameTaken) throw new AppError('invalid_input', 'Another terminal has that name.');
      stageTerminal(transaction, renamedTerminal);
    });
  }

  /** Local only: the provider has no call that unpairs a terminal. */
  unpairTerminal(terminalId: string): Promise<void> {
    return this.context.database.transact((transaction) => {
      requireManager(transaction.state);
      stageUnpair(transaction, requirePairedTerminal(transaction, terminalId));
    });
  }

  async refreshStatuses(): Promise<void> {
    const state = this.context.store.getState();
    requireManager(state);
    await Promise.all(
      listPairedTerminals(state.terminals).map((terminal) => this.refreshStatus(terminal)),
    );
  }

  private async refreshStatus({ id, deviceId }: Terminal): Promise<void> {
    const status = unwrapResult(
      await callProvider(this.context, (provider) => provider.getTerminalStatus(deviceId)),
    );
    if (status === 'unknown') return;
    const changes: Partial<Terminal> =
      status === 'online'
        ? { status: 'paired', lastSeenAt: getCurrentTimestamp(this.context.clock) }
        : { status: 'offline' };
    await this.context.database.transact((transaction) => {
      // The terminal can be renamed or unpaired while the request is in flight.
      const terminal = findPairedTerminal(transaction.state.terminals, id);
      if (terminal) stageTerminal(transaction, { ...terminal, ...changes });
    });
  }
}
