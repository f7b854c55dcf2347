import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { shopFormSchema } from '../../domain/businessForms';
import { findShopCurrency, formatCurrencyName } from '../../domain/shopCurrencies';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useShop } from '../../state/useShop';
import { CurrencyList } from '../settings/CurrencyList';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { SetupFrame } from './SetupFrame';

export function SetupShopScreen({ navigation }: ScreenProps<'SetupShop'>): ReactElement {
  const { setup, context } = useServices();
  const business = useShop((state) => state.business);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const form = useForm(shopFormSchema, {
    name: business?.name ?? '',
    currency: business?.currency ?? findShopCurrency(context.deviceInfo.regionCurrency)?.code ?? '',
    defaultTaxRatePct: business ? String(business.defaultTaxRatePct) : '',
  });
  const { name, currency, defaultTaxRatePct } = form.values;
  // Once the shop is stored, Welcome leads back to it.
  const guard = useUnsavedChangesGuard(!business && form.isDirty);

  // The Account step can change the currency while this screen is lower in the stack.
  const [storedCurrency, setStoredCurrency] = useState(business?.currency);
  if (business && business.currency !== storedCurrency) {
    setStoredCurrency(business.currency);
    form.setValue('currency', business.currency);
  }

  const save = useAction(async () => {
    if (!form.validate()) return;
    await setup.saveShop(form.values);
    navigation.navigate('SetupManager');
  });

  function selectCurrency(code: string): void {
    form.setValue('currency', code);
    setIsChoosingCurrency(false);
  }

  return (
    <SetupFrame
      step="Shop"
      title="Your shop"
      headline="Tell us about your shop"
      errorMessage={save.errorMessage}
      footer={<Button label="Continue" isLoading={save.isRunning} onPress={() => save.run()} />}
    >
      <TextField
        label="Business name"
        hint="Printed at the top of each receipt."
        value={name}
        error={form.errors.name}
        onChangeText={(text) => form.setValue('name', text)}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <SelectField
        label="Currency"
        hint="It’s fixed after your first sale."
        placeholder="Choose a currency"
        value={currency ? formatCurrencyName(currency) : null}
        error={form.errors.currency}
        onPress={() => setIsChoosingCurrency(true)}
      />
      {business?.linkedAt && currency !== business.currency ? (
        <Notice
          tone="warning"
          text={`Your terminal account takes ${business.currency}. Changing the currency unlinks it.`}
        />
      ) : null}
      <TextField
        label="Default tax rate"
        hint="Prices include this tax. Enter 0 if you don’t charge any."
        suffix="%"
        inputMode="decimal"
        value={defaultTaxRatePct}
        error={form.errors.defaultTaxRatePct}
        onChangeText={(text) => form.setValue('defaultTaxRatePct', text)}
      />
      <Sheet
        isVisible={isChoosingCurrency}
        title="Currency"
        isScrollable={false}
        onClose={() => setIsChoosingCurrency(false)}
      >
        <CurrencyList selectedCode={currency} onSelect={selectCurrency} />
      </Sheet>
      {guard.dialog}
    </SetupFrame>
  );
}
