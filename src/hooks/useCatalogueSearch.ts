import { useEffect, useState } from 'react';
import { normalizeText } from '@/domain/text';
import { useIsOnline } from '@/stores/network.store';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_MS = 200;

export type SearchState<Item> =
  | { status: 'idle' | 'offline' | 'loading' }
  | { status: 'failed'; retrySearch: () => void }
  | { status: 'loaded'; items: Item[] };

/** Searches a server catalogue as the user types. `fetchItems` must be a module-level function. */
export function useCatalogueSearch<Item>(
  text: string,
  fetchItems: (query: string, signal: AbortSignal) => Promise<Item[]>,
): SearchState<Item> {
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; items: Item[] | null }>();
  const query = normalizeText(text.trim().slice(0, MAX_QUERY_LENGTH));
  const requestKey = `${attempt}:${query}`;

  useEffect(() => {
    if (query.length < MIN_QUERY_LENGTH || !isOnline) return;
    const controller = new AbortController();
    async function runSearch(): Promise<void> {
      const items = await fetchItems(query, controller.signal).catch(() => null);
      if (!controller.signal.aborted) setResponse({ requestKey, items });
    }
    const timer = setTimeout(() => void runSearch(), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [query, requestKey, isOnline, fetchItems]);

  if (query.length < MIN_QUERY_LENGTH) return { status: 'idle' };
  if (!isOnline) return { status: 'offline' };
  if (response?.requestKey !== requestKey) return { status: 'loading' };
  if (!response.items) return { status: 'failed', retrySearch: () => setAttempt(attempt + 1) };
  return { status: 'loaded', items: response.items };
}
