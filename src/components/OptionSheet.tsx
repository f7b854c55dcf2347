import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { OptionRow, type OptionRowContent } from './OptionRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly (OptionRowContent & { value: Value })[];
  selectedValue?: Value;
  /** `onClose` is called first, so `onSelect` may open something else. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function handlePress(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value, ...content }, index) => (
          <Fragment key={String(value)}>
            {index > 0 && <Divider />}
            <OptionRow
              {...content}
              isSelected={value === selectedValue}
              onPress={() => handlePress(value)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
