import { z } from 'zod';

import { nameSchema } from './fields';
import { staffSchema, type Staff } from './staff';
import { normaliseSearchText } from './text';

export type StaffDetails = Pick<Staff, 'name' | 'role'>;

/** Names are unique, because sign-in, receipts and reports identify a person by name alone. */
export function createStaffDetailsSchema(
  staff: readonly Staff[],
  editedStaffId?: string,
): z.ZodType<StaffDetails> {
  const usedNames = staff
    .filter(({ id }) => id !== editedStaffId)
    .map(({ name }) => normaliseSearchText(name));
  return z.object({
    name: nameSchema.refine(
      (name) => !usedNames.includes(normaliseSearchText(name)),
      'Someone already has this name. Add a surname or an initial.',
    ),
    role: staffSchema.shape.role,
  });
}

export function canSignInAsManager({ role, active, pinHash }: Staff): boolean {
  return role === 'manager' && active && pinHash !== null;
}

export function isLastManager(staff: readonly Staff[], staffId: string): boolean {
  const managers = staff.filter(canSignInAsManager);
  return managers.length === 1 && managers[0]?.id === staffId;
}
