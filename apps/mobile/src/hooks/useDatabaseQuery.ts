import { type QueryKey, type UseQueryOptions, useQuery } from "@tanstack/react-query";

import { useAccount } from "../contexts/AccountContext";

type DatabaseQueryOptions<Data> = Pick<UseQueryOptions<Data>, "enabled" | "placeholderData" | "structuralSharing"> & {
  queryKey: QueryKey;
  /** The tables that `queryFn` reads. A commit that changes one of them runs it again. */
  tables: readonly string[];
  /** Resolves with null, never undefined, for a missing row. */
  queryFn(): Promise<Data>;
};

/** Reads from the signed-in account's database and stays current. */
export function useDatabaseQuery<Data>({ queryKey, tables, ...options }: DatabaseQueryOptions<Data>) {
  const account = useAccount();
  return useQuery({ ...options, queryKey: [account.id, ...queryKey], meta: { tables } });
}
