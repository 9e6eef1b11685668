import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Routes } from '@/features/common/routes';

const SPARE = 'spare';

/** Keeps one spare entry in the tab's history, so that Back closes a sheet or a screen before it leaves the app. */
export function useBrowserBack(navigation: NavigationContainerRefWithCurrent<Routes>): void {
  useEffect(() => {
    function keepSpare(): void {
      if (history.state !== SPARE) history.pushState(SPARE, '');
    }
    function goBack(): void {
      if (history.state === SPARE) return;
      const escape = new KeyboardEvent('keydown', { key: 'Escape', cancelable: true });
      const taken = !!document.querySelector('dialog[open]') || !document.dispatchEvent(escape);
      if (!taken && !navigation.canGoBack()) return history.back();
      if (!taken) navigation.goBack();
      keepSpare();
    }
    addEventListener('click', keepSpare, true);
    addEventListener('popstate', goBack);
    return () => {
      removeEventListener('click', keepSpare, true);
      removeEventListener('popstate', goBack);
    };
  }, [navigation]);
}
