import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Bookmark, Undoable } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { usePreferences } from '@/features/common/preferences';
import { alsoOnUndo, runEdit, runUndoable } from '@/features/common/runEdit';
import { useReadLater } from '@/features/readLater/useReadLater';
import { DoubleTapShield, Icon, IconButton, makeStyles, RADIUS, Text, Touchable, useLargeText } from '@/ui';

/** Below this, five buttons leave no room for a word. */
const LABELLED_FROM = 360;

interface QueueButtonProps {
  bookmark: Bookmark;
  queued: boolean;
  onOpen(bookmark: Bookmark): void;
  onClose(): void;
}

/** Puts the article in Read later, or takes it off and goes on to the next. */
export function QueueButton({ bookmark, queued, onOpen, onClose }: QueueButtonProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { library, articles } = useWorkspace();
  const readLater = useReadLater();
  const { width } = useWindowDimensions();
  const labelled = !useLargeText() && width >= LABELLED_FROM;
  const finishing = useRef(false);
  const ids = [bookmark.id];

  async function findNext(): Promise<Bookmark | null> {
    const id = await articles.readLater.next(bookmark.id, usePreferences.getState().queueSort);
    return id === null ? null : library.bookmarks.get(id);
  }
  const goOn = (next: Bookmark | null): void => (next ? onOpen(next) : onClose());

  async function finish(): Promise<void> {
    if (finishing.current) return;
    finishing.current = true;
    let next: Bookmark | null = null;
    async function takeOff(): Promise<Undoable> {
      next = await findNext();
      const done = await library.edit.changeTags({ ids }, { remove: [(await articles.readLater.settings()).tag] });
      goOn(next);
      return alsoOnUndo(done, () => onOpen(bookmark));
    }
    await runUndoable(takeOff, () => (next ? t`Taken off Read later` : t`That was the last one in Read later`));
    finishing.current = false;
  }

  if (bookmark.readOnly) {
    const skip = (): void => void runEdit(async () => goOn(await findNext()));
    return queued && <IconButton icon="skip-next-outline" tone="primary" label={t`Next article`} onPress={skip} />;
  }
  if (!queued) {
    return (
      <IconButton icon="book-plus-outline" label={t`Add to Read later`} onPress={() => void readLater.add({ ids })} />
    );
  }
  return (
    <View>
      <Touchable label={t`Done`} onPress={() => void finish()} style={styles.target}>
        <View style={styles.done}>
          <Icon name="check" size={20} tone="onPrimary" />
          {labelled && <Text variant="label" tone="onPrimary">{t`Done`}</Text>}
        </View>
      </Touchable>
      {/* The last article's Done was here a moment ago. */}
      <DoubleTapShield />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { borderRadius: RADIUS.button },
  done: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primary,
  },
}));
