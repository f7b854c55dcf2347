import type { ReactElement } from 'react';

import { TextField } from '../../components/TextField';
import { businessDetailsFormSchema } from '../../domain/businessForms';
import { useServices } from '../../state/ServicesProvider';
import { useForm } from '../../state/useForm';
import { useBusiness } from '../../state/useShop';
import { ReceiptPreview } from './ReceiptPreview';
import { SettingsForm } from './SettingsForm';

export function BusinessDetailsScreen(): ReactElement {
  const { settings } = useServices();
  const { name, address, taxId } = useBusiness();
  const form = useForm(businessDetailsFormSchema, { name, address, taxId });
  return (
    <SettingsForm
      title="Business details"
      form={form}
      onSave={(fields) => settings.saveBusinessDetails(fields)}
    >
      <TextField
        label="Business name"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(text) => form.setValue('name', text)}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TextField
        label="Address (optional)"
        value={form.values.address}
        error={form.errors.address}
        onChangeText={(text) => form.setValue('address', text)}
        autoCapitalize="words"
        multiline
      />
      <TextField
        label="Tax ID (optional)"
        hint="Your VAT, GST or sales tax number."
        value={form.values.taxId}
        error={form.errors.taxId}
        onChangeText={(text) => form.setValue('taxId', text)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ReceiptPreview changes={form.values} />
    </SettingsForm>
  );
}
