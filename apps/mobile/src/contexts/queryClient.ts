import { type Query, QueryClient } from "@tanstack/react-query";

import type { Account } from "../openAccount";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { tables: readonly string[] };
  }
}

/** SQLite is the cache: a result is fresh until its tables change, and is dropped with its last observer. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Reruns each query after a commit to one of its tables, until the returned function is called. */
export function refetchOnChanges(queryClient: QueryClient, { database, sync }: Account): () => void {
  const queriesAwaitingRefetch = new Set<Query>();
  const restartedQueries = new WeakSet<Query>();

  async function refetchQuery(query: Query): Promise<void> {
    if (queriesAwaitingRefetch.has(query)) return;
    // Only a first load is cancelled, and only once. Otherwise a run of commits, as in a first sync, would cancel
    // every attempt.
    const mustFinishLoad = query.state.data !== undefined || restartedQueries.has(query);
    queriesAwaitingRefetch.add(query);
    while (mustFinishLoad && query.state.fetchStatus === "fetching") await query.fetch().catch(() => undefined);
    queriesAwaitingRefetch.delete(query);
    restartedQueries.add(query);

    // Invalidation alone would reuse a first load that is in flight and may predate the commit.
    const filters = { queryKey: query.queryKey, exact: true };
    queryClient.cancelQueries(filters);
    queryClient.invalidateQueries(filters);
  }

  function refetchQueries(isChanged: (table: string) => boolean): void {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (query.meta?.tables.some(isChanged)) refetchQuery(query);
    }
  }

  const unsubscribeFromDatabase = database.subscribe((tables) => refetchQueries((table) => tables.has(table)));

  // An unsent record's state is `pending` or `local`, depending on whether sync is enabled.
  let wasEnabled = sync.getStatus().isEnabled;
  const unsubscribeFromSync = sync.subscribe(() => {
    if (sync.getStatus().isEnabled === wasEnabled) return;
    wasEnabled = !wasEnabled;
    refetchQueries((table) => table === "outbox");
  });

  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromSync();
  };
}
