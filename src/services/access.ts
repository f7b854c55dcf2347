import { AppError } from '../domain/AppError';
import type { Shift } from '../domain/shift';
import type { Staff } from '../domain/staff';
import type { ShopState } from '../storage/ShopState';

export function findSignedInStaff(state: ShopState): Staff | undefined {
  return state.staff.find(({ id, active }) => active && id === state.session?.staffId);
}

export function findSessionShift(state: ShopState): Shift | undefined {
  return state.openShifts.find(({ id }) => id === state.session?.shiftId);
}

export function isManagerSignedIn(state: ShopState): boolean {
  return findSignedInStaff(state)?.role === 'manager';
}

export function requireStaff(state: ShopState): Staff {
  const staff = findSignedInStaff(state);
  if (!staff) throw new AppError('forbidden', 'Sign in first.');
  return staff;
}

export function requireManager(state: ShopState): Staff {
  const staff = requireStaff(state);
  if (staff.role !== 'manager') throw new AppError('forbidden', 'Only a manager can do this.');
  return staff;
}

export function requireShift(state: ShopState): Shift {
  const shift = findSessionShift(state);
  if (!shift) throw new AppError('no_open_shift', 'Open a shift first.');
  return shift;
}
