import { createBusiness, type Business } from '../../src/domain/business';
import type { Staff } from '../../src/domain/staff';
import type { Terminal } from '../../src/domain/terminal';
import type { Timestamp } from '../../src/domain/timestamp';
import type { CryptoProvider } from '../../src/platform/interfaces';
import { createCredential } from '../../src/services/credentials';
import { FAKE_ACCOUNT_REF } from '../terminal/fakeState';

export const SAMPLE_STAFF = [
  { id: 'maya', name: 'Maya Okafor', role: 'manager', pin: '1234' },
  { id: 'tom', name: 'Tom Byrne', role: 'cashier', pin: '2222' },
  { id: 'aisha', name: 'Aisha Khan', role: 'cashier', pin: '333333' },
] as const;

export const SAMPLE_RECOVERY_CODE = '246813579024';

export function createSampleStaff(crypto: CryptoProvider): Promise<Staff[]> {
  return Promise.all(
    SAMPLE_STAFF.map(async ({ pin, ...staff }) => ({
      ...staff,
      ...(await createCredential(crypto, pin)),
      active: true,
    })),
  );
}

export function createSampleTerminals(pairedAt: Timestamp, lastSeenAt: Timestamp): Terminal[] {
  return ['Front counter', 'Terrace'].map((name, index) => ({
    id: `terminal-${index + 1}`,
    deviceId: `sample-device-${index + 1}`,
    name,
    status: 'paired',
    pairedAt,
    lastSeenAt,
  }));
}

export async function createSampleBusiness(
  crypto: CryptoProvider,
  currency: string,
  createdAt: Timestamp,
): Promise<Business> {
  return {
    ...createBusiness({
      id: 'sample-business',
      name: 'Harbour Street Café',
      currency,
      defaultTaxRatePct: 10,
      carryOverLedgerId: crypto.createUuid(),
      createdAt,
    }),
    address: '14 Harbour Street\nPortside',
    taxId: 'XX1234567T',
    taxRatesPct: [21, 10, 0],
    receiptFooter: 'Thank you. See you again soon!',
    setupStep: 'done',
    recoveryCredential: await createCredential(crypto, SAMPLE_RECOVERY_CODE),
    linkedAt: createdAt,
    accountRef: FAKE_ACCOUNT_REF,
    accountName: 'Simulated account',
    locationId: 'fake-location-1',
    locationName: 'High Street',
    defaultTerminalId: 'terminal-1',
  };
}
