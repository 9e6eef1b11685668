import { create } from 'zustand';
import { currentPresence, onPresenceChange, type Presence } from '@/device/app/appState';
import { authenticate, canAuthenticate } from '@/device/lock/authentication';
import { secrets } from '@/device/storage/secrets';
import type { AuthenticationOutcome } from '@/device/types';

const SECRET_NAME = 'lockEnabled';
/** How long an approval stays good while the app is on its way back from the prompt. */
const RETURN_FROM_PROMPT_MS = 3000;

export interface LockState {
  /** Null until the setting has been read. */
  enabled: boolean | null;
  locked: boolean;
  /** False on a device with neither a PIN nor biometrics. */
  available: boolean;
  /** The prompt is shown unasked once for each time that the app locks, so that cancelling ends it. */
  promptDue: boolean;
  prompting: boolean;
  presence: Presence;
}

export const useLock = create<LockState>(() => ({
  enabled: null,
  locked: true,
  available: false,
  promptDue: true,
  prompting: false,
  presence: currentPresence(),
}));

let approvedAt = -Infinity;

/** Starts locked, and locks at every trip to the background. */
export function watchLock(): () => void {
  // A prompt that died with Android's last activity must not count as open.
  useLock.setState({ enabled: null, locked: true, promptDue: true, prompting: false, presence: currentPresence() });
  void readSetting();
  void checkAvailability();
  return onPresenceChange((presence) => {
    const { enabled, prompting } = useLock.getState();
    // Before Android 11 the PIN prompt is another activity, so it sends the app to the background.
    const locks = presence === 'background' && enabled && !prompting;
    const unlocks = presence === 'active' && Math.abs(Date.now() - approvedAt) < RETURN_FROM_PROMPT_MS;
    if (presence === 'active') approvedAt = -Infinity;
    useLock.setState({ presence, ...(locks && { locked: true, promptDue: true }), ...(unlocks && { locked: false }) });
    if (presence === 'active') void checkAvailability();
  });
}

async function readSetting(): Promise<void> {
  // A setting that cannot be read may be on.
  const enabled = (await secrets.get(SECRET_NAME).catch(() => 'unreadable')) !== null;
  useLock.setState({ enabled, locked: enabled });
}

async function checkAvailability(): Promise<void> {
  useLock.setState({ available: await canAuthenticate() });
}

async function prompt(message: string): Promise<AuthenticationOutcome> {
  if (useLock.getState().prompting) return 'refused';
  useLock.setState({ prompting: true, promptDue: false });
  const outcome = await authenticate(message);
  useLock.setState({ prompting: false });
  return outcome;
}

/** A device that has lost its PIN can prove nothing, so the lock gives way rather than strand unsent changes. */
export async function unlock(message: string): Promise<AuthenticationOutcome> {
  const outcome = await prompt(message);
  if (outcome === 'unprotected') await removeLock().catch(() => useLock.setState({ locked: false }));
  if (outcome === 'approved') {
    if (useLock.getState().presence === 'background') approvedAt = Date.now();
    else useLock.setState({ locked: false });
  }
  return outcome;
}

/** Resolves to whether the user passed the prompt. Rejects if the setting cannot be stored. */
export async function enableLock(message: string): Promise<boolean> {
  if ((await prompt(message)) !== 'approved') return false;
  await secrets.set(SECRET_NAME, 'on');
  useLock.setState({ enabled: true });
  return true;
}

/** Takes the prompt, so that whoever is handed the open app cannot leave it open for good. */
export async function disableLock(message: string): Promise<void> {
  if ((await prompt(message)) !== 'refused') await removeLock();
}

export async function removeLock(): Promise<void> {
  await secrets.remove(SECRET_NAME);
  useLock.setState({ enabled: false, locked: false });
}
