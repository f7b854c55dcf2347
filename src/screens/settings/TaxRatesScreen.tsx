import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { taxRateFormSchema } from '../../domain/businessForms';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useBusiness } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';

export function TaxRatesScreen(): ReactElement {
  const { settings } = useServices();
  const { taxRatesPct, defaultTaxRatePct } = useBusiness();
  const [isAdding, setIsAdding] = useState(false);
  const setDefault = useAction((ratePct: number) => settings.setDefaultTaxRate(ratePct));
  const remove = useAction((ratePct: number) => settings.removeTaxRate(ratePct));
  const errorMessage = setDefault.errorMessage ?? remove.errorMessage;

  return (
    <Screen
      title="Tax rates"
      leading={useBackButton()}
      footer={<Button icon={Plus} label="Add a rate" onPress={() => setIsAdding(true)} />}
    >
      {errorMessage ? <Notice tone="danger" text={errorMessage} /> : null}
      <Card isDivided>
        {taxRatesPct.map((ratePct) =>
          ratePct === defaultTaxRatePct ? (
            <ListRow
              key={ratePct}
              icon={Percent}
              title={`${ratePct}%`}
              subtitle="For new products and custom amounts"
              badge={{ label: 'Default', tone: 'accent' }}
            />
          ) : (
            <ListRow
              key={ratePct}
              icon={Percent}
              iconTone="neutral"
              title={`${ratePct}%`}
              subtitle="Tap to make it the default"
              accessibilityLabel={`Make ${ratePct}% the default`}
              onPress={() => setDefault.run(ratePct)}
              trailing={
                <IconButton
                  icon={Trash}
                  tone="neutral"
                  iconSize={20}
                  label={`Remove ${ratePct}%`}
                  onPress={() => remove.run(ratePct)}
                />
              }
            />
          ),
        )}
      </Card>
      <Notice
        title="Products keep their own rate"
        text="Removing a rate or changing the default changes no product or past sale. Prices always include tax."
      />
      {isAdding && <AddTaxRateSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

function AddTaxRateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { settings } = useServices();
  const form = useForm(taxRateFormSchema, { taxRatePct: '' });
  const add = useAction(async () => {
    const fields = form.validate();
    if (!fields) return;
    await settings.addTaxRate(fields.taxRatePct);
    onClose();
  });

  function changeRate(text: string): void {
    add.clearError();
    form.setValue('taxRatePct', text);
  }

  return (
    <Sheet
      isVisible
      title="Add a tax rate"
      onClose={onClose}
      footer={<Button label="Add rate" isLoading={add.isRunning} onPress={() => add.run()} />}
    >
      <TextField
        label="Tax rate"
        suffix="%"
        inputMode="decimal"
        isLarge
        autoFocus
        value={form.values.taxRatePct}
        error={form.errors.taxRatePct ?? add.errorMessage}
        onChangeText={changeRate}
        onSubmitEditing={() => add.run()}
      />
    </Sheet>
  );
}
