import { createContext, use, useEffect, useId, useState } from 'react';
import { create } from 'zustand';
import { ActiveScreen } from '../activeScreen';
import type { Action } from '../Button';

export interface Toast {
  id: number;
  text: string;
  action?: Action;
}

/** Those with an action come first. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let lastId = 0;

/**
 * Takes the place of the message on show, but leaves an action on offer, unless it offers the same one: only the last
 * change can be undone, so there is never more than one Undo.
 */
export function showToast(text: string, action?: Action): void {
  useToasts.setState(({ toasts }) => {
    const offers = toasts.filter((shown) => shown.action && shown.action.label !== action?.label);
    return { toasts: [...offers, { id: ++lastId, text, action }] };
  });
}

export function hideToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown.id !== id) }));
}

export function hideAllToasts(): void {
  useToasts.setState({ toasts: [] });
}

export const useClearances = create<Record<string, number>>(() => ({}));

/** The height of what lies below the screens inside it, such as the tabs. */
export const ToastFloor = createContext(0);

/** Keeps toasts above something at the bottom of this screen. */
export function useToastClearance(ownHeight: number): void {
  const height = use(ToastFloor) + ownHeight;
  const id = useId();
  const active = use(ActiveScreen);
  useEffect(() => {
    if (!active || height === 0) return;
    useClearances.setState({ [id]: height });
    return () => useClearances.setState(({ [id]: _gone, ...rest }) => rest, true);
  }, [active, height, id]);
}

/** Of the toasts on show with their margins, or else of the margins alone. */
export const useToastHeight = create(() => 0);

/** The room to leave for toasts. It never shrinks, so that no row moves from under a finger. */
export function useRoomForToasts(): number {
  const height = useToastHeight();
  const [room, setRoom] = useState(height);
  if (height > room) setRoom(height);
  return room;
}
