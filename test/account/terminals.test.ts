import { listPairedTerminals } from '../../src/domain/terminal';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/timestamp';
import type { PairingProgress } from '../../src/services/account/PairingService';
import { createTestShop, type TestShop } from '../support/TestShop';

async function startPairing(shop: TestShop) {
  const updates: PairingProgress[] = [];
  const attempt = await shop.services.pairing.startPairing();
  const stopWatching = shop.services.pairing.watchPairing(attempt, (progress) =>
    updates.push(progress),
  );
  await shop.clock.advanceBy(0);
  return { updates, stopWatching };
}

function reportPairingStatus(
  shop: TestShop,
  value: { status: 'waiting' } | { status: 'paired'; deviceId: string },
) {
  return jest.spyOn(shop.terminal, 'getPairingStatus').mockResolvedValue({ ok: true, value });
}

describe('pairing', () => {
  test('saves the terminal once the code is used', async () => {
    const shop = await createTestShop();
    const { updates } = await startPairing(shop);
    await shop.clock.advanceBy(30 * SECOND_MS);
    expect(updates.at(-1)).toEqual({ status: 'paired', terminal: shop.state.terminals[2] });
    expect(shop.state.terminals[2]).toMatchObject({ name: 'Terminal 3', status: 'paired' });
  });

  test('keeps one record for a device that is paired twice', async () => {
    const shop = await createTestShop();
    await shop.services.terminals.unpairTerminal('terminal-2');
    reportPairingStatus(shop, { status: 'paired', deviceId: 'sample-device-2' });
    await startPairing(shop);
    expect(shop.state.terminals).toMatchObject([
      { id: 'terminal-1' },
      { id: 'terminal-2', name: 'Terrace', status: 'paired' },
    ]);
  });

  test('expires at the deadline even if the provider still reports waiting', async () => {
    const shop = await createTestShop();
    reportPairingStatus(shop, { status: 'waiting' });
    const { updates } = await startPairing(shop);
    await shop.clock.advanceBy(6 * MINUTE_MS);
    expect(updates.at(-1)).toEqual({ status: 'expired' });
  });

  test('does not expire when the wall clock jumps', async () => {
    const shop = await createTestShop();
    reportPairingStatus(shop, { status: 'waiting' });
    const { updates } = await startPairing(shop);
    shop.clock.setEpochMs(shop.clock.getEpochMs() + DAY_MS);
    await shop.clock.advanceBy(10 * SECOND_MS);
    expect(updates.at(-1)).toEqual({ status: 'waiting' });
  });

  test('reports a lost connection and completes after reconnecting', async () => {
    const shop = await createTestShop();
    const { updates } = await startPairing(shop);
    shop.setOnline(false);
    await shop.clock.advanceBy(10 * SECOND_MS);
    expect(updates.at(-1)).toEqual({
      status: 'waiting',
      errorMessage: 'No connection to terminal service',
    });

    shop.setOnline(true);
    await shop.clock.advanceBy(MINUTE_MS);
    expect(updates.at(-1)).toMatchObject({ status: 'paired' });
  });

  test('stops polling after unsubscribing', async () => {
    const shop = await createTestShop();
    const getPairingStatus = reportPairingStatus(shop, { status: 'waiting' });
    const { stopWatching } = await startPairing(shop);
    stopWatching();
    await shop.clock.advanceBy(MINUTE_MS);
    expect(getPairingStatus).toHaveBeenCalledTimes(1);
  });

  test('requires a linked account', async () => {
    const shop = await createTestShop();
    await shop.services.account.unlinkAccount();
    await expect(shop.services.pairing.startPairing()).rejects.toMatchObject({
      code: 'account_unlinked',
    });
  });
});

describe('paired terminals', () => {
  test('a cashier can set the default', async () => {
    const shop = await createTestShop();
    shop.signIn('tom');
    await shop.services.terminals.setDefaultTerminal('terminal-2');
    expect(shop.state.business!.defaultTerminalId).toBe('terminal-2');
  });

  test('an unpaired terminal cannot be the default', async () => {
    const shop = await createTestShop();
    await shop.services.terminals.unpairTerminal('terminal-2');
    await expect(shop.services.terminals.setDefaultTerminal('terminal-2')).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('renaming trims the name', async () => {
    const shop = await createTestShop();
    await shop.services.terminals.renameTerminal('terminal-2', ' Garden ');
    expect(shop.state.terminals[1]!.name).toBe('Garden');
  });

  test('only the terminal with an unresolved payment cannot be unpaired', async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'hold' });
    await expect(shop.services.terminals.unpairTerminal('terminal-1')).rejects.toMatchObject({
      code: 'conflict',
    });
    await shop.services.terminals.unpairTerminal('terminal-2');
    expect(listPairedTerminals(shop.state.terminals)).toMatchObject([{ id: 'terminal-1' }]);
  });

  test('a refresh updates the last seen time of online terminals only', async () => {
    const shop = await createTestShop();
    const { lastSeenAt } = shop.state.terminals[1]!;
    shop.terminal.configure({ offlineTerminalIds: ['sample-device-2'] });
    await shop.clock.advanceBy(MINUTE_MS);
    await shop.services.terminals.refreshStatuses();
    expect(Date.parse(shop.state.terminals[0]!.lastSeenAt!)).toBe(shop.clock.getEpochMs());
    expect(shop.state.terminals[1]).toMatchObject({ status: 'offline', lastSeenAt });
  });

  test('a refresh does not restore a terminal that was unpaired meanwhile', async () => {
    const shop = await createTestShop();
    const { terminals } = shop.services;
    await Promise.all([terminals.refreshStatuses(), terminals.unpairTerminal('terminal-2')]);
    expect(shop.state.terminals[1]!.status).toBe('unpaired');
  });
});
