import { useLingui } from '@lingui/react/macro';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROOT_FOLDER, type FolderId } from '@/core';
import { folderIcon, folderPath, folderTitle, isReadOnly } from '@/features/folders/folderNames';
import { FolderPicker } from '@/features/folders/FolderPicker';
import { useFolders } from '@/features/folders/useFolders';
import { Card, Chip, Divider, IconButton, ListRow, Text, useColors } from '@/ui';

interface FolderFieldProps {
  value: FolderId[];
  onChange(value: FolderId[]): void;
  /** One tap away, in place of the first folder. */
  offered: readonly FolderId[];
}

/** Each folder has a row, and choosing again changes only that one. */
export function FolderField({ value, onChange, offered }: FolderFieldProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const folders = useFolders();
  const [picking, setPicking] = useState<{ replacing?: FolderId }>();
  const locked = (id: FolderId): boolean => !!folders && isReadOnly(folders, id);
  const open = value.filter((id) => !locked(id));
  const [main] = open;
  const offers = offered.flatMap((id) => (!locked(id) && !value.includes(id) && folders?.byId.get(id)) || []);

  function put(id: FolderId, replacing?: FolderId): void {
    const next = replacing === undefined ? [...value, id] : value.map((old) => (old === replacing ? id : old));
    onChange([...new Set(next)]);
  }

  return (
    <View>
      <Text variant="label" tone="secondaryText" aria-hidden style={styles.label}>
        {t`Folder`}
      </Text>
      <Card style={{ borderColor: colors.outline }}>
        {value.map((id, at) => {
          const path = folders ? folderPath(folders, id) : '…';
          const removable = open.length > 1 && !locked(id);
          return (
            <Fragment key={id}>
              {at > 0 && <Divider />}
              <ListRow
                title={path}
                accessibleName={id === main ? t`Folder` : t`Also in ${path}`}
                detail={locked(id) ? t`Shared, read-only` : undefined}
                icon={id === ROOT_FOLDER ? 'home-outline' : folderIcon(folders?.byId.get(id))}
                kind={locked(id) || removable ? 'button' : 'link'}
                onPress={locked(id) ? undefined : () => setPicking({ replacing: id })}
                trailing={
                  removable && (
                    <IconButton
                      icon="close"
                      label={t`Take out of ${path}`}
                      onPress={() => onChange(value.filter((old) => old !== id))}
                    />
                  )
                }
              />
            </Fragment>
          );
        })}
      </Card>
      <View style={styles.offers}>
        {offers.map((folder) => (
          <Chip
            key={folder.id}
            label={folderTitle(folder)}
            icon={folderIcon(folder)}
            testID="folder-suggestion"
            onPress={() => put(folder.id, main)}
          />
        ))}
        {value.some((id) => id !== ROOT_FOLDER) && (
          <Chip label={t`Also file in…`} icon="plus" onPress={() => setPicking({})} />
        )}
      </View>
      {picking && (
        <FolderPicker
          chosen={value}
          onChoose={(id) => put(id, picking.replacing)}
          onDismiss={() => setPicking(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 4 },
  offers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
