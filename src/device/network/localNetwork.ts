import { HttpFailure, type Http } from '@/core/ports';
import { currentPresence, onPresenceChange } from '../app/appState';

/** The prompt can come up a moment after the request that caused it has failed. */
const PROMPT_WITHIN_MS = 1000;

/**
 * iOS asks for the local network at an app's first request to it, and may fail that request while it asks. An app
 * sees the prompt only as being inactive, so a first contact that fails around such a time is made again after it.
 */
export const pastLocalNetworkPrompt = (http: Http): Http => ({
  async send(request) {
    if (!request.isFirstContact) return http.send(request);
    let wasPrompted = false;
    const stopWatching = onPresenceChange((presence) => (wasPrompted ||= presence === 'inactive'));
    try {
      return await http.send(request);
    } catch (error) {
      if (error instanceof HttpFailure && ['aborted', 'untrustedCertificate'].includes(error.kind)) throw error;
      if (!wasPrompted) await new Promise((resolve) => setTimeout(resolve, PROMPT_WITHIN_MS));
      if (!wasPrompted) throw error;
      await untilActive();
      return await http.send(request);
    } finally {
      stopWatching();
    }
  },
});

function untilActive(): Promise<void> {
  return new Promise((resolve) => {
    if (currentPresence() === 'active') return resolve();
    const stop = onPresenceChange((presence) => {
      if (presence !== 'active') return;
      stop();
      resolve();
    });
  });
}
