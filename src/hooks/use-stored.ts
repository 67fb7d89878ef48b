import { useQuery, type QueryKey } from "@tanstack/react-query";
import type { Database } from "@/lib/db/database";
import { useRuntime } from "./use-runtime";

/**
 * Reads from SQLite. Reads are synchronous, so the first render has its data, and it is read again
 * only when `changeDiary` says so. A failed read throws: stale figures must not stay on screen.
 */
export function useStored<Data extends object>(
  queryKey: QueryKey,
  read: (db: Database) => Data,
): Data {
  const { db } = useRuntime();
  const queryFn = (): Data => read(db);
  const { data } = useQuery({
    queryKey,
    queryFn,
    initialData: queryFn,
    staleTime: Infinity,
    throwOnError: true,
  });
  // With initialData there is always data, which the library's types lose for a generic type.
  return data as Data;
}
