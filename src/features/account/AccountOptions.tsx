import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { AccountSummary } from '@/core';
import { Divider, ListRow } from '@/ui';
import { accountName, serverName } from './accountName';
import { session, useOverview } from './session';

/** The switcher. Choosing another account replaces every screen, so `onStay` is only for choosing the one on show. */
export function AccountOptions({ onStay }: { onStay?(): void }): ReactNode {
  const { t } = useLingui();
  const { accounts, shownId } = useOverview((overview) => overview);

  function conditionOf({ pending, trouble }: AccountSummary): string {
    if (trouble) return trouble === 'revoked' ? t`Needs reconnecting` : t`Can't be opened`;
    return pending ? plural(pending, { one: '# change to send', other: '# changes to send' }) : '';
  }

  return (
    <View role="radiogroup" aria-label={t`Accounts`}>
      {accounts.map((summary, index) => {
        const { id, account } = summary;
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ListRow
              kind="radio"
              icon={summary.trouble ? 'account-alert-outline' : 'account-outline'}
              title={account?.loginName ?? t`Unknown account`}
              detail={[account && serverName(account.serverUrl), conditionOf(summary)].filter(Boolean).join('\n')}
              accessibleName={account ? accountName(account) : undefined}
              checked={id === shownId}
              onPress={() => (id === shownId ? onStay?.() : void session.show(id))}
              testID="account-option"
            />
          </Fragment>
        );
      })}
    </View>
  );
}
