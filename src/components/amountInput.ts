export const DEFAULT_MAX_INPUT_MINOR = 99_999_999;

/** Shifts `digits` in from the right. A result above `maxMinor` leaves `valueMinor` unchanged. */
export function appendDigits(valueMinor: number, digits: string, maxMinor: number): number {
  const nextMinor = Number(`${valueMinor}${digits}`);
  return nextMinor > maxMinor ? valueMinor : nextMinor;
}

export function removeLastDigit(valueMinor: number): number {
  return Math.floor(valueMinor / 10);
}

/** Reads an edited amount as minor units. Deleting the last significant digit gives null. */
export function parseEditedAmount(text: string, previousText: string): number | null {
  const digits = text.replace(/\D/g, '');
  const valueMinor = Number(digits);
  const isDeletion = previousText.startsWith(text);
  return digits === '' || (valueMinor === 0 && isDeletion) ? null : valueMinor;
}
