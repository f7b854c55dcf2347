import { z } from 'zod';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const RECOVERY_CODE_LENGTH = 12;

const PIN_MESSAGE = `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits for the PIN.`;

export const pinSchema = z
  .string(PIN_MESSAGE)
  .regex(/^\d+$/, PIN_MESSAGE)
  .min(MIN_PIN_LENGTH, PIN_MESSAGE)
  .max(MAX_PIN_LENGTH, PIN_MESSAGE);
