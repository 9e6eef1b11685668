import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { ConfirmDialog, type Question } from './ConfirmDialog';

const useAsked = create<{ asked: { question: Question; resolve(yes: boolean): void } | null }>(() => ({ asked: null }));

function answer(yes: boolean): void {
  useAsked.getState().asked?.resolve(yes);
  useAsked.setState({ asked: null });
}

/** Resolves to false when the dialog is dismissed, or another question takes its place. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ asked: { question, resolve } }));
}

export function ConfirmHost(): ReactNode {
  const { asked } = useAsked();
  // Each account has a host of its own, and a yes must not act on another than the one that was asked about.
  useEffect(() => () => answer(false), []);
  return asked && <ConfirmDialog {...asked.question} onConfirm={() => answer(true)} onDismiss={() => answer(false)} />;
}
