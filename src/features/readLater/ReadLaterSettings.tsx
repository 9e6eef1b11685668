import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseTag } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { tagProblemText } from '@/features/bookmark/problemText';
import { NameForm } from '@/features/common/NameForm';
import { runEdit } from '@/features/common/runEdit';
import { useSheetText } from '@/features/common/useSheetText';
import { Group } from '@/features/settings/Group';
import { ListRow, Sheet, Text } from '@/ui';
import { AddFolderPicker } from './AddFolderPicker';
import { useReadLaterSettings } from './useReadLater';

const COUNTS = [0, 25, 100, 250, 1000];

export function ReadLaterSettings(): ReactNode {
  const { t, i18n } = useLingui();
  const { readLater } = useWorkspace().articles;
  const settings = useReadLaterSettings();
  const [open, setOpen] = useState<'tag' | 'offline' | 'folder' | null>(null);
  if (!settings) return null;

  const close = (): void => setOpen(null);
  const newest = (count: number): string => (count === 0 ? t`None` : t`The newest ${{ count: i18n.number(count) }}`);
  return (
    <>
      <Group title={t`Read later`}>
        <ListRow icon="pound" title={t`Its tag`} detail={settings.tag} kind="link" onPress={() => setOpen('tag')} />
        <ListRow
          icon="download-outline"
          title={t`Download ahead`}
          detail={newest(settings.offline)}
          kind="link"
          onPress={() => setOpen('offline')}
        />
        <ListRow icon="folder-plus-outline" title={t`Add a folder`} kind="link" onPress={() => setOpen('folder')} />
      </Group>
      {open === 'tag' && <TagSheet tag={settings.tag} onDismiss={close} />}
      {open === 'folder' && <AddFolderPicker onDismiss={close} />}
      {open === 'offline' && (
        <Sheet title={t`Download ahead`} onDismiss={close}>
          <Text variant="detail" style={styles.note}>
            {t`Tassel fetches these articles from their sites before you open them, so that you can read them offline.`}
          </Text>
          <View role="radiogroup" aria-label={t`Download ahead`}>
            {COUNTS.map((offline) => (
              <ListRow
                key={offline}
                title={newest(offline)}
                kind="radio"
                checked={offline === settings.offline}
                onPress={() => (close(), void runEdit(() => readLater.configure({ offline })))}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function TagSheet({ tag, onDismiss }: { tag: string; onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  const { readLater } = useWorkspace().articles;
  const text = useSheetText(tag, onDismiss);

  async function name(chosen: string): Promise<void> {
    if (await runEdit(() => readLater.configure({ tag: chosen }))) onDismiss();
  }
  return (
    <Sheet title={t`The tag of Read later`} padded onDismiss={text.dismiss}>
      <NameForm
        text={text}
        label={t`Tag name`}
        submitLabel={t`Use this tag`}
        lowerCase
        parse={parseTag}
        problemText={tagProblemText}
        onSubmit={name}
      >
        <Text variant="detail">{t`Read later shows the bookmarks that have this tag. No bookmark is changed.`}</Text>
      </NameForm>
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 16, paddingBottom: 8 } });
