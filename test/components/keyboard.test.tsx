import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, View } from 'react-native';
import { FormScrollView } from '../../src/components/FormScrollView';
import { Sheet } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';

afterEach(() => jest.restoreAllMocks());

describe('FormScrollView', () => {
  const FIELD_TOP = 500;
  const FIELD_HEIGHT = 100;
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  function resizeViewport(height: number) {
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
  }

  beforeEach(() => {
    scrollTo.mockClear();
    jest
      .mocked((View.prototype as View).measureLayout)
      .mockImplementation((_content, onSuccess) => onSuccess(0, FIELD_TOP, 300, FIELD_HEIGHT));
    render(
      <FormScrollView testID="form">
        <TextField label="Reason" />
      </FormScrollView>,
    );
    fireEvent(screen.getByLabelText('Reason'), 'focus');
  });

  test('scrolls to a focused field that the keyboard hides', () => {
    resizeViewport(300);
    expect(scrollTo).toHaveBeenCalledWith({ y: 308, animated: false });
  });

  test('shows the top of a field that is taller than the viewport', () => {
    resizeViewport(60);
    expect(scrollTo).toHaveBeenCalledWith({ y: FIELD_TOP, animated: false });
  });

  test('does not scroll while the focused field is in view', () => {
    resizeViewport(700);
    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('does not scroll to a field that has lost focus', () => {
    fireEvent(screen.getByLabelText('Reason'), 'blur');
    resizeViewport(300);
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test.each(['numeric', 'decimal'] as const)('a %s field has a Done key', (inputMode) => {
  render(<TextField label="Rate" inputMode={inputMode} />);
  expect(screen.getByLabelText('Rate')).toHaveProp('returnKeyType', 'done');
});

describe('opening a sheet', () => {
  function openSheet(keyboardHeight: number) {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest
      .spyOn(Keyboard, 'metrics')
      .mockReturnValue({ screenX: 0, screenY: 500, width: 390, height: keyboardHeight });
    jest.spyOn(Keyboard, 'dismiss');
    render(
      <Sheet isVisible title="Currency" onClose={jest.fn()}>
        <View />
      </Sheet>,
    );
  }

  test('closes the soft keyboard', () => {
    openSheet(336);
    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  });

  test('leaves the focus with a scanner, which shows only a shortcut bar', () => {
    openSheet(55);
    expect(Keyboard.dismiss).not.toHaveBeenCalled();
  });
});
