import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ROOT_FOLDER, type FolderId } from '@/core';
import { folderPath } from '@/features/folders/folderNames';
import { FolderPicker } from '@/features/folders/FolderPicker';
import { useFolders } from '@/features/folders/useFolders';
import { Card, ListRow } from '@/ui';

/** Never a shared folder, where a link would overwrite the text that its owner has for it. */
export function Destination({ value, onChange }: { value: FolderId; onChange(id: FolderId): void }): ReactNode {
  const { t } = useLingui();
  const folders = useFolders();
  const [picking, setPicking] = useState(false);
  return (
    <Card>
      <ListRow
        kind="link"
        title={t`Import into`}
        detail={folders && folderPath(folders, value)}
        accessibleName={t`Folder`}
        icon={value === ROOT_FOLDER ? 'home-outline' : 'folder-outline'}
        onPress={() => setPicking(true)}
      />
      {picking && <FolderPicker ownOnly chosen={[value]} onChoose={onChange} onDismiss={() => setPicking(false)} />}
    </Card>
  );
}
