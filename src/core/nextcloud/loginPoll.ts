import * as v from 'valibot';
import type { Clock, Ports } from '@/core/ports';
import { MINUTE } from '@/core/support/time';
import { exchange, jsonOf } from './exchange';
import { isTurnedAway, LOGIN_PATH, LoginRefused, type LoginAttempt } from './loginStart';
import type { Credentials } from './transport';

const POLL_EVERY_MS = 2000;
export const POLL_FOR_MS = 20 * MINUTE;
/** Nextcloud's "not yet" is a 404. A firewall's refusal may pass, but not after half a minute. */
const MAX_REFUSALS_IN_A_ROW = 15;

const Granted = v.object({ loginName: v.string(), appPassword: v.string() });

/**
 * Resolves to null when cancelled. A pause that ends in a cancel or past the deadline is still followed by a poll:
 * an approval given just before, or while the app was in the background, has made a password that must be collected.
 */
export async function awaitApproval(
  { http, clock }: Pick<Ports, 'http' | 'clock'>,
  { serverUrl, headers, pollToken }: LoginAttempt,
  deadline: number,
  signal: AbortSignal,
): Promise<Credentials | null> {
  let refusals = 0;
  // Counting ends the wait even when the clock is set back.
  for (let polls = 0; polls < POLL_FOR_MS / POLL_EVERY_MS; polls++) {
    await pause(clock, signal);
    const [cancelled, late] = [signal.aborted, clock.now() >= deadline];
    // The server hands the password out once, so a poll is never aborted. One that fails is simply repeated.
    const reply = await exchange(http, {
      method: 'POST',
      url: `${serverUrl}${LOGIN_PATH}/poll`,
      headers: { ...headers, Accept: 'application/json', 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `token=${encodeURIComponent(pollToken)}`,
    }).catch(() => undefined);
    const granted = v.safeParse(Granted, reply && jsonOf(reply));
    if (granted.success) return { serverUrl, headers, ...granted.output };
    if (cancelled) return null;
    refusals = reply && isTurnedAway(reply) ? refusals + 1 : 0;
    if (refusals === MAX_REFUSALS_IN_A_ROW) throw new LoginRefused('accessDenied');
    if (late) break;
  }
  throw new LoginRefused('expired');
}

/** Two seconds, or until the signal. */
export function pause(clock: Clock, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const stopTimer = clock.after(POLL_EVERY_MS, finish);
    signal.addEventListener('abort', finish);
    function finish(): void {
      stopTimer();
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}
