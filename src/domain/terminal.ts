import { z } from 'zod';

import { timestampSchema } from './fields';

export const terminalSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  name: z.string(),
  /** `offline` is a hint from the provider. Such a terminal is still paired. */
  status: z.enum(['paired', 'offline', 'unpaired']),
  pairedAt: timestampSchema,
  lastSeenAt: timestampSchema.nullable(),
});
export type Terminal = z.infer<typeof terminalSchema>;

export function listPairedTerminals(terminals: readonly Terminal[]): Terminal[] {
  return terminals.filter(({ status }) => status !== 'unpaired');
}

/** The terminal with `defaultTerminalId` if it is paired, otherwise the first paired one. */
export function findDefaultTerminal(
  terminals: readonly Terminal[],
  defaultTerminalId: string | null,
): Terminal | undefined {
  return findPairedTerminal(terminals, defaultTerminalId) ?? listPairedTerminals(terminals)[0];
}

export function findPairedTerminal(
  terminals: readonly Terminal[],
  terminalId: string | null,
): Terminal | undefined {
  return listPairedTerminals(terminals).find(({ id }) => id === terminalId);
}
