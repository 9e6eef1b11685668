import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_HIGHLIGHT_LENGTH, type Highlight } from '@/core';
import { useSheetField, useSheetText, type SheetText } from '@/features/common/useSheetText';
import { Button, Sheet, TextField } from '@/ui';
import { Passage } from './Passage';
import { useHighlightEdits } from './useHighlightEdits';

interface NoteSheetProps {
  text: string;
  note: string;
  /** Each resolves to whether it worked. Without `onDelete`, the highlight has yet to be made. */
  onSave(note: string): Promise<boolean>;
  onDelete?(): Promise<boolean>;
  onClose(): void;
}

export function NoteSheet(props: NoteSheetProps): ReactNode {
  const { t } = useLingui();
  const typed = useSheetText(props.note, props.onClose);
  return (
    <Sheet title={props.onDelete ? t`Edit highlight` : t`New highlight`} padded onDismiss={typed.dismiss}>
      <Passage text={props.text} lines={props.onDelete ? undefined : 4} />
      <NoteForm {...props} typed={typed} />
    </Sheet>
  );
}

function NoteForm({ typed, onSave, onDelete, onClose }: NoteSheetProps & { typed: SheetText<string> }): ReactNode {
  const { t, i18n } = useLingui();
  const [note, setNote] = useSheetField(typed);
  const [busy, setBusy] = useState(false);
  const limit = i18n.number(MAX_HIGHLIGHT_LENGTH);
  const isTooLong = note.length > MAX_HIGHLIGHT_LENGTH;

  async function run(edit: () => Promise<boolean>): Promise<void> {
    if (busy) return;
    setBusy(true);
    if (await edit()) onClose();
    else setBusy(false);
  }

  return (
    <>
      <TextField
        label={t`Note`}
        multiline
        autoFocus={!onDelete}
        value={note}
        onChangeText={setNote}
        error={isTooLong ? t`A note can have up to ${limit} characters` : null}
      />
      <View style={styles.buttons}>
        {onDelete && (
          <Button
            mode="outlined"
            destructive
            label={t`Delete`}
            style={styles.button}
            onPress={() => void run(onDelete)}
          />
        )}
        <Button
          label={t`Save`}
          disabled={isTooLong}
          style={styles.button}
          onPress={() => void run(() => onSave(note))}
        />
      </View>
    </>
  );
}

export function EditHighlightSheet({ highlight, onClose }: { highlight: Highlight; onClose(): void }): ReactNode {
  const edits = useHighlightEdits();
  return (
    <NoteSheet
      text={highlight.text}
      note={highlight.note}
      onSave={async (note) => note === highlight.note || edits.setNote(highlight, note)}
      onDelete={() => edits.remove(highlight)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
