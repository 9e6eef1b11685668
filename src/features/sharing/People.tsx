import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mayGrant, type Folder, type FolderSharing, type Participant, type FolderShare } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { folderTitle } from '@/features/folders/folderNames';
import { Button, Card, Divider, ListRow, SectionLabel, Text } from '@/ui';
import { participantIcon, PeopleSheet } from './PeopleSheet';
import { RightsSheet } from './RightsSheet';

function rightsText({ canWrite, canShare }: FolderShare): string {
  if (canShare) return canWrite ? t`Can edit and share` : t`Can view and share`;
  return canWrite ? t`Can edit` : t`Can view`;
}

function limitText({ manages, rules }: FolderSharing): string {
  if (!manages) return t`Only its owner, and those allowed to share it, can see who else has this folder.`;
  return rules.users
    ? t`Your server's admin has turned off passing on other people's folders.`
    : t`Your server's admin has turned sharing off. Shares made earlier work until you end them.`;
}

export function People({ folder, sharing }: { folder: Folder; sharing: FolderSharing }): ReactNode {
  const { t } = useLingui();
  const { userId } = useWorkspace().account;
  const [sheet, setSheet] = useState<'find' | Participant>();
  const isOwner = folder.access === 'own';
  const close = (): void => setSheet(undefined);

  function row(share: FolderShare, through?: string): ReactNode {
    const { participant } = share;
    const isUser = participant.kind === 'user' && participant.id === userId;
    const changeable = sharing.manages && !isUser && !through;
    return (
      <Fragment key={share.id}>
        <Divider />
        <ListRow
          title={isUser ? t`You` : participant.name}
          detail={[participant.kind === 'group' && t`Group`, rightsText(share), through].filter(Boolean).join(' · ')}
          icon={participantIcon(participant)}
          kind={changeable ? 'link' : 'button'}
          onPress={changeable ? () => setSheet(participant) : undefined}
          testID="share"
        />
      </Fragment>
    );
  }

  return (
    <>
      <SectionLabel>{t`Who has it`}</SectionLabel>
      <Card>
        <ListRow title={isOwner ? t`You` : folder.owner} detail={t`Owner`} icon="account-key-outline" />
        {sharing.shares.map((share) => row(share))}
        {sharing.inherited.map(({ folder: title, shares }, at) => {
          const name = folderTitle({ title });
          return (
            <Fragment key={at}>
              {shares?.map((share) => row(share, t`Through “${name}”`)) ?? (
                <>
                  <Divider />
                  <ListRow title={t`Whoever has “${name}”`} detail={t`The server fails to list them`} icon="help" />
                </>
              )}
            </Fragment>
          );
        })}
      </Card>
      {mayGrant(sharing, folder) ? (
        <Button
          icon="account-plus-outline"
          label={sharing.rules.groups ? t`Share with a person or group` : t`Share with a person`}
          onPress={() => setSheet('find')}
        />
      ) : (
        <Text variant="detail" style={styles.note}>
          {limitText(sharing)}
        </Text>
      )}
      {sheet === 'find' && <PeopleSheet folder={folder} sharing={sharing} onChoose={setSheet} onDismiss={close} />}
      {typeof sheet === 'object' && (
        <RightsSheet folder={folder} sharing={sharing} participant={sheet} onDismiss={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4 } });
