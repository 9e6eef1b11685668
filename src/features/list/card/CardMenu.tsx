import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { isWebLink, type Bookmark, type BookmarkId } from '@/core';
import { useDeleteBookmarks } from '@/features/bookmark/useDeleteBookmarks';
import { useKeepOffline } from '@/features/offline/useKeepOffline';
import { linkActions } from '@/features/bookmark/linkActions';
import { ActionMenu } from '@/ui';
import { useListNavigation } from '../useListNavigation';

interface Props {
  bookmark: Bookmark;
  onSelect(id: BookmarkId): void;
  onDismiss(): void;
}

export function CardMenu({ bookmark, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useLingui();
  const navigation = useListNavigation();
  const deleteBookmarks = useDeleteBookmarks();
  const keepOffline = useKeepOffline();
  const { id, url, title, readOnly } = bookmark;
  const onTheWeb = isWebLink(url);
  return (
    <ActionMenu
      title={title || url}
      subtitle={readOnly ? t`In a read-only shared folder` : url}
      onDismiss={onDismiss}
      items={[
        {
          label: readOnly ? t`Details` : t`Edit`,
          icon: readOnly ? 'information-outline' : 'pencil-outline',
          onPress: () => navigation.navigate('Save', { bookmarkId: id }),
        },
        onTheWeb && {
          label: t`Open in browser`,
          icon: 'open-in-new',
          onPress: () => linkActions.openInBrowser(bookmark),
        },
        { label: t`Copy link`, icon: 'content-copy', onPress: () => linkActions.copy(bookmark) },
        { label: t`Share`, icon: 'share-variant-outline', onPress: () => linkActions.share(bookmark) },
        onTheWeb && {
          label: t`Keep offline`,
          icon: 'arrow-down-circle-outline',
          onPress: () => keepOffline({ ids: [id] }),
        },
        { label: t`Select`, icon: 'checkbox-marked-outline', onPress: () => onSelect(id) },
        !readOnly && {
          label: t`Delete`,
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => void deleteBookmarks({ ids: [id] }),
        },
      ]}
    />
  );
}
