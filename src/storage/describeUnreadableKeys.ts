import { formatCount } from '../domain/text';
import { CATEGORIES_KEY, TERMINALS_KEY } from './keys';

/** By the part of a key before its first slash. */
const DESCRIBERS: Record<string, (keyCount: number) => string> = {
  [TERMINALS_KEY]: () => 'the list of terminals',
  [CATEGORIES_KEY]: () => 'the list of categories',
  products: () => 'part of the catalogue',
  sale: (keyCount) => formatCount(keyCount, 'sale'),
  shift: (keyCount) => formatCount(keyCount, 'shift'),
};

/** Names the damaged records for the user. Example: "2 sales, part of the catalogue". */
export function describeUnreadableKeys(keys: readonly string[]): string {
  const keyCountsByPrefix = new Map<string, number>();
  for (const key of keys) {
    const [prefix = key] = key.split('/');
    keyCountsByPrefix.set(prefix, (keyCountsByPrefix.get(prefix) ?? 0) + 1);
  }
  return [...keyCountsByPrefix]
    .map(([prefix, keyCount]) => DESCRIBERS[prefix]?.(keyCount) ?? formatCount(keyCount, 'record'))
    .join(', ');
}
