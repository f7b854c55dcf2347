import { appendDigits, parseEditedAmount, removeLastDigit } from '../../src/components/amountInput';

test('appended digits fill from the right', () => {
  expect(appendDigits(25, '00', 9999)).toBe(2500);
});

test('digits that would exceed the maximum are ignored', () => {
  expect(appendDigits(250, '0', 2499)).toBe(250);
});

test('the maximum itself can be entered', () => {
  expect(appendDigits(250, '0', 2500)).toBe(2500);
});

test('removing the last digit shifts the amount right', () => {
  expect(removeLastDigit(259)).toBe(25);
});

test('a digit typed after a formatted amount fills from the right', () => {
  expect(parseEditedAmount('€1,284.605', '€1,284.60')).toBe(1284605);
});

test('a zero typed into an empty field is an amount of zero', () => {
  expect(parseEditedAmount('0', '')).toBe(0);
});

test('deleting the last significant digit empties the field', () => {
  expect(parseEditedAmount('€0.0', '€0.05')).toBeNull();
});
