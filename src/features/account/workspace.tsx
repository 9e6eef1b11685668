import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import type { ReadingStatus, SyncStatus, Topic, Workspace } from '@/core';
import { watchLibrary } from '@/features/common/watchLibrary';
import { log } from '@/features/log/log';
import { OverlayProviders } from '@/ui';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

const WorkspaceContext = createContext<Workspace | null>(null);

/** Holds the query cache. Give it a key for each account, so that nothing read from one outlives it. */
export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace | null;
  children: ReactNode;
}): ReactNode {
  const library = workspace?.library;
  const sync = workspace?.sync;
  const [client] = useState(
    () =>
      new QueryClient({
        queryCache: new QueryCache({ onError: (error) => void log.failure('read', error) }),
        // The queries read the phone's own database, which says when it has changed.
        defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
      }),
  );
  useEffect(() => {
    if (!library || !sync) return;
    return watchLibrary({ library, sync }, (changed) =>
      client.invalidateQueries({ predicate: ({ meta }) => !!meta?.topics.some((topic) => changed.has(topic)) }),
    );
  }, [client, library, sync]);
  const provide = useCallback(
    function provide(content: ReactNode): ReactNode {
      return (
        <WorkspaceContext value={workspace}>
          <QueryClientProvider client={client}>
            <OverlayProviders value={provide}>{content}</OverlayProviders>
          </QueryClientProvider>
        </WorkspaceContext>
      );
    },
    [client, workspace],
  );
  return provide(children);
}

/** For the screens that exist only while an account is connected. */
export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('No account is connected');
  return workspace;
}

export function useSyncStatus(): SyncStatus {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribe, sync.status);
}

export function useReadingStatus(): ReadingStatus | null {
  const { readingSync } = useWorkspace();
  return useSyncExternalStore(readingSync.subscribe, readingSync.status);
}
