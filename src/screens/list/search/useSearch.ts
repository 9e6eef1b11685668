import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

const DEBOUNCE_MS = 150;

export interface Search {
  /** A store, so that a keystroke draws only the field and its hints again. */
  field: StoreApi<{ text: string; focused: boolean }>;
  /** The text once typing has paused. */
  settled: string;
  clear(): void;
}

export function useSearch(): Search {
  const [field] = useState(() => createStore(() => ({ text: '', focused: false })));
  const [clear] = useState(() => () => field.setState({ text: '' }));
  const [settled, setSettled] = useState('');
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = field.subscribe(({ text }, before) => {
      if (text === before.text) return;
      clearTimeout(timer);
      if (text === '') setSettled('');
      else timer = setTimeout(() => setSettled(text.trim()), DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [field]);
  return { field, settled, clear };
}
