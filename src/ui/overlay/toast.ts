import { create } from 'zustand';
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
