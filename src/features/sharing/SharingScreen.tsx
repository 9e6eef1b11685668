import { useLingui } from '@lingui/react/macro';
import { type ReactNode } from 'react';
import type { Folder } from '@/core';
import { useSyncStatus } from '@/features/account/workspace';
import type { ScreenProps } from '@/features/common/routes';
import { useCloseWhenGone } from '@/features/common/useCloseWhenGone';
import { folderTitle } from '@/features/folders/folderNames';
import { useDeleteFolder } from '@/features/folders/useDeleteFolder';
import { useFolders } from '@/features/folders/useFolders';
import { Banner, Button, Screen } from '@/ui';
import { Answered } from './Answered';
import { People } from './People';
import { PublicLinkSection } from './PublicLinkSection';
import { useSharingRead } from './useSharing';

/** Who has a folder, and its public link. */
export function SharingScreen({ route, navigation }: ScreenProps<'Sharing'>): ReactNode {
  const { t } = useLingui();
  const folders = useFolders();
  const folder = folders?.byId.get(route.params.folderId);
  useCloseWhenGone(!!folders && !folder, navigation.goBack);
  return (
    <Screen title={t`Sharing`} subtitle={folder && folderTitle(folder)} onBack={navigation.goBack} scroll>
      {folder && <Access folder={folder} />}
      {folder?.isShareRoot && <LeaveButton folder={folder} />}
    </Screen>
  );
}

function Access({ folder }: { folder: Folder }): ReactNode {
  const { t } = useLingui();
  const read = useSharingRead('read', folder.id);
  const { pending } = useSyncStatus();
  const outcome = read.data;
  const sharing = outcome?.ok ? outcome.value : undefined;
  // Whatever is wrong with the list, an owner can still end the link.
  const broken = outcome?.ok === false && outcome.problem === 'listBroken' && folder.access === 'own';
  return (
    <>
      {sharing?.manages && pending > 0 && (
        <Banner text={t`Some of your changes haven't been sent yet. Others see the folder as the server has it.`} />
      )}
      <Answered read={read}>{(value) => <People folder={folder} sharing={value} />}</Answered>
      {(sharing?.manages || broken) && <PublicLinkSection folder={folder} sharing={sharing} />}
    </>
  );
}

function LeaveButton({ folder }: { folder: Folder }): ReactNode {
  const leaving = useDeleteFolder(folder);
  return (
    leaving && <Button mode="outlined" destructive icon="exit-to-app" label={leaving.label} onPress={leaving.run} />
  );
}
