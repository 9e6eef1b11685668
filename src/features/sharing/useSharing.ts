import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FolderId, Outcome, Sharing } from '@/core';
import { useSyncStatus, useWorkspace } from '@/features/account/workspace';
import { editFailureText } from '@/features/common/runEdit';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { showToast } from '@/ui';
import { sharingProblemText } from './problemText';

type Part = 'read' | 'publicLink';
type Value<P extends Part> = Extract<Awaited<ReturnType<Sharing[P]>>, { ok: true }>['value'];

const keyOf = (part: Part, folderId: FolderId) => ['sharing', part, folderId];

/** Asks the server once, and again when what stood in the way may have passed. */
export function useSharingRead<P extends Part>(part: P, folderId: FolderId): UseQueryResult<Outcome<Value<P>>> {
  const read = useLibraryQuery(
    [],
    keyOf(part, folderId),
    ({ sharing }) => sharing[part](folderId) as Promise<Outcome<Value<P>>>,
  );
  const { activity, pending } = useSyncStatus();
  const problem = read.data?.ok === false ? read.data.problem : null;
  const retry = useEffectEvent(() => void read.refetch({ cancelRefetch: false }));
  useEffect(() => {
    // Neither costs a request for as long as it lasts.
    if (problem === 'offline' || problem === 'notOnServer') retry();
  }, [activity, pending, problem]);
  return read;
}

export interface SharingChange<T> {
  busy: boolean;
  failure: string | null;
  /** Resolves to whether it was made. */
  run(change: (sharing: Sharing) => Promise<Outcome<T>>, done: string): Promise<boolean>;
}

/** Makes a change, and puts the state that the server answers with on the screen. */
export function useSharingChange<P extends Part>(part: P, folderId: FolderId): SharingChange<Value<P>> {
  const { sharing } = useWorkspace();
  const client = useQueryClient();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // A failure casts doubt on what is shown. Reading it again at once could take the message off the screen.
  const inDoubt = useRef(false);
  useEffect(
    () => () => void (inDoubt.current && client.invalidateQueries({ queryKey: keyOf(part, folderId) })),
    [client, folderId, part],
  );

  const run: SharingChange<Value<P>>['run'] = async (change, done) => {
    setBusy(true);
    setFailure(null);
    try {
      const outcome = await change(sharing);
      inDoubt.current = !outcome.ok;
      if (outcome.ok) {
        client.setQueryData(keyOf(part, folderId), outcome);
        showToast(done);
      } else setFailure(sharingProblemText(outcome.problem));
      return outcome.ok;
    } catch (error) {
      setFailure(editFailureText(error));
      return false;
    } finally {
      setBusy(false);
    }
  };
  return { busy, failure, run };
}
