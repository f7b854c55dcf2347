import { AppError } from '../../domain/AppError';
import { parseInput } from '../../domain/fields';
import { pinSchema } from '../../domain/pinPolicy';
import { isShiftMember } from '../../domain/shift';
import type { Credential } from '../../domain/staff';
import type { Unsubscribe } from '../../platform/interfaces';
import { createCredential, createRecoveryCode } from '../credentials';
import type { ServiceContext } from '../ServiceContext';
import { getStaffMember, updateStaffMember } from '../staff/staffRecords';
import { CredentialVerifier } from './CredentialVerifier';

export class SessionService {
  /** Who signed in most recently since start-up. PIN Login selects them first. */
  lastStaffId: string | null = null;
  private readonly verifier: CredentialVerifier;

  constructor(private readonly context: ServiceContext) {
    this.verifier = new CredentialVerifier(context);
  }

  start(): Unsubscribe {
    return this.verifier.start();
  }

  async signIn(staffId: string, pin: string): Promise<void> {
    const { store } = this.context;
    const member = getStaffMember(store.getState(), staffId);
    if (!member.active) throw new AppError('forbidden', 'This person can no longer sign in.');
    if (member.pinHash === null) throw new AppError('forbidden', 'Ask a manager to set your PIN.');
    await this.verifier.verifySecret(member, pin, 'PIN');
    const shift = store
      .getState()
      .openShifts.find((openShift) => isShiftMember(openShift, staffId));
    this.lastStaffId = staffId;
    store.setState({ session: { staffId, shiftId: shift?.id ?? null } });
  }

  lock(): void {
    this.context.store.setState({ session: null });
  }

  getLockoutRemainingMs(credential: Credential): number {
    return this.verifier.getLockoutRemainingMs(credential);
  }

  async verifyRecoveryCode(code: string): Promise<void> {
    const credential = this.context.store.getState().business?.recoveryCredential;
    if (!credential) throw new AppError('not_found', 'This shop has no recovery code.');
    await this.verifier.verifySecret(credential, code, 'code');
  }

  /** Sets a manager's PIN and returns the recovery code that replaces the used one. */
  async recoverPin(request: { staffId: string; code: string; pin: string }): Promise<string> {
    const { crypto, database } = this.context;
    const pinCredential = await createCredential(crypto, parseInput(pinSchema, request.pin));
    const nextCode = createRecoveryCode(crypto);
    const recoveryCredential = await createCredential(crypto, nextCode);
    await this.verifyRecoveryCode(request.code);
    await database.transact((transaction) => {
      const { role, active } = getStaffMember(transaction.state, request.staffId);
      if (role !== 'manager' || !active)
        throw new AppError('forbidden', 'The recovery code only resets a manager’s PIN.');
      updateStaffMember(transaction, request.staffId, pinCredential);
      transaction.updateBusiness({ recoveryCredential });
    });
    return nextCode;
  }
}
