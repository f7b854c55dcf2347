import { SAMPLE_RECOVERY_CODE } from '../../dev/sampleShop/sampleRecords';
import type { StaffService } from '../../src/services/staff/StaffService';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;
let service: StaffService;

beforeEach(async () => {
  shop = await createTestShop();
  service = shop.services.staff;
});

const promoteTom = () => service.updateDetails('tom', { name: 'Tom Byrne', role: 'manager' });
const demoteMaya = () => service.updateDetails('maya', { name: 'Maya Okafor', role: 'cashier' });
const disableMaya = () => service.setActive('maya', false);

test('an added person is stored with a trimmed name', async () => {
  await service.addStaff({ name: '  Noor Ali ', role: 'manager' }, '0042');
  await shop.restart();
  expect(shop.state.staff.at(-1)).toMatchObject({
    name: 'Noor Ali',
    role: 'manager',
    active: true,
  });
});

test.each(['', '123', '1234567', '12a4', '12 34'])('the PIN "%s" is refused', async (pin) => {
  await expect(service.resetPin('tom', pin)).rejects.toThrow('Use 4 to 6 digits');
});

test.each([' ', 'x'.repeat(61), 'tom BYRNE'])('the name "%s" is refused', async (name) => {
  await expect(service.addStaff({ name, role: 'cashier' }, '1111')).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a rename keeps the PIN', async () => {
  await service.updateDetails('tom', { name: 'Thomas Byrne', role: 'cashier' });
  await expect(shop.services.session.signIn('tom', '2222')).resolves.toBeUndefined();
});

test('a reset PIN stops the old one working', async () => {
  await service.resetPin('tom', '55555');
  await expect(shop.services.session.signIn('tom', '2222')).rejects.toThrow('Wrong PIN');
});

test('a re-enabled person signs in with their old PIN', async () => {
  await service.setActive('tom', false);
  await service.setActive('tom', true);
  await expect(shop.services.session.signIn('tom', '2222')).resolves.toBeUndefined();
});

test('a new recovery code replaces the old one', async () => {
  const code = await service.issueRecoveryCode();
  await expect(shop.services.session.verifyRecoveryCode(SAMPLE_RECOVERY_CODE)).rejects.toThrow(
    'Wrong code',
  );
  await expect(shop.services.session.verifyRecoveryCode(code)).resolves.toBeUndefined();
});

describe.each([
  ['demoting', demoteMaya],
  ['disabling', disableMaya],
])('%s yourself', (_description, removeAccess) => {
  test('is refused for the only manager', async () => {
    await expect(removeAccess()).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is refused when the other manager is disabled', async () => {
    await promoteTom();
    await service.setActive('tom', false);
    await expect(removeAccess()).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is refused when the other manager has no PIN', async () => {
    await promoteTom();
    const staff = shop.state.staff.map((member) =>
      member.id === 'tom' ? { ...member, pinHash: null } : member,
    );
    await shop.database.transact((transaction) => transaction.saveRecords({ staff }));
    await expect(removeAccess()).rejects.toMatchObject({ code: 'conflict' });
  });

  test('signs you out when another manager remains', async () => {
    await promoteTom();
    await removeAccess();
    expect(shop.state.session).toBeNull();
  });
});

test.each([
  ['addStaff', () => service.addStaff({ name: 'Noor', role: 'manager' }, '1111')],
  ['updateDetails', promoteTom],
  ['setActive', () => service.setActive('aisha', false)],
  ['resetPin', () => service.resetPin('maya', '1111')],
  ['issueRecoveryCode', () => service.issueRecoveryCode()],
])('%s refuses a cashier', async (_name, call) => {
  shop.signIn('tom');
  await expect(call()).rejects.toMatchObject({ code: 'forbidden' });
});
