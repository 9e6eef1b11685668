import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { readShare, type AccountId, type Bookmark } from '@/core';
import type { SharedText } from '@/device/types';
import { InAccount } from '@/features/account/InAccount';
import { useWorkspace } from '@/features/account/workspace';
import { Loaded } from '@/features/common/Loaded';
import type { ScreenProps } from '@/features/common/routes';
import { EmptyState, Screen } from '@/ui';
import { arrive, type Brought } from './accountMove';
import { BookmarkForm } from './BookmarkForm';
import { useOpening, type Opening } from './opening';
import { ReadOnlyBookmark } from './ReadOnlyBookmark';
import { lastShareAccount, rememberShareAccount } from './shares';
import { unfinishedForms, type UnfinishedForm } from './unfinished';
import { UnusableShare } from './UnusableShare';

interface Visit {
  accountId: AccountId;
  unfinished?: UnfinishedForm;
  brought?: Brought;
}

/** A share goes to the account that the user chooses, and all else to the one on show. */
export function SaveScreen(screen: ScreenProps<'Save'>): ReactNode {
  const { params, key } = screen.route;
  const shownId = useWorkspace().accountId;
  const [unfinished] = useState(() =>
    params && 'unfinished' in params ? unfinishedForms(shownId).find(({ id }) => id === params.unfinished) : undefined,
  );
  const shared = params && 'share' in params ? params.share : unfinished?.shared;
  const [visit, setVisit] = useState<Visit>(() => ({
    accountId: unfinished?.accountId ?? (shared && lastShareAccount()) ?? shownId,
    unfinished,
  }));

  function move(accountId: AccountId, brought?: Brought): void {
    setVisit({ accountId, brought });
    rememberShareAccount(accountId);
  }

  return (
    <InAccount key={visit.accountId} id={visit.accountId} onUnavailable={() => move(shownId, visit.brought)}>
      <SaveInAccount {...screen} {...visit} formId={unfinished?.id ?? key} shared={shared} onMove={move} />
    </InAccount>
  );
}

interface Props extends ScreenProps<'Save'>, Visit {
  formId: string;
  shared?: SharedText;
  onMove(to: AccountId, brought?: Brought): void;
}

function SaveInAccount({ route, navigation, unfinished, brought, formId, shared, onMove }: Props): ReactNode {
  const { t } = useLingui();
  const { params } = route;
  const bookmarkId = params && 'bookmarkId' in params ? params.bookmarkId : undefined;
  const folderId = params && 'folderId' in params ? params.folderId : undefined;
  const share = useMemo(() => shared && readShare(shared), [shared]);
  const read = useOpening(route.key, bookmarkId, share?.ok && !brought?.urlTyped ? share.first : undefined, folderId);
  const [reopened, reopen] = useState<Opening>();
  const [typingInstead, setTypingInstead] = useState(false);
  const opening = reopened ?? unfinished?.opening ?? read.data;
  const arrived = useMemo(() => (brought && read.data ? arrive(read.data, brought) : undefined), [brought, read.data]);

  if (shared && share?.ok === false && !typingInstead && !unfinished && !brought) {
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
        formId={formId}
        resumed={reopened ? undefined : (unfinished ?? arrived)}
        shared={shared}
        otherLinks={share?.ok ? share.others : []}
        onReopen={reopen}
        onMove={onMove}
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
