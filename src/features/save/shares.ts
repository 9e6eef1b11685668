import { create } from 'zustand';
import type { AccountId } from '@/core';
import { onPresenceChange } from '@/device/app/appState';
import { preferences } from '@/device/storage/preferences';
import { onShare, returnToSharingApp } from '@/device/otherApps/shareIn';
import type { Share } from '@/device/types';
import { storeJson } from '@/features/common/storeJson';
import { useLock } from '@/features/lock/lock';

const STORED_AS = 'shares';
const LAST_ACCOUNT = 'lastShareAccount';

/** What was shared and is neither saved nor dismissed, oldest first. It outlives the process. */
export const useShares = create<{ shares: Share[] }>(() => ({ shares: [] }));

/** The share whose app is still right behind this one. */
let justShared: Share | undefined;

function store(shares: Share[]): void {
  useShares.setState({ shares });
  if (shares.length > 0) storeJson(STORED_AS, shares);
  else preferences.remove(STORED_AS);
}

/** Takes shares in whatever the app shows, locked or not connected. */
export function collectShares(): () => void {
  useShares.setState({ shares: JSON.parse(preferences.get(STORED_AS) ?? '[]') as Share[] });
  const stopWatching = onPresenceChange((presence) => {
    if (presence === 'background' && !useLock.getState().prompting) justShared = undefined;
  });
  const stopCollecting = onShare((share) => {
    justShared = share;
    store([...useShares.getState().shares, share]);
  });
  return () => {
    stopWatching();
    stopCollecting();
  };
}

/** Shares are told apart by identity, so pass the object from the route. */
export function forgetShare(share: Share): void {
  store(useShares.getState().shares.filter((other) => other !== share));
}

/** The account that the user last chose for a share, if ever. */
export const lastShareAccount = (): AccountId | null => Number(preferences.get(LAST_ACCOUNT)) || null;

export const rememberShareAccount = (id: AccountId): void => storeJson(LAST_ACCOUNT, id);

/** A waiting share was meant for no account in particular, so after a sign-out the next one must not get it. */
export function forgetSharesAfterSignOut(id: AccountId): void {
  store([]);
  if (lastShareAccount() === id) preferences.remove(LAST_ACCOUNT);
}

/** Call it once the share is saved. On Android it goes back to the app that shared, showing `message` over it. */
export function finishShare(share: Share, message: string): void {
  forgetShare(share);
  if (share === justShared) returnToSharingApp(message);
}
