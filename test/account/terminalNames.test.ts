import { createTestShop } from '../support/TestShop';

test.each(['Front counter', ' front COUNTER '])(
  'renaming refuses "%s" when another paired terminal has that name',
  async (name) => {
    const { terminals } = (await createTestShop()).services;

    await expect(terminals.renameTerminal('terminal-2', name)).rejects.toThrow(
      'Another terminal has that name.',
    );
  },
);

test('renaming accepts the name of an unpaired terminal', async () => {
  const shop = await createTestShop();
  await shop.services.terminals.unpairTerminal('terminal-1');
  await shop.services.terminals.renameTerminal('terminal-2', 'Front counter');

  expect(shop.state.terminals[1]!.name).toBe('Front counter');
});
