import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { SummaryRow } from '../../components/SummaryRow';
import { TextField } from '../../components/TextField';
import { createDiscountInput, lineFormSchema } from '../../domain/cartForms';
import { calculateDiscount } from '../../domain/pricing';
import type { SaleLine } from '../../domain/sale';
import { useServices } from '../../state/ServicesProvider';
import { useForm } from '../../state/useForm';
import { useFormatMoney } from '../../state/useShop';
import { DiscountFields } from './DiscountFields';
import { TaxRatePills } from './TaxRatePills';
import type { CartEditor } from './useCartEditor';
import { useSheetEditor } from './useSheetEditor';

interface LineSheetProps {
  line: SaleLine;
  editor: CartEditor;
  onClose: () => void;
}

/** Edits one line's quantity and discount, and the tax rate of a custom amount. */
export function LineSheet({ line, editor, onClose }: LineSheetProps): ReactElement {
  const { cart } = useServices();
  const formatMoney = useFormatMoney();
  const { submitEdit, refusalMessage } = useSheetEditor(editor, onClose);
  const form = useForm(lineFormSchema, {
    quantity: String(line.qty),
    discount: createDiscountInput(line.discount),
    taxRatePct: line.taxRatePct,
  });
  const preview = lineFormSchema.safeParse(form.values).data;
  const baseMinor = line.unitPriceMinor * (preview?.quantity ?? line.qty);
  const totalMinor = baseMinor - calculateDiscount(preview?.discount ?? null, baseMinor);

  function saveLine(): void {
    const values = form.validate();
    if (!values) return;
    const { quantity: qty, discount, taxRatePct } = values;
    submitEdit(() => cart.updateLine(line.id, { qty, discount, taxRatePct }));
  }

  function removeLine(): void {
    editor.applyEdit(() => cart.setLineQuantity(line.id, 0));
    onClose();
  }

  const footer = (
    <>
      {refusalMessage ? <ErrorText>{refusalMessage}</ErrorText> : null}
      <SummaryRow
        label="Item total"
        value={preview ? formatMoney(totalMinor) : '–'}
        emphasis="total"
      />
      <ButtonRow>
        <Button label="Remove item" variant="secondary" onPress={removeLine} />
        <Button label="Save" onPress={saveLine} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet isVisible title={line.name} onClose={onClose} footer={footer}>
      <TextField
        label="Quantity"
        suffix={`× ${formatMoney(line.unitPriceMinor)}`}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={form.values.quantity}
        onChangeText={(quantity) => form.setValue('quantity', quantity)}
        error={form.errors.quantity}
      />
      {line.productId === null && (
        <Field label="Tax rate">
          <TaxRatePills
            taxRatePct={form.values.taxRatePct}
            onChange={(taxRatePct) => form.setValue('taxRatePct', taxRatePct)}
          />
        </Field>
      )}
      <DiscountFields
        value={form.values.discount}
        onChange={(discount) => form.setValue('discount', discount)}
        error={form.errors.discount}
      />
    </Sheet>
  );
}
