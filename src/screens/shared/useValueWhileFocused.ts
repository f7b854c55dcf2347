import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Follows `value` only while the screen is focused. A virtualised list on a covered screen may have
 * no size to measure, and would then mount a row for every new item.
 */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
