import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { parseFolderName, ROOT_FOLDER, type FolderId } from '@/core';
import { useFolders } from './useFolders';
import { useWorkspace } from '@/features/account/workspace';
import { Card, ListRow, Sheet, showToast } from '@/ui';
import { NameForm } from '@/features/common/NameForm';
import { folderNameProblemText } from '@/features/bookmark/problemText';
import { runEdit } from '@/features/common/runEdit';
import { useSheetText } from '@/features/common/useSheetText';
import { FolderChoices, type FolderChoicesProps } from './FolderChoices';
import { folderPath } from './folderNames';

interface NewFolderSheetProps extends Pick<FolderChoicesProps, 'moving' | 'ownOnly'> {
  name?: string;
  parentId?: FolderId;
  onCreated(id: FolderId): void;
  onDismiss(): void;
}

export function NewFolderSheet({ name = '', onCreated, onDismiss, ...props }: NewFolderSheetProps): ReactNode {
  const { t } = useLingui();
  const { library } = useWorkspace();
  const folders = useFolders();
  const [parentId, setParentId] = useState(props.parentId ?? ROOT_FOLDER);
  const [choosingParent, setChoosingParent] = useState(false);
  const text = useSheetText(name, onDismiss);

  async function create(title: string): Promise<void> {
    // Said aloud, because the folder stays even if the form that it was made from is discarded.
    if (await runEdit(async () => onCreated(await library.edit.createFolder(title, parentId))))
      showToast(t`Folder created`);
  }

  if (choosingParent) {
    return (
      <Sheet key="parent" title={t`Create it inside`} tall onDismiss={() => setChoosingParent(false)}>
        <FolderChoices
          chosen={[parentId]}
          moving={props.moving}
          ownOnly={props.ownOnly}
          onChoose={(id) => {
            setParentId(id);
            setChoosingParent(false);
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t`New folder`} padded onDismiss={text.dismiss}>
      <NameForm
        text={text}
        label={t`Folder name`}
        submitLabel={t`Create`}
        parse={parseFolderName}
        problemText={folderNameProblemText}
        onSubmit={create}
      >
        <Card>
          <ListRow
            title={t`Inside`}
            detail={folders && folderPath(folders, parentId)}
            icon="file-tree-outline"
            kind="link"
            onPress={() => setChoosingParent(true)}
          />
        </Card>
      </NameForm>
    </Sheet>
  );
}
