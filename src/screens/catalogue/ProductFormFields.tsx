import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { MoneyField } from '../../components/MoneyField';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { MAX_PRICE_MINOR, type ProductFields, type ProductForm } from '../../domain/catalogueForms';
import type { Form } from '../../state/useForm';
import { useCurrency } from '../../state/useShop';
import { CategoryField } from './CategoryField';
import { TaxRateField } from './TaxRateField';

interface ProductFormFieldsProps {
  form: Form<ProductForm, ProductFields>;
  isNew: boolean;
}

export function ProductFormFields({ form, isNew }: ProductFormFieldsProps): ReactElement {
  const currency = useCurrency();
  const { values, errors, setValue } = form;
  return (
    <>
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        autoFocus={isNew}
        onChangeText={(name) => setValue('name', name)}
      />
      <MoneyField
        label="Price"
        currency={currency}
        valueMinor={values.isOpenPrice ? null : values.priceMinor}
        maxMinor={MAX_PRICE_MINOR}
        error={errors.priceMinor}
        isLarge
        {...(values.isOpenPrice && { readOnly: true, placeholder: 'Open price' })}
        onChange={(priceMinor) => setValue('priceMinor', priceMinor)}
      />
      <TaxRateField
        text={values.taxRatePct}
        error={errors.taxRatePct}
        onChangeText={(text) => setValue('taxRatePct', text)}
      />
      <CategoryField
        categoryName={values.categoryName}
        onChange={(categoryName) => setValue('categoryName', categoryName)}
      />
      <TextField
        label="SKU"
        placeholder="Optional code or barcode"
        value={values.sku}
        error={errors.sku}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(sku) => setValue('sku', sku)}
      />
      <Card isDivided>
        <SwitchRow
          label="Open price"
          hint="Type the price at each sale"
          value={values.isOpenPrice}
          onChange={(isOpenPrice) => setValue('isOpenPrice', isOpenPrice)}
        />
        <SwitchRow
          label="Active"
          hint="Show it on the Sell screen"
          value={values.active}
          onChange={(active) => setValue('active', active)}
        />
      </Card>
    </>
  );
}
