import { use, useEffect, useId } from 'react';
import { create } from 'zustand';
import { ActiveScreen } from '../activeScreen';
import type { Action } from '../Button';

export const useToast = create<{ toast: { text: string; action?: Action } | null }>(() => ({ toast: null }));

export function showToast(text: string, action?: Action): void {
  useToast.setState({ toast: { text, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export const useClearances = create<Record<string, number>>(() => ({}));

/** Keeps toasts above something at the bottom of this screen. */
export function useToastClearance(height: number): void {
  const id = useId();
  const active = use(ActiveScreen);
  useEffect(() => {
    if (!active || height === 0) return;
    useClearances.setState({ [id]: height });
    return () => useClearances.setState(({ [id]: _gone, ...rest }) => rest, true);
  }, [active, height, id]);
}
