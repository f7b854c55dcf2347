import { useState, type ReactElement } from 'react';

import { AmountEntry } from '../../components/AmountEntry';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Sheet } from '../../components/Sheet';
import type { Product } from '../../domain/product';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness, useFormatMoney } from '../../state/useShop';
import { ItemNameField } from './ItemNameField';
import { TaxRatePills } from './TaxRatePills';
import type { CartEditor } from './useCartEditor';
import { useSheetEditor } from './useSheetEditor';

interface AmountSheetProps {
  /** An open-price product, or null for a custom amount. */
  product: Product | null;
  editor: CartEditor;
  onClose: () => void;
}

export function AmountSheet({ product, editor, onClose }: AmountSheetProps): ReactElement {
  const { cart } = useServices();
  const { currency, defaultTaxRatePct } = useBusiness();
  const formatMoney = useFormatMoney();
  const [amountMinor, setAmountMinor] = useState(0);
  const [name, setName] = useState('');
  const [taxRatePct, setTaxRatePct] = useState(defaultTaxRatePct);
  const { submitEdit, refusalMessage } = useSheetEditor(editor, onClose);

  function addItem(): void {
    submitEdit(() =>
      product
        ? cart.addProduct(product, amountMinor)
        : cart.addCustomAmount({ amountMinor, taxRatePct, name }),
    );
  }

  const footer = (
    <>
      {refusalMessage ? <ErrorText>{refusalMessage}</ErrorText> : null}
      <Button
        label={amountMinor === 0 ? 'Enter an amount' : `Add ${formatMoney(amountMinor)}`}
        isDisabled={amountMinor === 0}
        onPress={addItem}
      />
    </>
  );

  return (
    <Sheet isVisible title={product?.name ?? 'Custom amount'} onClose={onClose} footer={footer}>
      <AmountEntry
        caption="Price, including tax"
        currency={currency}
        valueMinor={amountMinor}
        onChange={setAmountMinor}
      >
        {!product && (
          <>
            <ItemNameField name={name} onChange={setName} />
            <TaxRatePills taxRatePct={taxRatePct} onChange={setTaxRatePct} />
          </>
        )}
      </AmountEntry>
    </Sheet>
  );
}
