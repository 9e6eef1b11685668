import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Bookmark } from '@/core';
import { Loaded } from '@/features/common/Loaded';
import { PlaceRow } from '@/features/common/PlaceRow';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { SiteIcon } from '@/features/list/card/SiteIcon';
import { EmptyState, Sheet } from '@/ui';

const MOST_SHOWN = 20;

interface Props {
  bookmark: Bookmark;
  onOpen(other: Bookmark): void;
  /** Also called before one is opened. */
  onDismiss(): void;
}

export function SimilarSheet({ bookmark: { id, title, url }, onOpen, onDismiss }: Props): ReactNode {
  const { t } = useLingui();
  const similar = useLibraryQuery([], ['similar', id], ({ library }) => library.bookmarks.similar(id, MOST_SHOWN));
  const row = (other: Bookmark): ReactNode => (
    <PlaceRow
      key={other.id}
      name={other.title || other.url}
      detail={other.site}
      icon={{ picture: <SiteIcon site={other.site} title={other.title} /> }}
      testID="similar-bookmark"
      onPress={() => {
        onDismiss();
        onOpen(other);
      }}
    />
  );
  return (
    <Sheet title={t`Similar bookmarks`} subtitle={title || url} onDismiss={onDismiss}>
      <Loaded read={similar} label={t`Loading`}>
        {(others) =>
          others.length > 0 ? (
            others.map(row)
          ) : (
            <EmptyState
              icon="set-center"
              title={t`Nothing similar`}
              message={t`No other bookmark shares the rarer words of its title, address or tags.`}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
