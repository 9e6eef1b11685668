import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { Topic, Workspace } from '@/core';
import { useWorkspace } from '@/features/account/workspace';

/** `data` is undefined until it has been read. */
export interface Read<T> {
  data: T | undefined;
  isError: boolean;
}

interface Options {
  enabled?: boolean;
  /** Shows the last key's result until the new one is in, as while typing. */
  keepPrevious?: boolean;
}

/** Reads from the library, and again whenever one of the topics changes. The key holds all that `read` depends on. */
export function useLibraryQuery<T>(
  topics: readonly Topic[],
  key: QueryKey,
  read: (workspace: Workspace, signal: AbortSignal) => Promise<T>,
  { enabled, keepPrevious }: Options = {},
): UseQueryResult<T> {
  const workspace = useWorkspace();
  return useQuery<T>({
    queryKey: key,
    queryFn: ({ signal }) => read(workspace, signal),
    meta: { topics },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
