import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccountId } from '@/core';
import { accountName, shortName } from '@/features/account/accountName';
import { useOverview } from '@/features/account/session';
import { useWorkspace } from '@/features/account/workspace';
import { Chip } from '@/ui';

/** Where a share is saved. With one account there is nothing to choose. */
export function AccountChips({ onChoose }: { onChoose(id: AccountId): void }): ReactNode {
  const { t } = useLingui();
  const { accountId } = useWorkspace();
  const accounts = useOverview((overview) => overview.accounts).filter(({ trouble }) => trouble !== 'blocked');
  if (accounts.length < 2) return null;
  const all = accounts.map(({ account }) => account);
  return (
    <View role="group" aria-label={t`Save to account`} style={styles.row}>
      {accounts.map(
        ({ id, account }) =>
          account && (
            <Chip
              key={id}
              icon="account-outline"
              label={shortName(account, all)}
              accessibleName={accountName(account)}
              selected={id === accountId}
              onPress={() => id !== accountId && onChoose(id)}
              testID="account-option"
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
