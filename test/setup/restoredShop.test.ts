import type { Services } from '../../src/services/createServices';
import { createEmptyDevice, makeBackup, restoreBackup } from '../backup/backupSupport';
import { createTestShop } from '../support/TestShop';

const SETUP_CALLS: Record<string, (services: Services) => Promise<unknown>> = {
  issueRecoveryCode: ({ setup }) => setup.issueRecoveryCode(),
  discardSetup: ({ setup }) => setup.discardSetup(),
  linkAccount: ({ account }) => account.linkAccount(),
  startPairing: ({ pairing }) => pairing.startPairing(),
};

test.each(Object.entries(SETUP_CALLS))(
  '%s needs the manager’s PIN in a restored shop',
  async (_name, call) => {
    const device = await createEmptyDevice();
    await restoreBackup(device, await makeBackup(await createTestShop()));
    await expect(call(device.services)).rejects.toMatchObject({ code: 'forbidden' });
  },
);
