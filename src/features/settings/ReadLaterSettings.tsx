import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { parseTag } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { tagProblemText } from '@/features/bookmark/problemText';
import { NameSheet } from '@/features/common/NameSheet';
import { runEdit } from '@/features/common/runEdit';
import { AddFolderPicker } from '@/features/readLater/AddFolderPicker';
import { useReadLaterSettings } from '@/features/readLater/useReadLater';
import { ListRow, Text } from '@/ui';
import { ChoiceSheet } from './ChoiceSheet';
import { Group } from './Group';

const COUNTS = [0, 25, 100, 250, 1000];

export function ReadLaterSettings(): ReactNode {
  const { t, i18n } = useLingui();
  const { readLater } = useWorkspace().articles;
  const settings = useReadLaterSettings();
  const [open, setOpen] = useState<'tag' | 'offline' | 'folder' | null>(null);
  if (!settings) return null;

  const close = (): void => setOpen(null);
  const newest = (count: number): string => (count === 0 ? t`None` : t`The newest ${{ count: i18n.number(count) }}`);

  async function chooseTag(tag: string): Promise<void> {
    if (await runEdit(() => readLater.configure({ tag }))) close();
  }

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
      {open === 'tag' && (
        <NameSheet
          title={t`The tag of Read later`}
          name={settings.tag}
          label={t`Tag name`}
          submitLabel={t`Use this tag`}
          lowerCase
          parse={parseTag}
          problemText={tagProblemText}
          onSubmit={chooseTag}
          onDismiss={close}
        >
          <Text variant="detail">{t`Read later shows the bookmarks that have this tag. No bookmark is changed.`}</Text>
        </NameSheet>
      )}
      {open === 'folder' && <AddFolderPicker onDismiss={close} />}
      {open === 'offline' && (
        <ChoiceSheet
          title={t`Download ahead`}
          note={t`Tassel fetches these articles from their sites before you open them, so that you can read them offline.`}
          choices={COUNTS}
          chosen={settings.offline}
          describe={newest}
          onChoose={(offline) => void runEdit(() => readLater.configure({ offline }))}
          onDismiss={close}
        />
      )}
    </>
  );
}
