import { createAppProcess, type StorageFaults } from '../../dev/simulator/createAppProcess';
import { FakeTerminalService } from '../../dev/terminal/FakeTerminalService';
import { createTestPlatform } from '../support/createTestPlatform';

function startProcess(faults: StorageFaults = {}) {
  const platform = createTestPlatform();
  const terminalService = new FakeTerminalService({ clock: platform.clock });
  return { platform, ...createAppProcess({ ...platform, terminalService }, () => faults) };
}

test('a killed process fires no timer', async () => {
  const { platform, dependencies, kill } = startProcess();
  const callback = jest.fn();
  dependencies.clock.startTimer(100, callback);

  kill();
  await platform.clock.advanceBy(100);

  expect(callback).not.toHaveBeenCalled();
});

test('a killed process writes nothing', async () => {
  const { platform, dependencies, kill } = startProcess();

  kill();
  void dependencies.keyValueStore.setMany({ key: 'value' });
  await platform.clock.advanceBy(0);

  expect(platform.keyValueStore.values.size).toBe(0);
});

test('a simulated write fault rejects the write', async () => {
  const { dependencies } = startProcess({ shouldFailWrites: true });

  await expect(dependencies.keyValueStore.setMany({ key: 'value' })).rejects.toThrow(
    'write failure',
  );
});
