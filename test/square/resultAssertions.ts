import type { TerminalError, TerminalResult } from '../../src/terminal/TerminalService';

export function getValue<Value>(result: TerminalResult<Value>): Value {
  if (!result.ok) throw new Error(`Expected a value, received ${JSON.stringify(result.error)}.`);
  return result.value;
}

export function getError(result: TerminalResult<unknown>): TerminalError {
  if (result.ok) throw new Error(`Expected an error, received ${JSON.stringify(result.value)}.`);
  return result.error;
}
