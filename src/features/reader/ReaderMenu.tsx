import { useLingui } from '@lingui/react/macro';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isWebLink, type Bookmark, type CopyState } from '@/core';
import type { TitledLink } from '@/device/types';
import type { Routes } from '@/features/common/routes';
import { useWorkspace } from '@/features/account/workspace';
import { MenuButton, showToast } from '@/ui';
import { runEdit } from '@/features/common/runEdit';
import { useKeepOffline } from '@/features/offline/useKeepOffline';
import { linkActions } from '@/features/bookmark/linkActions';
import type { ArticleTool } from './ArticleText';
import type { Reading } from './useReading';

interface ReaderMenuProps {
  bookmark: Bookmark;
  copy: CopyState | undefined;
  link: TitledLink;
  reading: Reading;
  /** Given while there is an article on show. */
  onTool?(tool: ArticleTool): void;
}

export function ReaderMenu({ bookmark, copy, link, reading, onTool }: ReaderMenuProps): ReactNode {
  const { t } = useLingui();
  const { articles } = useWorkspace();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const keepOffline = useKeepOffline();
  const { id } = bookmark;

  async function removeCopy(): Promise<void> {
    if (await runEdit(() => articles.remove(id))) showToast(t`Offline copy removed`);
  }

  return (
    <MenuButton
      label={t`More actions`}
      title={bookmark.title || bookmark.url}
      items={[
        !!onTool && { label: t`Find in page`, icon: 'magnify', onPress: () => onTool('find') },
        !!onTool && { label: t`Highlights`, icon: 'marker', onPress: () => onTool('highlights') },
        isWebLink(bookmark.url) &&
          copy !== 'kept' && {
            label: t`Keep offline`,
            icon: 'arrow-down-circle-outline',
            onPress: () => keepOffline({ ids: [id] }),
          },
        (copy === 'kept' || copy === 'cached') && {
          label: t`Remove offline copy`,
          icon: 'close-circle-outline',
          onPress: () => void removeCopy(),
        },
        reading.view === 'page' && {
          label: t`Reload`,
          icon: 'refresh',
          onPress: () => reading.showPage(link.url === bookmark.url ? null : link.url),
        },
        { label: t`Copy link`, icon: 'content-copy', onPress: () => linkActions.copy(link) },
        !bookmark.readOnly && {
          label: t`Edit`,
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('Save', { bookmarkId: id }),
        },
      ]}
    />
  );
}
