import { eraseUnreadableShop } from '../../src/services/auth/eraseUnreadableShop';
import { createServices } from '../../src/services/createServices';
import { describeUnreadableKeys } from '../../src/storage/describeUnreadableKeys';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

const eraseBeforeStartup = (confirmationText = 'DELETE') =>
  eraseUnreadableShop(createServices(shop.dependencies).context, confirmationText);

test('erases a shop whose staff list is unreadable', async () => {
  shop.platform.keyValueStore.values.set('staff', '[{"id":');
  await eraseBeforeStartup();
  expect(shop.platform.keyValueStore.values.size).toBe(0);
});

test('refuses without the confirmation word', async () => {
  shop.platform.keyValueStore.values.set('staff', '[{"id":');
  await expect(eraseBeforeStartup('yes')).rejects.toMatchObject({ code: 'invalid_input' });
});

test('refuses a shop that opens', async () => {
  await expect(eraseBeforeStartup()).rejects.toMatchObject({ code: 'conflict' });
});

test('refuses a shop saved by a newer version', async () => {
  shop.platform.keyValueStore.values.set('manifest', '{"storageVersion":999}');
  await expect(eraseBeforeStartup()).rejects.toThrow('newer version');
});

test('refuses while reads fail', async () => {
  shop.platform.keyValueStore.shouldFailReads = true;
  await expect(eraseBeforeStartup()).rejects.toMatchObject({ code: 'storage_failure' });
});

test('unreadable keys are described by kind and count', () => {
  expect(describeUnreadableKeys(['sale/4', 'products/0', 'sale/9', 'products/1', 'other'])).toBe(
    '2 sales, part of the catalogue, 1 record',
  );
});
