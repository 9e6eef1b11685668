import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mayMakeLink, type Folder, type FolderSharing, type PublicLink } from '@/core';
import { linkActions } from '@/features/bookmark/linkActions';
import { folderTitle } from '@/features/folders/folderNames';
import { Banner, Button, Card, confirm, Divider, ListRow, SectionLabel, Text } from '@/ui';
import { Answered } from './Answered';
import { useSharingChange, useSharingRead } from './useSharing';

interface Props {
  folder: Folder;
  /** Absent where the server fails to list the shares. */
  sharing: FolderSharing | undefined;
}

function stateText(link: null | 'unknown', { folder, sharing }: Props): string {
  const state =
    link === 'unknown'
      ? t`The server allows only a few checks in half an hour, so Tassel can't tell whether this folder has a public link.`
      : folder.depth > 0
        ? t`This folder has no public link of its own. A link to a folder around it shows it too.`
        : t`This folder has no public link.`;
  const limits = {
    allowed: '',
    off: t`Your server's admin has turned public links off.`,
    guarded: t`Your server's admin requires a password or an end date for links, and those of Bookmarks can have neither.`,
  };
  return `${state} ${limits[sharing?.rules.links ?? 'allowed']}`.trim();
}

export function PublicLinkSection({ folder, sharing }: Props): ReactNode {
  const { t } = useLingui();
  const read = useSharingRead('publicLink', folder.id);
  const { busy, failure, run } = useSharingChange('publicLink', folder.id);
  const name = folderTitle(folder);
  const mayMake = !!sharing && mayMakeLink(sharing, folder);

  async function make(): Promise<void> {
    const agreed = await confirm({
      title: t`Make “${name}” public?`,
      message: t`Anyone with the link can read every bookmark in this folder and its subfolders, with its notes and tags, without signing in. That includes what is added later.`,
      confirmLabel: t`Make public link`,
    });
    if (agreed) await run((server) => server.makePublicLink(folder.id), t`The public link is ready`);
  }

  async function end(): Promise<void> {
    const agreed = await confirm({
      title: t`End the public link?`,
      message: t`It stops working for everyone. A new link would have another address.`,
      confirmLabel: t`End public link`,
      destructive: true,
    });
    if (agreed) await run((server) => server.endPublicLink(folder.id), t`The folder's public link has ended`);
  }

  const body = (link: PublicLink): ReactNode => (
    <>
      {link && link !== 'unknown' ? (
        <LinkCard url={link.url} title={name} />
      ) : (
        <>
          <Text variant="detail" style={styles.note}>
            {stateText(link, { folder, sharing })}
          </Text>
          {mayMake && <Button mode="tonal" icon="earth" label={t`Make public link`} busy={busy} onPress={make} />}
        </>
      )}
      {failure && <Banner tone="error" text={failure} />}
      {link && <Button mode="text" destructive label={t`End public link`} busy={busy} onPress={end} />}
    </>
  );
  return (
    <>
      <SectionLabel>{t`Public link`}</SectionLabel>
      <Answered read={read}>{body}</Answered>
    </>
  );
}

function LinkCard(link: { url: string; title: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Text selectable variant="detail" tone="primary" style={styles.address} testID="public-link">
        {link.url}
      </Text>
      <Text variant="detail" style={styles.warning}>
        {t`Anyone with this link can read the bookmarks, notes and tags.`}
      </Text>
      <Divider />
      <ListRow title={t`Copy link`} icon="content-copy" onPress={() => linkActions.copy(link)} />
      <Divider />
      <ListRow title={t`Send link`} icon="share-variant-outline" onPress={() => linkActions.share(link)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
  address: { paddingHorizontal: 16, paddingTop: 12 },
  warning: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
});
