import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { readShare, type Bookmark } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { Loaded } from '@/features/common/Loaded';
import type { ScreenProps } from '@/features/common/routes';
import { EmptyState, Screen } from '@/ui';
import { BookmarkForm } from './BookmarkForm';
import { useOpening, type Opening } from './opening';
import { ReadOnlyBookmark } from './ReadOnlyBookmark';
import { unfinishedForms } from './unfinished';
import { UnusableShare } from './UnusableShare';

export function SaveScreen({ route, navigation }: ScreenProps<'Save'>): ReactNode {
  const { t } = useLingui();
  const { params } = route;
  const { account } = useWorkspace();
  const [unfinished] = useState(() =>
    params && 'unfinished' in params ? unfinishedForms(account).find(({ id }) => id === params.unfinished) : undefined,
  );
  const shared = params && 'share' in params ? params.share : unfinished?.shared;
  const bookmarkId = params && 'bookmarkId' in params ? params.bookmarkId : undefined;
  const folderId = params && 'folderId' in params ? params.folderId : undefined;
  const share = useMemo(() => shared && readShare(shared), [shared]);
  const read = useOpening(route.key, bookmarkId, share?.ok ? share.first : undefined, folderId);
  const [reopened, reopen] = useState<Opening>();
  const [typingInstead, setTypingInstead] = useState(false);
  const opening = reopened ?? unfinished?.opening ?? read.data;

  if (shared && share?.ok === false && !typingInstead && !unfinished) {
    return (
      <UnusableShare
        problem={share.problem}
        text={shared.text}
        onClose={navigation.goBack}
        onType={() => setTypingInstead(true)}
      />
    );
  }
  if (opening?.stored?.readOnly)
    return <ReadOnlyBookmark bookmark={opening.stored as Bookmark} onClose={navigation.goBack} />;
  if (opening) {
    return (
      <BookmarkForm
        key={opening.stored?.id}
        opening={opening}
        formId={unfinished?.id ?? route.key}
        resumed={reopened ? undefined : unfinished}
        shared={shared}
        otherLinks={share?.ok ? share.others : []}
        onReopen={reopen}
      />
    );
  }
  return (
    <Screen title={bookmarkId === undefined ? t`New bookmark` : t`Edit bookmark`} closes onBack={navigation.goBack}>
      <Loaded read={read} label={t`Loading`}>
        {() => (
          <EmptyState
            icon="bookmark-off-outline"
            title={t`This bookmark is gone`}
            message={t`It was deleted. You may find it in the trash.`}
          />
        )}
      </Loaded>
    </Screen>
  );
}
