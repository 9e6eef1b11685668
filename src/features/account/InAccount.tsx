import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import type { AccountId, Workspace } from '@/core';
import { showToast, Spinner } from '@/ui';
import { session } from './session';
import { useWorkspace, WorkspaceProvider } from './workspace';

interface Props {
  id: AccountId;
  onUnavailable(): void;
  children: ReactNode;
}

/** Its children work in this account, whichever is on show. Give it the id as its key. */
export function InAccount(props: Props): ReactNode {
  return useWorkspace().accountId === props.id ? props.children : <InOtherAccount {...props} />;
}

function InOtherAccount({ id, onUnavailable, children }: Props): ReactNode {
  const { t } = useLingui();
  const [workspace, setWorkspace] = useState<Workspace | null>();
  useEffect(() => void session.workspaceOf(id).then(setWorkspace), [id]);
  useEffect(() => {
    if (workspace !== null) return;
    showToast(t`That account can't be opened`);
    onUnavailable();
  }, [workspace, onUnavailable, t]);
  if (!workspace) return <Spinner label={t`Loading`} />;
  return <WorkspaceProvider workspace={workspace}>{children}</WorkspaceProvider>;
}
