import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { expoSharing } from '../../src/platform/expoSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares text with its title as the subject on both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expoSharing.shareText({ title: 'Receipt 7', text: 'Total 2.50' });

  expect(share).toHaveBeenCalledWith(
    { title: 'Receipt 7', message: 'Total 2.50' },
    { dialogTitle: 'Receipt 7', subject: 'Receipt 7' },
  );
});

test.each([
  ['csv', 'text/csv'],
  ['pdf', 'application/pdf'],
  ['backup', 'application/octet-stream'],
] as const)('shares a %s file as %s', async (kind, mimeType) => {
  await expoSharing.shareFile({ title: 'Export', uri: 'file:///cache/export', kind });

  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/export',
    expect.objectContaining({ dialogTitle: 'Export', mimeType }),
  );
});
