import { AppError } from '../../domain/AppError';
import { isShiftMember, type Shift } from '../../domain/shift';
import type { Staff } from '../../domain/staff';
import { listBlockingPayments } from '../../domain/unresolvedWork';
import type { ShopState } from '../../storage/ShopState';
import { findSignedInStaff, isManagerSignedIn, requireStaff } from '../access';

export function canAccessShift(staff: Staff, shift: Shift): boolean {
  return staff.role === 'manager' || isShiftMember(shift, staff.id);
}

export function listAccessibleOpenShifts(state: ShopState): Shift[] {
  const staff = findSignedInStaff(state);
  return state.openShifts.filter((shift) => staff && canAccessShift(staff, shift));
}

export function assertShiftAccess(state: ShopState, shift: Shift): void {
  if (!canAccessShift(requireStaff(state), shift))
    throw new AppError('forbidden', 'This isn’t your shift. Ask a manager.');
}

export function requireOpenShift(state: ShopState, shiftId: string): Shift {
  const shift = state.openShifts.find(({ id }) => id === shiftId);
  if (!shift) throw new AppError('conflict', 'This shift has already been closed.');
  return shift;
}

export function requireAccessibleOpenShift(state: ShopState, shiftId: string): Shift {
  const shift = requireOpenShift(state, shiftId);
  assertShiftAccess(state, shift);
  return shift;
}

/** Why the signed-in user cannot close the shift now, or null if they can. */
export function getClosingRefusal(state: ShopState, shiftId: string): string | null {
  const hasUnresolvedPayment = listBlockingPayments(state.activeSales).some(
    (payment) => payment.shiftId === shiftId,
  );
  return hasUnresolvedPayment && !isManagerSignedIn(state)
    ? 'A card payment is still being checked, so only a manager can close this shift.'
    : null;
}
