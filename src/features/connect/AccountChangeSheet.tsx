import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccountChange, AccountChoice } from '@/core';
import { accountName } from '@/features/account/accountName';
import { Button, Sheet, Text } from '@/ui';

interface Props {
  change: AccountChange;
  answer(choice: AccountChoice): void;
}

export function AccountChangeSheet({ change, answer }: Props): ReactNode {
  const { t } = useLingui();
  const { from, to, unsent, mayHaveMoved } = change;
  const [oldAccount, newAccount] = [accountName(from), accountName(to)];
  return (
    <Sheet
      padded
      title={mayHaveMoved ? t`Has your server moved?` : t`Switch to another account?`}
      onDismiss={() => answer('cancel')}
    >
      <Text>
        {t`You have signed in as ${newAccount}, but these bookmarks belong to ${oldAccount}.`}
        {unsent > 0 &&
          ` ${plural(unsent, {
            one: `# change has not reached ${oldAccount}.`,
            other: `# changes have not reached ${oldAccount}.`,
          })}`}
      </Text>
      {!mayHaveMoved && from.userId === to.userId && (
        <Text tone="secondaryText">
          {t`Tassel didn't find your bookmarks at the new address as it knows them, so it can't take it for the same server.`}
        </Text>
      )}
      {mayHaveMoved && (
        <Choice detail={t`Everything stays, and pending changes go to the new address.`}>
          <Button label={t`It is the same server`} onPress={() => answer('moved')} />
        </Choice>
      )}
      <Choice detail={t`Adds the new account. The old one keeps its bookmarks and pending changes.`}>
        <Button {...(mayHaveMoved && { mode: 'tonal' })} label={t`Keep both`} onPress={() => answer('keepBoth')} />
      </Choice>
      <Choice
        detail={t`Signs out of the old account, and erases its bookmarks, articles and pending changes from this phone.`}
      >
        <Button
          mode="outlined"
          destructive
          label={unsent > 0 ? t`Discard and switch` : t`Erase and switch`}
          onPress={() => answer('replace')}
        />
      </Choice>
      <Button mode="text" label={t`Cancel`} onPress={() => answer('cancel')} />
    </Sheet>
  );
}

function Choice({ detail, children }: { detail: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.choice}>
      {children}
      <Text variant="detail">{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: 4 } });
