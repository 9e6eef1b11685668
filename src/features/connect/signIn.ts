import { t } from '@lingui/core/macro';
import { create } from 'zustand';
import type { AccountChange, AccountChoice, ConnectResult, SignInDialogue, SignInTarget } from '@/core';
import { closeLoginTab, openLoginTab } from '@/device/otherApps/browser';
import { session } from '@/features/account/session';
import { showToast } from '@/ui';
import { explain, type Explanation } from './wording';

export type SignInStep =
  | { kind: 'idle'; failure?: Explanation }
  | { kind: 'reaching' }
  | { kind: 'waiting'; reopen(): void }
  | { kind: 'checking' }
  | { kind: 'choosing'; change: AccountChange; answer(choice: AccountChoice): void };

interface SignIn {
  step: SignInStep;
  target: SignInTarget | null;
  /** Begun on the Connect screen that is open now. Otherwise a sheet follows it. */
  hasScreen: boolean;
}

const IDLE: SignInStep = { kind: 'idle' };

/** Outside any screen, since Android may take the screens away while the user is in the browser. */
export const useSignIn = create<SignIn>(() => ({ step: IDLE, target: null, hasScreen: false }));

let attempt: AbortController | undefined;

async function run(
  target: SignInTarget,
  isResumed: boolean,
  signIn: (dialogue: SignInDialogue) => Promise<ConnectResult>,
): Promise<boolean> {
  attempt?.abort();
  const { signal } = (attempt = new AbortController());
  const show = (step: SignInStep): void => void (signal.aborted || useSignIn.setState({ step }));
  useSignIn.setState({ target, hasScreen: !isResumed, step: isResumed ? IDLE : { kind: 'reaching' } });
  const result = await signIn({
    signal,
    showApproval(url) {
      const reopen = (): void =>
        void openLoginTab(url).then((opened) => opened || showToast(t`Couldn't open a browser`));
      show({ kind: 'waiting', reopen });
      if (!isResumed) reopen();
    },
    onApproved() {
      show({ kind: 'checking' });
      closeLoginTab();
    },
    choose: (change) =>
      new Promise((resolve) => {
        signal.addEventListener('abort', () => resolve('cancel'));
        function answer(choice: AccountChoice): void {
          show({ kind: 'checking' });
          resolve(choice);
        }
        show({ kind: 'choosing', change, answer: (choice) => (choice === 'cancel' ? cancelSignIn() : answer(choice)) });
      }),
  });
  if (signal.aborted && result.kind === 'connected') showToast(t`Signed in: it was too late to cancel`);
  // One that had run out before this start was never shown, and ends unseen.
  const wasShown = useSignIn.getState().step !== IDLE;
  if (signal.aborted) return false;
  closeLoginTab();
  if (result.kind === 'failed' && wasShown) show({ kind: 'idle', failure: explain(result.problem, target.serverUrl) });
  else useSignIn.setState({ step: IDLE, target: null });
  return result.kind === 'connected';
}

/** Resolves to whether it ended in an account. */
export const startSignIn = (target: SignInTarget): Promise<boolean> =>
  run(target, false, (dialogue) => session.connect({ ...target, ...dialogue }));

export async function resumeSignIn(): Promise<void> {
  const interrupted = await session.interruptedSignIn();
  if (interrupted) await run(interrupted, true, interrupted.resume);
}

/** Also puts away the failure of one that has ended. */
export function cancelSignIn(): void {
  const wasRunning = useSignIn.getState().step.kind !== 'idle';
  useSignIn.setState({ step: IDLE, target: null });
  if (!wasRunning) return;
  attempt?.abort();
  closeLoginTab();
  showToast(t`Sign-in cancelled`);
}
