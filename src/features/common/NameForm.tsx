import { useState, type ReactNode } from 'react';
import type { Checked } from '@/core';
import { Button, TextField } from '@/ui';
import { useSheetField, type SheetText } from './useSheetText';

export interface NameFormProps<Problem extends string> {
  label: string;
  submitLabel: string;
  /** Keeps the keyboard from starting with a capital. */
  lowerCase?: boolean;
  parse(typed: string): Checked<Problem>;
  problemText(problem: Problem, typed: string): string;
  onSubmit(name: string): Promise<void>;
  /** Between the field and the button. */
  children?: ReactNode;
}

/** One name, checked by a rule of the core. Goes inside a sheet. */
export function NameForm<Problem extends string>(
  props: NameFormProps<Problem> & { text: SheetText<string> },
): ReactNode {
  const [typed, setTyped] = useSheetField(props.text);
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const name = props.parse(typed);

  async function submit(): Promise<void> {
    setTried(true);
    if (!name.ok || busy) return;
    setBusy(true);
    await props.onSubmit(name.value);
    setBusy(false);
  }

  return (
    <>
      <TextField
        label={props.label}
        value={typed}
        onChangeText={setTyped}
        error={tried && !name.ok ? props.problemText(name.problem, typed) : null}
        autoFocus
        autoCapitalize={props.lowerCase ? 'none' : 'sentences'}
        returnKeyType="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => void submit()}
      />
      {props.children}
      <Button label={props.submitLabel} busy={busy} onPress={() => void submit()} />
    </>
  );
}
