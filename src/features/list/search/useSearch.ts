import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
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
  const settle = useDebouncedCallback(setSettled, DEBOUNCE_MS);
  useEffect(
    () =>
      field.subscribe(({ text }, before) => {
        if (text === before.text) return;
        settle(text.trim());
        if (text === '') settle.flush();
      }),
    [field, settle],
  );
  return { field, settled, clear };
}
