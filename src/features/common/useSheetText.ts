import { useRef, useState } from 'react';
import { confirmDiscard } from './confirmDiscard';

export interface SheetText<Value> {
  /** The latest value, for a field that mounts again after its screen was covered. */
  read(): Value;
  write(value: Value): void;
  /** Closes the sheet, asking first if something was typed. */
  dismiss(): void;
}

/** A field's state has to live inside its sheet, or the cursor jumps on phones. This is the copy kept outside. */
export function useSheetText<Value>(initial: Value, close: () => void): SheetText<Value> {
  const latest = useRef(initial);
  return {
    read: () => latest.current,
    write: (value) => void (latest.current = value),
    dismiss() {
      if (JSON.stringify(latest.current) === JSON.stringify(initial)) close();
      else void confirmDiscard().then((yes) => yes && close());
    },
  };
}

/** The state inside the sheet. */
export function useSheetField<Value>(text: SheetText<Value>): [Value, (value: Value) => void] {
  const [value, setValue] = useState(text.read);
  function change(next: Value): void {
    setValue(next);
    text.write(next);
  }
  return [value, change];
}
