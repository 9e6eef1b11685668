import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FolderId } from '@/core';
import { folderPath, folderTitle } from '@/features/folders/folderNames';
import { FolderPicker } from '@/features/folders/FolderPicker';
import type { Folders } from '@/features/folders/useFolders';
import { Card, Chip, ListRow, Text, useColors } from '@/ui';

interface Props {
  folders: Folders;
  /** The likeliest first. */
  ids: readonly FolderId[];
  ticked: FolderId | undefined;
  onTick(id: FolderId | undefined): void;
  /** Any folder but the likeliest files the bookmark at once. */
  onFile(id: FolderId): void;
}

export function FolderOffers({ folders, ids, ticked, onTick, onFile }: Props): ReactNode {
  const { t } = useLingui();
  const { outline } = useColors();
  const [picking, setPicking] = useState(false);
  const [likeliest, ...others] = ids;
  return (
    <View>
      <Text variant="label" tone="secondaryText" style={styles.label}>
        {t`Folder`}
      </Text>
      {likeliest !== undefined && (
        <>
          <Card style={{ borderColor: outline }}>
            <ListRow
              title={folderPath(folders, likeliest)}
              icon="folder-outline"
              kind="checkbox"
              checked={ticked === likeliest}
              onPress={() => onTick(ticked === likeliest ? undefined : likeliest)}
            />
          </Card>
          <Text variant="detail" style={styles.or}>
            {t`Or file it straight away in`}
          </Text>
        </>
      )}
      <View style={styles.offers}>
        {others
          .flatMap((id) => folders.byId.get(id) ?? [])
          .map((folder) => (
            <Chip
              key={folder.id}
              label={folderTitle(folder)}
              icon="folder-outline"
              testID="folder-suggestion"
              onPress={() => onFile(folder.id)}
            />
          ))}
        <Chip
          label={likeliest === undefined ? t`Choose a folder` : t`Another folder…`}
          icon="folder-search-outline"
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && <FolderPicker ownOnly onChoose={onFile} onDismiss={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 4 },
  or: { marginTop: 12 },
  offers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
