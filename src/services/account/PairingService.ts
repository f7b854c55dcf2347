import { AppError, getErrorMessage } from '../../domain/AppError';
import { listPairedTerminals, type Terminal } from '../../domain/terminal';
import { SECOND_MS } from '../../domain/timestamp';
import type { Unsubscribe } from '../../platform/interfaces';
import { requireBusiness } from '../../storage/ShopState';
import type { PairingCode } from '../../terminal/TerminalService';
import { callProvider, unwrapResult } from '../callProvider';
import { Poller, STOP_POLLING, type PollOutcome } from '../payments/Poller';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { requireManagerOrSetup } from '../setup/setupAccess';
import { stageTerminal } from './terminalChanges';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export interface PairingAttempt {
  pairingCode: PairingCode;
  terminalName: string;
  expiresAtMonotonicMs: number;
}

export type PairingProgress =
  /** `errorMessage` is set while the status cannot be read or saved. Polling continues. */
  | { status: 'waiting'; errorMessage?: string }
  | { status: 'expired' }
  | { status: 'paired'; terminal: Terminal };

export class PairingService {
  constructor(private readonly context: ServiceContext) {}

  async startPairing(): Promise<PairingAttempt> {
    const { store, clock } = this.context;
    const state = store.getState();
    requireManagerOrSetup(state);
    const { linkedAt, locationId } = requireBusiness(state);
    if (linkedAt === null || locationId === null)
      throw new AppError('account_unlinked', 'Link your terminal account first.');

    const terminalName = suggestTerminalName(state.terminals);
    const requestedAtMs = clock.getMonotonicMs();
    const pairingCode = unwrapResult(
      await callProvider(this.context, (provider) =>
        provider.createPairingCode({ locationId, terminalName }),
      ),
    );
    return {
      pairingCode,
      terminalName,
      expiresAtMonotonicMs: requestedAtMs + pairingCode.lifetimeMs,
    };
  }

  /** Polls until the code is used or expires, and saves the terminal once it is paired. */
  watchPairing(
    attempt: PairingAttempt,
    listener: (progress: PairingProgress) => void,
  ): Unsubscribe {
    const poller = new Poller(this.context.clock, this.context.crypto);
    void poller.pollNow(attempt.pairingCode.ref, async (): Promise<PollOutcome> => {
      try {
        const progress = await this.readProgress(attempt);
        listener(progress);
        if (progress.status !== 'waiting') return STOP_POLLING;
        return { next: 'repeat', delayMs: POLL_INTERVAL_MS };
      } catch (error) {
        listener({ status: 'waiting', errorMessage: getErrorMessage(error) });
        return { next: 'back_off' };
      }
    });
    return () => poller.stop();
  }

  private async readProgress(attempt: PairingAttempt): Promise<PairingProgress> {
    // Read before the request, so that a code typed in its last second is still found.
    const isPastExpiry = this.context.clock.getMonotonicMs() >= attempt.expiresAtMonotonicMs;
    const result = unwrapResult(
      await callProvider(this.context, (provider) =>
        provider.getPairingStatus(attempt.pairingCode),
      ),
    );
    if (result.status !== 'paired') return { status: isPastExpiry ? 'expired' : result.status };
    return {
      status: 'paired',
      terminal: await this.saveTerminal(result.deviceId, attempt.terminalName),
    };
  }

  /** A device that was paired before keeps its record and its name. */
  private saveTerminal(deviceId: string, name: string): Promise<Terminal> {
    const { database, crypto, clock } = this.context;
    const pairedAt = getCurrentTimestamp(clock);
    const newRecord = { id: crypto.createUuid(), deviceId, name };
    return database.transact((transaction) => {
      const knownTerminal = transaction.state.terminals.find(
        (other) => other.deviceId === deviceId,
      );
      const terminal: Terminal = {
        ...(knownTerminal ?? newRecord),
        status: 'paired',
        pairedAt,
        lastSeenAt: pairedAt,
      };
      stageTerminal(transaction, terminal);
      return terminal;
    });
  }
}

function suggestTerminalName(terminals: readonly Terminal[]): string {
  const usedNames = new Set(listPairedTerminals(terminals).map(({ name }) => name));
  let terminalNo = usedNames.size + 1;
  while (usedNames.has(`Terminal ${terminalNo}`)) terminalNo += 1;
  return `Terminal ${terminalNo}`;
}
