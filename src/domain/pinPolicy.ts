import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from './timestamp';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const RECOVERY_CODE_LENGTH = 12;

const PIN_MESSAGE = `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits for the PIN.`;

export const pinSchema = z
  .string(PIN_MESSAGE)
  .regex(/^\d+$/, PIN_MESSAGE)
  .min(MIN_PIN_LENGTH, PIN_MESSAGE)
  .max(MAX_PIN_LENGTH, PIN_MESSAGE);

export const MAX_FAILED_TRIES = 5;
export const LOCKOUT_DURATION_MS = 60 * SECOND_MS;
export const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
