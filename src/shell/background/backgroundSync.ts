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

  let isScheduled: boolean | undefined;
  session.subscribe(() => {
    const { accounts } = session.overview();
    const isNeeded = accounts.some(({ pending, trouble }) => !!pending && !trouble);
    // A blocked account may open later: secure storage is unreadable before an iPhone's first unlock.
    const isUnknown =
      session.state().kind === 'opening' ||
      accounts.some(({ pending, trouble }) => pending === null || trouble === 'blocked');
    if (isNeeded === isScheduled || (!isNeeded && isUnknown)) return;
    isScheduled = isNeeded;
    scheduleBackgroundTask(isNeeded);
  });

  let wasAway = false;
  onPresenceChange((presence) => {
    const state = session.state();
    if (presence === 'active' && wasAway && state.kind === 'connected') void state.workspace.sync.syncLightly();
    // Android holds timers back from here on, so neither a push nor a link for Read later can wait for one.
    if (presence === 'background') void Promise.all([session.sendPending(), session.fetchJustSaved()]);
    if (presence !== 'inactive') wasAway = presence === 'background';
  });
}
