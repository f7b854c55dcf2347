import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Product } from '../../src/domain/product';
import type { TestShop } from '../support/TestShop';

export function getProduct(shop: TestShop, name: string) {
  return shop.state.products.find((product) => product.name === name)!;
}

export function updateProduct(shop: TestShop, name: string, fields: Partial<Product>) {
  return shop.database.transact((transaction) =>
    transaction.saveProducts([{ ...getProduct(shop, name), ...fields }]),
  );
}

/** Types `text` and presses Enter at once, as a barcode scanner does. */
export function scanCode(text: string) {
  const field = screen.getByLabelText('Name or SKU');
  return act(async () => {
    fireEvent.changeText(field, text);
    fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  });
}
