import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/timestamp';
import { advanceTime, pressButton, renderSignedIn } from '../support/renderApp';
import { createTestShop } from '../support/TestShop';
import { refundAmount } from './shiftActions';

const STALE_TITLE = 'These figures may be out of date';

/** Types into a form while a refund is pending, then completes the refund with reads failing. */
async function failBackgroundRead(buttonName: string, fieldLabel: string) {
  const shop = await createTestShop();
  shop.terminal.configure({ nextRefundOutcome: 'stay_pending' });
  await refundAmount(shop, await shop.sellByCard(500), 200);
  shop.services.cart.startNextSale();
  await shop.clock.advanceBy(0);
  await renderSignedIn(shop);
  await pressButton('Menu');
  await pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), '1234');

  const { keyValueStore } = shop.platform;
  const getMany = keyValueStore.getMany.bind(keyValueStore);
  const failingRead = jest.spyOn(keyValueStore, 'getMany').mockImplementation((keys) => {
    const isShiftRead = keys.some((key) => key.startsWith('shift/'));
    return isShiftRead ? Promise.reject(new Error('Read failed.')) : getMany(keys);
  });
  shop.terminal.settlePendingRefunds('completed');
  await advanceTime(shop, MINUTE_MS);
  await screen.findByText(STALE_TITLE);
  return failingRead;
}

describe('after a failed background read', () => {
  test.each([
    ['Close shift', 'Counted cash'],
    ['Cash in / out', 'Amount'],
  ])('%s keeps what was typed', async (buttonName, fieldLabel) => {
    await failBackgroundRead(buttonName, fieldLabel);

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('€12.34');
  });

  test('a successful retry removes the warning', async () => {
    (await failBackgroundRead('Close shift', 'Counted cash')).mockRestore();
    await pressButton('Try again');

    expect(screen.queryByText(STALE_TITLE)).toBeNull();
  });
});
