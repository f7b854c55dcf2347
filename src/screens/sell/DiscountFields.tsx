import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MoneyField } from '../../components/MoneyField';
import { Pill } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { DiscountInput } from '../../domain/cartForms';
import { useCurrency } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

interface DiscountFieldsProps {
  value: DiscountInput;
  onChange: (value: DiscountInput) => void;
  error: string | undefined;
}

const KIND_OPTIONS = [
  { value: 'percent', label: 'Percent off' },
  { value: 'amount', label: 'Amount off' },
] as const;

const PRESET_PERCENTS = ['', '5', '10', '20', '50'];
const NARROW_PRESET_PERCENTS = ['', '5', '10', '20'];

export function DiscountFields({ value, onChange, error }: DiscountFieldsProps): ReactElement {
  const styles = useStyles();
  const currency = useCurrency();
  const presetPercents = useIsNarrowWindow() ? NARROW_PRESET_PERCENTS : PRESET_PERCENTS;
  const setPercentText = (percentText: string): void => onChange({ ...value, percentText });

  return (
    <>
      <SegmentedControl
        label="Kind of discount"
        options={KIND_OPTIONS}
        value={value.kind}
        onChange={(kind) => onChange({ ...value, kind })}
      />
      {value.kind === 'amount' ? (
        <MoneyField
          label="Discount amount"
          currency={currency}
          valueMinor={value.amountMinor}
          onChange={(amountMinor) => onChange({ ...value, amountMinor })}
          error={error}
        />
      ) : (
        <>
          <TextField
            label="Discount percentage"
            placeholder="0"
            suffix="%"
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            value={value.percentText}
            onChangeText={setPercentText}
            error={error}
          />
          <View style={styles.presets}>
            {presetPercents.map((percentText) => (
              <Pill
                key={percentText}
                label={percentText === '' ? 'None' : `${percentText}%`}
                isLarge
                isSelected={percentText === value.percentText}
                onPress={() => setPercentText(percentText)}
                style={styles.preset}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  preset: { flexGrow: 1 },
}));
