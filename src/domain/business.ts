import { z } from 'zod';

import { percentSchema, timestampSchema } from './fields';
import { credentialSchema } from './staff';
import { DAY_MS, getAgeMs } from './timestamp';

const BACKUP_INTERVAL_MS = 7 * DAY_MS;

export const businessSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  taxId: z.string(),
  currency: z.string().length(3),
  /** Set by the first sale, paid or attempted. */
  isCurrencyLocked: z.boolean(),
  taxRatesPct: z.array(percentSchema),
  defaultTaxRatePct: percentSchema,
  receiptFooter: z.string(),
  appearance: z.enum(['dark', 'light', 'system']),
  /** The first step of Setup that is not complete. */
  setupStep: z.enum(['manager', 'recovery_code', 'account', 'terminal', 'done']),
  recoveryCredential: credentialSchema.nullable(),
  nextReceiptNo: z.int().positive(),
  nextZReportNo: z.int().positive(),
  /** Collects entries that have no open shift. The next Z-report includes it and replaces the id. */
  carryOverLedgerId: z.string(),
  /** Null while the account is unlinked. */
  linkedAt: timestampSchema.nullable(),
  /** The account linked last. It remains after the provider revokes the link. */
  accountRef: z.string().nullable(),
  accountName: z.string().nullable(),
  locationId: z.string().nullable(),
  locationName: z.string().nullable(),
  defaultTerminalId: z.string().nullable(),
  createdAt: timestampSchema,
  lastBackupAt: timestampSchema.nullable(),
  /** When this device's shop was restored from a backup, if it was. */
  restoredAt: timestampSchema.optional(),
});
export type Business = z.infer<typeof businessSchema>;

export function createBusiness(
  fields: Pick<
    Business,
    'id' | 'name' | 'currency' | 'defaultTaxRatePct' | 'carryOverLedgerId' | 'createdAt'
  >,
): Business {
  return {
    address: '',
    taxId: '',
    isCurrencyLocked: false,
    taxRatesPct: [...new Set([fields.defaultTaxRatePct, 0])],
    receiptFooter: 'Thank you!',
    appearance: 'dark',
    setupStep: 'manager',
    recoveryCredential: null,
    nextReceiptNo: 1,
    nextZReportNo: 1,
    linkedAt: null,
    accountRef: null,
    accountName: null,
    locationId: null,
    locationName: null,
    defaultTerminalId: null,
    lastBackupAt: null,
    ...fields,
  };
}

/** Only a new shop's Setup runs without a PIN. A restored shop already holds its accounts. */
export function isSignInRequired(business: Business | null): boolean {
  return business?.setupStep === 'done' || business?.restoredAt !== undefined;
}

export function isBackupOverdue(business: Business, nowMs: number): boolean {
  return getAgeMs(business.lastBackupAt ?? business.createdAt, nowMs) > BACKUP_INTERVAL_MS;
}

/** Only the account that took a payment can look it up or refund it. */
export function isAccountLinked(business: Business | null, accountRef: string | null): boolean {
  return business !== null && business.linkedAt !== null && business.accountRef === accountRef;
}
