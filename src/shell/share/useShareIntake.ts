import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { onClosedByUser } from '@/device/otherApps/shareIn';
import type { SharedText } from '@/device/types';
import { useLock } from '@/features/lock/lock';
import type { Routes } from '@/features/common/routes';
import { forgetShare, useShares } from '@/features/save/shares';

/** Opens each waiting share over whatever is on screen. `ready` says that the navigator has the Save route. */
export function useShareIntake(navigation: NavigationContainerRefWithCurrent<Routes>, ready: boolean): void {
  useEffect(() => {
    if (!ready) return;
    const opened = new WeakSet<SharedText>();
    let onStack: SharedText[] = [];

    function openWaiting() {
      if (useLock.getState().locked || !navigation.isReady()) return;
      for (const share of useShares.getState().shares.filter((waiting) => !opened.has(waiting))) {
        opened.add(share);
        navigation.dispatch(StackActions.push('Save', { share }));
      }
    }

    function forgetDismissed() {
      const before = onStack;
      const routes = navigation.getRootState()?.routes ?? [];
      onStack = routes.flatMap(({ params }) => (params && 'share' in params ? [params.share as SharedText] : []));
      before.filter((share) => !onStack.includes(share)).forEach(forgetShare);
    }

    const subscriptions = [
      useShares.subscribe(openWaiting),
      useLock.subscribe(openWaiting),
      navigation.addListener('ready', openWaiting),
      navigation.addListener('state', forgetDismissed),
      onClosedByUser(() => onStack.forEach(forgetShare)),
    ];
    openWaiting();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, ready]);
}
