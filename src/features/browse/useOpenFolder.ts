import { CommonActions, useNavigation } from '@react-navigation/native';
import type { FolderId } from '@/core';
import type { BrowseScreenProps } from '@/features/common/routes';
import { ancestry } from '@/features/folders/folderNames';
import type { Folders } from '@/features/folders/useFolders';

/** Puts the folder's parents under it, so that Back goes up however it was reached. The top level is the overview. */
export function useOpenFolder(folders: Folders | undefined): (id: FolderId) => void {
  const navigation = useNavigation<BrowseScreenProps<'Folder'>['navigation']>();
  return (id) => {
    if (!folders) return;
    const { routes: before, ...state } = navigation.getState();
    const screens = ancestry(folders, id).map(
      (folder) =>
        // One that is open already keeps its place in its list.
        before.find(({ params }) => params && 'folderId' in params && params.folderId === folder.id) ?? {
          name: 'Folder',
          params: { folderId: folder.id },
        },
    );
    navigation.dispatch(CommonActions.reset({ ...state, routes: [before[0]!, ...screens], index: screens.length }));
  };
}
