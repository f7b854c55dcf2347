import { useMemo, type ReactElement } from 'react';

import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { TextField } from '../../components/TextField';
import { percentTextSchema } from '../../domain/fields';
import { useBusiness, useShop } from '../../state/useShop';
import { formatTaxRate } from './catalogueLabels';

const MAX_SHORTCUT_COUNT = 20;

interface TaxRateFieldProps {
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Takes any rate, with shortcuts to the shop's rates and those that other products have. */
export function TaxRateField({ text, error, onChangeText }: TaxRateFieldProps): ReactElement {
  const { taxRatesPct } = useBusiness();
  const products = useShop((state) => state.products);
  const shortcutRatesPct = useMemo(
    () =>
      [...new Set([...taxRatesPct, ...products.map(({ taxRatePct }) => taxRatePct)])]
        .slice(0, MAX_SHORTCUT_COUNT)
        .sort((a, b) => b - a),
    [taxRatesPct, products],
  );
  const typedRatePct = percentTextSchema.safeParse(text).data;

  return (
    <>
      <TextField
        label="Tax rate"
        value={text}
        error={error}
        suffix="%"
        hint="Included in the price"
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={onChangeText}
      />
      <PillRow>
        {shortcutRatesPct.map((ratePct) => (
          <Pill
            key={ratePct}
            label={formatTaxRate(ratePct)}
            isSelected={ratePct === typedRatePct}
            onPress={() => onChangeText(String(ratePct))}
          />
        ))}
      </PillRow>
    </>
  );
}
