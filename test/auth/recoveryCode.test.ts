import { SAMPLE_RECOVERY_CODE } from '../../dev/sampleShop/sampleRecords';
import { createRecoveryCode } from '../../src/services/credentials';
import { nodeCrypto } from '../support/nodeCrypto';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  shop.services.session.lock();
});

function recoverPin(code = SAMPLE_RECOVERY_CODE, staffId = 'maya') {
  return shop.services.session.recoverPin({ staffId, code, pin: '8642' });
}

test('a recovery code skips the random bytes that would bias its digits', () => {
  const bytes = [250, 255, 0, 11, 22, 33, 44, 55, 66, 77, 88, 99, 249, 251, 100];
  const getRandomBytes = (byteCount: number) => Uint8Array.from(bytes.splice(0, byteCount));
  expect(createRecoveryCode({ ...nodeCrypto, getRandomBytes })).toBe('012345678990');
});

test('the recovery code sets a manager’s PIN', async () => {
  await recoverPin();
  await shop.restart();
  await shop.services.session.signIn('maya', '8642');
  expect(shop.state.session?.staffId).toBe('maya');
});

test('a used recovery code is replaced by the returned one', async () => {
  const nextCode = await recoverPin();
  await expect(recoverPin()).rejects.toThrow('Wrong code');
  await expect(shop.services.session.verifyRecoveryCode(nextCode)).resolves.toBeUndefined();
});

test('the recovery code does not reset a cashier’s PIN', async () => {
  await expect(recoverPin(SAMPLE_RECOVERY_CODE, 'tom')).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('five wrong codes lock recovery, also after a restart', async () => {
  for (let index = 0; index < 5; index += 1)
    await expect(recoverPin('000000000000')).rejects.toThrow();
  await shop.restart();
  await expect(recoverPin()).rejects.toMatchObject({ code: 'locked_out' });
});

test('a failed write leaves the recovery code usable', async () => {
  shop.platform.keyValueStore.shouldFailWrites = true;
  await expect(recoverPin()).rejects.toMatchObject({ code: 'storage_failure' });
  shop.platform.keyValueStore.shouldFailWrites = false;
  await expect(recoverPin()).resolves.toMatch(/^\d{12}$/);
});

test('the recovery code is not stored in plain text', async () => {
  const nextCode = await recoverPin();
  expect([...shop.platform.keyValueStore.values.values()].join()).not.toContain(nextCode);
});
