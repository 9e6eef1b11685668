import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mayGrantTo, sameParticipant, type Folder, type FolderSharing, type Participant, type Rights } from '@/core';
import { folderTitle } from '@/features/folders/folderNames';
import { Banner, Button, confirm, ListRow, Sheet, Text } from '@/ui';
import { useSharingChange } from './useSharing';

interface Props {
  folder: Folder;
  sharing: FolderSharing;
  participant: Participant;
  onDismiss(): void;
}

/** Makes, changes or ends one person's or group's share. */
export function RightsSheet({ folder, sharing, participant, onDismiss }: Props): ReactNode {
  const { t } = useLingui();
  const { busy, failure, run } = useSharingChange('read', folder.id);
  const [share] = useState(() => sharing.shares.find((each) => sameParticipant(each.participant, participant)));
  const [rights, setRights] = useState<Rights>({ canWrite: !!share?.canWrite, canShare: !!share?.canShare });
  const { name } = participant;
  const grants = mayGrantTo(sharing, folder, participant);
  const mayGive = { canWrite: folder.access !== 'sharedReadOnly', canShare: sharing.rules.resharing };
  const mayOverlap =
    sharing.inherited.some(({ shares }) => shares?.length !== 0) ||
    sharing.shares.some((other) => other !== share && [other.participant.kind, participant.kind].includes('group'));

  // The sheet stays until the server has answered, so that a failure is seen.
  const change = (...what: Parameters<typeof run>): void => void run(...what).then((made) => made && onDismiss());

  async function end(shareId: number): Promise<void> {
    const agreed = await confirm({
      title: t`Stop sharing with ${name}?`,
      message: share?.canShare
        ? t`The bookmarks that they added stay, and so do any shares and public link that they made.`
        : t`The bookmarks that they added stay in the folder.`,
      confirmLabel: t`Stop sharing`,
      destructive: true,
    });
    if (agreed) change((server) => server.end(folder.id, shareId), t`The share with ${name} has ended`);
  }

  const right = (which: keyof Rights, title: string, detail: string): ReactNode => (
    <ListRow
      kind="switch"
      title={title}
      detail={detail}
      checked={rights[which]}
      disabled={busy || !(share?.[which] || (grants && mayGive[which]))}
      onPress={() => setRights({ ...rights, [which]: !rights[which] })}
    />
  );
  return (
    <Sheet
      title={name}
      subtitle={folderTitle(folder)}
      onDismiss={() => busy || onDismiss()}
      footer={
        <>
          {failure && <Banner tone="error" text={failure} />}
          <Button
            label={share ? t`Save` : t`Share`}
            busy={busy}
            onPress={() =>
              change(
                (server) => server.grant(folder.id, participant, rights),
                share ? t`Saved` : t`Shared with ${name}`,
              )
            }
          />
          {share && (
            <Button mode="text" destructive disabled={busy} label={t`Stop sharing`} onPress={() => end(share.id)} />
          )}
        </>
      }
    >
      <Text variant="detail" tone="text" style={styles.note}>
        {t`They can see every bookmark in this folder and its subfolders, with its notes and tags.`}
      </Text>
      {right('canWrite', t`Can edit`, t`Add, change and delete bookmarks and subfolders`)}
      {right('canShare', t`Can share`, t`Pass it on, make a public link, and end other people's shares`)}
      {mayOverlap && (
        <Text variant="detail" style={styles.note}>
          {t`Anyone who has it through more than one share gets the rights of the oldest.`}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 16, paddingVertical: 8 } });
