import type { Sync } from '@/core';
import { onPresenceChange } from '@/device/app/appState';
import { defineBackgroundTask, scheduleBackgroundTask } from '@/device/app/backgroundTask';
import { forgetSharedFiles } from '@/device/storage/files';
import { forgetSiteData } from '@/device/storage/traces';
import { session } from '@/features/account/session';

/** Ties sync to the app's comings and goings. None of it needs a screen, so it also works while locked. */
export function startBackgroundSync(): void {
  defineBackgroundTask(() => session.sendPending());
  forgetSharedFiles();
  forgetSiteData();

  let sync: Sync | undefined;
  let stopFollowing: (() => void) | undefined;
  let isScheduled: boolean | undefined;

  function schedule() {
    const status = sync?.status();
    const isNeeded = status !== undefined && status.pending > 0 && status.activity !== 'revoked';
    if (isNeeded !== isScheduled) scheduleBackgroundTask(isNeeded);
    isScheduled = isNeeded;
  }

  session.subscribe(() => {
    const state = session.state();
    stopFollowing?.();
    sync = state.kind === 'connected' ? state.workspace.sync : undefined;
    stopFollowing = sync?.subscribe(schedule);
    if (state.kind === 'signedOut' || (sync?.status().pending ?? 0) > 0) schedule();
  });

  let wasAway = false;
  onPresenceChange((presence) => {
    if (presence === 'active' && wasAway) void sync?.syncLightly();
    // Android holds timers back from here on, so a push must not wait for one.
    if (presence === 'background') void sync?.sendPending();
    if (presence !== 'inactive') wasAway = presence === 'background';
  });
}
