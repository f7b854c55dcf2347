import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { Sheet } from '../../components/Sheet';
import { SummaryRow } from '../../components/SummaryRow';
import { createDiscountInput, discountFormSchema } from '../../domain/cartForms';
import { calculateDiscount, type Discount } from '../../domain/pricing';
import type { Sale } from '../../domain/sale';
import { useServices } from '../../state/ServicesProvider';
import { useForm } from '../../state/useForm';
import { useFormatMoney } from '../../state/useShop';
import { DiscountFields } from './DiscountFields';
import type { CartEditor } from './useCartEditor';
import { useSheetEditor } from './useSheetEditor';

interface DiscountSheetProps {
  sale: Sale;
  editor: CartEditor;
  onClose: () => void;
}

export function DiscountSheet({ sale, editor, onClose }: DiscountSheetProps): ReactElement {
  const { cart } = useServices();
  const formatMoney = useFormatMoney();
  const { submitEdit, refusalMessage } = useSheetEditor(editor, onClose);
  const form = useForm(discountFormSchema, { discount: createDiscountInput(sale.discount) });
  const previewDiscount = discountFormSchema.safeParse(form.values).data?.discount ?? null;
  const totalMinor = sale.subtotalMinor - calculateDiscount(previewDiscount, sale.subtotalMinor);

  function setDiscount(discount: Discount | null): void {
    submitEdit(() => cart.setSaleDiscount(discount));
  }

  function submitForm(): void {
    const values = form.validate();
    if (values) setDiscount(values.discount);
  }

  const footer = (
    <>
      {refusalMessage ? <ErrorText>{refusalMessage}</ErrorText> : null}
      <SummaryRow label="New total" value={formatMoney(totalMinor)} emphasis="total" />
      <ButtonRow layout="wideLast">
        {sale.discount && (
          <Button label="Remove" variant="secondary" onPress={() => setDiscount(null)} />
        )}
        <Button label="Apply discount" onPress={submitForm} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet isVisible title="Discount the sale" onClose={onClose} footer={footer}>
      <DiscountFields
        value={form.values.discount}
        onChange={(discount) => form.setValue('discount', discount)}
        error={form.errors.discount}
      />
    </Sheet>
  );
}
