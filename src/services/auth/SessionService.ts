import { AppError } from '../../domain/AppError';
import { isShiftMember } from '../../domain/shift';
import { isSecretCorrect } from '../credentials';
import type { ServiceContext } from '../ServiceContext';

export class SessionService {
  constructor(private readonly context: ServiceContext) {}

  async signIn(staffId: string, pin: string): Promise<void> {
    const { store, crypto } = this.context;
    const staff = store.getState().staff.find(({ id, active }) => active && id === staffId);
    if (!staff) throw new AppError('not_found', 'This person can no longer sign in.');
    if (!(await isSecretCorrect(crypto, staff, pin)))
      throw new AppError('invalid_input', 'Wrong PIN. Try again.');
    const shift = store
      .getState()
      .openShifts.find((openShift) => isShiftMember(openShift, staffId));
    store.setState({ session: { staffId, shiftId: shift?.id ?? null } });
  }

  lock(): void {
    this.context.store.setState({ session: null });
  }
}
