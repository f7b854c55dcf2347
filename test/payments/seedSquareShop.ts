import {
  createSampleBusiness,
  createSampleStaff,
  createSampleTerminals,
} from '../../dev/sampleShop/sampleRecords';
import type { AppDependencies } from '../../src/services/AppDependencies';
import { getCurrentTimestamp } from '../../src/services/ServiceContext';
import { Database } from '../../src/storage/Database';
import { MERCHANT_ID } from '../square/mock/MockOAuth';
import { DEVICE_IDS, LOCATION_ID } from '../square/mock/SquareMock';
import { getValue } from '../square/resultAssertions';

/** Stores a shop with no sales or shifts, linked to the Square mock and paired with its terminals. */
export async function seedSquareShop({
  keyValueStore,
  crypto,
  clock,
  terminalService,
}: Pick<AppDependencies, 'keyValueStore' | 'crypto' | 'clock' | 'terminalService'>) {
  getValue(await terminalService.authoriseAccount({ requiredAccountRef: null }));
  const now = getCurrentTimestamp(clock);
  const business = await createSampleBusiness(crypto, 'EUR', now);
  await new Database(keyValueStore).createShop(async () => ({
    business: { ...business, accountRef: MERCHANT_ID, locationId: LOCATION_ID },
    staff: await createSampleStaff(crypto),
    terminals: createSampleTerminals(now, now).map((terminal, index) => ({
      ...terminal,
      deviceId: DEVICE_IDS[index]!,
    })),
    categories: [],
  }));
}
