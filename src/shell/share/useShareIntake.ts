import { t } from '@lingui/core/macro';
import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { onClosedByUser } from '@/device/otherApps/shareIn';
import type { Share, SharedFile, SharedText } from '@/device/types';
import { useLock } from '@/features/lock/lock';
import { session } from '@/features/account/session';
import type { Routes } from '@/features/common/routes';
import { forgetShare, useShares } from '@/features/save/shares';
import { unfinishedForms } from '@/features/save/unfinished';

/** Opens the forms that the last process left, then each waiting share. `ready` says that the navigator has the Save route. */
export function useShareIntake(navigation: NavigationContainerRefWithCurrent<Routes>, ready: boolean): void {
  useEffect(() => {
    if (!ready) return;
    const opened = new WeakSet<Share>();
    let onStack: SharedText[] = [];
    const state = session.state();
    const left = state.kind === 'connected' ? unfinishedForms(state.workspace.accountId) : [];

    function openWaiting() {
      if (useLock.getState().locked || !navigation.isReady()) return;
      for (const { id } of left.splice(0)) navigation.dispatch(StackActions.push('Save', { unfinished: id }));
      for (const share of useShares.getState().shares) {
        if (opened.has(share)) continue;
        opened.add(share);
        if ('uri' in share) openImport(share);
        else navigation.dispatch(StackActions.push('Save', { share }));
      }
    }

    /** A file can be read only once, so it does not wait to be dismissed. */
    function openImport(file: SharedFile) {
      navigation.dispatch(StackActions.push('Import', { file: { ...file, name: file.name || t`Shared file` } }));
      forgetShare(file);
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
