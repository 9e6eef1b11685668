import { createContext, use, useEffect, useId, useState } from 'react';
import { create } from 'zustand';
import { ActiveScreen } from '../activeScreen';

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
