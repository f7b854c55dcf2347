import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../src/components/Button';
import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { MoneyField } from '../../src/components/MoneyField';
import { Notice } from '../../src/components/Notice';
import { OptionSheet } from '../../src/components/OptionSheet';
import { PinPad } from '../../src/components/PinPad';
import { SearchField } from '../../src/components/SearchField';
import { Stepper } from '../../src/components/Stepper';
import { SwitchRow } from '../../src/components/SwitchRow';

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('Button', () => {
  test('is disabled and shows the reason when given one', () => {
    render(<Button label="Charge" disabledReason="Pair a terminal" onPress={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Charge' })).toBeDisabled();
    expect(screen.getByText('Pair a terminal')).toBeVisible();
  });

  test('ignores presses while loading', () => {
    const onPress = jest.fn();
    render(<Button label="Charge" isLoading onPress={onPress} />);
    pressButton('Charge');
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('PinPad', () => {
  const props = { title: 'Enter your PIN', minLength: 4, maxLength: 6 };

  test('appends the pressed digit', () => {
    const onChange = jest.fn();
    render(<PinPad {...props} value="01" onChange={onChange} />);
    pressButton('7');
    expect(onChange).toHaveBeenCalledWith('017');
  });

  test('ignores digits beyond the maximum length', () => {
    const onChange = jest.fn();
    render(<PinPad {...props} value="123456" onChange={onChange} />);
    pressButton('7');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('disables Continue below the minimum length', () => {
    render(<PinPad {...props} value="123" onChange={jest.fn()} onSubmit={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('shows an error as an alert', () => {
    render(<PinPad {...props} value="" onChange={jest.fn()} error="Wrong PIN" />);
    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN');
  });
});

describe('Stepper', () => {
  test('offers removal at a quantity of 1', () => {
    const onChange = jest.fn();
    render(<Stepper itemName="Latte" value={1} onChange={onChange} />);
    pressButton('Remove Latte');
    expect(onChange).toHaveBeenCalledWith(0);
  });

  test('disables the increment at the maximum', () => {
    render(<Stepper itemName="Latte" value={3} max={3} onChange={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Add one Latte' })).toBeDisabled();
  });
});

test('MoneyField ignores an amount above the maximum', () => {
  const onChange = jest.fn();
  render(
    <MoneyField label="Price" currency="EUR" valueMinor={250} maxMinor={500} onChange={onChange} />,
  );
  fireEvent.changeText(screen.getByLabelText('Price'), '€2.500');
  expect(onChange).not.toHaveBeenCalled();
});

test('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  render(<SearchField placeholder="Name or SKU" value="lat" onChangeText={onChangeText} />);
  pressButton('Clear search');
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('SearchField submits the current text', () => {
  const onSubmit = jest.fn();
  render(
    <SearchField
      placeholder="Name or SKU"
      value="CF-1"
      onChangeText={jest.fn()}
      onSubmit={onSubmit}
    />,
  );
  fireEvent(screen.getByRole('searchbox'), 'submitEditing', { nativeEvent: { text: 'CF-1' } });
  expect(onSubmit).toHaveBeenCalledWith('CF-1');
});

test('SwitchRow toggles when the row is pressed', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Active" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Active', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('Notice is announced to screen readers', () => {
  render(<Notice title="No connection" text="Cash still works." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No connection. Cash still works.',
  );
});

test('OptionSheet reports the pressed option', () => {
  const onSelect = jest.fn();
  const options = [
    { value: 'front', label: 'Front counter' },
    { value: 'terrace', label: 'Terrace' },
  ];
  render(
    <OptionSheet
      isVisible
      title="Terminal"
      options={options}
      selectedValue="front"
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'Terrace' }));
  expect(onSelect).toHaveBeenCalledWith('terrace');
});

describe('ConfirmDialog', () => {
  const props = { isVisible: true, title: 'Refund?', confirmLabel: 'Refund', onConfirm: jest.fn() };

  test('cancels on the system back action', () => {
    const onCancel = jest.fn();
    render(<ConfirmDialog {...props} onCancel={onCancel} />);
    fireEvent(screen.getByText('Refund?'), 'requestClose');
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('ignores the system back action while loading', () => {
    const onCancel = jest.fn();
    render(<ConfirmDialog {...props} isLoading onCancel={onCancel} />);
    fireEvent(screen.getByText('Refund?'), 'requestClose');
    expect(onCancel).not.toHaveBeenCalled();
  });
});
