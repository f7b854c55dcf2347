import { useDebounce } from 'use-debounce';

/** Returns `searchText` after `delayMs` without a change. An empty text applies immediately. */
export function useDebouncedSearch(searchText: string, delayMs: number): string {
  const [debouncedText] = useDebounce(searchText, delayMs);
  return searchText === '' ? '' : debouncedText;
}
