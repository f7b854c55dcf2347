import type { ReactElement } from 'react';

import { TextField } from '../../components/TextField';
import { receiptFooterFormSchema } from '../../domain/businessForms';
import { useServices } from '../../state/ServicesProvider';
import { useForm } from '../../state/useForm';
import { useBusiness } from '../../state/useShop';
import { ReceiptPreview } from './ReceiptPreview';
import { SettingsForm } from './SettingsForm';

export function ReceiptFooterScreen(): ReactElement {
  const { settings } = useServices();
  const form = useForm(receiptFooterFormSchema, { receiptFooter: useBusiness().receiptFooter });
  return (
    <SettingsForm
      title="Receipt footer"
      form={form}
      onSave={({ receiptFooter }) => settings.saveReceiptFooter(receiptFooter)}
    >
      <TextField
        label="Footer message"
        hint="A thank-you, your opening hours or your returns policy."
        value={form.values.receiptFooter}
        error={form.errors.receiptFooter}
        onChangeText={(text) => form.setValue('receiptFooter', text)}
        multiline
      />
      <ReceiptPreview changes={form.values} />
    </SettingsForm>
  );
}
