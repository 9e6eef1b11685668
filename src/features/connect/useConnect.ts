import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';
import type { ConnectRequest } from '@/core';
import { closeLoginTab, openLoginTab } from '@/device/otherApps/browser';
import { accountName } from '@/features/account/accountName';
import { session } from '@/features/account/session';
import { confirm, showToast } from '@/ui';
import { explain, type Explanation } from './wording';

export type ConnectStep =
  | { kind: 'editing'; failure?: Explanation }
  | { kind: 'reaching' }
  | { kind: 'waiting'; reopen(): void }
  | { kind: 'checking' };

export interface Connecting {
  step: ConnectStep;
  connect(serverUrl: string, headers: Record<string, string>): Promise<void>;
  cancel(): void;
}

export function useConnect(onConnected: () => void): Connecting {
  const { t } = useLingui();
  const [step, setStep] = useState<ConnectStep>({ kind: 'editing' });
  const attempt = useRef<AbortController>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  const confirmSwitch: ConnectRequest['confirmSwitch'] = ({ from, to, unsent }) => {
    const [oldAccount, newAccount] = [accountName(from), accountName(to)];
    return confirm({
      title: t`Switch to another account?`,
      message: t({
        message: plural(unsent, {
          one: `# change has not reached ${oldAccount}. It can't be sent to ${newAccount}, and switching discards it. To keep it, cancel, then sign in as before or export your bookmarks.`,
          other: `# changes have not reached ${oldAccount}. They can't be sent to ${newAccount}, and switching discards them. To keep them, cancel, then sign in as before or export your bookmarks.`,
        }),
      }),
      confirmLabel: t`Discard and switch`,
      destructive: true,
    });
  };

  async function connect(serverUrl: string, headers: Record<string, string>): Promise<void> {
    attempt.current?.abort();
    const { signal } = (attempt.current = new AbortController());
    setStep({ kind: 'reaching' });
    const result = await session.connect({
      serverUrl,
      headers,
      signal,
      confirmSwitch,
      showApproval(url) {
        const reopen = (): void =>
          void openLoginTab(url).then((opened) => opened || showToast(t`Couldn't open a browser`));
        setStep({ kind: 'waiting', reopen });
        reopen();
      },
      onApproved() {
        setStep({ kind: 'checking' });
        closeLoginTab();
      },
    });
    if (signal.aborted) return;
    if (result.kind === 'connected') return onConnected();
    closeLoginTab();
    setStep({ kind: 'editing', failure: result.kind === 'failed' ? explain(result.problem, serverUrl) : undefined });
  }

  function cancel(): void {
    attempt.current?.abort();
    closeLoginTab();
    setStep({ kind: 'editing' });
  }

  return { step, connect, cancel };
}
