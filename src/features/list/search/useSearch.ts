import { useEffect, useRef, useState, type RefObject } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { createStore, type StoreApi } from 'zustand';
import type { TextFieldHandle } from '@/ui';

const DEBOUNCE_MS = 150;

export interface Search {
  /** A store, so that a keystroke draws only the field and its hints again. */
  field: StoreApi<{ text: string; focused: boolean }>;
  input: RefObject<TextFieldHandle | null>;
  /** The text once typing has paused. */
  settled: string;
  clear(): void;
}

export function useSearch(): Search {
  const [field] = useState(() => createStore(() => ({ text: '', focused: false })));
  const input = useRef<TextFieldHandle>(null);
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
  return { field, input, settled, clear };
}
