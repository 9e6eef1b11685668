import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { enterTags, ROOT_FOLDER, type FolderId, type TagDraft, type Undoable } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { BookmarkSummary } from '@/features/bookmark/BookmarkSummary';
import { useTabFrame } from '@/features/common/tabs';
import { useFolders } from '@/features/folders/useFolders';
import { TagInput } from '@/features/tags/TagInput';
import { Button, Card, confirm, DoubleTapShield, IconButton, Screen, Touchable, useAnnouncement } from '@/ui';
import { FolderOffers } from './FolderOffers';
import type { Turn } from './useRound';

interface Props {
  turn: Turn;
  total: number;
  onFinish(change: () => Promise<Undoable>, done: (changed: number) => string): Promise<void>;
  onBack(): void;
}

const NO_CHANGE: Undoable = { changed: 0, skipped: 0, undo: () => Promise.resolve(true) };

/** The likeliest tag and folder are ticked, and nothing is saved until they are accepted. */
export function TidyTurn({ turn, total, onFinish, onBack }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const { library, sync } = useWorkspace();
  const { open } = useTabFrame();
  const folders = useFolders();
  const { bookmark } = turn;
  const [draft, setDraft] = useState<TagDraft>({ tags: turn.tags?.slice(0, 1) ?? [], typed: '' });
  const [ticked, setTicked] = useState(turn.folderIds?.[0]);
  const name = bookmark.title || bookmark.url;
  const [position, count] = [i18n.number(turn.at + 1), i18n.number(total)];
  useAnnouncement(name);

  const ifChanged = (done: string) => (changed: number) => (changed > 0 ? done : t`It was changed elsewhere meanwhile`);

  function accept(folderId?: FolderId): void {
    const { tags, problem, typed } = enterTags(draft);
    setDraft({ tags, problem, typed });
    if (problem) return;
    const filed = folderId !== undefined && folderId !== ROOT_FOLDER;
    if (!filed && tags.length === 0) return skip();
    const done = !filed ? t`Tagged` : tags.length > 0 ? t`Filed and tagged` : t`Filed`;
    void onFinish(() => library.edit.file(bookmark.id, { tags, folderId }), ifChanged(done));
  }

  const skip = (): void =>
    void onFinish(
      () => Promise.resolve(NO_CHANGE),
      () => t`Skipped`,
    );

  async function remove(): Promise<void> {
    const permanent = {
      title: t`Delete this bookmark?`,
      message: t`Your server has no trash, so this is permanent.`,
      confirmLabel: t`Delete`,
      destructive: true,
    };
    if (!sync.status().hasTrash && !(await confirm(permanent))) return;
    await onFinish(() => library.edit.remove({ ids: [bookmark.id] }), ifChanged(t`Bookmark deleted`));
  }

  return (
    <>
      <Screen
        title={t`Tidy`}
        subtitle={t`${position} of ${count}`}
        onBack={onBack}
        scroll
        actions={<IconButton icon="trash-can-outline" label={t`Delete`} onPress={() => void remove()} />}
        footer={
          <View style={styles.actions}>
            <Button mode="outlined" label={t`Skip`} onPress={skip} style={styles.skip} />
            <Button
              icon="check"
              label={t`Accept`}
              disabled={ticked === undefined && draft.tags.length === 0 && draft.typed.trim() === ''}
              onPress={() => accept(ticked)}
              style={styles.accept}
            />
          </View>
        }
      >
        <Card testID="tidy-bookmark">
          <Touchable label={name} accessibilityHint={t`Opens the page`} onPress={() => open(bookmark)}>
            <BookmarkSummary bookmark={bookmark} />
          </Touchable>
        </Card>
        {turn.tags && <TagInput value={draft} onChange={setDraft} preferred={turn.tags} />}
        {turn.folderIds && folders && (
          <FolderOffers folders={folders} ids={turn.folderIds} ticked={ticked} onTick={setTicked} onFile={accept} />
        )}
      </Screen>
      <DoubleTapShield />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  skip: { flexGrow: 1 },
  accept: { flexGrow: 3 },
});
