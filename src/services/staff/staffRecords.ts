import { AppError } from '../../domain/AppError';
import { replaceById } from '../../domain/collections';
import type { Staff } from '../../domain/staff';
import { isLastManager, canSignInAsManager } from '../../domain/staffRules';
import type { ShopState } from '../../storage/ShopState';
import type { Transaction } from '../../storage/Transaction';

export function getStaffMember(state: ShopState, staffId: string): Staff {
  const member = state.staff.find(({ id }) => id === staffId);
  if (!member) throw new AppError('not_found', 'This person isn’t on the staff list.');
  return member;
}

/** Stages the change, unless it would leave no manager who can sign in. */
export function updateStaffMember(
  transaction: Transaction,
  staffId: string,
  fields: Partial<Omit<Staff, 'id'>>,
): Staff {
  const { state } = transaction;
  const updatedMember = { ...getStaffMember(state, staffId), ...fields };
  if (isLastManager(state.staff, staffId) && !canSignInAsManager(updatedMember)) {
    throw new AppError('conflict', 'The shop needs a manager. Make someone else a manager first.');
  }
  transaction.saveRecords({ staff: replaceById(state.staff, updatedMember) });
  return updatedMember;
}
