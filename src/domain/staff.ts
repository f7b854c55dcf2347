import { z } from 'zod';

import { timestampSchema } from './fields';

/** A salted hash of a PIN or recovery code, with its rate limit. */
export const credentialSchema = z.object({
  /** Null when no PIN is set, as after a restore. */
  pinHash: z.string().nullable(),
  pinSalt: z.string(),
  pinLength: z.int().nonnegative(),
  failedTries: z.int().nonnegative(),
  lockedUntil: timestampSchema.nullable(),
});
export type Credential = z.infer<typeof credentialSchema>;

export const staffSchema = credentialSchema.extend({
  id: z.string(),
  name: z.string(),
  role: z.enum(['manager', 'cashier']),
  active: z.boolean(),
});
export type Staff = z.infer<typeof staffSchema>;

export function getStaffName(staff: readonly Staff[], staffId: string): string {
  return staff.find(({ id }) => id === staffId)?.name ?? 'Unknown';
}

export const ROLE_LABELS: Record<Staff['role'], string> = {
  manager: 'Manager',
  cashier: 'Cashier',
};
