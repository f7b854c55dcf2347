import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  shop.services.session.lock();
});

const signInTom = (pin = '2222') => shop.services.session.signIn('tom', pin);

async function enterWrongPins(tryCount: number) {
  for (let index = 0; index < tryCount; index += 1)
    await expect(signInTom('0000')).rejects.toThrow();
}

function getRemainingMs() {
  return shop.services.session.getLockoutRemainingMs(
    shop.state.staff.find(({ id }) => id === 'tom')!,
  );
}

describe('signing in', () => {
  test('resumes the shift that the person joined', async () => {
    await signInTom();
    expect(shop.state.session).toEqual({ staffId: 'tom', shiftId: '1' });
  });

  test('gives no shift to a person who has not joined one', async () => {
    shop.signIn('maya');
    const { id } = await shop.services.staff.addStaff({ name: 'Noor', role: 'cashier' }, '0042');
    await shop.services.session.signIn(id, '0042');
    expect(shop.state.session).toEqual({ staffId: id, shiftId: null });
  });

  test('refuses a colleague’s PIN and says how many tries are left', async () => {
    await expect(signInTom('1234')).rejects.toThrow('Wrong PIN. 4 tries left.');
    expect(shop.state.session).toBeNull();
  });

  test.each([
    ['is disabled', { active: false }],
    ['has no PIN', { pinHash: null }],
  ])('refuses a person who %s', async (_description, fields) => {
    await shop.database.transact((transaction) =>
      transaction.saveRecords({
        staff: shop.state.staff.map((member) => ({ ...member, ...fields })),
      }),
    );
    await expect(signInTom()).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('works while writes fail', async () => {
    await enterWrongPins(1);
    shop.platform.keyValueStore.shouldFailWrites = true;
    await signInTom();
    expect(shop.state.session?.staffId).toBe('tom');
  });
});

describe('the lockout', () => {
  test('refuses the correct PIN until 60 seconds after the fifth failure', async () => {
    await enterWrongPins(5);
    await shop.clock.advanceBy(59_999);
    await expect(signInTom()).rejects.toMatchObject({ code: 'locked_out' });
    await shop.clock.advanceBy(1);
    await expect(signInTom()).resolves.toBeUndefined();
  });

  test('counts only consecutive failures', async () => {
    await enterWrongPins(4);
    await signInTom();
    await expect(signInTom('0000')).rejects.toThrow('4 tries left');
  });

  test('counts each of several concurrent failures', async () => {
    await Promise.allSettled(['0001', '0002', '0003', '0004', '0005'].map((pin) => signInTom(pin)));
    expect(getRemainingMs()).toBe(60_000);
  });

  test('does not affect a colleague', async () => {
    await enterWrongPins(5);
    await shop.services.session.signIn('maya', '1234');
    expect(shop.state.session?.staffId).toBe('maya');
  });

  test('ignores a change of the wall clock', async () => {
    await enterWrongPins(5);
    shop.clock.setEpochMs(shop.clock.getEpochMs() + 3_600_000);
    expect(getRemainingMs()).toBe(60_000);
  });

  test('keeps the failure count across a restart', async () => {
    await enterWrongPins(3);
    await shop.restart();
    await expect(signInTom('0000')).rejects.toThrow('1 try left');
  });

  test('begins again after a restart during it', async () => {
    await enterWrongPins(5);
    await shop.clock.advanceBy(50_000);
    await shop.restart();
    expect(getRemainingMs()).toBe(60_000);
  });

  test('does not return after a restart once it has ended', async () => {
    await enterWrongPins(5);
    await shop.clock.advanceBy(60_000);
    await shop.restart();
    expect(getRemainingMs()).toBe(0);
  });

  test('holds while writes fail', async () => {
    shop.platform.keyValueStore.shouldFailWrites = true;
    await enterWrongPins(5);
    await expect(signInTom()).rejects.toMatchObject({ code: 'locked_out' });
  });

  test('ends when a manager resets the PIN', async () => {
    await enterWrongPins(5);
    shop.signIn('maya');
    await shop.services.staff.resetPin('tom', '98765');
    await expect(signInTom('98765')).resolves.toBeUndefined();
  });
});
