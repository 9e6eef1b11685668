import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { BookmarkId } from '@/core';
import { Loaded } from '@/features/common/Loaded';
import type { BrowseScreenProps } from '@/features/common/routes';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { EmptyState, Screen } from '@/ui';
import { TidyTurn } from './TidyTurn';
import { useRound } from './useRound';

/** Goes through the unfiled and untagged bookmarks, as they were when it opened, one at a time. */
export function TidyScreen({ navigation }: BrowseScreenProps<'Tidy'>): ReactNode {
  const { t } = useLingui();
  const untidy = useLibraryQuery([], ['untidy'], ({ library }) => library.bookmarks.untidy());
  if (untidy.data?.length) return <Round ids={untidy.data} onBack={navigation.goBack} />;
  return (
    <Screen title={t`Tidy`} onBack={navigation.goBack} scroll>
      <Loaded read={untidy} label={t`Loading`}>
        {() => (
          <EmptyState
            icon="broom"
            title={t`Nothing to tidy`}
            message={t`Each of your bookmarks has a folder and a tag.`}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Round({ ids, onBack }: { ids: readonly BookmarkId[]; onBack(): void }): ReactNode {
  const { t } = useLingui();
  const { turn, finish } = useRound(ids);
  const shown = turn.data;
  if (shown) {
    return (
      <TidyTurn
        key={shown.bookmark.id}
        turn={shown}
        total={ids.length}
        onFinish={(change, done) => finish(shown, change, done)}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen title={t`Tidy`} onBack={onBack} scroll>
      <Loaded read={turn} label={t`Loading`}>
        {() => (
          <EmptyState
            icon="check"
            title={t`That was the last one`}
            message={t`Any that you skipped come up again next time.`}
            action={{ label: t`Done`, onPress: onBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
