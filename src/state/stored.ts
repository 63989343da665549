import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

export type Topic = 'routes' | 'places' | 'walks' | 'goals' | 'schedule' | 'areas' | 'entitlement';

// Every read is local: it needs no network, a retry would not mend it, and a track that no screen
// shows is not worth its memory.
const client = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0, structuralSharing: false },
  },
});

/**
 * Reads stored data for a screen, and again whenever one of its topics changes.
 * `key` names what `read` returns. `read` gives null, not undefined, for nothing.
 */
export function useStored<T>(
  topics: Topic | Topic[],
  key: readonly unknown[],
  read: () => Promise<T>,
): UseQueryResult<T> {
  return useQuery({ queryKey: [[topics].flat(), ...key], queryFn: read }, client);
}

/** Tells the screens that these topics were written to; with none, that everything was. */
export function changed(...topics: Topic[]): void {
  const filter = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
      topics.length === 0 || (queryKey[0] as Topic[]).some((topic) => topics.includes(topic)),
  };
  // A first read still under way would otherwise be kept, though it began before the write.
  void client.cancelQueries(filter).then(() => client.invalidateQueries(filter));
}
